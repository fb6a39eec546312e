import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { ToolParams } from '@/components/run/tool-listings';
import { Caption } from '@/components/ui/text';
import { attachResult, saveAppeal } from '@/db/appeals';
import { getAppealPath } from '@/domain/appeals';
import { useSaveAppeal } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { usePlans } from '@/hooks/plans';
import { useReminderPermission } from '@/hooks/reminders';
import { showFailure } from '@/libs/toast';

import { RunForm } from '../run/run-form';
import { CaseFields, MoreFields, QuestionFields } from './case-fields';
import { DeadlinePreview } from './deadline-preview';
import { DenialFields } from './denial-fields';
import {
  createAppealSchema,
  toAppealDraft,
  toFormValues,
  type AppealFormOutput,
} from './form-schema';
import { appealLogic, type AppealInput } from './logic';
import { NoticeField } from './notice-field';
import { SkipRunButton } from './skip-run-button';
import { useAppealSource } from './use-appeal-source';

export function AppealForm({ params }: { params: ToolParams }): ReactElement {
  const { base, appealId, isEditing, redirectId, document, selectDocument } =
    useAppealSource(params);
  const plans = usePlans();
  const saveWithoutRun = useSaveAppeal();
  const { permission, requestPermission } = useReminderPermission();
  const noticeText = document?.ocrText ?? '';
  const schema = createAppealSchema({ today: useToday(), hasNotice: noticeText.trim() !== '' });
  // Choosing another notice fills in the fields again, except those that the user has changed.
  const form = useForm({
    resolver: zodResolver(schema),
    values: toFormValues(base),
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  if (redirectId) return <Redirect href={getAppealPath(redirectId)} />;

  function buildInput(values: AppealFormOutput): AppealInput {
    const plan = plans.find(({ id }) => id === values.planId);
    const appeal = toAppealDraft(base, values);
    appeal.recipientName ||= plan?.insurer ?? '';
    return { appeal, noticeText, planName: plan?.name ?? null };
  }

  function openAppeal(path: string): void {
    leaveScreen(() => router.dismissTo(path));
    if (permission === 'undetermined') void requestPermission();
  }

  const submitWithoutRun = form.handleSubmit(
    (values) =>
      saveWithoutRun.mutate(
        { id: appealId, draft: buildInput(values).appeal },
        { onSuccess: (id) => openAppeal(getAppealPath(id)) },
      ),
    () => showFailure('Check the highlighted fields'),
  );

  return (
    <RunForm
      tool={appealLogic}
      form={form}
      schema={schema}
      buildInput={buildInput}
      saveRecords={(context, { resultId, input }) => {
        const id = saveAppeal(context, { id: appealId, draft: input.appeal });
        attachResult(context, id, resultId);
        return getAppealPath(id);
      }}
      openPath={openAppeal}
      footer={
        <SkipRunButton
          isEditing={isEditing}
          disabled={saveWithoutRun.isPending}
          onPress={submitWithoutRun}
        />
      }
    >
      <NoticeField document={document} billId={base.billId} onChange={selectDocument} />
      {document && !isEditing && (
        <Caption>Filled in from your letter. Check before you continue.</Caption>
      )}
      <DenialFields control={form.control} setValue={form.setValue} />
      <DeadlinePreview control={form.control} hasNotice={document !== null} />
      <CaseFields control={form.control} />
      <QuestionFields control={form.control} />
      <MoreFields control={form.control} />
    </RunForm>
  );
}
