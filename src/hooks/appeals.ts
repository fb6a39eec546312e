import {
  clearDecision,
  deleteAppeal,
  insertAppeal,
  listAppeals,
  openNextLevel,
  recordDecision,
  recordSubmission,
  saveAppeal,
  updateAppeal,
  type AppealChanges,
  type AppealDecision,
  type AppealSubmission,
} from '@/db/appeals';
import { listPlans } from '@/db/plans';
import { getProfile, updateProfile } from '@/db/profile';
import { getLatestLevel, type Appeal, type AppealLevel } from '@/domain/appeals';
import { prefillAppeal } from '@/domain/appeals/prefill';
import type { SavedDocument } from '@/domain/document';
import type { Profile } from '@/domain/profile';

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

/** Returns every level of every appeal, newest first. */
export function useAppeals(): Appeal[] {
  return useDatabaseQuery(['appeals'], listAppeals);
}

/** Returns the latest level of the appeal `id`, so that an older link opens the current step. */
export function useAppeal(id: string | null | undefined): Appeal | null {
  const appeals = useAppeals();
  const appeal = appeals.find((candidate) => candidate.id === id);
  return appeal ? getLatestLevel(appeal, appeals) : null;
}

/** Starts an appeal for a newly saved denial that has a date, so that its deadline is tracked. */
export function useTrackDenial(): DatabaseMutation<SavedDocument> {
  return useDatabaseMutation((context, document) => {
    const { db } = context;
    const prefill = prefillAppeal({ document, plans: listPlans(db), profile: getProfile(db) });
    const { denialDate } = prefill;
    const isTracked = listAppeals(db).some(({ documentId }) => documentId === document.id);
    if (denialDate && !isTracked)
      insertAppeal(context, { ...prefill, denialDate, isReviewed: false });
  });
}

export function useSaveAppeal(): DatabaseMutation<Parameters<typeof saveAppeal>[1], string> {
  return useDatabaseMutation(saveAppeal);
}

export function useUpdateAppeal(): DatabaseMutation<AppealChanges> {
  return useDatabaseMutation(updateAppeal);
}

export function useSaveLetterDetails(): DatabaseMutation<
  AppealChanges & { profile: Partial<Profile> }
> {
  return useDatabaseMutation((context, { profile, ...appeal }) => {
    updateProfile(context, profile);
    updateAppeal(context, appeal);
  });
}

export function useRecordSubmission(): DatabaseMutation<AppealSubmission> {
  return useDatabaseMutation(recordSubmission);
}

export function useRecordDecision(): DatabaseMutation<
  AppealDecision & { nextLevel: AppealLevel | null }
> {
  return useDatabaseMutation((context, { nextLevel, ...decision }) => {
    recordDecision(context, decision);
    if (!nextLevel) return;
    const { appeal, recoveredCents, outcomeDate } = decision;
    const next = { level: nextLevel, decisionDate: outcomeDate };
    openNextLevel(context, { ...appeal, recoveredCents }, next);
  });
}

export function useClearDecision(): DatabaseMutation<Appeal> {
  return useDatabaseMutation(clearDecision);
}

export function useDeleteAppeal(): DatabaseMutation<Appeal> {
  return useDatabaseMutation(deleteAppeal);
}
