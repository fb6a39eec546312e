import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BILL_STATUSES } from '../../domain/bill';
import { checkAmounts, checkDates, checkEnum } from '../constraints';
import { plans } from './plans';

export const bills = sqliteTable(
  'bills',
  {
    id: text().primaryKey(),
    planId: text().references(() => plans.id, { onDelete: 'set null' }),
    provider: text().notNull(),
    serviceDate: text(),
    dueDate: text(),
    totalCents: integer(),
    owedCents: integer(),
    eobOwedCents: integer(),
    status: text({ enum: BILL_STATUSES }).notNull(),
    denied: integer({ mode: 'boolean' }).notNull(),
    notes: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('bills_plan').on(table.planId),
    index('bills_date').on(table.serviceDate, table.createdAt),
    index('bills_status_date').on(table.status, table.serviceDate, table.createdAt),
    checkEnum(table.status, BILL_STATUSES),
    ...checkDates(table.serviceDate, table.dueDate),
    ...checkAmounts(table.totalCents, table.owedCents, table.eobOwedCents),
  ],
);
