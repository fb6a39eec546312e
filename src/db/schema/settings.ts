import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { FREE_RUN_LIMIT } from '../../domain/entitlement';
import { checkDates, checkRange } from '../constraints';

/** Each table in this file holds at most one row, with this id. */
export const SINGLETON_ID = 1;

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    state: text(),
    zip: text(),
    lockEnabled: integer({ mode: 'boolean' }).notNull(),
    disclaimerAcceptedAt: text(),
  },
  (table) => [checkRange(table.id, SINGLETON_ID, SINGLETON_ID)],
);

export const profile = sqliteTable(
  'profile',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    phone: text().notNull(),
    memberId: text().notNull(),
    householdNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [checkRange(table.id, SINGLETON_ID, SINGLETON_ID)],
);

export const entitlement = sqliteTable(
  'entitlement',
  {
    id: integer().primaryKey(),
    premium: integer({ mode: 'boolean' }).notNull(),
    expiresAt: text(),
    freeRunsUsed: integer().notNull(),
    runsToday: integer().notNull(),
    runsDay: text(),
  },
  (table) => [
    checkRange(table.id, SINGLETON_ID, SINGLETON_ID),
    checkRange(table.freeRunsUsed, 0, FREE_RUN_LIMIT),
    ...checkDates(table.runsDay),
  ],
);
