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
  isRecurring: boolean,
): PrintBlock[] {
  if (alternatives.length === 0) return [];
  const savingsLabels = isRecurring ? ['Saves a month', 'Saves a year'] : ['Saves you'];
  const rows = alternatives.map((alternative) => {
    const { name, savings } = alternative;
    const savingsCells = savings
      ? listSavings(savings).map(({ value }) => value)
      : savingsLabels.map(() => '—');
    const title = savings ? name : `${name} (${describeMissingSavings(alternative)})`;
    return [title, formatRange(alternative), ...savingsCells];
  });
  const descriptions = alternatives.map(({ name, description }) => `${name}: ${description}`);
  return [
    { kind: 'heading', text: GROUP_TITLES[group] },
    { kind: 'table', header: ['Option', 'Price a fill', ...savingsLabels], rows },
    { kind: 'note', text: [...descriptions, GROUP_NOTES[group]].join(' ') },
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
        buildGroupBlocks(group, comparison?.groups[group] ?? [], input.refillInterval !== 'once'),
      ),
      {
        kind: 'columns',
        columns: [
          [
            ...buildPharmacyBlocks(comparison?.pharmacyPrices ?? [], output?.pricedProduct),
            { kind: 'notice', title: CASH_PRICE_TITLE, text: cashPriceNotice },
          ],
          [
            ...buildChecklistBlocks(questions),
            ...buildExplanationBlocks(run),
            { kind: 'note', text: ESTIMATE_NOTE },
          ],
        ],
      },
    ],
  };
}
