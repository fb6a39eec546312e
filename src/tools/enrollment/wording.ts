import { formatLongDate, getYear } from '@/domain/calendar-date';
import {
  describeRanges,
  type Comparison,
  type ComparisonInput,
  type PlanCost,
  type Scenario,
} from '@/domain/enrollment';
import { formatMoneyRounded, formatMoneyShort } from '@/domain/money';
import { formatCount } from '@/domain/plural';

export const SCENARIO_LABELS: Record<Scenario, string> = {
  healthy: 'Healthy year',
  expected: 'Expected',
  worst: 'Worst case',
};

export const MARKER_LABELS: Record<Scenario, string> = {
  ...SCENARIO_LABELS,
  expected: 'Your year',
};

export function describeScenario({ allowedCents }: Comparison, scenario: Scenario): string {
  if (scenario === 'healthy') return 'Only free checkups and screenings.';
  if (scenario === 'worst') return 'You reach each plan’s out-of-pocket maximum.';
  return `${formatMoneyRounded(allowedCents.expected)} of care, before insurance pays.`;
}

/** Words a total as `$1,560 premiums + $3,960 care − $750 HSA`. */
export function describeCostParts(cost: PlanCost): string {
  const parts: [prefix: string, cents: number, label: string][] = [
    ['+', cost.careCents, 'care'],
    ['−', cost.employerHsaCents, 'HSA'],
    ['−', cost.taxSavingsCents, 'tax'],
  ];
  return [
    `${formatMoneyRounded(cost.premiumCents)} premiums`,
    // Non-breaking spaces keep each sign with its amount and label.
    ...parts
      .filter(([, cents]) => cents > 0)
      .map(([prefix, cents, label]) => [prefix, formatMoneyRounded(cents), label].join('\u00A0')),
  ].join(' ');
}

export function describeCoverage({
  usage,
  startDate,
}: Pick<ComparisonInput, 'usage' | 'startDate'>): string {
  return `${formatCount(usage.members.length, 'person', 'people')}, from ${formatLongDate(startDate)}`;
}

export function describeBasis({ tax }: ComparisonInput): string {
  const taxBasis = tax ? `after tax savings at ${tax.ratePct}%` : 'before tax savings';
  return `Calculated on this phone, in network, ${taxBasis}`;
}

/** Explains why less than the entered HSA contribution lowers a total, or returns null. */
export function describeHsaReduction(
  comparison: Comparison,
  input: ComparisonInput,
): string | null {
  const year = getYear(input.startDate);
  const reduced = comparison.outcomes.filter(({ taxSavings }) => taxSavings?.hsaReduction);
  if (reduced.length === 0) return null;
  if (reduced[0]?.taxSavings?.hsaReduction === 'unknown_limit') {
    return `Evenbill doesn’t have the ${year} HSA limit yet, so your own HSA money isn’t counted.`;
  }
  const amounts = reduced.map(
    ({ plan, taxSavings }) =>
      `${formatMoneyShort(taxSavings?.hsaContributionCents ?? 0)} in ${plan.name}`,
  );
  return `After your employer’s money, the ${year} HSA limit leaves room for ${amounts.join(' and ')}.`;
}

/** The text equivalent of the chart. */
export function describeChart(comparison: Comparison): string {
  const ranges = describeRanges(comparison).map(
    ({ label, outcome }) => `${label} of care: ${outcome.plan.name} costs least.`,
  );
  return ['Chart of yearly cost against care used.', ...ranges].join(' ');
}

export const EARLY_CASH_NOTE =
  'Your share of care in the first three months, if your one-time care comes first. Employer HSA money may not have arrived yet.';
