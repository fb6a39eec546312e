import type { CoverageSource } from '../plan';
import { calculateSavings, getTotalSavings } from './savings';
import { removeTreatmentAdvice } from './treatment-advice';
import type {
  Alternative,
  AlternativeKind,
  DrugCoverage,
  PharmacyPrice,
  Prescription,
  Savings,
} from './types';

export const ALTERNATIVE_GROUPS = ['same_drug', 'different_drug', 'assistance'] as const;
export type AlternativeGroup = (typeof ALTERNATIVE_GROUPS)[number];

export type ComparedAlternative = Alternative & {
  /** Null when the option is not cheaper or the user's coverage excludes it. */
  savings: Savings | null;
  isExcludedByCoverage: boolean;
};

export type PrescriptionEstimates = {
  alternatives: readonly Alternative[];
  pharmacyPrices: readonly PharmacyPrice[];
};

export type PrescriptionComparison = {
  /** Each group is ordered by savings, largest first. */
  groups: Record<AlternativeGroup, ComparedAlternative[]>;
  /** Ordered by price, lowest first. */
  pharmacyPrices: PharmacyPrice[];
  /** The largest saving that needs no other drug and no application. */
  bestOption: { source: Alternative | PharmacyPrice; savings: Savings } | null;
};

const GROUP_BY_KIND: Record<AlternativeKind, AlternativeGroup> = {
  same_drug: 'same_drug',
  different_drug: 'different_drug',
  copay_card: 'assistance',
  assistance_program: 'assistance',
};

const GOVERNMENT_COVERAGE: readonly CoverageSource[] = [
  'medicare_advantage',
  'part_d',
  'original_medicare',
  'medicaid',
];

/** Orders by the certain end of the range first, so a wide guess does not outrank a firm one. */
function compareSavings(a: { savings: Savings | null }, b: { savings: Savings | null }): number {
  if (!a.savings || !b.savings) return Number(!a.savings) - Number(!b.savings);
  const first = getTotalSavings(a.savings);
  const second = getTotalSavings(b.savings);
  return second.lowCents - first.lowCents || second.highCents - first.highCents;
}

/** Calculates the savings of each estimated option, and groups and ranks the options. */
export function comparePrescription(
  prescription: Prescription,
  coverage: DrugCoverage | null,
  estimates: PrescriptionEstimates,
): PrescriptionComparison {
  const hasGovernmentCoverage =
    coverage !== null && GOVERNMENT_COVERAGE.includes(coverage.coverageSource);
  const groups: PrescriptionComparison['groups'] = {
    same_drug: [],
    different_drug: [],
    assistance: [],
  };
  for (const alternative of estimates.alternatives) {
    const isExcludedByCoverage = alternative.kind === 'copay_card' && hasGovernmentCoverage;
    groups[GROUP_BY_KIND[alternative.kind]].push({
      ...alternative,
      description: removeTreatmentAdvice(alternative.description),
      savings: isExcludedByCoverage ? null : calculateSavings(prescription, coverage, alternative),
      isExcludedByCoverage,
    });
  }
  for (const group of ALTERNATIVE_GROUPS) groups[group].sort(compareSavings);

  const pharmacyPrices = [...estimates.pharmacyPrices].sort(
    (a, b) => a.lowCents + a.highCents - (b.lowCents + b.highCents),
  );
  const [bestOption = null] = [...groups.same_drug, ...pharmacyPrices]
    .flatMap((source) => {
      const savings = calculateSavings(prescription, coverage, source);
      return savings ? [{ source, savings }] : [];
    })
    .sort(compareSavings);

  return { groups, pharmacyPrices, bestOption };
}
