import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { toOptions } from '@/components/ui/options';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { MoneyField } from '@/components/ui/text-field';
import {
  APPEAL_LEVELS,
  APPEAL_OUTCOME_LABELS,
  APPEAL_OUTCOMES,
  calculateFilingDeadline,
  createNextAppeal,
  getLevelRule,
  getNextLevels,
  type AppealDraft,
} from '@/domain/appeals';
import { formatLongDate } from '@/domain/calendar-date';
import { useClearDecision, useRecordDecision } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

import type { AppealProps } from './appeal-route';
import { createEventDateSchema } from './event-date-schema';

function NextLevelNotice({ next }: { next: AppealDraft }): ReactElement {
  const { label, filingNote } = getLevelRule(next);
  const deadline = calculateFilingDeadline(next);
  return (
    <Notice
      tone="primary"
      icon="alarm"
      title={deadline ? `${label}: send by ${formatLongDate(deadline.date)}` : `${label} is next`}
      message={`${filingNote} The new letter is ready when you save.`}
    />
  );
}

export function DecisionEditor({ appeal }: AppealProps): ReactElement {
  const today = useToday();
  const recordDecision = useRecordDecision();
  const clearDecision = useClearDecision();
  const nextLevels = getNextLevels(appeal);
  const schema = z
    .object({
      outcome: z
        .enum(APPEAL_OUTCOMES)
        .nullable()
        .pipe(z.enum(APPEAL_OUTCOMES, 'Choose what they decided')),
      outcomeDate: createEventDateSchema(appeal.sentDate ?? appeal.denialDate, today),
      wonCents: optionalMoneySchema,
      partialCents: optionalMoneySchema,
      nextLevel: z.enum([...APPEAL_LEVELS, 'none']).nullable(),
    })
    .refine(({ outcome, nextLevel }) => outcome === 'won' || nextLevel !== null, {
      path: ['nextLevel'],
      error: 'Choose the step that the decision letter offers',
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      outcome: appeal.outcome,
      // Left empty, because the next deadline counts from it and today would be too late.
      outcomeDate: appeal.outcomeDate,
      wonCents: toMoneyText(appeal.outcome === 'won' ? appeal.recoveredCents : appeal.amountCents),
      partialCents: toMoneyText(appeal.outcome === 'partial' ? appeal.recoveredCents : null),
      // No default between two levels: only the decision letter says which one applies.
      nextLevel: nextLevels.length > 1 ? null : (nextLevels[0] ?? ('none' as const)),
    },
  });
  const { outcome, outcomeDate, nextLevel } = useWatch({ control });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const closeOnSuccess = { onSuccess: () => leaveScreen() };
  const canContinue = (outcome === 'lost' || outcome === 'partial') && nextLevels.length > 0;

  const level = canContinue && nextLevel && nextLevel !== 'none' ? nextLevel : null;

  const submitForm = handleSubmit(({ wonCents, partialCents, ...decision }) => {
    const recoveredCents = { won: wonCents, partial: partialCents, lost: null }[decision.outcome];
    recordDecision.mutate(
      { ...decision, appeal, recoveredCents, nextLevel: level },
      closeOnSuccess,
    );
  });

  return (
    <SheetScreen title="Their decision" isSaving={recordDecision.isPending} onSave={submitForm}>
      <ChoiceField
        control={control}
        name="outcome"
        label="What they decided"
        options={toOptions(APPEAL_OUTCOME_LABELS)}
      />
      <DateField control={control} name="outcomeDate" label="Date on the decision letter" />
      {outcome === 'won' && (
        <MoneyField control={control} name="wonCents" label="Amount recovered" />
      )}
      {outcome === 'partial' && (
        <MoneyField control={control} name="partialCents" label="Amount recovered" />
      )}
      {canContinue && (
        <ChoiceField
          control={control}
          name="nextLevel"
          variant="chips"
          label="What’s next"
          hint={
            nextLevels.length > 1
              ? 'An external review is decided by someone outside your plan. If the decision letter offers a second appeal with the plan, you usually have to use that first.'
              : undefined
          }
          options={[
            ...nextLevels.map((value) => ({
              value,
              label: getLevelRule({ ...appeal, level: value }).label,
            })),
            { value: 'none', label: 'Stop here' },
          ]}
        />
      )}
      {level && outcomeDate && (
        <NextLevelNotice next={createNextAppeal(appeal, level, outcomeDate)} />
      )}
      {appeal.outcome !== null && (
        <Button
          variant="danger"
          label="Remove this decision"
          onPress={() => clearDecision.mutate(appeal, closeOnSuccess)}
        />
      )}
    </SheetScreen>
  );
}
