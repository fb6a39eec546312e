import { sql } from 'drizzle-orm';
import { check, type CheckBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT_CENTS } from '../domain/money';

// Each constraint accepts NULL, so nullability stays with the column definition.

export function checkRange(column: SQLiteColumn, min: number, max: number): CheckBuilder {
  const { name } = column;
  return check(
    `${name}_range`,
    sql.raw(`"${name}" BETWEEN ${min} AND ${max} AND "${name}" = round("${name}")`),
  );
}

export function checkAmounts(...columns: SQLiteColumn[]): CheckBuilder[] {
  return columns.map((column) => checkRange(column, 0, MAX_AMOUNT_CENTS));
}

export function checkEnum(column: SQLiteColumn, values: readonly string[]): CheckBuilder {
  const list = values.map((value) => `'${value}'`).join(', ');
  return check(`${column.name}_enum`, sql.raw(`"${column.name}" IN (${list})`));
}

export function checkDates(...columns: SQLiteColumn[]): CheckBuilder[] {
  return columns.map(({ name }) => check(`${name}_date`, sql.raw(`"${name}" IS date("${name}")`)));
}
