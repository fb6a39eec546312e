import type { ParsedBenefitSummary } from '../types';
import { findFormAnswers } from './form-answers';
import { readLabeledLimit } from './labeled-limits';
import { isFamilyPlausible, readLimitAmounts, type LimitAmounts } from './limit-amounts';
import type { LimitKind } from './limit-tokens';

type Limits = Pick<
  ParsedBenefitSummary,
  | 'deductibleCents'
  | 'oopMaxCents'
  | 'familyDeductibleCents'
  | 'familyOopMaxCents'
  | 'outOfNetworkDeductibleCents'
  | 'outOfNetworkOopMaxCents'
>;

/** Amounts from separate labels were not checked against each other when they were read. */
function removeImplausibleAmounts(limit: LimitAmounts): LimitAmounts {
  const { individualCents = 0, familyCents = Infinity, outOfNetworkCents = Infinity } = limit;
  if (familyCents < individualCents || outOfNetworkCents < individualCents) return {};
  return isFamilyPlausible(limit.individualCents, limit.familyCents)
    ? limit
    : { ...limit, familyCents: undefined };
}

/** Reads the deductibles and maximums in lower-case `text`. */
export function readLimits(text: string): Limits {
  const answers = findFormAnswers(text);
  const readLimit = (kind: LimitKind): LimitAmounts => {
    const answer = answers[kind];
    return answer === undefined
      ? removeImplausibleAmounts(readLabeledLimit(text, kind))
      : readLimitAmounts(answer, kind);
  };
  const deductible = readLimit('deductible');
  const oopMax = readLimit('oopMax');
  // A maximum includes the deductible, so if it is lower, one of the two is misread.
  const getPair = (field: keyof LimitAmounts): (number | undefined)[] =>
    (deductible[field] ?? 0) > (oopMax[field] ?? Infinity)
      ? []
      : [deductible[field], oopMax[field]];
  const [deductibleCents, oopMaxCents] = getPair('individualCents');
  const [familyDeductibleCents, familyOopMaxCents] = getPair('familyCents');
  const [outOfNetworkDeductibleCents, outOfNetworkOopMaxCents] = getPair('outOfNetworkCents');
  return {
    deductibleCents,
    oopMaxCents,
    familyDeductibleCents,
    familyOopMaxCents,
    outOfNetworkDeductibleCents,
    outOfNetworkOopMaxCents,
  };
}
