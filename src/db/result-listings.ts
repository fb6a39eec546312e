import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { ToolId } from '@/domain/tool';

import type { Database } from './database';
import type { ToolResult } from './results';
import { toolResults } from './schema/results';
import { containsWord, splitSearchWords } from './search';

export type ResultListing = Pick<
  ToolResult,
  'id' | 'tool' | 'title' | 'isSaved' | 'status' | 'createdAt'
>;

export type ResultFilter = {
  isSaved?: boolean;
  tool?: ToolId;
  billId?: string;
  /** Every word must occur in the title or the explanation. */
  search?: string;
};

/** Returns the matching results without their content, newest first. A `limit` of -1 is no limit. */
export function listResults(
  db: Database,
  { isSaved, tool, billId, search = '' }: ResultFilter,
  { limit, offset } = { limit: -1, offset: 0 },
): ResultListing[] {
  return db
    .select({
      id: toolResults.id,
      tool: toolResults.tool,
      title: toolResults.title,
      isSaved: toolResults.isSaved,
      status: toolResults.status,
      createdAt: toolResults.createdAt,
    })
    .from(toolResults)
    .where(
      and(
        isSaved === undefined ? undefined : eq(toolResults.isSaved, isSaved),
        tool && eq(toolResults.tool, tool),
        billId === undefined ? undefined : eq(toolResults.billId, billId),
        ...splitSearchWords(search).map((word) =>
          containsWord([toolResults.title, toolResults.outputText], word),
        ),
      ),
    )
    .orderBy(desc(toolResults.createdAt), desc(sql`rowid`))
    .limit(limit)
    .offset(offset)
    .all();
}

export type ResultCount = { isSaved: boolean; tool: ToolId; resultCount: number };

/** Returns one entry for each list and tool that has results. */
export function countResults(db: Database): ResultCount[] {
  return db
    .select({ isSaved: toolResults.isSaved, tool: toolResults.tool, resultCount: count() })
    .from(toolResults)
    .groupBy(toolResults.isSaved, toolResults.tool)
    .all();
}
