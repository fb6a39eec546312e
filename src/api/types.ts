import type { ToolId } from '@/domain/tool';

import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type ToolInputs<Id extends ToolId> = Extract<Schemas['RunRequest'], { tool: Id }>['inputs'];
export type ToolOutput<Id extends ToolId> = Extract<Schemas['DoneEvent'], { tool: Id }>['result'];
