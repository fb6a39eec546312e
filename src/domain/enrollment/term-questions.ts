import { getHsaLimit } from '../hsa';
import { formatMoneyShort } from '../money';
import { PAYMENTS_PER_YEAR, type PayFrequency } from '../plan';
import { checkCoinsurance, checkDeductible } from '../plan-questions';
import { getYearlyLimits } from '../yearly-limits';

const PLAUSIBLE_ANNUAL_PREMIUM_CENTS = { selfOnly: 24_000_00, family: 48_000_00 };
const PLAUSIBLE_YEARLY_ENTRY_CENTS = 300_00;

/** A null amount has not been entered yet. */
export type TypedTerms = {
  premiumCents: number | null;
  deductibleCents: number | null;
  oopMaxCents: number | null;
  coinsurancePct: number | null;
  employerHsaCents: number | null;
  family: { deductibleCents: number | null; oopMaxCents: number | null } | null;
};

export type TermContext = { year: number; isFamily: boolean; payFrequency: PayFrequency };

export type TermQuestions = Partial<
  Record<
    | 'premium'
    | 'deductible'
    | 'oopMax'
    | 'coinsurance'
    | 'employerHsa'
    | 'familyDeductible'
    | 'familyOopMax',
    string
  >
>;

function checkPremium(premiumCents: number | null, context: TermContext): string | undefined {
  if (!premiumCents) return undefined;
  if (context.payFrequency === 'yearly') {
    return premiumCents < PLAUSIBLE_YEARLY_ENTRY_CENTS
      ? 'Is this for the whole year? It looks like one payment.'
      : undefined;
  }
  const annualCents = premiumCents * PAYMENTS_PER_YEAR[context.payFrequency];
  return annualCents > PLAUSIBLE_ANNUAL_PREMIUM_CENTS[context.isFamily ? 'family' : 'selfOnly']
    ? `That is ${formatMoneyShort(annualCents)} a year. Did you enter the yearly premium?`
    : undefined;
}

function checkOrder(lowerCents: number | null, upperCents: number | null, question: string) {
  return lowerCents !== null && upperCents !== null && lowerCents > upperCents
    ? question
    : undefined;
}

function checkLegalCap(oopMaxCents: number | null, year: number, isFamily: boolean) {
  const cap = getYearlyLimits(year)?.acaOopCap;
  if (!cap) return undefined;
  const capCents = isFamily ? cap.familyCents : cap.selfOnlyCents;
  const question = `The ${year} legal cap for most plans is ${formatMoneyShort(capCents)}. Is this the in-network amount?`;
  return checkOrder(oopMaxCents, capCents, question);
}

function checkEmployerHsa(employerHsaCents: number | null, { year, isFamily }: TermContext) {
  const limitCents = getHsaLimit(year, { isFamily, hasCatchUp: false });
  if (limitCents === null) return undefined;
  const question = `The ${year} HSA limit is ${formatMoneyShort(limitCents)}. Is this one year’s amount?`;
  return checkOrder(employerHsaCents, limitCents, question);
}

function checkHsaDeductible(terms: TypedTerms, { year, isFamily }: TermContext) {
  const minimum = getYearlyLimits(year)?.hdhpMinimumDeductible;
  if (!minimum || !terms.employerHsaCents) return undefined;
  const minimumCents = isFamily ? minimum.familyCents : minimum.selfOnlyCents;
  const deductibleCents = (isFamily && terms.family?.deductibleCents) || terms.deductibleCents;
  const question = `An HSA plan’s deductible is usually at least ${formatMoneyShort(minimumCents)}. Is this money for an HSA?`;
  return checkOrder(minimumCents, deductibleCents, question);
}

/** Returns a question for each term that looks mistyped. A question never blocks the form. */
export function findTermQuestions(terms: TypedTerms, context: TermContext): TermQuestions {
  const { deductibleCents, oopMaxCents, coinsurancePct } = terms;
  const family = context.isFamily ? terms.family : null;
  const belowPerson = 'is below one person’s. Are the two swapped?';
  return {
    premium: checkPremium(terms.premiumCents, context),
    deductible: checkDeductible(deductibleCents, oopMaxCents),
    oopMax: checkLegalCap(oopMaxCents, context.year, context.isFamily && !family),
    coinsurance: checkCoinsurance(coinsurancePct),
    employerHsa:
      checkEmployerHsa(terms.employerHsaCents, context) ?? checkHsaDeductible(terms, context),
    ...(family && {
      familyDeductible:
        checkOrder(
          family.deductibleCents,
          family.oopMaxCents,
          'The family deductible is above the family maximum. Are the two swapped?',
        ) ??
        checkOrder(deductibleCents, family.deductibleCents, `The family deductible ${belowPerson}`),
      familyOopMax:
        checkLegalCap(family.oopMaxCents, context.year, true) ??
        checkOrder(oopMaxCents, family.oopMaxCents, `The family maximum ${belowPerson}`),
    }),
  };
}
