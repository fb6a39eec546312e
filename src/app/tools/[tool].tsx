import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { ToolParams } from '@/components/run/tool-listings';
import { MissingRecord } from '@/components/ui/missing-record';
import { isToolId } from '@/domain/tool';
import { TOOLS } from '@/tools/registry';

export default function ToolRoute(): ReactElement {
  const { tool, ...params } = useLocalSearchParams<{ tool: string } & ToolParams>();
  if (!isToolId(tool)) return <MissingRecord noun="tool" />;
  const { FormScreen } = TOOLS[tool];
  return <FormScreen params={params} />;
}
