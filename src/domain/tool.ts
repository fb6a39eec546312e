/** In the order of the grid on Home. */
export const TOOL_IDS = [
  'coverage',
  'appeal',
  'enrollment',
  'eob',
  'negotiator',
  'estimator',
  'prescription',
  'mental_health',
  'year_end',
] as const;
export type ToolId = (typeof TOOL_IDS)[number];

export const RESULT_STATUSES = ['pending', 'streaming', 'done', 'failed'] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

export const GUIDANCE_LINE = 'Guidance only; verify with your insurer or provider';
export const AI_ESTIMATE_LABEL = 'AI estimate, verify with provider';
export const SUGGESTED_CODE_LABEL = 'suggested — confirm against your documents';

export function isToolId(value: unknown): value is ToolId {
  return TOOL_IDS.some((id) => id === value);
}

export function isUnfinished(status: ResultStatus): boolean {
  return status === 'pending' || status === 'streaming';
}
