import { sql } from 'drizzle-orm';
import type { SQLiteDatabase } from 'expo-sqlite';

import { createDatabase } from '../native/database';

jest.mock('expo-sqlite', () => ({}));

function createClient(finalizeSync: () => void): SQLiteDatabase {
  const statement = { executeSync: () => ({ changes: 1, lastInsertRowId: 1 }), finalizeSync };
  return { prepareSync: () => statement } as unknown as SQLiteDatabase;
}

test('every statement of a transaction is finalized', async () => {
  const finalizeSync = jest.fn();
  createDatabase(createClient(finalizeSync)).transaction((db) => db.run(sql`DELETE FROM bills`));
  await Promise.resolve();
  // BEGIN, DELETE and COMMIT.
  expect(finalizeSync).toHaveBeenCalledTimes(3);
});

test('an error from finalizing a failed statement is not rethrown', () => {
  jest.useFakeTimers();
  const client = createClient(() => {
    throw new Error('CHECK constraint failed');
  });
  createDatabase(client).run(sql`DELETE FROM bills`);
  expect(() => jest.runAllTicks()).not.toThrow();
  jest.useRealTimers();
});
