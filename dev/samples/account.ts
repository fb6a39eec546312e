import { subHours } from 'date-fns/subHours';

import type { WriteContext } from '@/db/database';
import { insertResult, updateResult, type ToolResult } from '@/db/results';
import { updateSettings } from '@/db/settings';
import { TOOL_IDS, type ToolId } from '@/domain/tool';

import type { SampleSets } from './types';

const TITLES: Record<ToolId, string> = {
  coverage: 'Knee MRI',
  appeal: 'MRI appeal',
  enrollment: 'Plans for 2027',
  eob: 'Riverside Hospital EOB',
  negotiator: 'Riverside Hospital call',
  estimator: 'Colonoscopy near 44240',
  prescription: 'Atorvastatin 20 mg',
  mental_health: 'Weekly therapy',
  year_end: 'FSA money for December',
};

/** Inserts a result that can be listed but not opened: it has no tool input. Returns its id. */
export function insertListedResult(
  context: WriteContext,
  { tool = 'coverage', ...changes }: Partial<Omit<ToolResult, 'id'>> = {},
): string {
  const draft = { tool, title: TITLES[tool], billId: null, hiddenWords: [], input: {}, state: {} };
  const id = insertResult(context, draft);
  updateResult(context, { id, changes: { status: 'done', isSaved: true, ...changes } });
  return id;
}

function insertListedResults(context: WriteContext, resultCount: number, stepHours: number): void {
  for (let index = 0; index < resultCount; index += 1) {
    insertListedResult(context, {
      tool: TOOL_IDS[index % TOOL_IDS.length],
      createdAt: subHours(context.now, index * stepHours).toISOString(),
    });
  }
}

export const accountSamples = {
  listedResults: (context) => {
    insertListedResults(context, TOOL_IDS.length, 52);
    insertListedResult(context, { isSaved: false, tool: 'estimator' });
    insertListedResult(context, { isSaved: false, status: 'failed', error: 'timeout' });
    insertListedResult(context, {
      isSaved: false,
      tool: 'negotiator',
      title: 'Consolidated Midwestern Emergency Physicians and Diagnostic Imaging Associates',
    });
  },
  fiftyListedResults: (context) => insertListedResults(context, 50, 3),
  manyListedResults: (context) => insertListedResults(context, 5000, 3),
  lockEnabled: (context) => updateSettings(context, { lockEnabled: true }),
} satisfies SampleSets;
