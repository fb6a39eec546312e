import { buildChecklistBlocks } from '@/components/checklist/checklist-section';
import { formatMoney } from '@/domain/money';
import {
  ALTERNATIVE_GROUPS,
  type AlternativeGroup,
  type ComparedAlternative,
  type PharmacyPrice,
} from '@/domain/prescription';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { analyzePrescription } from './analysis';
import type { PrescriptionRun } from './types';
import {
  CASH_PRICE_TITLE,
  describeMissingSavings,
  ESTIMATE_NOTE,
  formatRange,
  GROUP_NOTES,
  GROUP_TITLES,
  listSavings,
  PHARMACY_LABELS,
  REFILL_LABELS,
} from './wording';

function buildGroupBlocks(
  group: AlternativeGroup,
  alternatives: readonly ComparedAlternative[],
): PrintBlock[] {
  if (alternatives.length === 0) return [];
  const rows = alternatives.map((alternative) => ({
    label: alternative.name,
    detail: alternative.description,
    value: alternative.savings
      ? listSavings(alternative.savings)
          .map(({ label, value }) => `${label}: ${value}`)
          .join(' · ')
      : describeMissingSavings(alternative),
  }));
  return [
    { kind: 'heading', text: GROUP_TITLES[group] },
    { kind: 'note', text: GROUP_NOTES[group] },
    { kind: 'rows', rows },
  ];
}

function buildPharmacyBlocks(
  prices: readonly PharmacyPrice[],
  productName = 'Your drug',
): PrintBlock[] {
  if (prices.length === 0) return [];
  return [
    { kind: 'heading', text: 'Where you fill it' },
    {
      kind: 'table',
      header: [productName, 'Cash price a fill'],
      rows: prices.map((price) => [PHARMACY_LABELS[price.kind], formatRange(price)]),
    },
  ];
}

export function buildPrescriptionDocument(run: PrescriptionRun): PrintDocument {
  const { input, output } = run;
  const { headline, comparison, cashPriceNotice, questions } = analyzePrescription(run);
  return {
    title: run.title,
    subtitle: `Quantity ${input.quantity} · ${formatMoney(input.pricePaidCents)} a fill · ${REFILL_LABELS[input.refillInterval]}`,
    blocks: [
      {
        ...headline,
        kind: 'summary',
        figure: `${headline.figure} ${headline.suffix ?? ''}`.trim(),
      },
      ...ALTERNATIVE_GROUPS.flatMap((group) =>
        buildGroupBlocks(group, comparison?.groups[group] ?? []),
      ),
      ...buildPharmacyBlocks(comparison?.pharmacyPrices ?? [], output?.pricedProduct),
      { kind: 'notice', title: CASH_PRICE_TITLE, text: cashPriceNotice },
      ...buildChecklistBlocks(questions),
      ...buildExplanationBlocks(run),
      { kind: 'note', text: ESTIMATE_NOTE },
    ],
  };
}
