import type { Sample, SampleRequest } from './sample-types';
import * as appeal from './samples/appeal';
import * as coverage from './samples/coverage';
import * as enrollment from './samples/enrollment';
import * as eob from './samples/eob';
import * as estimator from './samples/estimator';
import * as mental_health from './samples/mental_health';
import * as negotiator from './samples/negotiator';
import * as prescription from './samples/prescription';
import * as year_end from './samples/year_end';

const SAMPLE_NOTICE = '*Sample answer from the mock server, not from an AI model.*';

// `never`: each module declares its own inputs, and the mock does not validate them.
type SampleModule = { buildSample: (request: SampleRequest<never>) => Sample };

const SAMPLE_MODULES: Record<string, SampleModule> = {
  coverage,
  appeal,
  enrollment,
  eob,
  negotiator,
  estimator,
  prescription,
  mental_health,
  year_end,
};

export type RunBody = SampleRequest<never> & { tool: string };

/** Returns the tool's canned answer, marked as a sample. */
export function buildAnswer(body: RunBody): Sample {
  const sampleModule = SAMPLE_MODULES[body.tool];
  if (!sampleModule) throw new Error(`No sample module for tool "${body.tool}"`);
  const { text, result } = sampleModule.buildSample(body);
  return { text: `${SAMPLE_NOTICE}\n\n${text}`, result };
}
