import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkDates } from '../constraints';
import { appeals } from './appeals';
import { bills } from './bills';

export const calls = sqliteTable(
  'calls',
  {
    id: text().primaryKey(),
    appealId: text().references(() => appeals.id, { onDelete: 'cascade' }),
    billId: text().references(() => bills.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    contactName: text().notNull(),
    referenceNumber: text().notNull(),
    notes: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('calls_appeal').on(table.appealId),
    index('calls_bill').on(table.billId),
    check('one_subject', sql`("appealId" IS NULL) <> ("billId" IS NULL)`),
    ...checkDates(table.date),
  ],
);
