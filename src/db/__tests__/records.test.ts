import { sql } from 'drizzle-orm';

import { FakeFiles } from '@dev/fakes/files';
import { createTestContext, openScratchDatabase, TEST_NOW } from '@dev/testing/database';
import { insertEveryKindOfRecord, readAllRecords } from '@dev/testing/records';

import { MIGRATIONS, prepareDatabase, type WriteContext } from '../database';
import { readRecordChunks } from '../record-tables';
import { migrateSnapshot, replaceRecords, SCHEMA_VERSION } from '../records';

async function createFilledContext(): Promise<WriteContext> {
  const context = await createTestContext();
  insertEveryKindOfRecord(context, new FakeFiles());
  return context;
}

function deleteRecords(context: WriteContext): void {
  context.db.transaction((db) => replaceRecords({ ...context, db }, []));
}

/** Returns the migrations of a later release, which adds `statement`. */
function addMigration(statement: string): typeof MIGRATIONS {
  const { journal, migrations } = MIGRATIONS;
  const lastEntry = journal.entries.at(-1)!;
  const entry = { ...lastEntry, idx: SCHEMA_VERSION, when: lastEntry.when + 1 };
  return {
    journal: { ...journal, entries: [...journal.entries, entry] },
    migrations: { ...migrations, [`m${String(entry.idx).padStart(4, '0')}`]: statement },
  };
}

async function listColumns(condition: string): Promise<string[]> {
  const { db } = await createTestContext();
  const query = sql`SELECT tables.name || '.' || columns.name
    FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    WHERE ${sql.raw(condition)}`;
  return db.values<[string]>(query).flat();
}

describe('deleting every record', () => {
  test('leaves only the lock and the accepted notice', async () => {
    const context = await createFilledContext();
    deleteRecords(context);
    expect(Object.values(readAllRecords(context.db)).flat()).toEqual([
      { id: 1, state: null, zip: null, lockEnabled: 0, disclaimerAcceptedAt: context.now },
    ]);
  });

  test('leaves no trace of them in the database file', async () => {
    const { database: db, getBytes } = await openScratchDatabase();
    await prepareDatabase(db);
    const context = { db, now: TEST_NOW.toISOString(), createId: () => crypto.randomUUID() };
    insertEveryKindOfRecord(context, new FakeFiles());
    const privateWords = /Lakeside|Riverside|Jordan|MRI/;
    expect(JSON.stringify(readAllRecords(db))).toMatch(privateWords);
    deleteRecords(context);
    expect(privateWords.exec(Buffer.from(getBytes()).toString('latin1'))?.[0]).toBeUndefined();
  });

  test('covers a table that a later migration adds', async () => {
    const context = await createTestContext();
    context.db.run(sql`CREATE TABLE referrals AS SELECT 'Dr. Okafor' AS doctor`);
    deleteRecords(context);
    expect(readAllRecords(context.db).referrals).toEqual([]);
  });
});

describe('a snapshot', () => {
  test('covers a table that a later migration adds', async () => {
    const { db } = await createTestContext();
    db.run(sql`CREATE TABLE referrals AS SELECT 'Dr. Okafor' AS doctor`);
    expect(readRecordChunks(db)).toEqual([
      { table: 'referrals', columns: ['doctor'], rowsJson: '[["Dr. Okafor"]]' },
    ]);
  });

  test('of an older release goes through the later migrations', async () => {
    const chunks = readRecordChunks((await createFilledContext()).db);
    const { database: scratch } = await openScratchDatabase();
    const laterMigrations = addMigration('ALTER TABLE plans RENAME COLUMN name TO title');
    const snapshot = { schemaVersion: SCHEMA_VERSION, chunks };
    const migratedChunks = await migrateSnapshot(scratch, snapshot, laterMigrations);
    const { columns, rowsJson } = migratedChunks.find(({ table }) => table === 'plans')!;
    expect(JSON.parse(rowsJson)[0][columns.indexOf('title')]).toBe('Lakeside PPO');
  });

  test('is rejected when a row refers to a missing one', async () => {
    const allChunks = readRecordChunks((await createFilledContext()).db);
    const chunks = allChunks.filter(({ table }) => table !== 'bills');
    const { database: scratch } = await openScratchDatabase();
    await expect(
      migrateSnapshot(scratch, { schemaVersion: SCHEMA_VERSION, chunks }),
    ).rejects.toThrow('foreign key violations');
  });
});

describe('the schema stays within what a backup carries', () => {
  test('has no column that JSON cannot hold exactly', async () => {
    expect(await listColumns(`upper(columns.type) IN ('BLOB', 'REAL')`)).toEqual([]);
  });

  test('refers to files from one column only', async () => {
    const condition = `columns.name GLOB '*Path*' OR columns.name GLOB '*Uri*'`;
    expect(await listColumns(condition)).toEqual(['documents.imagePaths']);
  });
});
