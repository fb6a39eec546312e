import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { PlanField } from '@/components/plans/plan-field';
import { openPlanEditor } from '@/components/plans/plan-labels';
import { ResultRow } from '@/components/saved/result-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import type { WriteContext } from '@/db/database';
import { updatePlan } from '@/db/plans';
import { formatLongDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import { getPrimaryLimits, type Plan } from '@/domain/plan';
import { getPlanPeriod, getPlanStatus } from '@/domain/plan-year';
import { findYearEndPlan, getHsaTaxYear } from '@/domain/year-end';
import { useToday } from '@/hooks/clock';
import { usePlans } from '@/hooks/plans';
import { useResultPages } from '@/hooks/result-listings';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import { FsaFields, HsaFields } from './account-fields';
import { toPlanValues, toRunInput, yearEndSchema } from './form-schema';
import type { YearEndRunInput } from './types';

/** Keeps the entered balances on the plan, so that they are not asked for again. */
function saveBalances(context: WriteContext, { input }: { input: YearEndRunInput }): void {
  const { fsa, hsa, planId } = input;
  const changes = {
    fsaBalanceCents: fsa?.balanceCents ?? null,
    ...(fsa && { fsaRule: fsa.rule, fsaDeadline: fsa.spendDeadline }),
    ...(hsa && { hsaBalanceCents: hsa.balanceCents }),
  };
  updatePlan(context, { id: planId, changes });
}

function PlanProgress({ plan }: { plan: Plan }): ReactElement {
  const today = useToday();
  const endDate = formatLongDate(getPlanPeriod(plan).endDate);
  if (getPlanStatus(plan, today) === 'ended') {
    return (
      <Notice
        tone="blue"
        title={`This plan ended ${endDate}`}
        message="Its FSA and HSA may still be open, so it is worth checking."
      />
    );
  }
  const limits = getPrimaryLimits(plan);
  return (
    <ListCard>
      <ListRow
        title={`${formatMoneyShort(limits.deductibleMetCents)} of ${formatMoneyShort(limits.deductibleCents)} deductible met`}
        subtitle={`Plan year ends ${endDate}`}
        onPress={() => openPlanEditor({ id: plan.id })}
      />
    </ListCard>
  );
}

/** A checklist follows the date by itself, so reopening it saves a run. */
function LatestChecklist(): ReactElement | null {
  const today = useToday();
  const [result] = useResultPages({ tool: 'year_end' }).rows;
  if (!result) return null;
  return (
    <Section title="Your latest checklist">
      <ListCard>
        <ResultRow result={result} today={today} />
      </ListCard>
    </Section>
  );
}

export function YearEndForm({
  tool,
  params,
}: ToolFormProps<'year_end', YearEndRunInput>): ReactElement {
  const today = useToday();
  const plans = usePlans();
  const findPlan = (id: string | undefined) => plans.find((candidate) => candidate.id === id);
  const form = useForm({
    resolver: zodResolver(yearEndSchema),
    defaultValues: {
      ...toPlanValues(findPlan(params.planId) ?? findYearEndPlan(plans, today)),
      plannedCare: '',
      hasCatchUp: false,
    },
  });
  const { control } = form;
  const plan = findPlan(useWatch({ control, name: 'planId' }));

  const prefillFromPlan = useEffectEvent(() => {
    const { plannedCare, hasCatchUp } = form.getValues();
    if (plan) form.reset({ ...toPlanValues(plan), plannedCare, hasCatchUp });
  });
  useEffect(() => prefillFromPlan(), [plan?.id]);

  return (
    <RunForm
      tool={tool}
      form={form}
      schema={yearEndSchema}
      buildInput={(fields) => (plan ? toRunInput(fields, plan, today) : null)}
      saveRecords={saveBalances}
    >
      {!plan && (
        <Notice
          tone="violet"
          icon="calendar"
          title="Don’t lose money at year-end"
          message="See how much FSA money is at risk, your deadlines, and what care costs before your deductible resets."
        />
      )}
      <LatestChecklist />
      <PlanField control={control} name="planId" isEndedAllowed />
      {plan && (
        <>
          <PlanProgress plan={plan} />
          <FsaFields control={control} />
          <HsaFields control={control} taxYear={getHsaTaxYear(plan, today)} />
          <TextField
            control={control}
            name="plannedCare"
            label="Care you are planning (optional)"
            placeholder="New glasses, a dental crown"
          />
        </>
      )}
    </RunForm>
  );
}
