import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  rankOutcomes,
  type Comparison,
  type PlanOutcome,
  type Scenario,
} from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';
import { spacing } from '@/libs/theme';

import { getLineStyle } from '../line-styles';
import { describeCostParts } from '../wording';
import { CostBreakdown } from './cost-breakdown';
import { LineSwatch } from './line-swatch';

const NEVER_CHEAPEST_NOTE =
  'Another plan costs less at every amount of care. Choose this one only for its doctors or drugs.';

type Props = { comparison: Comparison; scenario: Scenario; onEdit: (planIndex: number) => void };

function PlanRow({
  comparison,
  scenario,
  onEdit,
  outcome,
}: Props & { outcome: PlanOutcome }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { planIndex, plan, isNeverCheapest } = outcome;
  const cost = outcome.costs[scenario];
  return (
    <Column gap="xs">
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row gap="sm" style={styles.row}>
          <LineSwatch lineStyle={getLineStyle(comparison, planIndex)} />
          <Column fill gap="xxs">
            <Row wrap gap="xs" justify="space-between">
              <Row wrap gap="xs" style={styles.name}>
                <Text variant="rowTitle">{plan.name}</Text>
                {isNeverCheapest && <Badge label="Never cheapest" tone="warning" />}
              </Row>
              <Text variant="amount">{formatMoneyRounded(cost.totalCents)}</Text>
            </Row>
            <Caption>{describeCostParts(cost)}</Caption>
          </Column>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
            size="smallIcon"
          />
        </Row>
      </Touchable>
      {isOpen && (
        <>
          <CostBreakdown cost={cost} isWorstCase={scenario === 'worst'} />
          {isNeverCheapest && <Caption>{NEVER_CHEAPEST_NOTE}</Caption>}
          <TextButton
            label="Change this plan’s terms"
            icon="create-outline"
            onPress={() => onEdit(planIndex)}
          />
        </>
      )}
    </Column>
  );
}

/** The plans from cheapest to most expensive in `scenario`. A tap shows a plan's parts. */
export function PlanRanking(props: Props): ReactElement {
  return (
    <ListCard>
      {rankOutcomes(props.comparison.outcomes, props.scenario).map((outcome) => (
        <PlanRow key={outcome.planIndex} {...props} outcome={outcome} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
