import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { addAmountsMet } from '@/domain/amounts-met';
import { formatDate } from '@/domain/calendar-date';
import { getAmountsMetIncrement, type EobStatement } from '@/domain/eob';
import { formatMoney } from '@/domain/money';
import type { Plan } from '@/domain/plan';
import { useToday } from '@/hooks/clock';
import { useUpdatePlan } from '@/hooks/plans';
import { showSuccess } from '@/libs/toast';

type ChangeProps = { label: string; beforeCents: number; afterCents: number };

function AmountChange({ label, beforeCents, afterCents }: ChangeProps): ReactElement | null {
  if (beforeCents === afterCents) return null;
  return (
    <Row wrap justify="space-between" gap="xs">
      <Text>{label}</Text>
      <Text variant="bodyStrong">{`${formatMoney(beforeCents)} → ${formatMoney(afterCents)}`}</Text>
    </Row>
  );
}

type Props = { plan: Plan; statement: EobStatement; onAnswered: () => void };

/** Offers to add the claim to the plan's amounts met. Renders nothing when it adds nothing. */
export function PlanUpdateOffer({ plan, statement, onAnswered }: Props): ReactElement | null {
  const today = useToday();
  const updatePlan = useUpdatePlan();
  const increment = getAmountsMetIncrement(statement, plan);
  if (increment === null) return null;

  const { deductibleMetCents, oopMetCents, family } = addAmountsMet(plan, increment);
  const { amountsMetDate } = plan;
  const mayBeIncluded = amountsMetDate !== null && amountsMetDate >= (statement.serviceDate ?? '');

  function applyUpdate(): void {
    const changes = { deductibleMetCents, oopMetCents, family, amountsMetDate: today };
    const onSuccess = (): void => {
      onAnswered();
      showSuccess('Plan updated');
    };
    updatePlan.mutate({ id: plan.id, changes }, { onSuccess });
  }

  return (
    <Card>
      <Column gap="xxs">
        <Text variant="rowTitle">{`Add this claim to ${plan.name}?`}</Text>
        <Caption>
          {mayBeIncluded
            ? `You last updated these amounts on ${formatDate(amountsMetDate)}. Skip this if they already include the claim.`
            : 'It keeps your cost estimates right.'}
        </Caption>
      </Column>
      <AmountChange
        label="Deductible met"
        beforeCents={plan.deductibleMetCents}
        afterCents={deductibleMetCents}
      />
      <AmountChange label="Maximum met" beforeCents={plan.oopMetCents} afterCents={oopMetCents} />
      <Row gap="sm" align="stretch">
        <Button fill label="Skip" variant="secondary" onPress={onAnswered} />
        <Button fill label="Update plan" isLoading={updatePlan.isPending} onPress={applyUpdate} />
      </Row>
    </Card>
  );
}
