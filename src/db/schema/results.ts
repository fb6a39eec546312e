import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RESULT_STATUSES, TOOL_IDS } from '../../domain/tool';
import { checkEnum } from '../constraints';
import { bills } from './bills';

export const toolResults = sqliteTable(
  'tool_results',
  {
    id: text().primaryKey(),
    tool: text({ enum: TOOL_IDS }).notNull(),
    title: text().notNull(),
    isSaved: integer({ mode: 'boolean' }).notNull(),
    billId: text().references(() => bills.id, { onDelete: 'set null' }),
    status: text({ enum: RESULT_STATUSES }).notNull(),
    /** A `FailureCode`, never a message. */
    error: text(),
    createdAt: text().notNull(),
    /** Words that the user hid in the preview, kept so that Retry hides them too. */
    hiddenWords: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** A snapshot of everything that the local calculation reads. */
    input: text({ mode: 'json' }).notNull(),
    /** The user's edits and ticks, which survive Retry. */
    state: text({ mode: 'json' }).notNull(),
    structured: text({ mode: 'json' }),
    outputText: text().notNull(),
  },
  (table) => [
    index('tool_results_saved').on(table.isSaved, table.createdAt),
    index('tool_results_tool').on(table.isSaved, table.tool, table.createdAt),
    index('tool_results_bill').on(table.billId),
    index('tool_results_status').on(table.status),
    checkEnum(table.tool, TOOL_IDS),
    checkEnum(table.status, RESULT_STATUSES),
  ],
);

/** Optional reminders that the user turned on in a result. */
export const resultReminders = sqliteTable(
  'result_reminders',
  {
    id: text().primaryKey(),
    resultId: text()
      .notNull()
      .references(() => toolResults.id, { onDelete: 'cascade' }),
    /** With `REMINDER_HOUR`, so the reminder follows the phone's time zone. */
    date: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('result_reminders_result').on(table.resultId)],
);
