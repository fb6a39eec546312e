import fc from 'fast-check';

import { BILL_CARE_SETTINGS, INSURANCE_STATUSES, prepareNegotiation, type Negotiation } from '..';
import { createLine } from '../../__tests__/fixtures';
import { sumCents } from '../../money';
import { createAdvice, createCase, createSelfPayCase, PLAN } from './fixtures';

function listSavings({ issues }: Negotiation): [string, number][] {
  return issues.map(({ kind, savingsCents }) => [kind, savingsCents]);
}

const BALANCE_BILLED_LINE = createLine({
  billedCents: 1_000_00,
  allowedCents: 400_00,
  planPaidCents: 320_00,
  youOweCents: 680_00,
});
const BALANCE_BILL = { askedCents: 680_00, eobOwedCents: 680_00, lines: [BALANCE_BILLED_LINE] };

describe('the target of an insured bill', () => {
  it('is the EOB share of a $9,400 emergency bill', () => {
    expect(prepareNegotiation(createCase(), null).targetCents).toBe(1_420_00);
  });

  it('is the amount asked when that is below the EOB share', () => {
    expect(prepareNegotiation(createCase({ askedCents: 900_00 }), null).targetCents).toBe(900_00);
  });

  it('counts a duplicate missing from the EOB as part of the gap', () => {
    const lines = [createLine({ youOweCents: 40_00 }), createLine()];
    expect(listSavings(prepareNegotiation(createCase({ lines }), null))).toEqual([
      ['duplicate', 186_00],
      ['above_eob', 7_794_00],
    ]);
  });

  it('says that the gap is the rest after a duplicate', () => {
    const lines = [createLine({ youOweCents: 40_00 }), createLine()];
    const { issues } = prepareNegotiation(createCase({ lines }), null);
    expect(issues[1]?.detail).toContain('This is the rest of the gap.');
  });

  it('falls below the EOB share by the patient share of a duplicate on the EOB', () => {
    const lines = [createLine({ youOweCents: 40_00 }), createLine({ youOweCents: 40_00 })];
    expect(prepareNegotiation(createCase({ lines }), null).targetCents).toBe(1_380_00);
  });

  it('saves only the patient fraction of a duplicate without an EOB', () => {
    const bill = { askedCents: 200_00, totalCents: 1_000_00, eobOwedCents: null, plan: null };
    const lines = [createLine({ billedCents: 500_00 }), createLine({ billedCents: 500_00 })];
    expect(prepareNegotiation(createCase({ ...bill, lines }), null).targetCents).toBe(100_00);
  });

  it('is the highest share under the plan without an EOB', () => {
    expect(prepareNegotiation(createCase({ eobOwedCents: null }), null).targetCents).toBe(3_080_00);
  });

  it('ignores a plan whose year does not contain the service date', () => {
    const bill = createCase({ eobOwedCents: null, plan: { ...PLAN, year: 2026 } });
    expect(prepareNegotiation(bill, null).targetCents).toBe(9_400_00);
  });

  it('excludes a balance bill for emergency care', () => {
    expect(prepareNegotiation(createCase(BALANCE_BILL), null).targetCents).toBe(80_00);
  });

  it('counts a balance bill once when the plan sets the ceiling', () => {
    const plan = { ...PLAN, deductibleCents: 0 };
    const bill = createCase({ ...BALANCE_BILL, eobOwedCents: null, plan });
    expect(prepareNegotiation(bill, null).targetCents).toBe(80_00);
  });

  it('keeps a balance bill from an out-of-network office', () => {
    const bill = createCase({ ...BALANCE_BILL, careSetting: 'office', insuranceStatus: 'out' });
    expect(prepareNegotiation(bill, null).targetCents).toBe(680_00);
  });

  it('raises a denied line without promising a saving', () => {
    const lines = [createLine({ isDenied: true, planPaidCents: 0, youOweCents: 186_00 })];
    const bill = createCase({ askedCents: 186_00, eobOwedCents: 186_00, lines });
    expect(listSavings(prepareNegotiation(bill, null))).toEqual([['denied_line', 0]]);
  });

  it('is not changed by the model', () => {
    const concerns = [{ lineIndex: 0, reason: 'High', fairPriceCents: 1_00 }];
    const advice = createAdvice({ concerns, selfPayDiscountPct: 50 });
    const bill = createCase({ lines: [createLine()] });
    expect(prepareNegotiation(bill, advice).targetCents).toBe(1_420_00);
  });
});

describe('the target of a self-pay bill', () => {
  const lines = [createLine({ billedCents: 1_000_00 })];
  const concern = { lineIndex: 0, reason: 'High', fairPriceCents: 800_00 };

  it('is the good-faith estimate', () => {
    const bill = createSelfPayCase({ estimateCents: 550_00 });
    expect(prepareNegotiation(bill, null).targetCents).toBe(550_00);
  });

  it('takes the larger of a fair price and a discount, not both', () => {
    const advice = createAdvice({ concerns: [concern], selfPayDiscountPct: 30 });
    expect(prepareNegotiation(createSelfPayCase({ lines }), advice).targetCents).toBe(700_00);
  });

  it('is in whole dollars when it includes an estimate', () => {
    const bill = createSelfPayCase({ askedCents: 1_371_66 });
    const advice = createAdvice({ selfPayDiscountPct: 35 });
    expect(prepareNegotiation(bill, advice).targetCents).toBe(891_00);
  });

  it('counts a line that the model names twice once', () => {
    const advice = createAdvice({ concerns: [concern, concern] });
    expect(prepareNegotiation(createSelfPayCase({ lines }), advice).targetCents).toBe(800_00);
  });

  it('ignores a concern about a line that does not exist', () => {
    const advice = createAdvice({ concerns: [{ ...concern, lineIndex: 7 }] });
    expect(prepareNegotiation(createSelfPayCase({ lines }), advice).issues).toEqual([]);
  });
});

describe('the target of any bill', () => {
  const cents = fc.integer({ min: 0, max: 20_000_00 });
  const line = fc
    .record({
      code: fc.constantFrom('80053', '99284', null),
      billedCents: cents,
      allowedCents: fc.option(cents),
      planPaidCents: fc.option(cents),
      youOweCents: fc.option(cents),
      isCredit: fc.boolean(),
    })
    .map(createLine);
  const anyCase = fc
    .record({
      askedCents: cents,
      eobOwedCents: fc.option(cents),
      estimateCents: fc.option(cents),
      lines: fc.array(line, { maxLength: 6 }),
      careSetting: fc.constantFrom(...BILL_CARE_SETTINGS),
      insuranceStatus: fc.constantFrom(...INSURANCE_STATUSES),
    })
    .map(createCase);
  const anyAdvice = fc
    .record({
      selfPayDiscountPct: fc.integer({ min: 0, max: 60 }),
      concerns: fc.array(
        fc.record({ lineIndex: fc.nat(6), reason: fc.constant(''), fairPriceCents: cents }),
      ),
    })
    .map(createAdvice);
  const options = { seed: 7, numRuns: 1_000 };

  it('is between zero and the EOB share', () => {
    const property = fc.property(anyCase, anyAdvice, (bill, advice) => {
      const { targetCents } = prepareNegotiation(bill, advice);
      return targetCents >= 0 && targetCents <= (bill.eobOwedCents ?? bill.askedCents);
    });
    fc.assert(property, options);
  });

  it('equals the amount asked minus the listed savings', () => {
    const property = fc.property(anyCase, anyAdvice, (bill, advice) => {
      const { targetCents, issues } = prepareNegotiation(bill, advice);
      return targetCents + sumCents(issues.map((issue) => issue.savingsCents)) === bill.askedCents;
    });
    fc.assert(property, options);
  });
});
