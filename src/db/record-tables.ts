import { getTableName, sql } from 'drizzle-orm';

import type { Database } from './database';
import { pendingPurchase } from './schema/purchases';
import { entitlement } from './schema/settings';

/** These belong to the phone, not to the user's records: never backed up, restored or deleted. */
const DEVICE_TABLES = [
  '__drizzle_migrations',
  getTableName(entitlement),
  getTableName(pendingPurchase),
];

const ROWS_PER_CHUNK = 250;

/** `rowsJson` is an array of rows, each an array of SQL values in the order of `columns`. */
export type TableChunk = { table: string; columns: string[]; rowsJson: string };

/** Asks SQLite, so a table that a migration adds is backed up and deleted with no change here. */
function listRecordTables(db: Database): string[] {
  return db
    .values<[string]>(
      sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
    )
    .map(([name]) => name)
    .filter((name) => !DEVICE_TABLES.includes(name));
}

function joinColumns(columns: readonly string[]): ReturnType<typeof sql.join> {
  return sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
}

// SQLite writes and parses the JSON, which is several times faster than doing so on Hermes.
function readTableChunks(db: Database, table: string): TableChunk[] {
  const columns = db
    .values<[string]>(sql`SELECT name FROM pragma_table_info(${table})`)
    .map(([name]) => name);
  const chunks: TableChunk[] = [];
  for (let offset = 0; ; offset += ROWS_PER_CHUNK) {
    const [[rowsJson] = ['[]']] = db.values<[string]>(
      sql`SELECT json_group_array(json_array(${joinColumns(columns)}))
          FROM (SELECT * FROM ${sql.identifier(table)} ORDER BY rowid LIMIT ${ROWS_PER_CHUNK} OFFSET ${offset})`,
    );
    if (rowsJson === '[]') return chunks;
    chunks.push({ table, columns, rowsJson });
  }
}

/** Returns every record, in insertion order. It is synchronous, so the snapshot is consistent. */
export function readRecordChunks(db: Database): TableChunk[] {
  return listRecordTables(db).flatMap((table) => readTableChunks(db, table));
}

/** Makes `chunks` the only rows of the record tables. `db` must be inside a transaction. */
export function replaceRecordChunks(db: Database, chunks: readonly TableChunk[]): void {
  const tables = listRecordTables(db);
  // Foreign keys are then checked at the commit, so the order of the tables does not matter.
  db.run(sql`PRAGMA defer_foreign_keys = ON`);
  for (const table of tables) db.run(sql`DELETE FROM ${sql.identifier(table)}`);

  for (const { table, columns, rowsJson } of chunks) {
    if (!tables.includes(table)) throw new Error(`Table "${table}" is not a record table`);
    const values = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));
    db.run(
      sql`INSERT INTO ${sql.identifier(table)} (${joinColumns(columns)})
          SELECT ${values} FROM json_each(${rowsJson})`,
    );
  }
}
