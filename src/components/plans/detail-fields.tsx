import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField, TextField } from '@/components/ui/text-field';
import {
  COVERAGE_SOURCE_LABELS,
  FSA_RULE_LABELS,
  FUNDING_LABELS,
  PAY_FREQUENCY_LABELS,
  PLAN_TYPE_LABELS,
} from '@/domain/plan';

import type { PlanFormControl } from './plan-form';

type Props = { control: PlanFormControl };

/** These two choose the laws and deadlines that apply, so they are never hidden under "More". */
export function CoverageKindFields({ control }: Props): ReactElement {
  return (
    <ListCard>
      <SelectField
        control={control}
        name="coverageSource"
        label="Coverage"
        variant="row"
        options={toOptions(COVERAGE_SOURCE_LABELS)}
      />
      <SelectField
        control={control}
        name="type"
        label="Plan type"
        variant="row"
        options={toOptions(PLAN_TYPE_LABELS)}
      />
    </ListCard>
  );
}

export function DetailFields({ control }: Props): ReactElement {
  const coverageSource = useWatch({ control, name: 'coverageSource' });
  return (
    <>
      <TextField control={control} name="insurer" label="Insurer" autoCapitalize="words" />
      <FieldRow>
        <TextField control={control} name="year" label="Plan year" inputMode="numeric" />
        <DateField
          control={control}
          name="startDate"
          label="Plan year starts"
          placeholder="January 1"
          isOptional
        />
      </FieldRow>
      <FieldRow>
        <MoneyField control={control} name="oopMet" label="Maximum met so far" placeholder="0" />
        <DateField control={control} name="amountsMetDate" label="Amounts met as of" />
      </FieldRow>
      <FieldRow>
        <MoneyField control={control} name="premium" label="Premium" term="premium" />
        <SelectField
          control={control}
          name="premiumFrequency"
          label="Paid"
          options={toOptions(PAY_FREQUENCY_LABELS)}
        />
      </FieldRow>
      {coverageSource === 'employer' && (
        <SelectField
          control={control}
          name="funding"
          label="Who pays the claims"
          term="funding"
          options={toOptions(FUNDING_LABELS)}
        />
      )}
    </>
  );
}

export function AccountFields({ control }: Props): ReactElement {
  const fsaBalance = useWatch({ control, name: 'fsaBalance' });
  return (
    <Section title="FSA and HSA">
      <FieldRow>
        <MoneyField control={control} name="fsaBalance" label="FSA balance" term="fsa" />
        <MoneyField control={control} name="hsaBalance" label="HSA balance" term="hsa" />
      </FieldRow>
      {fsaBalance.trim() !== '' && (
        <>
          <SelectField
            control={control}
            name="fsaRule"
            label="When the FSA year ends"
            options={toOptions(FSA_RULE_LABELS)}
          />
          <DateField control={control} name="fsaDeadline" label="FSA deadline" isOptional />
        </>
      )}
      <ListCard>
        <SwitchField control={control} name="isHsaEligible" title="This plan allows an HSA" />
      </ListCard>
      <MoneyField control={control} name="employerHsa" label="Employer’s yearly HSA money" />
    </Section>
  );
}
