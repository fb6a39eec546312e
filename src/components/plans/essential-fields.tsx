import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/ui/field';
import { MoneyField, PercentField, TextField } from '@/components/ui/text-field';
import { parseAmount } from '@/domain/money';
import { isPrivateCoverage } from '@/domain/plan';

import type { PlanFormControl } from './plan-form';

/** A member's share above this is more likely the plan's share, typed by mistake. */
const USUAL_MAX_COINSURANCE_PCT = 50;

export function EssentialFields({ control }: { control: PlanFormControl }): ReactElement {
  const [deductible, oopMax, coinsurance, coverageSource] = useWatch({
    control,
    name: ['deductible', 'oopMax', 'coinsurance', 'coverageSource'],
  });
  const isAboveMaximum = (parseAmount(deductible) ?? 0) > (parseAmount(oopMax) ?? Infinity);
  const percent = Number.parseInt(coinsurance, 10);
  const isPlanShare = percent > USUAL_MAX_COINSURANCE_PCT && percent <= 100;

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
          warning={isAboveMaximum ? 'This is above your maximum. Are they swapped?' : undefined}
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
          warning={
            isPlanShare
              ? `Is that what your plan pays? Then your share is ${100 - percent}%.`
              : undefined
          }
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
