import { randomUUID } from 'node:crypto';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { prepareDatabase, type WriteContext } from '@/db/database';
import type { ScratchDatabase } from '@/services/account';

export const TEST_NOW = new Date(2027, 0, 10, 10);

const sqlJsLoading = initSqlJs();

export async function openScratchDatabase(): Promise<ScratchDatabase & { getBytes(): Uint8Array }> {
  const client = new (await sqlJsLoading).Database();
  return {
    database: drizzle(client),
    close: () => client.close(),
    getBytes: () => client.export(),
  };
}

/** Returns a write context on a migrated in-memory SQLite database. */
export async function createTestContext(): Promise<WriteContext> {
  const { database: db } = await openScratchDatabase();
  await prepareDatabase(db);
  return { db, now: TEST_NOW.toISOString(), createId: randomUUID };
}
