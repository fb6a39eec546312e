import { or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Apostrophes separate words, because phone keyboards type either the straight or the curly one. */
const SEARCH_WORD_PATTERN = /[^\s'’]+/g;

export function splitSearchWords(search: string): string[] {
  return search.match(SEARCH_WORD_PATTERN) ?? [];
}

/** Matches the rows in which one of `columns` contains `word`, ignoring ASCII case. */
export function containsWord(columns: readonly SQLiteColumn[], word: string): SQL | undefined {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  return or(...columns.map((column) => sql`${column} LIKE ${pattern} ESCAPE '\\'`));
}
