import { getSettings, updateSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

export function useSettings(): Settings {
  return useDatabaseQuery(['settings'], getSettings);
}

export function useUpdateSettings(): DatabaseMutation<Partial<Settings>> {
  return useDatabaseMutation(updateSettings);
}
