import {
  getEnrollmentDraft,
  getLatestUsage,
  saveEnrollmentDraft,
  type YearlyUsage,
} from '@/db/enrollment';

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

export function useLatestUsage(): YearlyUsage | null {
  return useDatabaseQuery(['usage'], getLatestUsage);
}

export function useStoredEnrollmentDraft(): object | null {
  return useDatabaseQuery(['enrollment-draft'], getEnrollmentDraft);
}

export function useSaveEnrollmentDraft(): DatabaseMutation<object> {
  return useDatabaseMutation(saveEnrollmentDraft);
}
