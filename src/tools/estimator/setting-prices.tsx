import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RangeBar } from '@/components/coverage/range-bar';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import { formatPriceRange } from '@/domain/coverage';
import { formatMoneyRounded } from '@/domain/money';
import { AI_ESTIMATE_LABEL } from '@/domain/tool';
import { spacing } from '@/libs/theme';

import type { SettingPrice } from './analysis';

/** One bar for each place of care, on a common scale. */
export function SettingPrices({
  prices,
}: {
  prices: readonly SettingPrice[];
}): ReactElement | null {
  if (prices.length === 0) return null;
  const scaleCents = Math.max(...prices.map(({ range }) => range.highCents));
  return (
    <Section title="By place of care">
      <ListCard>
        {prices.map(({ careSetting, label, range, shareCents }) => (
          <Column key={careSetting} gap="xs" style={styles.setting}>
            <Row wrap justify="space-between" style={styles.line}>
              <Text variant="rowTitle">{label}</Text>
              <Text variant="amount">{formatMoneyRounded(range.typicalCents)}</Text>
            </Row>
            <RangeBar range={range} scaleCents={scaleCents} />
            <Row wrap justify="space-between" style={styles.line}>
              <Caption>{formatPriceRange(range)}</Caption>
              {shareCents !== null && (
                <Caption color="primary">You pay about {formatMoneyRounded(shareCents)}</Caption>
              )}
            </Row>
          </Column>
        ))}
      </ListCard>
      <Caption>{AI_ESTIMATE_LABEL}</Caption>
    </Section>
  );
}

const styles = StyleSheet.create({
  setting: { paddingVertical: spacing.md },
  line: { rowGap: spacing.xxs },
});
