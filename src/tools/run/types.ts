import type { ComponentType } from 'react';

import type { ToolInputs, ToolOutput } from '@/api/types';
import type { ToolParams } from '@/components/run/tool-listings';
import type { PlanDraft } from '@/domain/plan';
import type { KnownIdentifiers } from '@/domain/redaction';
import type { ResultStatus, ToolId } from '@/domain/tool';
import type { PrintDocument } from '@/libs/print/document';

import type { Outgoing } from './outgoing';

export type RequestDraft<Id extends ToolId> = {
  inputs: Outgoing<ToolInputs<Id>>;
  /** Its terms are sent as `planFields`, and its name is replaced with "Plan A" in every text. */
  plan?: PlanDraft | null;
  /** Values to redact in addition to the profile's, such as a patient's name or a claim number. */
  identifiers?: KnownIdentifiers;
};

/** The part of a tool that starts a run. `Input` and `State` are stored as JSON. */
export type ToolLogic<Id extends ToolId, Input, State extends object> = {
  id: Id;
  getTitle(input: Input): string;
  getBillId?(input: Input): string | null;
  /** The initial value of the user's edits and ticks on a result. */
  createState(input: Input): State;
  buildRequest(input: Input): RequestDraft<Id>;
  /** Removes unsafe statements from the model's text before it is shown or printed. */
  filterText?(text: string, input: Input): string;
};

/** A stored result, typed for its tool. */
export type ToolRun<Id extends ToolId, Input, State extends object> = {
  id: string;
  title: string;
  isSaved: boolean;
  status: ResultStatus;
  error: string | null;
  createdAt: string;
  input: Input;
  state: State;
  /** The stored model text. `RunExplanation` shows the live text of an open stream. */
  text: string;
  /** The validated result with its placeholders restored. Null until the run is done. */
  output: ToolOutput<Id> | null;
  filterText(text: string): string;
  /** Renders at once and stores the change. */
  updateState(changes: Partial<State>): void;
  /** Checks the connection and entitlement, then sends the same input again. */
  retry(): void;
};

export type ToolFormProps<Id extends ToolId, Input> = {
  tool: ToolLogic<Id, Input, object>;
  params: ToolParams;
};

export type ToolResultProps<Id extends ToolId, Input, State extends object> = {
  run: ToolRun<Id, Input, State>;
};

export type ToolDefinition<Id extends ToolId, Input, State extends object> = ToolLogic<
  Id,
  Input,
  State
> & {
  /** Renders a `RunForm`. */
  Form: ComponentType<ToolFormProps<Id, Input>>;
  /** The content of the result screen, shown from the moment Run is tapped. */
  Result: ComponentType<ToolResultProps<Id, Input, State>>;
  /** Pinned above the result's buttons in every status. */
  ResultFooter?: ComponentType;
  /** The PDF and the copied text. Without it, `Result` renders its own `Screen` and actions. */
  buildDocument?(run: ToolRun<Id, Input, State>): PrintDocument;
};
