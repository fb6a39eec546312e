import { rankOutcomes, type Comparison } from '@/domain/enrollment';
import type { ColorName } from '@/libs/theme';

export type LineStyle = { color: ColorName; thickness: number; dashes?: number[] };

const WINNER_STYLE: LineStyle = { color: 'primary', thickness: 3.5 };

/** Each line also has its own dash pattern, so that color is never the only difference. */
const RIVAL_STYLES: LineStyle[] = [
  { color: 'violet', thickness: 2 },
  { color: 'warning', thickness: 2, dashes: [7, 4] },
  { color: 'blue', thickness: 2, dashes: [2, 3] },
];

export function getLineStyle({ outcomes }: Comparison, planIndex: number): LineStyle {
  const rank = rankOutcomes(outcomes, 'expected').findIndex(
    (outcome) => outcome.planIndex === planIndex,
  );
  return RIVAL_STYLES[rank - 1] ?? WINNER_STYLE;
}
