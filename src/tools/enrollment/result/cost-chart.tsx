import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import {
  buildCostChart,
  CHART_INTERVAL_COUNT,
  formatAxisAmount,
  type Comparison,
  type CostChart as Chart,
  type Scenario,
} from '@/domain/enrollment';
import { sizes, spacing, typography, useColors } from '@/libs/theme';

import { getLineStyle } from '../line-styles';
import { describeChart, MARKER_LABELS } from '../wording';

const PLOT_HEIGHT = 136;
const AXIS_WIDTH = 48;
const PLOT_TOP = 10;
const MARKER_RADIUS = 6;
const MARKER_LABEL_WIDTH = 110;
/** Axis labels have a fixed box, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

type PlotProps = { chart: Chart; comparison: Comparison; width: number };

function Lines({ chart, comparison, width }: PlotProps): ReactElement {
  const colors = useColors();
  const { series, totalTicks, minTotalCents, maxTotalCents } = chart;
  return (
    <LineChart
      // `LineChart` does not redraw its lines when only `dataSet` changes.
      key={series.join()}
      disableScroll
      hideDataPoints
      allowFontScaling={false}
      dataSet={series.map((totals, planIndex) => {
        const { color, thickness, dashes } = getLineStyle(comparison, planIndex);
        const data = totals.map((totalCents) => ({ value: totalCents - minTotalCents }));
        return { data, thickness, color: colors[color], strokeDashArray: dashes };
      })}
      width={width}
      height={PLOT_HEIGHT}
      spacing={width / CHART_INTERVAL_COUNT}
      initialSpacing={0}
      endSpacing={0}
      maxValue={maxTotalCents - minTotalCents}
      noOfSections={totalTicks.length - 1}
      yAxisLabelTexts={totalTicks.map(formatAxisAmount)}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisExtraHeight={PLOT_TOP}
      yAxisTextStyle={[typography.caption, styles.axisLabel, { color: colors.secondaryText }]}
      yAxisThickness={0}
      xAxisColor={colors.separator}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colors.separator}
    />
  );
}

function Marker({ chart, comparison, width, label }: PlotProps & { label: string }): ReactElement {
  const colors = useColors();
  const { xFraction, yFraction, planIndex } = chart.marker;
  const x = AXIS_WIDTH + width * xFraction;
  const y = PLOT_TOP + PLOT_HEIGHT * (1 - yFraction);
  const totalWidth = AXIS_WIDTH + width + spacing.lg;
  const isAtAxis = x - AXIS_WIDTH < MARKER_LABEL_WIDTH / 3;
  const centeredLeft = Math.min(x - MARKER_LABEL_WIDTH / 2, totalWidth - MARKER_LABEL_WIDTH);
  return (
    <View style={styles.overlay}>
      <Text
        variant="label"
        color="secondaryText"
        align={isAtAxis ? 'left' : 'center'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.markerLabel, { left: isAtAxis ? AXIS_WIDTH : centeredLeft }]}
      >
        {label}
      </Text>
      <Svg width={totalWidth} height={PLOT_TOP + PLOT_HEIGHT + MARKER_RADIUS * 2}>
        <Line
          x1={x}
          x2={x}
          y1={PLOT_TOP / 2}
          y2={PLOT_TOP + PLOT_HEIGHT}
          stroke={colors.secondaryText}
          strokeDasharray={[3, 3]}
        />
        <Circle
          cx={x}
          cy={y}
          r={MARKER_RADIUS}
          fill={colors[getLineStyle(comparison, planIndex).color]}
          stroke={colors.surface}
          strokeWidth={sizes.border}
        />
      </Svg>
    </View>
  );
}

/** Total yearly cost against care used, one line per plan, with `scenario` marked. */
export function CostChart({
  comparison,
  scenario,
}: {
  comparison: Comparison;
  scenario: Scenario;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const chart = buildCostChart(comparison, scenario);
  const plot = { chart, comparison, width };
  return (
    <Card gap="xxs" accessible role="img" aria-label={describeChart(comparison)}>
      <View
        testID="cost-plot"
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
      >
        {width > 0 && <Lines {...plot} />}
        {width > 0 && <Marker {...plot} label={MARKER_LABELS[scenario]} />}
      </View>
      <Row style={styles.careAxis}>
        {(['left', 'center', 'right'] as const).map((align, index) => (
          <Caption
            key={align}
            align={align}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={index !== 1 && styles.axisEnd}
          >
            {formatAxisAmount((chart.maxAllowedCents * index) / 2)}
            {align === 'right' && ' of care'}
          </Caption>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_TOP + PLOT_HEIGHT + spacing.xs, marginTop: spacing.md },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  markerLabel: { position: 'absolute', top: -spacing.lg, width: MARKER_LABEL_WIDTH },
  axisLabel: { width: AXIS_WIDTH },
  careAxis: { gap: 0, marginLeft: AXIS_WIDTH },
  axisEnd: { flex: 1 },
});
