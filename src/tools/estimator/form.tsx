import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { optionalPriceSchema } from '@/components/coverage/price-input';
import { categorySchema, ProcedureField } from '@/components/coverage/procedure-field';
import { PlanField } from '@/components/plans/plan-field';
import { FieldRow } from '@/components/ui/field';
import { MoneyField, TextField } from '@/components/ui/text-field';
import { resolveProcedure } from '@/domain/catalog';
import { useToday } from '@/hooks/clock';
import { useCurrentPlan, usePlans } from '@/hooks/plans';
import { useSettings } from '@/hooks/settings';
import { procedureSchema, zipSchema } from '@/libs/form-schemas';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import type { EstimatorInput } from './types';

const schema = z.object({
  procedure: procedureSchema,
  category: categorySchema,
  zip: zipSchema,
  quoteCents: optionalPriceSchema,
  planId: z.string(),
});

export function EstimatorForm({
  tool,
  params,
}: ToolFormProps<'estimator', EstimatorInput>): ReactElement {
  const today = useToday();
  const plans = usePlans();
  const currentPlan = useCurrentPlan();
  const settings = useSettings();
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      procedure: params.procedure ?? '',
      category: '',
      zip: settings.zip ?? '',
      quoteCents: '',
      planId: params.planId ?? currentPlan?.id ?? '',
    },
  });
  const { control } = form;

  return (
    <RunForm
      tool={tool}
      form={form}
      schema={schema}
      buildInput={({ procedure, category, zip, quoteCents, planId }) => ({
        ...resolveProcedure(procedure, category),
        zip,
        quoteCents,
        plan: plans.find(({ id }) => id === planId) ?? null,
        today,
      })}
    >
      <ProcedureField control={control} name="procedure" categoryName="category" />
      <FieldRow>
        <TextField
          control={control}
          name="zip"
          label="ZIP code"
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <MoneyField control={control} name="quoteCents" label="Your quote" placeholder="Optional" />
      </FieldRow>
      <PlanField control={control} name="planId" isOptional />
    </RunForm>
  );
}
