import { createEmptyPlan } from '@/domain/plan';
import { EMPTY_PROFILE } from '@/domain/profile';

import { markText } from '../outgoing';
import { prepareRequest } from '../prepare-request';

const PRIVACY = {
  profile: { ...EMPTY_PROFILE, name: 'Jordan Rivera' },
  plans: [],
  hiddenWords: [],
};
const PLAN = { ...createEmptyPlan(2027), name: 'Lakeside PPO', deductibleCents: 1_500_00 };

function prepareInputs(inputs: object, privacy: object = {}) {
  return prepareRequest('coverage', { inputs, plan: PLAN } as never, { ...PRIVACY, ...privacy });
}

test('redacts text at any depth', () => {
  const lines = [{ note: markText('Note', 'Jordan Rivera, SSN 123-45-6789') }];
  expect(prepareInputs({ lines }).request.inputs).toEqual({
    lines: [{ note: '[NAME_1], SSN [SSN_1]' }],
  });
});

test('sends the plan as Plan A', () => {
  const { request } = prepareInputs({ question: markText('Question', 'Is Lakeside PPO good?') });
  expect(JSON.stringify(request)).not.toContain('Lakeside');
});

test('sends a saved plan that the run does not use as Plan B', () => {
  const inputs = { question: markText('Question', 'Is Lakeside PPO like Summit Gold?') };
  const plans = [PLAN, { name: 'Summit Gold' }];
  expect(prepareInputs(inputs, { plans }).request.inputs).toEqual({
    question: 'Is Plan A like Plan B?',
  });
});

test('a saved plan named like an alias leaves that alias intact', () => {
  const inputs = { result: markText('Result', 'Plan C costs least') };
  expect(prepareInputs(inputs, { plans: [{ name: 'Plan C' }] }).request.inputs).toEqual({
    result: 'Plan C costs least',
  });
});

test('removes NUL characters and unpaired surrogates, and keeps an emoji', () => {
  const inputs = { text: markText('Text', 'knee\0 scan\uD83E 🩻') };
  expect(prepareInputs(inputs).request.inputs).toEqual({ text: 'knee scan 🩻' });
});

test('counts choices toward the character limit', () => {
  const inputs = { text: markText('Text', 'knee '.repeat(12_000)), network: 'in' };
  expect(prepareInputs(inputs).isTooLong).toBe(true);
});

test('a hidden word leaves an equal choice intact', () => {
  const inputs = { setting: 'emergency', procedure: markText('Care', 'emergency visit') };
  expect(prepareInputs(inputs, { hiddenWords: ['emergency'] }).request.inputs).toEqual({
    setting: 'emergency',
    procedure: '[HIDDEN_1] visit',
  });
});

test('the preview shows each text exactly as it is sent', () => {
  const { preview } = prepareInputs({ procedure: markText('Care', 'MRI for Jordan') });
  expect(preview.texts).toEqual([{ label: 'Care', text: 'MRI for [NAME_1]' }]);
});

test('the preview words the amounts that are sent', () => {
  expect(prepareInputs({}).preview.values).toContain('Plan deductible: $1,500.00');
});

test('flags more than 60,000 characters', () => {
  expect(prepareInputs({ text: markText('Text', 'knee '.repeat(12_001)) }).isTooLong).toBe(true);
});
