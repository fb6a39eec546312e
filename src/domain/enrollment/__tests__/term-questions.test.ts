import { findTermQuestions, type TermContext, type TypedTerms } from '../term-questions';

const TERMS: TypedTerms = {
  premiumCents: 150_00,
  deductibleCents: 1_500_00,
  oopMaxCents: 6_000_00,
  coinsurancePct: 20,
  employerHsaCents: null,
  family: null,
};
const CONTEXT: TermContext = { year: 2027, isFamily: false, payFrequency: 'biweekly' };

function listQuestionedFields(terms: Partial<TypedTerms>, context: Partial<TermContext> = {}) {
  const questions = findTermQuestions({ ...TERMS, ...terms }, { ...CONTEXT, ...context });
  return Object.entries(questions).flatMap(([field, question]) => (question ? [field] : []));
}

test.each<[string, Partial<TypedTerms>, Partial<TermContext>, string]>([
  ['a deductible above the maximum', { deductibleCents: 7_000_00 }, {}, 'deductible'],
  ['a maximum above the legal cap', { oopMaxCents: 12_000_01 }, {}, 'oopMax'],
  ['a yearly premium entered per paycheck', { premiumCents: 3_900_00 }, {}, 'premium'],
  ['one payment entered as the yearly premium', {}, { payFrequency: 'yearly' }, 'premium'],
  ['the plan’s share entered as coinsurance', { coinsurancePct: 80 }, {}, 'coinsurance'],
  ['employer money above the HSA limit', { employerHsaCents: 5_000_00 }, {}, 'employerHsa'],
  ['HSA money with a low deductible', { employerHsaCents: 500_00 }, {}, 'employerHsa'],
  [
    'a family deductible below the personal one',
    { family: { deductibleCents: 1_000_00, oopMaxCents: 12_000_00 } },
    { isFamily: true },
    'familyDeductible',
  ],
  [
    'a family maximum above the legal cap',
    { family: { deductibleCents: 3_000_00, oopMaxCents: 30_000_00 } },
    { isFamily: true },
    'familyOopMax',
  ],
])('questions %s', (_, terms, context, expectedField) => {
  expect(listQuestionedFields(terms, context)).toEqual([expectedField]);
});

test.each<[string, Partial<TypedTerms>, Partial<TermContext>]>([
  ['ordinary terms', {}, {}],
  ['HSA money with a high deductible', { employerHsaCents: 500_00, deductibleCents: 1_750_00 }, {}],
  ['a maximum that is not entered yet', { oopMaxCents: null }, {}],
  ['a household maximum under the family cap', { oopMaxCents: 16_000_00 }, { isFamily: true }],
  ['a high maximum in a year missing from the table', { oopMaxCents: 30_000_00 }, { year: 2040 }],
])('asks nothing about %s', (_, terms, context) => {
  expect(listQuestionedFields(terms, context)).toEqual([]);
});
