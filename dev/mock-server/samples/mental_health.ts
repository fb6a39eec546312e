import type { ToolInputs, ToolOutput } from '@/api/types';

import type { Sample, SampleRequest } from '../sample-types';

type Inputs = ToolInputs<'mental_health'>;
type Output = ToolOutput<'mental_health'>;

const VISIT_LIMIT_ANSWER = {
  shortAnswer: 'Usually only if it limits medical visits too.',
  text: 'Most plans can’t cap therapy visits unless they cap similar medical visits. They can still **review whether care is needed**, often after a number of sessions.\n\nIf that happens, ask for the criteria in writing and share them with your therapist.',
};

const GENERAL_ANSWER = {
  shortAnswer: 'Start with an in-network therapist, and confirm before you book.',
  text: 'Most plans cover therapy in an office or online. Directories are often out of date, so **confirm the network** with both the therapist and your plan.\n\nKeep a list of who you called. It helps if you need to ask for someone out of network.',
};

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  const { shortAnswer, text } = /limit/i.test(inputs.question)
    ? VISIT_LIMIT_ANSWER
    : GENERAL_ANSWER;
  const result: Output = {
    shortAnswer,
    insurerQuestions: [
      'Is there a visit limit or a review after a number of sessions?',
      'Do I need a referral or approval first?',
      'Does online therapy cost the same?',
    ],
    isCrisis: false,
  };
  return { text, result };
}
