import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LINE_FLAGS, MAX_LINE_UNITS } from '../../domain/bill';
import { checkAmounts, checkDates, checkEnum, checkRange } from '../constraints';
import { bills } from './bills';

export const lineItems = sqliteTable(
  'line_items',
  {
    id: text().primaryKey(),
    billId: text()
      .notNull()
      .references(() => bills.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    code: text(),
    modifier: text(),
    description: text().notNull(),
    serviceDate: text(),
    units: integer().notNull(),
    billedCents: integer().notNull(),
    allowedCents: integer(),
    planPaidCents: integer(),
    otherPaidCents: integer(),
    youOweCents: integer(),
    isDenied: integer({ mode: 'boolean' }).notNull().default(false),
    isCredit: integer({ mode: 'boolean' }).notNull(),
    flag: text({ enum: LINE_FLAGS }),
  },
  (table) => [
    index('line_items_bill').on(table.billId, table.position),
    checkEnum(table.flag, LINE_FLAGS),
    checkRange(table.units, 1, MAX_LINE_UNITS),
    ...checkDates(table.serviceDate),
    ...checkAmounts(
      table.billedCents,
      table.allowedCents,
      table.planPaidCents,
      table.otherPaidCents,
      table.youOweCents,
    ),
  ],
);
