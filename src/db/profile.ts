import { EMPTY_PROFILE, type Profile } from '@/domain/profile';

import type { Database, WriteContext } from './database';
import { profile, SINGLETON_ID } from './schema/settings';

export function getProfile(db: Database): Profile {
  return db.select().from(profile).get() ?? EMPTY_PROFILE;
}

export function updateProfile({ db }: WriteContext, changes: Partial<Profile>): void {
  db.insert(profile)
    .values({ ...EMPTY_PROFILE, ...changes, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: profile.id, set: changes })
    .run();
}
