import { isPrivateCoverage } from '../plan';
import type {
  AmountRange,
  CurrentCost,
  DrugCoverage,
  Prescription,
  RefillInterval,
  Savings,
} from './types';

/** Estimates are shown in whole dollars. */
const MIN_SAVINGS_CENTS = 100;
const MONTHS_PER_YEAR = 12;
const FILLS_PER_YEAR: Record<RefillInterval, number | null> = { 30: 12, 60: 6, 90: 4, once: null };

/** Returns the most that a year of fills paid through the plan can cost. */
function getYearlyCap(coverage: DrugCoverage | null, isCashPrice: boolean): number {
  if (coverage === null || isCashPrice) return Infinity;
  // The maximum of a Medicare Advantage plan applies to medical care, not to pharmacy drugs.
  const { coverageSource, oopMaxCents } = coverage;
  return isPrivateCoverage(coverageSource) || coverageSource === 'part_d' ? oopMaxCents : Infinity;
}

function toMonthly(yearlyCents: number): number {
  return Math.round(yearlyCents / MONTHS_PER_YEAR);
}

/** Returns what the prescription costs now. The monthly figure is the average over a year. */
export function calculateCurrentCost(
  prescription: Prescription,
  coverage: DrugCoverage | null,
): CurrentCost {
  const perFillCents = prescription.pricePaidCents;
  const fillCount = FILLS_PER_YEAR[prescription.refillInterval];
  if (fillCount === null) return { perFillCents, recurring: null };

  const capCents = getYearlyCap(coverage, prescription.paymentMethod === 'cash');
  const yearlyCents = Math.min(perFillCents * fillCount, capCents);
  return {
    perFillCents,
    recurring: {
      monthlyCents: toMonthly(yearlyCents),
      yearlyCents,
      isCappedByMaximum: yearlyCents < perFillCents * fillCount,
    },
  };
}

function subtractRange(currentCents: number, price: AmountRange): AmountRange {
  return {
    lowCents: Math.max(0, currentCents - price.highCents),
    highCents: Math.max(0, currentCents - price.lowCents),
  };
}

/** Returns the savings of paying `price` per fill; null when even its low end saves under $1. */
export function calculateSavings(
  prescription: Prescription,
  coverage: DrugCoverage | null,
  price: AmountRange,
): Savings | null {
  const perFill = subtractRange(prescription.pricePaidCents, price);
  if (perFill.highCents < MIN_SAVINGS_CENTS) return null;

  const { recurring } = calculateCurrentCost(prescription, coverage);
  const fillCount = FILLS_PER_YEAR[prescription.refillInterval];
  if (recurring === null || fillCount === null) return { perFill, recurring: null };

  const yearly = subtractRange(recurring.yearlyCents, {
    lowCents: price.lowCents * fillCount,
    highCents: price.highCents * fillCount,
  });
  if (yearly.highCents < MIN_SAVINGS_CENTS) return null;
  const monthly = { lowCents: toMonthly(yearly.lowCents), highCents: toMonthly(yearly.highCents) };
  return { perFill, recurring: { monthly, yearly } };
}

/** Returns the yearly savings, or the savings of the single fill of a one-time prescription. */
export function getTotalSavings(savings: Savings): AmountRange {
  return savings.recurring?.yearly ?? savings.perFill;
}
