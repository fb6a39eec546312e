import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';

import type { Database, WriteContext } from './database';
import { settings, SINGLETON_ID } from './schema/settings';

export function getSettings(db: Database): Settings {
  return db.select().from(settings).get() ?? INITIAL_SETTINGS;
}

export function updateSettings({ db }: WriteContext, changes: Partial<Settings>): void {
  db.insert(settings)
    .values({ ...INITIAL_SETTINGS, ...changes, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: settings.id, set: changes })
    .run();
}
