import { recordOutcome, type OutcomeRecord } from '@/db/call-outcomes';

import { useDatabaseMutation, type DatabaseMutation } from './database';

export function useRecordOutcome(): DatabaseMutation<OutcomeRecord> {
  return useDatabaseMutation(recordOutcome);
}
