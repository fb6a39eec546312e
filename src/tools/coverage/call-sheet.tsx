import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { EditSheet } from '@/components/forms/edit-sheet';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { FieldRow } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { toOptions } from '@/components/ui/options';
import { Caption, Text } from '@/components/ui/text';
import { MoneyField, TextField } from '@/components/ui/text-field';
import {
  APPROVAL_STATUS_LABELS,
  getCallScript,
  getPlanYears,
  NETWORK_LABELS,
  type CallAnswers,
  type Contact,
  type Scenario,
} from '@/domain/coverage';
import { getPrimaryLimits, type PlanLimits } from '@/domain/plan';
import { useToday } from '@/hooks/clock';

import { answersSchema, toAnswerValues, type AnswerValues, type ParsedAnswers } from './answers';
import { DeductibleMetField } from './deductible-met-field';

export const CALL_TITLES: Record<Contact, string> = {
  insurer: 'Call your insurer',
  provider: 'Call the provider',
};
const CALL_HINTS: Record<Contact, string> = {
  insurer: 'Call the number on the back of your insurance card. Your answers stay on this phone.',
  provider: 'Ask for the billing office. Call them first if you don’t have the billing codes.',
};
const NETWORK_OPTIONS = toOptions({ ...NETWORK_LABELS, '': 'Not sure' });
const APPROVAL_OPTIONS = toOptions(APPROVAL_STATUS_LABELS);

type AnswerFieldProps = {
  lineId: string;
  limits: PlanLimits;
  control: Control<AnswerValues, unknown, ParsedAnswers>;
};

/** The field for the answer to one line of the script, if that answer is recorded. */
function AnswerField({ lineId, control, limits }: AnswerFieldProps): ReactElement | null {
  switch (lineId) {
    case 'network':
      return (
        <ChoiceField
          control={control}
          name="network"
          label="The provider is"
          options={NETWORK_OPTIONS}
        />
      );
    case 'approval':
      return (
        <ChoiceField
          control={control}
          name="approval"
          label="Approval"
          term="priorAuthorization"
          variant="chips"
          options={APPROVAL_OPTIONS}
        />
      );
    case 'deductible':
      return <DeductibleMetField control={control} name="deductibleMetCents" limits={limits} />;
    case 'allowed_amount':
      return (
        <MoneyField
          control={control}
          name="allowedCents"
          label="Allowed amount"
          term="allowedAmount"
        />
      );
    case 'price':
      return (
        <MoneyField
          control={control}
          name="priceCents"
          label="Their price"
          hint="The whole price, not only your share."
        />
      );
    case 'reference':
      return (
        <FieldRow>
          <TextField
            control={control}
            name="representative"
            label="Spoke with"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="referenceNumber"
            label="Reference number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
      );
    default:
      return null;
  }
}

type Props = {
  scenario: Scenario;
  contact: Contact;
  onSave: (answers: CallAnswers) => void;
  onClose: () => void;
};

/** The call script, with a field under each question for its answer. */
export function CallSheet({ scenario, contact, onSave, onClose }: Props): ReactElement {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(answersSchema),
    defaultValues: toAnswerValues(scenario.answers),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const [network, allowedText] = useWatch({ control, name: ['network', 'allowedCents'] });
  // A typed allowed amount keeps its question, so that an error in it is never out of view.
  const script = getCallScript(
    { ...scenario, network: allowedText ? 'out' : network || scenario.network },
    contact,
  );

  const limits = getPrimaryLimits(getPlanYears(scenario.query).current);

  function saveAnswers(answers: ParsedAnswers): void {
    if (isDirty) onSave({ ...answers, recordedOn: today });
  }

  return (
    <EditSheet title={CALL_TITLES[contact]} form={form} onSave={saveAnswers} onClose={onClose}>
      <Caption>{CALL_HINTS[contact]}</Caption>
      {script.map(({ id, text }) => (
        <Column key={id} gap="sm">
          <Card color="primaryTint">
            <Text variant="rowTitle">“{text}”</Text>
          </Card>
          <AnswerField lineId={id} control={control} limits={limits} />
        </Column>
      ))}
    </EditSheet>
  );
}
