import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { CopayFields } from '@/components/plans/copay-fields';
import { FamilyFields } from '@/components/plans/limit-fields';
import type { PlanFormControl } from '@/components/plans/plan-form';
import { ListCard } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { FieldMessage, FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { SwitchField } from '@/components/ui/switch-row';
import { Caption } from '@/components/ui/text';
import { MoneyField, PercentField, TextField } from '@/components/ui/text-field';
import { findTermQuestions, type TermQuestions } from '@/domain/enrollment';
import { parseAmount } from '@/domain/money';
import { COVERAGE_SOURCE_LABELS, PAY_FREQUENCY_LABELS, PLAN_TYPE_LABELS } from '@/domain/plan';
import { percentSchema } from '@/libs/form-schemas';

export type CandidateContext = { year: number; isFamily: boolean };

type Props = { control: PlanFormControl; context: CandidateContext };

function useTermQuestions({ control, context }: Props): TermQuestions {
  const [premium, payFrequency, deductible, oopMax, coinsurance, employerHsa, family] = useWatch({
    control,
    name: [
      'premium',
      'premiumFrequency',
      'deductible',
      'oopMax',
      'coinsurance',
      'employerHsa',
      'family',
    ],
  });
  return findTermQuestions(
    {
      premiumCents: parseAmount(premium),
      deductibleCents: parseAmount(deductible),
      oopMaxCents: parseAmount(oopMax),
      coinsurancePct: percentSchema.safeParse(coinsurance).data ?? null,
      employerHsaCents: parseAmount(employerHsa),
      family: family.isEnabled
        ? {
            deductibleCents: parseAmount(family.deductible),
            oopMaxCents: parseAmount(family.oopMax),
          }
        : null,
    },
    { ...context, payFrequency },
  );
}

export function CandidateFields({ control, context }: Props): ReactElement {
  const questions = useTermQuestions({ control, context });
  const hasFamilyLimits = useWatch({ control, name: 'family.isEnabled' });
  const { errors } = useFormState({ control });
  return (
    <>
      <TextField control={control} name="name" label="Plan name" autoCapitalize="words" />
      <FieldRow>
        <MoneyField
          control={control}
          name="premium"
          label="Your premium"
          term="premium"
          warning={questions.premium}
        />
        <SelectField
          control={control}
          name="premiumFrequency"
          label="Paid"
          options={toOptions(PAY_FREQUENCY_LABELS)}
        />
      </FieldRow>
      <FieldRow>
        <MoneyField
          control={control}
          name="deductible"
          label="Deductible"
          term="deductible"
          warning={questions.deductible}
        />
        <MoneyField
          control={control}
          name="oopMax"
          label="Out-of-pocket max"
          term="oopMax"
          warning={questions.oopMax}
        />
      </FieldRow>
      {context.isFamily && (
        <Caption>
          {hasFamilyLimits
            ? 'These two are for one person. The family amounts are under More.'
            : 'Your household shares these two. If they are per person, add family limits under More.'}
        </Caption>
      )}
      <FieldRow>
        <PercentField
          control={control}
          name="coinsurance"
          label="Coinsurance"
          term="coinsurance"
          hint="The share you pay"
          warning={questions.coinsurance}
        />
        <MoneyField
          control={control}
          name="employerHsa"
          label="Employer HSA money"
          term="hsa"
          hint="Per year, if any"
          warning={questions.employerHsa}
        />
      </FieldRow>
      <Disclosure hint="Family limits, copays" shouldOpen={Boolean(errors.family ?? errors.copays)}>
        <FamilyFields control={control} hasAmountsMet={false} />
        <FieldMessage warning={questions.familyDeductible} />
        <FieldMessage warning={questions.familyOopMax} />
        <CopayFields control={control} />
        <ListCard>
          <SelectField
            control={control}
            name="type"
            label="Plan type"
            variant="row"
            options={toOptions(PLAN_TYPE_LABELS)}
          />
          <SelectField
            control={control}
            name="coverageSource"
            label="Offered"
            variant="row"
            options={toOptions(COVERAGE_SOURCE_LABELS)}
          />
          <SwitchField control={control} name="isHsaEligible" title="Can have an HSA" />
        </ListCard>
      </Disclosure>
    </>
  );
}
