import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { sizes, useColors } from '@/libs/theme';

import type { LineStyle } from '../line-styles';

/** The legend mark of one line of the cost chart. */
export function LineSwatch({ lineStyle }: { lineStyle: LineStyle }): ReactElement {
  const { color, thickness, dashes } = lineStyle;
  const middle = sizes.dot / 2;
  return (
    <Svg width={sizes.icon} height={sizes.dot} aria-hidden>
      <Line
        x1={0}
        x2={sizes.icon}
        y1={middle}
        y2={middle}
        stroke={useColors()[color]}
        strokeWidth={thickness + 1}
        strokeDasharray={dashes}
      />
    </Svg>
  );
}
