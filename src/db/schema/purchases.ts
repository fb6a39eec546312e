import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkRange } from '../constraints';
import { SINGLETON_ID } from './settings';

/** The store receipt that the server has not answered yet. It holds at most one row. */
export const pendingPurchase = sqliteTable(
  'pending_purchase',
  {
    id: integer().primaryKey(),
    store: text({ enum: ['apple', 'google'] }).notNull(),
    receipt: text().notNull(),
  },
  (table) => [checkRange(table.id, SINGLETON_ID, SINGLETON_ID)],
);
