import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/libs/theme';

const HEIGHT = 140;
const TEXT_LINES = 'M68 50h34M68 62h26M68 74h36M68 86h22M120 50h12M120 62h12M120 74h12M120 86h12';
const FRAME_CORNERS =
  'M42 30V16a10 10 0 0 1 10-10h14M134 6h14a10 10 0 0 1 10 10v14M158 110v14a10 10 0 0 1-10 10h-14M66 134H52a10 10 0 0 1-10-10v-14';

/** A bill inside a viewfinder, drawn for the summary card. */
export function ScanIllustration(): ReactElement {
  const { onSummary, summary } = useColors();
  const stroke = { fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <Svg width="100%" height={HEIGHT} viewBox="0 0 200 140" aria-hidden>
      <Path d={FRAME_CORNERS} stroke={onSummary} strokeWidth={3} {...stroke} />
      <Rect x={56} y={18} width={88} height={104} rx={8} fill={onSummary} />
      <Path d="M68 34h30M112 106h20" stroke={summary} strokeWidth={6} {...stroke} />
      <Path d={TEXT_LINES} stroke={summary} strokeOpacity={0.3} strokeWidth={4} {...stroke} />
    </Svg>
  );
}
