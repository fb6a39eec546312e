import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { Card, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import { describeRanges, rankOutcomes, type Comparison } from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';

import { getLineStyle } from '../line-styles';
import { EARLY_CASH_NOTE } from '../wording';
import { LineSwatch } from './line-swatch';

type Props = { comparison: Comparison };

/** Renders nothing when one plan is cheapest throughout, which the recommendation already says. */
export function BreakEvenSection({ comparison }: Props): ReactElement | null {
  if (comparison.ranges.length < 2) return null;
  return (
    <Section title="When the winner changes">
      <ListCard>
        {describeRanges(comparison).map(({ label, outcome }, index) => (
          <ListRow
            key={index}
            leading={<LineSwatch lineStyle={getLineStyle(comparison, outcome.planIndex)} />}
            title={outcome.plan.name}
            subtitle={`${label} of care`}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function EarlyCashSection({ comparison }: Props): ReactElement {
  const outcomes = rankOutcomes(comparison.outcomes, 'expected');
  const highestCents = Math.max(1, ...outcomes.map(({ earlyCashCents }) => earlyCashCents));
  return (
    <Section title="Cash you may need early">
      <Card gap="lg">
        {outcomes.map(({ planIndex, plan, earlyCashCents, costs }) => (
          <Column key={planIndex} gap="xs">
            <Row wrap justify="space-between" gap="xs">
              <Text variant="rowTitle">{plan.name}</Text>
              <Text variant="amount">{formatMoneyRounded(earlyCashCents)}</Text>
            </Row>
            <ProgressBar
              label={`${plan.name}: ${formatMoneyRounded(earlyCashCents)}`}
              value={earlyCashCents}
              total={highestCents}
              color={getLineStyle(comparison, planIndex).color}
            />
            <Caption>
              At most {formatMoneyRounded(costs.worst.careCents)} after an emergency
            </Caption>
          </Column>
        ))}
        <Caption>{EARLY_CASH_NOTE}</Caption>
      </Card>
    </Section>
  );
}
