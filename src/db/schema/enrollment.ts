import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  MAX_CARE_COUNT,
  ROUTINE_KINDS,
  type ExpectedProcedure,
  type RoutinePrices,
} from '../../domain/enrollment/usage';
import { checkRange } from '../constraints';
import { SINGLETON_ID } from './settings';

/** One covered person's expected care in one plan year. */
export const usageRecords = sqliteTable(
  'usage_records',
  {
    id: text().primaryKey(),
    year: integer().notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    visits: integer().notNull(),
    specialistVisits: integer().notNull(),
    therapyVisits: integer().notNull(),
    prescriptionsMonthly: integer().notNull(),
    brandPrescriptionsMonthly: integer().notNull(),
    expectedProcedures: text({ mode: 'json' }).$type<ExpectedProcedure[]>().notNull(),
    prices: text({ mode: 'json' }).$type<RoutinePrices>().notNull(),
  },
  (table) => ROUTINE_KINDS.map((kind) => checkRange(table[kind], 0, MAX_CARE_COUNT)),
);

/** The unfinished enrollment form. At most one row. */
export const enrollmentDraft = sqliteTable(
  'enrollment_draft',
  { id: integer().primaryKey(), content: text({ mode: 'json' }).notNull() },
  (table) => [checkRange(table.id, SINGLETON_ID, SINGLETON_ID)],
);
