import type { Tool } from '../run/define-tool';
import { AppealResultScreen } from './appeal-screen';
import { AppealForm } from './form';

/** Not built with `defineTool`: the result of a run is the appeal record, with its own screen. */
export const appealTool: Tool = { FormScreen: AppealForm, ResultScreen: AppealResultScreen };
