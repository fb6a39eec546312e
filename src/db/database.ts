import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import MIGRATIONS from './migrations/migrations';

export { MIGRATIONS };

/** Always synchronous: an async transaction callback does not roll back on expo-sqlite. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** What a repository needs to write. `db` is inside a transaction and `now` is ISO 8601. */
export type WriteContext = { db: Database; now: string; createId: () => string };

/** Applies the pending entries of `migrations` in one transaction. */
export function applyMigrations(db: Database, migrations: typeof MIGRATIONS): Promise<void> {
  // The migrator uses only the dialect and session, which every synchronous driver shares.
  return migrate(db as Parameters<typeof migrate>[0], migrations);
}

/** Migrates the database and configures the connection. */
export async function prepareDatabase(db: Database): Promise<void> {
  // Enabled before migrating: a table rebuild would otherwise leave its old rows in the file.
  db.all(sql`PRAGMA secure_delete = ON`);
  await applyMigrations(db, MIGRATIONS);
  // Enabled after migrating: a table rebuild would otherwise trigger ON DELETE actions.
  db.run(sql`PRAGMA foreign_keys = ON`);
}
