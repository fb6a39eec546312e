import fc from 'fast-check';

import { parseBenefitSummary, parseDenial, parseStatement, suggestDocumentKind } from '..';
import { formatMoney, sumCents } from '../../money';
import { BENEFIT_SUMMARY_LAYOUTS } from './layouts/benefit-summaries';
import { BILL_LAYOUTS } from './layouts/bills';
import { DENIAL_LAYOUTS } from './layouts/denials';
import { EOB_LAYOUTS } from './layouts/eobs';

const OPTIONS = { seed: 20270110, numRuns: 500 };
const PARSERS = [parseStatement, parseDenial, parseBenefitSummary, suggestDocumentKind];
const LAYOUT_TEXT = [...EOB_LAYOUTS, ...BILL_LAYOUTS, ...DENIAL_LAYOUTS, ...BENEFIT_SUMMARY_LAYOUTS]
  .map(({ text }) => text)
  .join('\n');

const HEADINGS = {
  billedCents: [
    'Billed',
    'Amount billed',
    'Charges',
    'Provider charges',
    'Submitted amount',
    'Total charge',
  ],
  allowedCents: [
    'Allowed',
    'Allowed amount',
    'Approved amount',
    'Eligible amount',
    'Negotiated rate',
  ],
  planPaidCents: ['Plan paid', 'Paid by plan', 'Insurance paid', 'Amount paid', 'Benefit amount'],
  youOweCents: [
    'You owe',
    'Your share',
    'Patient responsibility',
    'Amount you may owe',
    'Member liability',
  ],
};
type AmountKey = keyof typeof HEADINGS;
const AMOUNT_KEYS = Object.keys(HEADINGS) as AmountKey[];

const lineArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 900_000 }),
    fc.integer({ min: 100, max: 500_000 }),
    fc.integer({ min: 0, max: 90_000 }),
  )
  .map(([discountCents, planPaidCents, youOweCents]) => ({
    billedCents: discountCents + planPaidCents + youOweCents,
    allowedCents: planPaidCents + youOweCents,
    planPaidCents,
    youOweCents,
  }));

const tableArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 6 }),
  keys: fc.shuffledSubarray(AMOUNT_KEYS, { minLength: AMOUNT_KEYS.length }),
  headingIndexes: fc.array(fc.nat(), {
    minLength: AMOUNT_KEYS.length,
    maxLength: AMOUNT_KEYS.length,
  }),
  separator: fc.constantFrom(' ', '   ', '\t', ' | ', '\n'),
  hasDollarSigns: fc.boolean(),
});
type Table = typeof tableArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function printTable({ lines, keys, headingIndexes, separator, hasDollarSigns }: Table): string {
  const printAmount = (cents: number): string => formatMoney(cents).slice(hasDollarSigns ? 0 : 1);
  const headings = keys.map(
    (key, index) => HEADINGS[key][headingIndexes[index]! % HEADINGS[key].length],
  );
  const rows = [
    ['Date', 'Code', 'Description', ...headings],
    ...lines.map((line) => [
      '05/04/2026',
      '99214',
      'Office visit',
      ...keys.map((key) => printAmount(line[key])),
    ]),
    ['Total', ...keys.map((key) => printAmount(sumCents(lines.map((line) => line[key]))))],
  ];
  return rows.map((cells) => cells.join(separator)).join('\n');
}

it.each([
  ['arbitrary characters', fc.string({ unit: 'binary', maxLength: 300 })],
  [
    'shuffled lines of documents',
    fc
      .array(fc.constantFrom(...LAYOUT_TEXT.split('\n')), { size: 'medium' })
      .map((lines) => lines.join('\n')),
  ],
  [
    'shuffled cells of documents',
    fc
      .array(fc.constantFrom(...LAYOUT_TEXT.split(/\s+/)), { size: 'medium' })
      .map((words) => words.join('\n')),
  ],
])('no parser throws on %s', (_, textArbitrary) => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const parse of PARSERS) expect(() => parse(text)).not.toThrow();
    }),
    OPTIONS,
  );
});

it('reads a table in any column order, wording and cell separator', () => {
  fc.assert(
    fc.property(tableArbitrary, (table) => {
      expect(parseStatement(printTable(table))).toMatchObject({
        lines: table.lines,
        totalBilledCents: sumCents(table.lines.map((line) => line.billedCents)),
        youOweCents: sumCents(table.lines.map((line) => line.youOweCents)),
        warnings: [],
      });
    }),
    OPTIONS,
  );
});

/** Prints `table` with dollar signs, and rewrites the amount that `amountIndex` selects. */
function damageAmount(
  table: Table,
  amountIndex: number,
  damage: (printed: string) => string,
): string {
  const text = printTable({ ...table, hasDollarSigns: true });
  const amounts = [...text.matchAll(/\$[\d,.]+/g)];
  const { 0: printed, index } = amounts[amountIndex % amounts.length]!;
  return text.slice(0, index) + damage(printed) + text.slice(index + printed.length);
}

it.each<[string, (printed: string) => string]>([
  ['has its dollar sign read as 5', (printed) => printed.replace('$', '5')],
  ['has its dollar sign read as 3', (printed) => printed.replace('$', '3')],
  ['is missed', () => ''],
  ['loses its decimal point', (printed) => printed.replace('.', '')],
])('returns no wrong amount when one amount %s', (_, damage) => {
  fc.assert(
    fc.property(tableArbitrary, fc.nat(), (table, amountIndex) => {
      const { lines, totalBilledCents, youOweCents } = parseStatement(
        damageAmount(table, amountIndex, damage),
      );
      const sumKey = (key: AmountKey): number => sumCents(table.lines.map((line) => line[key]));
      expect([sumKey('billedCents'), undefined]).toContain(totalBilledCents);
      expect([sumKey('youOweCents'), undefined]).toContain(youOweCents);
      lines.forEach((line, lineIndex) => {
        for (const key of AMOUNT_KEYS)
          expect([table.lines[lineIndex]?.[key], undefined]).toContain(line[key]);
      });
    }),
    OPTIONS,
  );
});
