import { parseDenial, parseStatement } from '..';
import { createAmounts } from './layouts/layout';

const ROW = '04/06/2026 99214 300.00 180.00 150.00 30.00';

it.each([
  ['without spaces', 'DateofService Code BilledAmount AllowedAmount PlanPaid YouOwe'],
  [
    'in two languages',
    'Fecha / Date Código / Code Cobrado / Billed Permitido / Allowed Pagó / Plan Paid Debe / You Owe',
  ],
])('reads headings %s', (_, headings) => {
  expect(parseStatement(`${headings}\n${ROW}`).lines).toMatchObject([
    createAmounts(300, 180, 150, 30),
  ]);
});

it("takes Medicare for the other payer beside a named plan's payment", () => {
  const text =
    'Code Charged Allowed Medicare paid Lakemont paid You owe\n99214 300.00 180.00 144.00 36.00 0.00';
  expect(parseStatement(text).lines).toMatchObject([
    { otherPaidCents: 144_00, planPaidCents: 36_00 },
  ]);
});

it("takes a last payment beside a deductible for the plan's", () => {
  const text = 'Code Billed Allowed Deductible Payment\n99214 300.00 180.00 100.00 64.00';
  expect(parseStatement(text).lines[0]?.planPaidCents).toBe(64_00);
});

it('finds the payment below scrambled headings by the share that it leaves', () => {
  const text = `Date of Total Discount Covered Paid Payment
Service Charge Amount by Plan At Amount
04/06/2026 300.00 120.00 180.00 80% 144.00
Patient responsibility: $36.00`;
  expect(parseStatement(text).lines).toMatchObject([createAmounts(300, 180, 144)]);
});

it.each([
  ['Date / Fecha: 04/06/2026'],
  ['Notice date: 06APR26'],
  ['Notice date:04/06/2026Member ID: on file'],
])('reads the notice date in %j', (text) => {
  expect(parseDenial(text).denialDate).toBe('2026-04-06');
});

it('skips the window that an earlier appeal met', () => {
  const text =
    'On May 4 you appealed, within the 180 days allowed. Request a second-level appeal within 60 days.';
  expect(parseDenial(text).appealWindowDays).toBe(60);
});

it('reads the columns of a Medicare Summary Notice, whatever the order of its headings', () => {
  const text = `Service Amount Medicare- Amount Maximum
Approved? Provider Approved Medicare You May
Charged Amount Paid Be Billed
Office visit (99214) Yes $300.00 $120.00 $94.08 $24.00`;
  expect(parseStatement(text).lines).toMatchObject([createAmounts(300, 120, 94.08, 24)]);
});

it('places no amount by its parts when the heading of the share is unknown', () => {
  const text =
    'Code Charged Allowed Deductible Plan paid Zzz\n99214 300.00 180.00 0.00 144.00 36.00';
  expect(parseStatement(text).lines[0]?.planPaidCents).toBeUndefined();
});

it('reads a table with a column for each code', () => {
  const text = 'Procedure code 99214 87880\nCharged $300.00 $60.00\nPlan paid $150.00 $20.00';
  expect(parseStatement(text).lines).toMatchObject([
    { code: '99214', billedCents: 300_00 },
    { code: '87880', planPaidCents: 20_00 },
  ]);
});

it('gives a row with a blank date the date above it', () => {
  const text = 'Date Code Charge\n04/06/2026 99214 300.00\n87880 60.00';
  expect(parseStatement(text).lines[1]?.serviceDate).toBe('2026-04-06');
});

it('reads a modifier that is joined to its code', () => {
  expect(parseStatement('A0427RH Transport $900.00').lines).toMatchObject([
    { code: 'A0427', modifier: 'RH' },
  ]);
});

it.each([
  'You have 180 days to request a first-level review, and 60 days after that decision for a second level.',
  'Ask the trustees for review within 180 days. An appeal received within 30 days of a meeting is heard later.',
  'Provider disputes: 60 days. Member appeals: 180 days from receipt.',
  'Peer-to-peer review: 10 business days\nMember appeal: 180 days from this notice',
])('finds the 180 days in %j', (text) => {
  expect(parseDenial(text).appealWindowDays).toBe(180);
});

it('reads a claim number in spaced groups', () => {
  expect(parseDenial('Claim: K22 X04 4718').claimNumber).toBe('K22 X04 4718');
});

it('reads a hyphenated range that prints its year once', () => {
  const { lines } = parseStatement('95004 Allergy tests 09-21 - 09-21-26 $300.00');
  expect(lines[0]?.serviceDate).toBe('2026-09-21');
});
