import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { Caption } from '@/components/ui/text';
import { MoneyField } from '@/components/ui/text-field';

import type { NegotiatorOutput, NegotiatorValues } from './form-values';
import { BILL_CARE_SETTING_LABELS, INSURANCE_STATUS_LABELS } from './wording';

const BUDGET_OPTIONS = toOptions({ monthly: 'Each month', lump_sum: 'One payment' });

type Props = { control: Control<NegotiatorValues, unknown, NegotiatorOutput> };

export function CaseFields({ control }: Props): ReactElement {
  const [insuranceStatus, budgetText] = useWatch({
    control,
    name: ['insuranceStatus', 'budgetCents'],
  });
  return (
    <>
      <FieldRow>
        <MoneyField control={control} name="askedCents" label="They ask you to pay" />
        <MoneyField
          control={control}
          name="eobOwedCents"
          label="Your EOB says"
          term="eob"
          placeholder="No EOB"
        />
      </FieldRow>
      <ListCard>
        <SelectField
          control={control}
          name="careSetting"
          label="Place of care"
          variant="row"
          options={toOptions(BILL_CARE_SETTING_LABELS)}
        />
        <SelectField
          control={control}
          name="insuranceStatus"
          label="Insurance"
          variant="row"
          options={toOptions(INSURANCE_STATUS_LABELS)}
        />
      </ListCard>
      <Caption>Check these two: they decide which laws protect you.</Caption>
      {insuranceStatus === 'self_pay' && (
        <MoneyField
          control={control}
          name="estimateCents"
          label="Their written estimate, if you got one"
          placeholder="Optional"
        />
      )}
      <MoneyField
        control={control}
        name="budgetCents"
        label="What you can afford"
        placeholder="Optional"
      />
      {budgetText.trim() !== '' && (
        <ChoiceField
          control={control}
          name="budgetKind"
          label="How you would pay it"
          options={BUDGET_OPTIONS}
        />
      )}
    </>
  );
}
