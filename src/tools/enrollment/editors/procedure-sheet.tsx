import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditSheet } from '@/components/forms/edit-sheet';
import { Chip } from '@/components/ui/chips';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { MoneyField, TextField } from '@/components/ui/text-field';
import { COMMON_PROCEDURES, MAX_CARE_COUNT, type ExpectedProcedure } from '@/domain/enrollment';
import { BENEFIT_CATEGORIES, BENEFIT_CATEGORY_LABELS } from '@/domain/plan';
import {
  createIntegerSchema,
  moneySchema,
  procedureSchema,
  toMoneyText,
} from '@/libs/form-schemas';

import { ChipRow } from './chip-row';

const schema = z
  .object({
    label: procedureSchema,
    category: z.enum(BENEFIT_CATEGORIES),
    price: moneySchema,
    count: createIntegerSchema(1, MAX_CARE_COUNT),
  })
  .transform(({ price, ...procedure }) => ({ ...procedure, allowedCents: price }));

function toValues(procedure: ExpectedProcedure | undefined): z.input<typeof schema> {
  const { label = '', category = 'other', allowedCents, count = 1 } = procedure ?? {};
  return { label, category, price: toMoneyText(allowedCents), count: String(count) };
}

type Props = {
  /** Undefined to add one. */
  procedure: ExpectedProcedure | undefined;
  onSave: (procedure: ExpectedProcedure) => void;
  onClose: () => void;
};

export function ProcedureSheet({ procedure, ...sheet }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: toValues(procedure) });
  const { control } = form;
  return (
    <EditSheet title="Expected care" form={form} {...sheet}>
      {!procedure && (
        <ChipRow>
          {COMMON_PROCEDURES.map((common) => (
            <Chip
              key={common.label}
              label={common.label}
              onPress={() => form.reset(toValues(common))}
            />
          ))}
        </ChipRow>
      )}
      <TextField control={control} name="label" label="What is it?" />
      <FieldRow>
        <MoneyField
          control={control}
          name="price"
          label="Price each time"
          term="allowedAmount"
          hint="Before insurance pays"
        />
        <TextField control={control} name="count" label="Times a year" inputMode="numeric" />
      </FieldRow>
      <SelectField
        control={control}
        name="category"
        label="Kind of care"
        hint="Decides which copay applies. Suggested prices are rough, so use a quote if you have one."
        options={toOptions(BENEFIT_CATEGORY_LABELS)}
      />
    </EditSheet>
  );
}
