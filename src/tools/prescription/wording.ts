import { formatMoney, formatMoneyRounded } from '@/domain/money';
import type {
  AlternativeGroup,
  AmountRange,
  ComparedAlternative,
  CurrentCost,
  PharmacyKind,
  PrescriptionComparison,
  RefillInterval,
  Savings,
} from '@/domain/prescription';

export const ESTIMATE_NOTE =
  'Prices are AI estimates; verify with your pharmacy. Savings are calculated from them on this phone.';

export const REFILL_LABELS: Record<RefillInterval, string> = {
  30: '30 days',
  60: '60 days',
  90: '90 days',
  once: 'Just once',
};

export const GROUP_TITLES: Record<AlternativeGroup, string> = {
  same_drug: 'The same drug for less',
  different_drug: 'Ask your prescriber about',
  assistance: 'Help paying',
};

export const GROUP_NOTES: Record<AlternativeGroup, string> = {
  same_drug: 'Your pharmacist can confirm these prices.',
  different_drug:
    'Keep taking your medicine as prescribed. Only your prescriber can say whether another drug suits you.',
  assistance:
    'Copay cards can’t be used with Medicare or Medicaid, and some plans don’t count them toward your deductible.',
};

export const CASH_PRICE_TITLE = 'Before you pay cash';

export const PHARMACY_LABELS: Record<PharmacyKind, string> = {
  chain: 'Drugstore chain',
  supermarket: 'Supermarket',
  warehouse_club: 'Warehouse club',
  independent: 'Independent pharmacy',
  mail_order: 'Online or mail order',
  discount_card: 'With a discount card',
};

export function formatRange({ lowCents, highCents }: AmountRange): string {
  const low = formatMoneyRounded(lowCents);
  const high = formatMoneyRounded(highCents);
  return low === high ? low : `${low}–${high}`;
}

function formatSavingsRange(range: AmountRange): string {
  return range.lowCents === 0 ? `Up to ${formatMoneyRounded(range.highCents)}` : formatRange(range);
}

export function listSavings({ perFill, recurring }: Savings): { label: string; value: string }[] {
  if (!recurring) return [{ label: 'Saves you', value: formatSavingsRange(perFill) }];
  return [
    { label: 'Saves a month', value: formatSavingsRange(recurring.monthly) },
    { label: 'Saves a year', value: formatSavingsRange(recurring.yearly) },
  ];
}

export function describeMissingSavings({ isExcludedByCoverage }: ComparedAlternative): string {
  return isExcludedByCoverage ? 'Not with Medicare or Medicaid' : 'No cheaper than you pay now';
}

export type Headline = {
  label: string;
  figure: string;
  suffix?: string;
  caption: string;
  stats?: { label: string; value: string }[];
};

function describeCurrentCost({ perFillCents, recurring }: CurrentCost): Headline {
  if (!recurring)
    return { label: 'You pay', figure: formatMoney(perFillCents), caption: 'You entered it' };
  return {
    label: 'You pay now',
    figure: formatMoney(recurring.yearlyCents),
    suffix: 'a year',
    caption: recurring.isCappedByMaximum
      ? 'At most your out-of-pocket maximum · calculated'
      : `${formatMoney(recurring.monthlyCents)} a month · calculated from your price`,
  };
}

/** Returns the best saving, or the current cost without an estimate for the same drug. */
export function getHeadline(
  cost: CurrentCost,
  comparison: PrescriptionComparison | null,
): Headline {
  if (!comparison || comparison.groups.same_drug.length + comparison.pharmacyPrices.length === 0) {
    return describeCurrentCost(cost);
  }
  if (comparison.bestOption === null) {
    return {
      label: `At ${formatMoney(cost.perFillCents)} a fill`,
      figure: 'Your price looks fair',
      caption: 'We found no cheaper way to buy the same drug · AI estimate',
    };
  }
  const { source, savings } = comparison.bestOption;
  const optionName = 'name' in source ? source.name : PHARMACY_LABELS[source.kind];
  return {
    label: savings.recurring ? 'Each year you could save' : 'You could save',
    figure: formatSavingsRange(savings.recurring?.yearly ?? savings.perFill),
    caption: `${optionName} · AI estimate`,
    stats: [
      { label: 'A fill costs you', value: formatMoney(cost.perFillCents) },
      { label: 'It could cost', value: formatRange(source) },
    ],
  };
}
