import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useColors, type ColorName } from '@/libs/theme';

type ProgressBarProps = {
  /** The text equivalent. */
  label: string;
  value: number;
  total: number;
  color?: ColorName;
};

export function ProgressBar({
  label,
  value,
  total,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = total > 0 ? Math.round(Math.min(1, Math.max(0, value / total)) * 100) : 100;
  const trackColor = colors[color === 'onSummary' ? 'onSummaryTrack' : 'track'];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

type StackedBarProps = {
  /** The text equivalent. */
  label: string;
  segments: readonly { value: number; color: ColorName }[];
};

export function StackedBar({ label, segments }: StackedBarProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.stack}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[styles.segment, { flexGrow: value, backgroundColor: colors[color] }]}
            />
          ),
      )}
    </View>
  );
}

/** The legend mark of a bar segment or chart line. */
export function LegendDot({ color }: { color: ColorName }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  track: { height: sizes.bar, borderRadius: radius.pill },
  stack: {
    height: sizes.thickBar,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  segment: { flexBasis: 0, minWidth: spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
