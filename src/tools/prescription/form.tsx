import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { PlanField } from '@/components/plans/plan-field';
import { ChoiceField } from '@/components/ui/choice-field';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { MoneyField, TextField } from '@/components/ui/text-field';
import { PAYMENT_METHODS, REFILL_INTERVALS } from '@/domain/prescription';
import { useCurrentPlan, usePlans } from '@/hooks/plans';
import { moneySchema } from '@/libs/form-schemas';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import type { PrescriptionInput } from './types';
import { REFILL_LABELS } from './wording';

const QUANTITY_MESSAGE = 'Enter a number, like 30';

const schema = z.object({
  drug: z
    .string()
    .trim()
    .min(2, 'Enter the name on the label')
    .max(80, 'Enter only the drug’s name'),
  dose: z.string().trim().min(1, 'Enter the dose, like 10 mg').max(40, 'Enter only the dose'),
  quantity: z
    .string()
    .transform((text) => Number.parseFloat(text.replace(/,(?=\d{3})/g, '')))
    .pipe(z.number(QUANTITY_MESSAGE).min(0.01, QUANTITY_MESSAGE).max(10_000, 'The most is 10,000')),
  pricePaidCents: moneySchema,
  refillInterval: z.enum(REFILL_INTERVALS),
  paymentMethod: z.enum(PAYMENT_METHODS),
  planId: z.string(),
});

const PAYMENT_OPTIONS = toOptions({ insurance: 'With insurance', cash: 'Cash or coupon' });

export function PrescriptionForm({
  tool,
  params,
}: ToolFormProps<'prescription', PrescriptionInput>): ReactElement {
  const plans = usePlans();
  const currentPlan = useCurrentPlan();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      drug: '',
      dose: '',
      quantity: '30',
      pricePaidCents: '',
      refillInterval: '30' as const,
      paymentMethod: 'insurance' as const,
      planId: params.planId ?? currentPlan?.id ?? '',
    },
  });
  const { control } = form;
  return (
    <RunForm
      tool={tool}
      form={form}
      schema={schema}
      buildInput={({ planId, ...values }) => ({
        ...values,
        plan: plans.find(({ id }) => id === planId) ?? null,
      })}
    >
      <TextField
        control={control}
        name="drug"
        label="Drug"
        placeholder="The name on the label"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField
          control={control}
          name="dose"
          label="Dose"
          placeholder="10 mg"
          autoCapitalize="none"
        />
        <TextField control={control} name="quantity" label="Quantity" inputMode="decimal" />
      </FieldRow>
      <MoneyField control={control} name="pricePaidCents" label="What you paid for it" />
      <ChoiceField
        control={control}
        name="refillInterval"
        label="How long it lasts"
        options={toOptions(REFILL_LABELS)}
      />
      <ChoiceField
        control={control}
        name="paymentMethod"
        label="How you paid"
        options={PAYMENT_OPTIONS}
      />
      <PlanField control={control} name="planId" isOptional />
    </RunForm>
  );
}
