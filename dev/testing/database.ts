import { randomUUID } from 'node:crypto';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { prepareDatabase, type WriteContext } from '@/db/database';

export const TEST_NOW = new Date(2027, 0, 10, 10);

const sqlJsLoading = initSqlJs();

/** Returns a write context on a migrated in-memory SQLite database. */
export async function createTestContext(): Promise<WriteContext> {
  const sqlJs = await sqlJsLoading;
  const db = drizzle(new sqlJs.Database());
  await prepareDatabase(db);
  return { db, now: TEST_NOW.toISOString(), createId: randomUUID };
}
