import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { DateField } from '@/components/ui/date-field';
import { Disclosure } from '@/components/ui/disclosure';
import { FieldRow } from '@/components/ui/field';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { MoneyField, TextField } from '@/components/ui/text-field';
import {
  EMPLOYER_TYPE_LABELS,
  getAdjustmentCode,
  getLevelRule,
  getLevels,
  REASON_GUIDES,
} from '@/domain/appeals';
import { FUNDING_LABELS } from '@/domain/plan';
import { formatCount } from '@/domain/plural';

import type { AppealFormControl } from './form-schema';

type Props = { control: AppealFormControl };

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function CaseFields({ control }: Props): ReactElement {
  const customDeadline = useWatch({ control, name: 'customDeadline' });
  return (
    <>
      <TextField
        control={control}
        name="service"
        label="What was denied?"
        placeholder="Like knee MRI or speech therapy"
        autoCapitalize="none"
      />
      <FieldRow>
        <TextField
          control={control}
          name="claimNumber"
          label="Claim number"
          {...CODE_INPUT_PROPS}
        />
        {customDeadline ? (
          <DateField
            control={control}
            name="customDeadline"
            label="Last day to appeal"
            isOptional
          />
        ) : (
          <TextField
            control={control}
            name="noticeWindowDays"
            label="Days to appeal"
            placeholder="If the notice says"
            inputMode="numeric"
          />
        )}
      </FieldRow>
    </>
  );
}

/** The questions specific to the reason. Only the first is shown until the user asks for more. */
export function QuestionFields({ control }: Props): ReactElement {
  const [reason, answers] = useWatch({ control, name: ['reason', 'answers'] });
  const { questions } = REASON_GUIDES[reason];
  const [firstField, ...laterFields] = questions.map(({ id, label, example }) => (
    <TextField
      key={id}
      control={control}
      name={`answers.${id}`}
      label={label}
      placeholder={example}
      multiline
    />
  ));
  return (
    <>
      {firstField}
      {laterFields.length > 0 && (
        <Disclosure
          label={formatCount(laterFields.length, 'more question')}
          hint="For a stronger letter"
          shouldOpen={questions.slice(1).some(({ id }) => answers[id])}
        >
          {laterFields}
        </Disclosure>
      )}
    </>
  );
}

export function MoreFields({ control }: Props): ReactElement {
  const { errors } = useFormState({ control });
  const [coverageSource, employerType, adjustmentCode] = useWatch({
    control,
    name: ['coverageSource', 'employerType', 'adjustmentCode'],
  });
  const coverage = { coverageSource, employerType };
  return (
    <Disclosure
      hint="Provider, amount, appeal step"
      shouldOpen={Boolean(errors.amountCents ?? errors.provider ?? errors.adjustmentCode)}
    >
      <TextField control={control} name="provider" label="Provider" autoCapitalize="words" />
      <FieldRow>
        <MoneyField control={control} name="amountCents" label="Amount denied" />
        <DateField control={control} name="serviceDate" label="Date of service" isOptional />
      </FieldRow>
      <TextField
        control={control}
        name="adjustmentCode"
        label="Denial code"
        placeholder="Like CO-50"
        hint={getAdjustmentCode(adjustmentCode)?.meaning}
        {...CODE_INPUT_PROPS}
      />
      <SelectField
        control={control}
        name="level"
        label="Which step is this?"
        options={getLevels(coverage).map((level) => ({
          value: level,
          label: getLevelRule({ ...coverage, level }).label,
        }))}
      />
      {coverageSource === 'employer' && (
        <>
          <SelectField
            control={control}
            name="employerType"
            label="Kind of employer"
            hint="Government and church plans follow different laws."
            options={toOptions(EMPLOYER_TYPE_LABELS)}
          />
          <SelectField
            control={control}
            name="funding"
            label="Who pays the claims?"
            options={toOptions(FUNDING_LABELS)}
          />
        </>
      )}
    </Disclosure>
  );
}
