import type { LineItemDraft } from '../../bill';
import { summarizeBilledUsage, type UsageBill } from '../usage-from-bills';

function createLine(overrides: Partial<LineItemDraft> = {}): LineItemDraft {
  return {
    code: '99213',
    modifier: null,
    description: 'Office visit',
    serviceDate: null,
    units: 1,
    billedCents: 300_00,
    allowedCents: 120_00,
    planPaidCents: null,
    youOweCents: null,
    isCredit: false,
    flag: null,
    ...overrides,
  };
}

function createBill(lines: LineItemDraft[], serviceDate = '2026-05-01'): UsageBill {
  return { id: serviceDate, provider: 'Lakeside Clinic', serviceDate, lines };
}

const summarizeBills = (...bills: UsageBill[]) => summarizeBilledUsage(bills, 'You');

test('counts visits at their average allowed amount', () => {
  const { member, prices } = summarizeBills(
    createBill([createLine()]),
    createBill([createLine({ allowedCents: 180_00 })], '2026-08-01'),
  );
  expect([member.visits, prices.visits]).toEqual([2, 150_00]);
});

test('counts a duplicated line once', () => {
  const { sources } = summarizeBills(createBill([createLine(), createLine()]));
  expect(sources[0]).toMatchObject({ allowedCents: 120_00, duplicateCount: 1 });
});

test('counts both lines when the duplicate flag was dismissed', () => {
  const line = createLine({ flag: 'none' });
  expect(summarizeBills(createBill([line, line])).member.visits).toBe(2);
});

test('counts a bill that was entered twice once', () => {
  const bill = createBill([createLine()]);
  expect(summarizeBills(bill, bill).member.visits).toBe(1);
});

test('leaves out a reversed line', () => {
  const bill = createBill([createLine(), createLine({ isCredit: true })]);
  expect(summarizeBills(bill).member.visits).toBe(0);
});

test('reports a line without an allowed amount instead of using the billed amount', () => {
  const { sources } = summarizeBills(createBill([createLine({ allowedCents: null })]));
  expect(sources[0]).toMatchObject({ allowedCents: 0, unpricedCount: 1 });
});

test('leaves out free preventive care', () => {
  const { sources } = summarizeBills(
    createBill([createLine({ description: 'Screening mammogram' })]),
  );
  expect(sources[0]).toMatchObject({ allowedCents: 0, preventiveCount: 1 });
});

test('lists a recognized procedure with its benefit category', () => {
  const bill = createBill([createLine({ description: 'Knee MRI', allowedCents: 1_100_00 })]);
  expect(summarizeBills(bill).member.expectedProcedures).toMatchObject([
    { category: 'imaging', allowedCents: 1_100_00, count: 1 },
  ]);
});

test('sums unrecognized lines into one entry', () => {
  const lines = ['A1', 'B2'].map((code) => createLine({ code, description: 'Misc 0042' }));
  expect(summarizeBills(createBill(lines)).member.expectedProcedures).toMatchObject([
    { category: 'other', allowedCents: 240_00, count: 1 },
  ]);
});
