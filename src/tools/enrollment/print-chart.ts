import {
  buildCostChart,
  CHART_INTERVAL_COUNT,
  formatAxisAmount,
  rankOutcomes,
  type Comparison,
} from '@/domain/enrollment';
import { html, type Html } from '@/libs/print/html';
import { printColors } from '@/libs/theme';

import { getLineStyle, type LineStyle } from './line-styles';
import { MARKER_LABELS } from './wording';

const PLOT = { left: 42, top: 18, width: 440, height: 110 };
const LEGEND = { left: 502, rowHeight: 20, swatchWidth: 24, maxNameLength: 24 };
const VIEW_BOX = '0 0 672 148';

function renderLine(points: string, { color, thickness, dashes }: LineStyle): Html {
  // prettier-ignore
  return html`<polyline points="${points}" fill="none" stroke="${printColors[color]}" stroke-width="${thickness}" stroke-dasharray="${dashes?.join(' ') ?? 'none'}"/>`;
}

function renderText(text: string, position: { x: number; y: number; anchor?: string }): Html {
  const { x, y, anchor = 'start' } = position;
  // prettier-ignore
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}" dominant-baseline="middle">${text}</text>`;
}

function renderLegend(comparison: Comparison): Html[][] {
  return rankOutcomes(comparison.outcomes, 'expected').map(({ plan, planIndex }, rank) => {
    const { left, rowHeight, swatchWidth, maxNameLength } = LEGEND;
    const y = PLOT.top + rank * rowHeight;
    const characters = [...plan.name];
    const name =
      characters.length > maxNameLength
        ? `${characters.slice(0, maxNameLength - 1).join('')}…`
        : plan.name;
    return [
      renderLine(`${left},${y} ${left + swatchWidth},${y}`, getLineStyle(comparison, planIndex)),
      renderText(name, { x: left + swatchWidth + 6, y }),
    ];
  });
}

/** Draws the chart of the expected year as SVG for the PDF. */
export function renderPrintChart(comparison: Comparison): Html {
  const { series, marker, totalTicks, minTotalCents, maxTotalCents, maxAllowedCents } =
    buildCostChart(comparison, 'expected');
  const toX = (fraction: number) => PLOT.left + PLOT.width * fraction;
  const toY = (fraction: number) => PLOT.top + PLOT.height * (1 - fraction);
  const toTotalY = (cents: number) =>
    toY((cents - minTotalCents) / (maxTotalCents - minTotalCents));

  const gridlines = totalTicks.map((cents) => {
    const y = toTotalY(cents);
    return [
      renderLine(`${toX(0)},${y} ${toX(1)},${y}`, { color: 'separator', thickness: 1 }),
      renderText(formatAxisAmount(cents), { x: 0, y }),
    ];
  });
  const careLabels = ['start', 'middle', 'end'].map((anchor, index) => {
    const text = formatAxisAmount((maxAllowedCents * index) / 2) + (index === 2 ? ' of care' : '');
    return renderText(text, { x: toX(index / 2), y: toY(0) + 12, anchor });
  });
  const lines = series.map((totals, planIndex) => {
    const points = totals.map(
      (cents, index) =>
        `${toX(index / CHART_INTERVAL_COUNT).toFixed(1)},${toTotalY(cents).toFixed(1)}`,
    );
    return renderLine(points.join(' '), getLineStyle(comparison, planIndex));
  });
  const markerX = toX(marker.xFraction);
  // prettier-ignore
  return html`<svg viewBox="${VIEW_BOX}" width="100%" font-size="11" fill="${printColors.secondaryText}">
    ${gridlines}${careLabels}${lines}${renderLegend(comparison)}
    ${renderLine(`${markerX},${toY(0)} ${markerX},${toY(1)}`, { color: 'text', thickness: 1, dashes: [3, 3] })}
    ${renderText(MARKER_LABELS.expected, { x: markerX, y: PLOT.top / 2, anchor: 'middle' })}
    <circle cx="${markerX}" cy="${toY(marker.yFraction)}" r="5" fill="${printColors.primary}"/>
  </svg>`;
}
