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
import { TextField } from '@/components/ui/text-field';
import {
  calculateReplyDeadline,
  getLevelRule,
  SEND_METHOD_LABELS,
  SEND_METHODS,
  UNSENT,
  type SendMethod,
} from '@/domain/appeals';
import { formatLongDate } from '@/domain/calendar-date';
import { useRecordSubmission, useUpdateAppeal } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';

import type { AppealProps } from './appeal-route';
import { createEventDateSchema } from './event-date-schema';

const PROOF_HINTS: Record<SendMethod, string> = {
  mail: 'Certified mail gives you proof that it arrived.',
  fax: 'Keep the confirmation page.',
  online: 'Take a screenshot of the confirmation.',
  phone: 'Only an urgent appeal can usually be made by phone. Send the letter too.',
};

export function SentEditor({ appeal }: AppealProps): ReactElement {
  const today = useToday();
  const recordSubmission = useRecordSubmission();
  const updateAppeal = useUpdateAppeal();
  const schema = z.object({
    sentDate: createEventDateSchema(appeal.denialDate, today),
    sendMethod: z.enum(SEND_METHODS),
    trackingNumber: z.string().trim(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      sentDate: appeal.sentDate ?? today,
      sendMethod: appeal.sendMethod ?? 'mail',
      trackingNumber: appeal.trackingNumber,
    },
  });
  const [sentDate, sendMethod] = useWatch({ control, name: ['sentDate', 'sendMethod'] });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const replyDeadline = calculateReplyDeadline({ ...appeal, sentDate, sendMethod });
  const replyPrefix = getLevelRule(appeal).replyCitation ? 'Decision due by' : 'Follow up on';

  function markAsSent(values: z.output<typeof schema>): void {
    recordSubmission.mutate({ appeal, ...values }, { onSuccess: () => leaveScreen() });
  }

  function markAsUnsent(): void {
    updateAppeal.mutate({ id: appeal.id, changes: UNSENT }, { onSuccess: () => leaveScreen() });
  }

  return (
    <SheetScreen
      title="Mark as sent"
      isSaving={recordSubmission.isPending}
      onSave={handleSubmit(markAsSent)}
    >
      <ChoiceField
        control={control}
        name="sendMethod"
        label="How you sent it"
        options={toOptions(SEND_METHOD_LABELS)}
        hint={PROOF_HINTS[sendMethod]}
      />
      <DateField control={control} name="sentDate" label="Date sent" />
      <TextField
        control={control}
        name="trackingNumber"
        label="Tracking or confirmation number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {replyDeadline !== null && (
        <Notice
          tone="primary"
          icon="alarm"
          title={`${replyPrefix} ${formatLongDate(replyDeadline)}`}
          message="If you haven’t heard by then, a follow-up letter will be ready for you."
        />
      )}
      {appeal.sentDate !== null && (
        <Button variant="danger" label="Mark as not sent" onPress={markAsUnsent} />
      )}
    </SheetScreen>
  );
}
