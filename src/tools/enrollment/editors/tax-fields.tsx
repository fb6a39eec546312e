import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { ListCard } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField, PercentField } from '@/components/ui/text-field';
import type { TaxOptions } from '@/domain/enrollment';
import { optionalMoneySchema, percentSchema } from '@/libs/form-schemas';

export type TaxValues = {
  isEnabled: boolean;
  rate: string;
  hsaContribution: string;
  arePremiumsPreTax: boolean;
  hasCatchUp: boolean;
};

export const EMPTY_TAX_VALUES: TaxValues = {
  isEnabled: false,
  rate: '',
  hsaContribution: '',
  arePremiumsPreTax: true,
  hasCatchUp: false,
};

type ParsedTax = { tax: TaxOptions | null };

export const taxSchema = z.discriminatedUnion('isEnabled', [
  z.object({ isEnabled: z.literal(false) }).transform(() => ({ tax: null })),
  z
    .object({
      isEnabled: z.literal(true),
      rate: percentSchema,
      hsaContribution: optionalMoneySchema,
      arePremiumsPreTax: z.boolean(),
      hasCatchUp: z.boolean(),
    })
    .transform(({ rate, hsaContribution, arePremiumsPreTax, hasCatchUp }) => ({
      tax: {
        ratePct: rate,
        hsaContributionCents: hsaContribution ?? 0,
        arePremiumsPreTax,
        hasCatchUp,
      },
    })),
]) as z.ZodType<ParsedTax, TaxValues>;

export function TaxFields({
  control,
}: {
  control: Control<TaxValues, unknown, ParsedTax>;
}): ReactElement {
  const isEnabled = useWatch({ control, name: 'isEnabled' });
  return (
    <>
      <ListCard>
        <SwitchField
          control={control}
          name="isEnabled"
          title="Count tax savings"
          subtitle="On pre-tax premiums and HSA money"
        />
        {isEnabled && (
          <SwitchField
            control={control}
            name="arePremiumsPreTax"
            title="Premiums are pre-tax"
            subtitle="Usual through a job"
          />
        )}
        {isEnabled && (
          <SwitchField
            control={control}
            name="hasCatchUp"
            title="I’m 55 or older"
            subtitle="Raises the HSA limit"
          />
        )}
      </ListCard>
      {isEnabled && (
        <FieldRow>
          <PercentField
            control={control}
            name="rate"
            label="Your tax rate"
            hint="On your last dollar earned"
          />
          <MoneyField
            control={control}
            name="hsaContribution"
            label="You would add to an HSA"
            hint="Per year, if any"
          />
        </FieldRow>
      )}
    </>
  );
}
