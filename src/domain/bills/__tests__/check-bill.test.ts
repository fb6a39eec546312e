import fc from 'fast-check';

import { checkBill, type BillFinding } from '..';
import { createLine } from '../../__tests__/fixtures';
import type { LineItemDraft } from '../../bill';
import { calculateCostShare } from '../../cost-share';
import { createEmptyPlan, type PlanDraft } from '../../plan';
import type { CheckedBill } from '../finding';

const BILL: CheckedBill = {
  serviceDate: '2026-05-04',
  totalCents: null,
  owedCents: null,
  eobOwedCents: null,
};
const PLAN: PlanDraft = {
  ...createEmptyPlan(2026),
  deductibleCents: 500_00,
  oopMaxCents: 6000_00,
  coinsurancePct: 20,
};

function createEobLine(
  billed: number,
  allowed: number,
  planPaid: number,
  youOwe: number,
): LineItemDraft {
  const [billedCents, allowedCents, planPaidCents, youOweCents] = [
    billed,
    allowed,
    planPaid,
    youOwe,
  ].map((dollars) => Math.round(dollars * 100));
  return createLine({ billedCents, allowedCents, planPaidCents, youOweCents });
}

function summarize(findings: BillFinding[]): [string, number][] {
  return findings.map(({ kind, amountCents }) => [kind, amountCents]);
}

describe('duplicates', () => {
  it('flags both lines that share a code and a date, for the amount of one', () => {
    expect(checkBill(BILL, [createLine(), createLine()])).toMatchObject([
      { kind: 'duplicate', amountCents: 186_00, lineIndexes: [0, 1] },
    ]);
  });

  it('gives a line without a date the date of the bill', () => {
    expect(checkBill(BILL, [createLine(), createLine({ serviceDate: '2026-05-04' })])).toHaveLength(
      1,
    );
  });

  it('ignores the case of a code', () => {
    expect(
      checkBill(BILL, [createLine({ code: 'j1885' }), createLine({ code: 'J1885' })]),
    ).toHaveLength(1);
  });

  it('counts the smaller charge when the amounts differ', () => {
    expect(summarize(checkBill(BILL, [createLine({ billedCents: 50_00 }), createLine()]))).toEqual([
      ['duplicate', 50_00],
    ]);
  });

  it.each<[string, LineItemDraft[]]>([
    ['different dates', [createLine(), createLine({ serviceDate: '2026-05-05' })]],
    ['left and right', [createLine({ modifier: 'LT' }), createLine({ modifier: 'RT' })]],
    ['a reversed and rebilled line', [createLine(), createLine({ isCredit: true }), createLine()]],
    ['lines without a code', [createLine({ code: null }), createLine({ code: null })]],
    ['dismissed lines', [createLine({ flag: 'none' }), createLine({ flag: 'none' })]],
  ])('does not flag %s', (_, lines) => {
    expect(checkBill(BILL, lines)).toEqual([]);
  });

  it('flags a third copy that is added after a dismissal', () => {
    const dismissed = createLine({ flag: 'none' });
    expect(summarize(checkBill(BILL, [dismissed, dismissed, createLine()]))).toEqual([
      ['duplicate', 372_00],
    ]);
  });
});

describe('line arithmetic', () => {
  it.each<[string, LineItemDraft, [string, number][]]>([
    ['a correct line with a network discount', createEobLine(250, 160, 128, 32), []],
    ['a gap of exactly $1', createEobLine(250, 160, 128, 33), []],
    ['a gap of $1.01', createEobLine(250, 160, 128, 33.01), [['line_arithmetic', 1_01]]],
    ['a line that went to the deductible', createEobLine(250, 160, 0, 160), []],
    ['a denied line', createEobLine(2100, 0, 0, 2100), [['denied_line', 2100_00]]],
    ['a balance bill', createEobLine(250, 160, 128, 122), [['balance_bill', 90_00]]],
    [
      'another insurer’s payment',
      { ...createEobLine(250, 160, 50, 10), otherPaidCents: 100_00 },
      [['other_insurer', 100_00]],
    ],
    ['a line with an unknown share', { ...createEobLine(250, 160, 128, 0), youOweCents: null }, []],
  ])('explains %s', (_, line, expected) => {
    expect(summarize(checkBill(BILL, [line]))).toEqual(expected);
  });

  it('ignores a denial that an adjusted claim reversed', () => {
    const denied = createEobLine(750, 0, 0, 750);
    expect(
      checkBill(BILL, [createEobLine(750, 224, 224, 0), denied, { ...denied, isCredit: true }]),
    ).toEqual([]);
  });

  it('checks the totals when the share is printed only once', () => {
    const line = { ...createEobLine(580, 400, 320, 0), youOweCents: null };
    expect(summarize(checkBill({ ...BILL, eobOwedCents: 180_00 }, [line]))).toEqual([
      ['statement_arithmetic', 100_00],
    ]);
  });
});

describe('totals', () => {
  it('reports what the bill asks beyond the EOB', () => {
    expect(
      summarize(checkBill({ ...BILL, owedCents: 9400_00, eobOwedCents: 1420_00 }, [])),
    ).toEqual([['above_eob', 7980_00]]);
  });

  it('does not treat an unknown EOB amount as $0', () => {
    expect(checkBill({ ...BILL, owedCents: 9400_00 }, [])).toEqual([]);
  });

  it('reports lines that miss the total', () => {
    expect(summarize(checkBill({ ...BILL, totalCents: 200_00 }, [createLine()]))).toEqual([
      ['total_mismatch', 14_00],
    ]);
  });

  it('subtracts a credit from the sum of the lines', () => {
    const lines = [createLine(), createLine({ code: null, billedCents: 86_00, isCredit: true })];
    expect(checkBill({ ...BILL, totalCents: 100_00 }, lines)).toEqual([]);
  });
});

describe('plan terms', () => {
  it('reports a share above the whole deductible plus coinsurance', () => {
    expect(summarize(checkBill(BILL, [createEobLine(3000, 1500, 500, 1000)], PLAN))).toEqual([
      ['plan_terms', 300_00],
    ]);
  });

  it('counts a deductible that was met before the service', () => {
    const plan = { ...PLAN, deductibleMetCents: 500_00, amountsMetDate: '2026-04-01' };
    expect(summarize(checkBill(BILL, [createEobLine(3000, 1500, 800, 700)], plan))).toEqual([
      ['plan_terms', 400_00],
    ]);
  });

  it('ignores amounts met that may include this bill', () => {
    const plan = { ...PLAN, deductibleMetCents: 500_00, amountsMetDate: '2026-06-01' };
    expect(checkBill(BILL, [createEobLine(3000, 1500, 800, 700)], plan)).toEqual([]);
  });

  it('allows a copay on each visit', () => {
    const copay = {
      label: 'Therapy',
      cents: 50_00,
      category: 'rehabilitation',
      afterDeductible: false,
    } as const;
    const plan = { ...PLAN, deductibleCents: 0, coinsurancePct: 0, copays: [copay] };
    const visit = createEobLine(200, 120, 70, 50);
    expect(checkBill(BILL, [visit, { ...visit, serviceDate: '2026-05-11' }], plan)).toEqual([]);
  });

  it('does not apply the terms of another plan year', () => {
    expect(
      checkBill(BILL, [createEobLine(3000, 1500, 500, 1000)], { ...PLAN, year: 2025 }),
    ).toEqual([]);
  });

  it('never flags a share that the plan’s own formula produced', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9_000_000 }),
        fc.nat(500_00),
        (allowedCents, deductibleMetCents) => {
          const share = calculateCostShare({ ...PLAN, deductibleMetCents }, { allowedCents });
          const line = createLine({
            billedCents: allowedCents * 2,
            allowedCents,
            planPaidCents: share.planPaysCents,
            youOweCents: share.youOweCents,
          });
          expect(checkBill(BILL, [line], PLAN)).toEqual([]);
        },
      ),
      { seed: 20270110 },
    );
  });
});
