import { defineTool } from '../run/define-tool';
import { buildNegotiatorDocument } from './document';
import { NegotiatorForm } from './form';
import { negotiatorLogic } from './logic';
import { NegotiatorResult } from './result';

export const negotiatorTool = defineTool({
  ...negotiatorLogic,
  Form: NegotiatorForm,
  Result: NegotiatorResult,
  buildDocument: buildNegotiatorDocument,
});
