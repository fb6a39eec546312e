import { router } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import type { ToolId } from '@/domain/tool';
import type { Tone } from '@/libs/theme';

type ToolListing = {
  /** Short, for the grid and the filter chips. */
  label: string;
  /** The header of the tool's form. */
  title: string;
  icon: IconName;
  tone: Tone;
};

export const TOOL_LISTINGS: Record<ToolId, ToolListing> = {
  coverage: {
    label: 'Coverage',
    title: 'Check coverage',
    icon: 'shield-checkmark',
    tone: 'primary',
  },
  appeal: { label: 'Appeal', title: 'Appeal a denial', icon: 'document-text', tone: 'primary' },
  enrollment: { label: 'Pick a plan', title: 'Pick a plan', icon: 'stats-chart', tone: 'primary' },
  eob: { label: 'Read an EOB', title: 'Read an EOB', icon: 'reader', tone: 'blue' },
  negotiator: { label: 'Negotiate', title: 'Negotiate a bill', icon: 'call', tone: 'blue' },
  estimator: { label: 'Fair price', title: 'Find a fair price', icon: 'pricetag', tone: 'blue' },
  prescription: { label: 'Drug savings', title: 'Drug savings', icon: 'medkit', tone: 'violet' },
  mental_health: { label: 'Mental health', title: 'Mental health', icon: 'heart', tone: 'violet' },
  year_end: { label: 'Year-end', title: 'Plan your year-end', icon: 'calendar', tone: 'violet' },
};

/** Records that a tool's form starts with. */
export type ToolParams = {
  planId?: string;
  billId?: string;
  documentId?: string;
  procedure?: string;
};

export function openTool(tool: ToolId, params: ToolParams = {}): void {
  router.push({ pathname: '/tools/[tool]', params: { tool, ...params } });
}
