import type { ToolId } from '@/domain/tool';

import { appealTool } from './appeal';
import { coverageTool } from './coverage';
import { enrollmentTool } from './enrollment';
import { eobTool } from './eob';
import { estimatorTool } from './estimator';
import { mentalHealthTool } from './mental-health';
import { negotiatorTool } from './negotiator';
import { prescriptionTool } from './prescription';
import type { Tool } from './run/define-tool';
import { yearEndTool } from './year-end';

export const TOOLS: Record<ToolId, Tool> = {
  coverage: coverageTool,
  appeal: appealTool,
  enrollment: enrollmentTool,
  eob: eobTool,
  negotiator: negotiatorTool,
  estimator: estimatorTool,
  prescription: prescriptionTool,
  mental_health: mentalHealthTool,
  year_end: yearEndTool,
};
