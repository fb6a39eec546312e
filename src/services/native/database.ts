import { drizzle } from 'drizzle-orm/expo-sqlite';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Database } from '@/db/database';

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // The statement is freed either way. The call repeats its query's error, or the database is closed.
  }
}

/**
 * Drizzle prepares a statement for each query and never finalizes it, and expo-sqlite keeps it,
 * with its bound values, until the database closes. Queries are synchronous, so a microtask can
 * finalize it. A query from Drizzle's `prepare()` is therefore not reusable.
 */
export function createDatabase(client: SQLiteDatabase): Database {
  function prepareSync(source: string): SQLiteStatement {
    const statement = client.prepareSync(source);
    queueMicrotask(() => finalizeStatement(statement));
    return statement;
  }
  // `prepareSync` is the only method that Drizzle calls.
  return drizzle({ prepareSync } as SQLiteDatabase);
}
