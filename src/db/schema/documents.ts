import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DOCUMENT_KINDS } from '../../domain/document';
import { checkEnum } from '../constraints';
import { bills } from './bills';
import { plans } from './plans';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    title: text().notNull(),
    planId: text().references(() => plans.id, { onDelete: 'set null' }),
    billId: text().references(() => bills.id, { onDelete: 'set null' }),
    imagePaths: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
    ocrText: text().notNull(),
  },
  (table) => [
    index('documents_created').on(table.createdAt),
    index('documents_bill').on(table.billId),
    checkEnum(table.kind, DOCUMENT_KINDS),
  ],
);
