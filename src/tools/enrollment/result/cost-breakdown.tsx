import type { ReactElement } from 'react';

import { LegendDot, StackedBar } from '@/components/ui/bars';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { PlanCost } from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';
import type { ColorName } from '@/libs/theme';

import { describeCostParts } from '../wording';

type Props = { cost: PlanCost; isWorstCase: boolean };

export function CostBreakdown({ cost, isWorstCase }: Props): ReactElement {
  // The worst case does not tell the two apart.
  const coinsuranceLabel = isWorstCase ? 'Copays and coinsurance' : 'Coinsurance';
  const parts: { label: string; value: number; color: ColorName }[] = [
    { label: 'Premiums', value: cost.premiumCents, color: 'secondaryText' },
    { label: 'Deductible', value: cost.deductibleCents, color: 'primary' },
    { label: 'Copays', value: cost.copayCents, color: 'blue' },
    { label: coinsuranceLabel, value: cost.coinsuranceCents, color: 'violet' },
    { label: 'Employer HSA money', value: -cost.employerHsaCents, color: 'success' },
    { label: 'Tax savings', value: -cost.taxSavingsCents, color: 'success' },
  ];
  return (
    <Column gap="sm">
      <StackedBar label={describeCostParts(cost)} segments={parts} />
      {parts
        .filter(({ value }) => value !== 0)
        .map(({ label, value, color }) => (
          <Row key={label} gap="sm">
            <LegendDot color={color} />
            <Row fill wrap justify="space-between" gap="xs">
              <Text>{label}</Text>
              <Text variant="bodyStrong">{formatMoneyRounded(value)}</Text>
            </Row>
          </Row>
        ))}
    </Column>
  );
}
