import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts } from '@/domain/backup';

import { applyMigrations, MIGRATIONS, type Database, type WriteContext } from './database';
import { readRecordChunks, replaceRecordChunks, type TableChunk } from './record-tables';
import { failUnfinishedResults } from './results';
import { appeals } from './schema/appeals';
import { bills } from './schema/bills';
import { documents } from './schema/documents';
import { plans } from './schema/plans';
import { toolResults } from './schema/results';
import { getSettings, updateSettings } from './settings';

/** The number of migrations that this release has. */
export const SCHEMA_VERSION = MIGRATIONS.journal.entries.length;

export type RecordSnapshot = { schemaVersion: number; chunks: TableChunk[] };

export function countRecords(db: Database): RecordCounts {
  const countRows = (table: SQLiteTable): number =>
    db.select({ rowCount: count() }).from(table).all()[0]?.rowCount ?? 0;
  return {
    plans: countRows(plans),
    bills: countRows(bills),
    documents: countRows(documents),
    appeals: countRows(appeals),
    results: countRows(toolResults),
  };
}

/** Returns the path of every image that a record refers to. */
export function listImagePaths(db: Database): string[] {
  const rows = db.select({ imagePaths: documents.imagePaths }).from(documents).all();
  return [...new Set(rows.flatMap(({ imagePaths }) => imagePaths))];
}

/**
 * Replaces every record with `chunks`. The app lock and the accepted notice stay as they are on
 * this phone: only authentication changes the lock.
 */
export function replaceRecords(context: WriteContext, chunks: readonly TableChunk[]): void {
  const { lockEnabled, disclaimerAcceptedAt } = getSettings(context.db);
  replaceRecordChunks(context.db, chunks);
  updateSettings(context, {
    lockEnabled,
    disclaimerAcceptedAt: disclaimerAcceptedAt ?? getSettings(context.db).disclaimerAcceptedAt,
  });
  failUnfinishedResults(context);
}

/**
 * Loads `snapshot` into the empty database `scratch` at the snapshot's own schema version, runs
 * the later migrations on it, and returns its rows in the current schema. Rejects when a row
 * violates a constraint.
 */
export async function migrateSnapshot(
  scratch: Database,
  { schemaVersion, chunks }: RecordSnapshot,
  migrations = MIGRATIONS,
): Promise<TableChunk[]> {
  const entries = migrations.journal.entries.slice(0, schemaVersion);
  await applyMigrations(scratch, { ...migrations, journal: { ...migrations.journal, entries } });
  scratch.transaction((db) => replaceRecordChunks(db, chunks));
  await applyMigrations(scratch, migrations);

  const violations = scratch.values(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(`The snapshot has ${violations.length} foreign key violations`);
  }
  return readRecordChunks(scratch);
}
