import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegendDot } from '@/components/ui/bars';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Caption } from '@/components/ui/text';
import type { TherapyCost } from '@/domain/mental-health';
import { formatMoney } from '@/domain/money';
import { radius, sizes, spacing, useColors } from '@/libs/theme';

import { listCostRows } from './wording';

type Props = { cost: TherapyCost; visitCents: number };

/** One column per visit, filled to the user's part of the price. */
function VisitChart({ cost, visitCents }: Props): ReactElement {
  const colors = useColors();
  const amounts = cost.visitCostsCents.map(formatMoney).join(', ');
  return (
    <Column gap="sm" style={styles.chart}>
      <Row gap="xs" accessible role="img" aria-label={`What you pay for each visit: ${amounts}`}>
        {cost.visitCostsCents.map((cents, index) => (
          <Column key={index} gap="xs" fill>
            <View style={[styles.column, { backgroundColor: colors.track }]}>
              <View style={{ flexGrow: visitCents - cents }} />
              <View style={{ flexGrow: cents, backgroundColor: colors.primary }} />
            </View>
            <Caption align="center" maxFontSizeMultiplier={1}>
              {index + 1}
            </Caption>
          </Column>
        ))}
      </Row>
      <Row wrap gap="xs">
        <LegendDot color="primary" />
        <Caption style={styles.legendLabel}>You pay</Caption>
        <LegendDot color="track" />
        <Caption>Your plan pays</Caption>
      </Row>
    </Column>
  );
}

export function TherapyCostCard({ cost, visitCents }: Props): ReactElement {
  return (
    <ListCard>
      <VisitChart cost={cost} visitCents={visitCents} />
      {listCostRows(cost).map(({ label, detail, value }) => (
        <ListRow key={label} title={label} subtitle={detail} amount={value} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  column: { height: sizes.largeTile, borderRadius: radius.small, overflow: 'hidden' },
  legendLabel: { marginRight: spacing.md },
});
