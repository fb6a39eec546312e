import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { optionalPriceSchema } from '@/components/coverage/price-input';
import { categorySchema, ProcedureField } from '@/components/coverage/procedure-field';
import { PlanField } from '@/components/plans/plan-field';
import { ListCard } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { DateSelect } from '@/components/ui/date-field';
import { Disclosure } from '@/components/ui/disclosure';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { MoneyField } from '@/components/ui/text-field';
import type { CalendarDate } from '@/domain/calendar-date';
import { CARE_SETTING_LABELS, CARE_SETTINGS, resolveProcedure } from '@/domain/catalog';
import { applyAmountsMet, hasNetwork, NETWORK_LABELS } from '@/domain/coverage';
import { getPrimaryLimits } from '@/domain/plan';
import { findPlanForDate, getPlanStatus } from '@/domain/plan-year';
import { useToday } from '@/hooks/clock';
import { useCurrentPlan, usePlans } from '@/hooks/plans';
import { optionalMoneySchema, procedureSchema, toMoneyText } from '@/libs/form-schemas';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import { DeductibleMetField } from './deductible-met-field';
import type { CoverageInput } from './types';

const schema = z.object({
  procedure: procedureSchema,
  category: categorySchema,
  planId: z.string().min(1, 'Add your plan to see what you would pay'),
  network: z.enum(['in', 'out', 'unknown']),
  quoteCents: optionalPriceSchema,
  serviceDate: z.string(),
  careSetting: z.enum(['', ...CARE_SETTINGS]).transform((setting) => setting || null),
  deductibleMetCents: optionalMoneySchema,
  oopMetCents: optionalMoneySchema,
});

const NETWORK_OPTIONS = toOptions({ ...NETWORK_LABELS, unknown: 'Not sure' });
const SETTING_OPTIONS = toOptions({ '': 'Not sure', ...CARE_SETTING_LABELS });

export function CoverageForm({
  tool,
  params,
}: ToolFormProps<'coverage', CoverageInput>): ReactElement {
  const today = useToday();
  const plans = usePlans();
  const currentPlan = useCurrentPlan();
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      procedure: params.procedure ?? '',
      category: '',
      planId: params.planId ?? currentPlan?.id ?? '',
      network: 'in',
      quoteCents: '',
      serviceDate: today,
      careSetting: '',
      deductibleMetCents: '',
      oopMetCents: '',
    },
  });
  const { control, formState, setValue } = form;
  const { errors } = formState;
  const [planId, serviceDate] = useWatch({ control, name: ['planId', 'serviceDate'] });
  const plan = plans.find(({ id }) => id === planId);
  // Amounts met belong to one plan year, so they are not asked for care after it ends.
  const limits = plan && getPlanStatus(plan, serviceDate) !== 'ended' && getPrimaryLimits(plan);

  function changeDate(date: CalendarDate): void {
    setValue('serviceDate', date);
    const planForDate = findPlanForDate(plan ? [plan, ...plans] : plans, date);
    if (planForDate) setValue('planId', planForDate.id);
  }

  function buildInput(values: z.output<typeof schema>): CoverageInput | null {
    if (!plan) return null;
    return {
      ...resolveProcedure(values.procedure, values.category),
      plan: limits ? applyAmountsMet(plan, values, today) : plan,
      savedPlan: plan,
      network: hasNetwork(plan) ? values.network : 'in',
      quoteCents: values.quoteCents,
      serviceDate: values.serviceDate,
      careSetting: values.careSetting,
      today,
    };
  }

  return (
    <RunForm tool={tool} form={form} schema={schema} buildInput={buildInput}>
      <ProcedureField control={control} name="procedure" categoryName="category" />
      <PlanField control={control} name="planId" date={serviceDate < today ? serviceDate : today} />
      {(!plan || hasNetwork(plan)) && (
        <ChoiceField
          control={control}
          name="network"
          label="Your provider"
          term="network"
          options={NETWORK_OPTIONS}
        />
      )}
      <Disclosure
        hint="A quoted price, date and place"
        shouldOpen={Boolean(errors.quoteCents ?? errors.deductibleMetCents ?? errors.oopMetCents)}
      >
        <MoneyField
          control={control}
          name="quoteCents"
          label="Quoted price"
          hint="The whole price, not only your share."
        />
        <ListCard>
          <DateSelect
            label="Date of care"
            variant="row"
            value={serviceDate}
            onChange={changeDate}
          />
          <SelectField
            control={control}
            name="careSetting"
            label="Place of care"
            variant="row"
            options={SETTING_OPTIONS}
          />
        </ListCard>
        {limits && (
          <FieldRow>
            <DeductibleMetField control={control} name="deductibleMetCents" limits={limits} />
            <MoneyField
              control={control}
              name="oopMetCents"
              label="Paid toward maximum"
              term="oopMax"
              placeholder={toMoneyText(limits.oopMetCents)}
            />
          </FieldRow>
        )}
      </Disclosure>
    </RunForm>
  );
}
