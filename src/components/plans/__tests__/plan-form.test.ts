import { NO_MAXIMUM_CENTS } from '@/domain/plan';
import { createSamplePlan } from '@dev/samples/plans';

import { planFormSchema, toPlanFormValues } from '../plan-form';

const PLAN = createSamplePlan('2027-01-10');
const VALUES = toPlanFormValues(PLAN);

const listErrorPaths = (changes: object) =>
  planFormSchema.safeParse({ ...VALUES, ...changes }).error?.issues.map(({ path }) => path.join());

test('a plan survives the form unchanged', () => {
  expect(planFormSchema.parse(VALUES)).toEqual(PLAN);
});

test('the deductible met also counts toward the maximum', () => {
  expect(planFormSchema.parse({ ...VALUES, oopMet: '' }).oopMetCents).toBe(900_00);
});

test('a section that is switched off is not validated', () => {
  const outOfNetwork = { ...VALUES.outOfNetwork, isEnabled: false, deductible: 'abc' };
  expect(planFormSchema.parse({ ...VALUES, outOfNetwork }).outOfNetwork).toBeNull();
});

test('an employer plan needs a maximum', () => {
  expect(listErrorPaths({ oopMax: '' })).toEqual(['oopMax']);
});

test('Original Medicare may have no maximum', () => {
  const values = { ...VALUES, oopMax: '', coverageSource: 'original_medicare' };
  expect(planFormSchema.parse(values).oopMaxCents).toBe(NO_MAXIMUM_CENTS);
});

test.each(['1999', '2101', '27'])('rejects the plan year %s', (year) => {
  expect(listErrorPaths({ year })).toEqual(['year']);
});

test('rejects two copays for one kind of care', () => {
  expect(listErrorPaths({ copays: [VALUES.copays[0], VALUES.copays[0]] })).toEqual([
    'copays,1,category',
  ]);
});
