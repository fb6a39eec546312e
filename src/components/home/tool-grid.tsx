import type { ReactElement } from 'react';

import { openTool, TOOL_LISTINGS } from '@/components/run/tool-listings';
import { Column } from '@/components/ui/layout';
import { TileRow } from '@/components/ui/tile-row';
import { TOOL_IDS } from '@/domain/tool';

const COLUMN_COUNT = 3;

export function ToolGrid(): ReactElement {
  const tiles = TOOL_IDS.map((id) => ({ ...TOOL_LISTINGS[id], onPress: () => openTool(id) }));
  return (
    <Column gap="sm">
      {Array.from({ length: tiles.length / COLUMN_COUNT }, (_, row) => (
        <TileRow key={row} tiles={tiles.slice(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT)} />
      ))}
    </Column>
  );
}
