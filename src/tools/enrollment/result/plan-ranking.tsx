import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Caption } from '@/components/ui/text';
import { rankOutcomes, type Comparison, type Scenario } from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';

import { getLineStyle } from '../line-styles';
import { describeCostParts } from '../wording';
import { CostBreakdown } from './cost-breakdown';
import { LineSwatch } from './line-swatch';

const NEVER_CHEAPEST_NOTE =
  'Another plan costs less at every amount of care. Choose this one only for its doctors or drugs.';

type Props = { comparison: Comparison; scenario: Scenario; onEdit: (planIndex: number) => void };

/** The plans from cheapest to most expensive in `scenario`. A tap shows a plan's parts. */
export function PlanRanking({ comparison, scenario, onEdit }: Props): ReactElement {
  const [openPlanIndex, setOpenPlanIndex] = useState<number | null>(null);
  return (
    <ListCard>
      {rankOutcomes(comparison.outcomes, scenario).map(
        ({ planIndex, plan, costs, isNeverCheapest }) => {
          const isOpen = planIndex === openPlanIndex;
          return (
            <Column key={planIndex} gap="xs">
              <ListRow
                leading={<LineSwatch lineStyle={getLineStyle(comparison, planIndex)} />}
                title={plan.name}
                subtitle={describeCostParts(costs[scenario])}
                badge={isNeverCheapest && <Badge label="Never cheapest" tone="warning" />}
                amount={formatMoneyRounded(costs[scenario].totalCents)}
                trailing={
                  <Icon
                    name={isOpen ? 'chevron-up' : 'chevron-down'}
                    color="secondaryText"
                    size="smallIcon"
                  />
                }
                onPress={() => setOpenPlanIndex(isOpen ? null : planIndex)}
              />
              {isOpen && (
                <CostBreakdown cost={costs[scenario]} isWorstCase={scenario === 'worst'} />
              )}
              {isOpen && isNeverCheapest && <Caption>{NEVER_CHEAPEST_NOTE}</Caption>}
              {isOpen && (
                <TextButton
                  label="Change this plan’s terms"
                  icon="create-outline"
                  onPress={() => onEdit(planIndex)}
                />
              )}
            </Column>
          );
        },
      )}
    </ListCard>
  );
}
