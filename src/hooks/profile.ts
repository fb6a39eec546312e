import { getProfile, updateProfile } from '@/db/profile';
import type { Profile } from '@/domain/profile';

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

export function useProfile(): Profile {
  return useDatabaseQuery(['profile'], getProfile);
}

export function useUpdateProfile(): DatabaseMutation<Partial<Profile>> {
  return useDatabaseMutation(updateProfile);
}
