import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { BindingProps } from '@/components/ui/field';
import { MoneyField } from '@/components/ui/text-field';
import { formatMoneyShort, parseAmount } from '@/domain/money';
import type { PlanLimits } from '@/domain/plan';
import { toMoneyText } from '@/libs/form-schemas';

/** Overrides the plan's amount for one result. An amount above the deductible is questioned. */
export function DeductibleMetField<Values extends FieldValues, Output>({
  control,
  name,
  limits,
}: BindingProps<Values, Output> & { limits: PlanLimits }): ReactElement {
  const typedCents = parseAmount(useWatch({ control, name })) ?? 0;
  const deductible = formatMoneyShort(limits.deductibleCents);
  return (
    <MoneyField
      control={control}
      name={name}
      label="Deductible met"
      term="deductible"
      placeholder={toMoneyText(limits.deductibleMetCents)}
      hint={`Of ${deductible}. For this check only.`}
      warning={
        typedCents > limits.deductibleCents
          ? `That is more than your ${deductible} deductible`
          : undefined
      }
    />
  );
}
