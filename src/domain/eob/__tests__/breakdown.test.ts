import { calculateDiscount, getAmountsMetIncrement, getEobTotals, splitPatientShare } from '..';
import { addAmountsMet } from '../../amounts-met';
import { createEmptyPlan } from '../../plan';
import { createLine, createStatement } from './fixtures';

const PLAN = { ...createEmptyPlan(2027), deductibleCents: 1_500_00, oopMaxCents: 6_000_00 };
const PAID_LINE = createLine({
  billedCents: 328_50,
  allowedCents: 144_18,
  planPaidCents: 29_05,
  coinsuranceCents: 5_13,
  youOweCents: 115_13,
});
const DENIED_LINE = createLine({
  billedCents: 2_100_00,
  planPaidCents: 0,
  youOweCents: 2_100_00,
  isDenied: true,
});
const STATEMENT = createStatement({
  lines: [PAID_LINE, DENIED_LINE],
  serviceDate: '2027-01-04',
  deductibleCents: 110_00,
  youOweCents: 2_215_13,
});

describe('splitPatientShare', () => {
  it('separates a denial, the deductible and coinsurance', () => {
    expect(splitPatientShare(STATEMENT)).toEqual([
      { kind: 'denied', cents: 2_100_00 },
      { kind: 'deductible', cents: 110_00 },
      { kind: 'coinsurance', cents: 5_13 },
    ]);
  });

  it('separates a balance bill from the cost share', () => {
    const line = createLine({ allowedCents: 100_00, planPaidCents: 80_00, youOweCents: 170_00 });
    expect(splitPatientShare(createStatement({ lines: [line], youOweCents: 170_00 }))).toEqual([
      { kind: 'above_allowed', cents: 150_00 },
      { kind: 'unspecified', cents: 20_00 },
    ]);
  });

  it('never exceeds the amount owed', () => {
    const statement = createStatement({ deductibleCents: 1_500_00, youOweCents: 40_00 });
    expect(splitPatientShare(statement)).toEqual([{ kind: 'deductible', cents: 40_00 }]);
  });
});

describe('getEobTotals', () => {
  it('counts a denied line without an allowed amount as zero', () => {
    expect(getEobTotals(STATEMENT).allowedCents).toBe(144_18);
  });

  it('nets a reversal', () => {
    const lines = [68_80, -68_80, 68_80].map((billedCents) => createLine({ billedCents }));
    expect(getEobTotals(createStatement({ lines })).billedCents).toBe(68_80);
  });

  it('leaves a column with a blank line unknown', () => {
    const statement = createStatement({ lines: [PAID_LINE, createLine()] });
    expect(getEobTotals(statement).planPaidCents).toBeUndefined();
  });
});

describe('calculateDiscount', () => {
  it('is the charge that neither the plan nor the patient pays', () => {
    expect(calculateDiscount(STATEMENT)).toBe(184_32);
  });

  it('is billed minus allowed on an EOB whose total does not add up', () => {
    const line = createLine({ billedCents: 580_00, allowedCents: 400_00, planPaidCents: 320_00 });
    expect(calculateDiscount(createStatement({ lines: [line], youOweCents: 180_00 }))).toBe(180_00);
  });
});

describe('getAmountsMetIncrement', () => {
  it('excludes the denied charge', () => {
    expect(getAmountsMetIncrement(STATEMENT, PLAN)).toEqual({
      deductibleCents: 110_00,
      oopCents: 115_13,
    });
  });

  it.each([
    ['a claim from another plan year', { serviceDate: '2026-12-30' }],
    ['an out-of-network claim', { network: 'out' }],
    ['an unverified amount', { youOweOrigin: 'unverified' }],
  ] as const)('is null for %s', (_name, overrides) => {
    expect(getAmountsMetIncrement({ ...STATEMENT, ...overrides }, PLAN)).toBeNull();
  });
});

describe('addAmountsMet', () => {
  it('stops at the deductible', () => {
    const plan = { ...PLAN, deductibleMetCents: 1_450_00 };
    const increment = { deductibleCents: 110_00, oopCents: 115_13 };
    expect(addAmountsMet(plan, increment).deductibleMetCents).toBe(1_500_00);
  });
});
