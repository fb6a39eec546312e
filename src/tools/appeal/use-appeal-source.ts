import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import type { ToolParams } from '@/components/run/tool-listings';
import { getCurrentAppeals } from '@/domain/appeals';
import { prefillAppeal, type AppealPrefill } from '@/domain/appeals/prefill';
import type { SavedDocument } from '@/domain/document';
import { useAppeal, useAppeals } from '@/hooks/appeals';
import { useBill } from '@/hooks/bills';
import { useDocument, useDocuments } from '@/hooks/documents';
import { usePlans } from '@/hooks/plans';
import { useProfile } from '@/hooks/profile';

type AppealSource = {
  /** What the form starts from. */
  base: AppealPrefill;
  /** The record that the form updates; null for a new appeal. */
  appealId: string | null;
  /** True when the form was opened from the appeal's own screen. */
  isEditing: boolean;
  /** The appeal to open instead of the form, when the bill or notice already has one under way. */
  redirectId: string | null;
  document: SavedDocument | null;
  selectDocument: (id: string | null) => void;
};

/** Resolves the route's parameters to a notice and to the appeal that it belongs to. */
export function useAppealSource(params: ToolParams): AppealSource {
  const edited = useAppeal(useLocalSearchParams<{ appealId?: string }>().appealId);
  const appeals = getCurrentAppeals(useAppeals());
  const reviewedAppeals = appeals.filter(({ isReviewed }) => isReviewed);
  const notices = useDocuments({
    kinds: params.billId ? ['denial', 'eob'] : ['denial'],
    billId: params.billId,
  }).filter(({ id }) => !reviewedAppeals.some(({ documentId }) => documentId === id));

  const [redirectId] = useState(
    () =>
      reviewedAppeals.find(({ documentId, billId, outcome }) =>
        params.documentId ? documentId === params.documentId : billId === params.billId && !outcome,
      )?.id ?? null,
  );
  const [documentId, selectDocument] = useState(() => {
    if (edited) return edited.documentId;
    const notice = notices.find(({ kind }) => kind === 'denial') ?? notices[0];
    return params.documentId ?? notice?.id ?? null;
  });

  const document = useDocument(documentId);
  const bill = useBill(params.billId ?? document?.billId);
  const plans = usePlans();
  const profile = useProfile();
  const prefill = useMemo(
    () => prefillAppeal({ document, bill, plans, profile }),
    [document, bill, plans, profile],
  );

  const existing =
    edited ?? appeals.find((appeal) => documentId && appeal.documentId === documentId);
  return {
    base: existing && (edited || existing.isReviewed) ? { ...existing, documentId } : prefill,
    appealId: existing?.id ?? null,
    isEditing: edited !== null,
    redirectId,
    document,
    selectDocument,
  };
}
