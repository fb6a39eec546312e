import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { openCapture } from '@/components/documents/navigation';
import { ListCard } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { getYear } from '@/domain/calendar-date';
import type { PlanDraft } from '@/domain/plan';
import { dateAmountsMet } from '@/domain/plan-year';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useDocument, useDocuments } from '@/hooks/documents';
import { useNewRecord } from '@/hooks/new-record';
import { usePlan, useSavePlan } from '@/hooks/plans';
import { playSuccessHaptic } from '@/libs/haptics';
import { showFailure } from '@/libs/toast';

import { CopayFields } from './copay-fields';
import { AccountFields, CoverageKindFields, DetailFields } from './detail-fields';
import { EssentialFields } from './essential-fields';
import { FamilyFields, OutOfNetworkFields } from './limit-fields';
import { planFormSchema, toPlanFormValues } from './plan-form';
import { prefillFromSummary } from './summary-prefill';

const VISIBLE_FIELDS = ['name', 'deductible', 'oopMax', 'coinsurance', 'deductibleMet'];

export function PlanEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; documentId?: string }>();
  const plan = usePlan(params.id);
  const today = useToday();
  const [documentId, setDocumentId] = useState(params.documentId);
  useNewRecord(useDocuments({ kinds: ['sbc'] }), setDocumentId);
  const summaryText = useDocument(documentId)?.ocrText;

  const [base] = useState(plan ?? { year: getYear(today) });
  const values = useMemo(
    () =>
      summaryText === undefined ? toPlanFormValues(base) : prefillFromSummary(summaryText, base),
    [summaryText, base],
  );
  // A scan fills in the fields that the user has not typed in.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(planFormSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, errors, dirtyFields } = formState;
  const leaveScreen = useDiscardGuard(isDirty || Object.keys(dirtyFields).length > 0);
  const savePlan = useSavePlan();

  function submitPlan(draft: PlanDraft): void {
    savePlan.mutate(
      { id: plan?.id, draft: dateAmountsMet(draft, plan, today), documentId },
      {
        onSuccess() {
          playSuccessHaptic();
          leaveScreen();
        },
      },
    );
  }

  return (
    <SheetScreen
      title={plan ? 'Edit plan' : 'New plan'}
      isSaving={formState.isSubmitting || savePlan.isPending || savePlan.isSuccess}
      onSave={handleSubmit(submitPlan, () => showFailure('Check the highlighted fields'))}
    >
      {summaryText === undefined ? (
        <ListCard>
          <ListRow
            icon="scan"
            tone="blue"
            title="Scan your summary of benefits"
            subtitle="Optional. It fills in the numbers for you."
            onPress={() => openCapture({ kind: 'sbc', returnsToCaller: true })}
          />
        </ListCard>
      ) : (
        <Notice
          tone="primary"
          icon="scan"
          title="Read from your summary"
          message="Check each number before you save. What we couldn’t read is left for you."
        />
      )}
      <EssentialFields control={control} />
      <CoverageKindFields control={control} />
      <Disclosure
        hint="Family, copays, premium, FSA"
        shouldOpen={
          summaryText !== undefined ||
          Object.keys(errors).some((name) => !VISIBLE_FIELDS.includes(name))
        }
      >
        <DetailFields control={control} />
        <CopayFields control={control} />
        <FamilyFields control={control} />
        <OutOfNetworkFields control={control} />
        <AccountFields control={control} />
      </Disclosure>
    </SheetScreen>
  );
}
