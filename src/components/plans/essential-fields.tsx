import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/ui/field';
import { MoneyField, PercentField, TextField } from '@/components/ui/text-field';
import { parseAmount } from '@/domain/money';
import { isPrivateCoverage } from '@/domain/plan';
import { checkCoinsurance, checkDeductible } from '@/domain/plan-questions';
import { percentSchema } from '@/libs/form-schemas';

import type { PlanFormControl } from './plan-form';

export function EssentialFields({ control }: { control: PlanFormControl }): ReactElement {
  const [deductible, oopMax, coinsurance, coverageSource] = useWatch({
    control,
    name: ['deductible', 'oopMax', 'coinsurance', 'coverageSource'],
  });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Plan name"
        placeholder="As on your insurance card"
        autoCapitalize="words"
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="deductible"
          label="Deductible"
          term="deductible"
          hint="For one person, in network"
          warning={checkDeductible(parseAmount(deductible), parseAmount(oopMax))}
        />
        <MoneyField
          control={control}
          name="oopMax"
          label="Out-of-pocket max"
          term="oopMax"
          hint={isPrivateCoverage(coverageSource) ? undefined : 'Blank if there is none'}
        />
      </FieldRow>
      <FieldRow>
        <PercentField
          control={control}
          name="coinsurance"
          label="Coinsurance"
          term="coinsurance"
          hint="The share you pay"
          warning={checkCoinsurance(percentSchema.safeParse(coinsurance).data ?? null)}
        />
        <MoneyField
          control={control}
          name="deductibleMet"
          label="Deductible met so far"
          placeholder="0"
        />
      </FieldRow>
    </>
  );
}
