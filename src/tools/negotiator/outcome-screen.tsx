import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField } from '@/components/ui/choice-field';
import { FieldRow } from '@/components/ui/field';
import { MissingRecord } from '@/components/ui/missing-record';
import { toOptions } from '@/components/ui/options';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { MoneyField, TextField } from '@/components/ui/text-field';
import { OUTCOME_KINDS, type CallOutcome, type OutcomeKind } from '@/domain/negotiation';
import { useBill } from '@/hooks/bills';
import { useRecordOutcome } from '@/hooks/call-outcomes';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { moneySchema, toMoneyText } from '@/libs/form-schemas';
import { showSuccess } from '@/libs/toast';

const OUTCOME_LABELS: Record<OutcomeKind, string> = {
  agreed: 'We agreed',
  under_review: 'Reviewing it',
  refused: 'They said no',
};

const OUTCOME_HINTS: Record<OutcomeKind, string> = {
  agreed: 'This replaces the amount on the bill and marks it resolved.',
  under_review: 'Note when they promised an answer, and call again if it doesn’t come.',
  refused:
    'Try again with a supervisor, ask your insurer to call them, or send your request in writing.',
};

const schema = z
  .object({
    kind: z.enum(OUTCOME_KINDS),
    agreedText: z.string(),
    contactName: z.string().trim(),
    referenceNumber: z.string().trim(),
    notes: z.string().trim(),
  })
  .transform(
    ({ kind, agreedText, ...call }, context): { outcome: CallOutcome; call: typeof call } => {
      if (kind !== 'agreed') return { outcome: { kind }, call };
      const amount = moneySchema.safeParse(agreedText);
      if (amount.success) return { outcome: { kind, agreedCents: amount.data }, call };
      context.addIssue({
        code: 'custom',
        path: ['agreedText'],
        message: amount.error.issues[0]?.message,
      });
      return z.NEVER;
    },
  );

function OutcomeForm({
  billId,
  targetCents,
}: {
  billId: string;
  targetCents?: number;
}): ReactElement {
  const today = useToday();
  const recordOutcome = useRecordOutcome();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    // An agreement changes the bill, so it is never the preselected answer.
    defaultValues: {
      kind: 'under_review' as const,
      agreedText: toMoneyText(targetCents),
      contactName: '',
      referenceNumber: '',
      notes: '',
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  function closeSheet(): void {
    showSuccess('Saved on your bill');
    leaveScreen();
  }

  return (
    <SheetScreen
      title="How did it go?"
      isSaving={recordOutcome.isPending}
      onSave={handleSubmit(({ outcome, call }) =>
        recordOutcome.mutate(
          { billId, outcome, call: { ...call, date: today } },
          { onSuccess: closeSheet },
        ),
      )}
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Outcome"
        options={toOptions(OUTCOME_LABELS)}
        hint={OUTCOME_HINTS[kind]}
      />
      {kind === 'agreed' && (
        <MoneyField control={control} name="agreedText" label="Amount you agreed on" />
      )}
      <FieldRow>
        <TextField
          control={control}
          name="contactName"
          label="Who you spoke with"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="referenceNumber"
          label="Reference number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Payment plan, next steps and dates"
        multiline
      />
    </SheetScreen>
  );
}

export function OutcomeScreen(): ReactElement {
  const { billId, targetCents } = useLocalSearchParams<{ billId: string; targetCents?: string }>();
  const bill = useBill(billId);
  if (!bill) return <MissingRecord noun="bill" />;
  return (
    <OutcomeForm billId={bill.id} targetCents={targetCents ? Number(targetCents) : undefined} />
  );
}
