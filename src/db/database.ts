import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/** Always synchronous: an async transaction callback does not roll back on expo-sqlite. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** What a repository needs to write. `db` is inside a transaction and `now` is ISO 8601. */
export type WriteContext = { db: Database; now: string; createId: () => string };

/** Applies pending migrations in one transaction, then configures the connection. */
export async function prepareDatabase(db: Database): Promise<void> {
  // The migrator uses only the dialect and session, which every synchronous driver shares.
  await migrate(db as Parameters<typeof migrate>[0], migrations);
  // Enabled after migrating: a table rebuild would otherwise trigger ON DELETE actions.
  db.run(sql`PRAGMA foreign_keys = ON`);
  db.get(sql`PRAGMA secure_delete = ON`);
}
