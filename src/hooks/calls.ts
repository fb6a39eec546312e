import { deleteCall, listCalls, saveCall } from '@/db/calls';
import type { Call, CallSubject } from '@/domain/call-log';

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

export function useCalls(subject: CallSubject): Call[] {
  return useDatabaseQuery(['calls', subject], (db) => listCalls(db, subject));
}

export function useSaveCall(): DatabaseMutation<Parameters<typeof saveCall>[1]> {
  return useDatabaseMutation(saveCall);
}

export function useDeleteCall(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteCall);
}
