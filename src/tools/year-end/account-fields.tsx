import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import { Disclosure } from '@/components/ui/disclosure';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField } from '@/components/ui/text-field';
import { FSA_RULE_LABELS } from '@/domain/plan';

import type { YearEndControl } from './form-schema';

const RULE_OPTIONS = toOptions({ ...FSA_RULE_LABELS, unknown: 'Not sure' });

export function FsaFields({ control }: { control: YearEndControl }): ReactElement {
  const [balance, rule] = useWatch({ control, name: ['fsaBalance', 'fsaRule'] });
  const { errors } = useFormState({ control });
  const hasMoreErrors = Boolean(errors.claimDeadline ?? errors.carryoverLimit);
  return (
    <>
      <MoneyField
        control={control}
        name="fsaBalance"
        label="Left in your FSA"
        term="fsa"
        hint="Leave it blank if you have no FSA"
      />
      {(balance.trim() !== '' || hasMoreErrors) && (
        <>
          <ChoiceField
            control={control}
            name="fsaRule"
            label="When the plan year ends"
            variant="chips"
            options={RULE_OPTIONS}
          />
          <Disclosure hint="Your FSA’s own deadlines" shouldOpen={hasMoreErrors}>
            <DateField
              control={control}
              name="spendDeadline"
              label="Last day to use it"
              placeholder="From your plan year"
              isOptional
            />
            <DateField
              control={control}
              name="claimDeadline"
              label="Last day to file claims"
              placeholder="90 days after the year ends"
              isOptional
            />
            {(rule === 'carryover' || errors.carryoverLimit) && (
              <MoneyField
                control={control}
                name="carryoverLimit"
                label="Most that carries over"
                hint="Only if your employer allows less than the federal limit"
              />
            )}
          </Disclosure>
        </>
      )}
    </>
  );
}

export function HsaFields({
  control,
  taxYear,
}: {
  control: YearEndControl;
  taxYear: number;
}): ReactElement {
  const hasHsa = useWatch({ control, name: 'hasHsa' });
  const { errors } = useFormState({ control });
  return (
    <>
      <ListCard>
        <SwitchField control={control} name="hasHsa" title="I have an HSA" />
        {hasHsa && (
          <SwitchField control={control} name="isFamily" title="My plan covers a family" />
        )}
        {hasHsa && <SwitchField control={control} name="hasCatchUp" title="I’m 55 or older" />}
      </ListCard>
      {(hasHsa || Boolean(errors.hsaBalance ?? errors.hsaContributed)) && (
        <FieldRow>
          <MoneyField control={control} name="hsaBalance" label="HSA balance" term="hsa" />
          <MoneyField
            control={control}
            name="hsaContributed"
            label={`Added for ${taxYear}`}
            hint="By you and your employer"
          />
        </FieldRow>
      )}
    </>
  );
}
