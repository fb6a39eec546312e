import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';

import { PlanField } from '@/components/plans/plan-field';
import { ListCard } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { Disclosure } from '@/components/ui/disclosure';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField, TextField } from '@/components/ui/text-field';
import { BILL_STATUS_LABELS } from '@/domain/bill';
import { parseAmount } from '@/domain/money';

import type { BillFormOutput, BillFormValues } from './bill-form';

const STATUS_OPTIONS = toOptions(BILL_STATUS_LABELS);

export function BillFields({
  control,
}: {
  control: Control<BillFormValues, unknown, BillFormOutput>;
}): ReactElement {
  const [serviceDate, owedText, totalText] = useWatch({
    control,
    name: ['serviceDate', 'owedCents', 'totalCents'],
  });
  const { errors } = useFormState({ control, name: 'notes' });
  const isAboveTotal = (parseAmount(owedText) ?? 0) > (parseAmount(totalText) ?? Infinity);
  return (
    <>
      <TextField
        control={control}
        name="provider"
        label="Provider"
        placeholder="Hospital, clinic or doctor"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="owedCents"
          label="They ask you to pay"
          warning={isAboveTotal ? 'This is more than the total billed.' : undefined}
        />
        <MoneyField control={control} name="totalCents" label="Total billed" />
      </FieldRow>
      <MoneyField
        control={control}
        name="eobOwedCents"
        label="Your EOB says you owe"
        term="eob"
        hint="Leave an amount blank if you don’t know it yet."
      />
      <DateField control={control} name="serviceDate" label="Date of service" isOptional />
      <DateField control={control} name="dueDate" label="Due date" isOptional />
      <PlanField control={control} name="planId" date={serviceDate ?? undefined} isOptional />
      <Disclosure hint="Status, denial, notes" shouldOpen={errors.notes !== undefined}>
        <ListCard>
          <SelectField
            control={control}
            name="status"
            label="Status"
            variant="row"
            options={STATUS_OPTIONS}
          />
          <SwitchField control={control} name="denied" title="My insurer denied this claim" />
        </ListCard>
        <TextField control={control} name="notes" label="Notes" multiline />
      </Disclosure>
    </>
  );
}
