import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import type { PriceRange } from '@/domain/coverage';
import { formatMoneyRounded, formatMoneyShort } from '@/domain/money';
import { radius, sizes, spacing, useColors } from '@/libs/theme';

type Props = {
  range: PriceRange;
  /** The price at the right end. Bars that share it can be compared. The left end is $0. */
  scaleCents: number;
  quoteCents?: number | null;
};

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** A band from the low to the high price, with a dot at the typical one and a pin at the quote. */
export function RangeBar({ range, scaleCents, quoteCents = null }: Props): ReactElement {
  const colors = useColors();
  const { lowCents, typicalCents, highCents } = range;
  const quoteLabel = quoteCents === null ? '' : `Your quote ${formatMoneyShort(quoteCents)}`;
  const quoteFraction = Math.min(1, (quoteCents ?? 0) / scaleCents);
  const label = `Low ${formatMoneyRounded(lowCents)}, typical ${formatMoneyRounded(typicalCents)}, high ${formatMoneyRounded(highCents)}. ${quoteLabel}`;
  return (
    <Column accessible role="img" aria-label={label.trim()} gap="xs">
      {quoteCents !== null && (
        // Spacers in the quote's ratio keep the badge over its pin and inside the card.
        <Row style={styles.badgeRow}>
          <View style={{ flexGrow: quoteFraction }} />
          <Badge label={quoteLabel} tone="violet" />
          <View style={{ flexGrow: 1 - quoteFraction }} />
        </Row>
      )}
      <View style={styles.plot}>
        <View style={[styles.track, { backgroundColor: colors.track }]} />
        <View
          style={[
            styles.band,
            {
              left: toPercent(lowCents / scaleCents),
              width: toPercent((highCents - lowCents) / scaleCents),
              backgroundColor: colors.primary,
            },
          ]}
        />
        <View
          style={[
            styles.dot,
            {
              left: toPercent(typicalCents / scaleCents),
              backgroundColor: colors.surface,
              borderColor: colors.primary,
            },
          ]}
        />
        {quoteCents !== null && (
          <View
            style={[
              styles.pin,
              {
                left: toPercent(quoteFraction),
                backgroundColor: colors.violet,
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  badgeRow: { gap: 0 },
  plot: { height: sizes.largeIcon, justifyContent: 'center' },
  track: { height: sizes.dot, borderRadius: radius.pill },
  band: { position: 'absolute', height: sizes.dot, borderRadius: radius.pill },
  dot: {
    position: 'absolute',
    width: sizes.icon,
    height: sizes.icon,
    marginLeft: -sizes.icon / 2,
    borderWidth: spacing.xs,
    borderRadius: radius.pill,
  },
  pin: {
    position: 'absolute',
    width: spacing.sm,
    height: '100%',
    marginLeft: -spacing.sm / 2,
    borderWidth: spacing.xxs,
    borderRadius: radius.pill,
  },
});
