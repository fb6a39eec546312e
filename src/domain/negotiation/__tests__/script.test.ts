import {
  getBillChanges,
  prepareNegotiation,
  suggestCareSetting,
  type NegotiationCase,
  type ScriptStep,
  type StepId,
} from '..';
import { createLine } from '../../__tests__/fixtures';
import { createAdvice, createCase, createSelfPayCase, PLAN } from './fixtures';

function findStep(negotiationCase: NegotiationCase, id: StepId): ScriptStep | undefined {
  return prepareNegotiation(negotiationCase, null).steps.find((step) => step.id === id);
}

function listProtections(negotiationCase: NegotiationCase): string[] {
  return prepareNegotiation(negotiationCase, null).protections.map(({ kind }) => kind);
}

describe('the script', () => {
  it('covers the EOB, surprise billing, itemization and assistance for an emergency bill', () => {
    expect(prepareNegotiation(createCase(), null).steps.map(({ id }) => id)).toEqual([
      'open',
      'match_eob',
      'surprise_billing',
      'itemized_bill',
      'financial_assistance',
      'target',
      'confirm',
    ]);
  });

  it('skips the itemized-bill request for a coded bill that matches its EOB', () => {
    const bill = createCase({ askedCents: 1_420_00, lines: [createLine()] });
    expect(findStep(bill, 'itemized_bill')).toBeUndefined();
  });

  it('asks whether the insurer was billed when there is no EOB', () => {
    expect(findStep(createCase({ eobOwedCents: null }), 'bill_insurance')).toBeDefined();
  });

  it('rounds the length of a payment plan up to whole months', () => {
    const bill = createCase({ budget: { kind: 'monthly', cents: 100_00 } });
    expect(findStep(bill, 'budget')?.say).toContain('15 months');
  });

  it('never offers a budget that exceeds the target', () => {
    const bill = createCase({ budget: { kind: 'lump_sum', cents: 2_000_00 } });
    expect(findStep(bill, 'budget')).toBeUndefined();
  });
});

describe('a reply from the model', () => {
  function countTargetReplies(reply: string): number | undefined {
    const advice = createAdvice({ pushback: [{ stepId: 'target', objection: 'No.', reply }] });
    const step = prepareNegotiation(createCase(), advice).steps.find(({ id }) => id === 'target');
    return step?.pushback.filter(({ isFromModel }) => isFromModel).length;
  }

  it('is kept when its amounts are in the script', () => {
    expect(countTargetReplies('I can pay $1,420 once it is corrected.')).toBe(1);
  });

  it('is dropped when it invents an amount', () => {
    expect(countTargetReplies('I can pay $2,000 today.')).toBe(0);
  });

  it('is dropped when it cites a law', () => {
    expect(countTargetReplies('That violates 42 U.S.C. 1234.')).toBe(0);
  });
});

describe('the protections', () => {
  it.each([
    ['an in-network provider', createCase({ insuranceStatus: 'in' })],
    ['a self-pay patient', createSelfPayCase()],
    ['Medicare', createCase({ plan: { ...PLAN, coverageSource: 'medicare_advantage' } })],
    ['a ground ambulance', createCase({ careSetting: 'ground_ambulance' })],
    ['an office visit', createCase({ careSetting: 'office' })],
  ])('exclude the surprise-billing ban for %s', (_name, bill) => {
    expect(findStep(bill, 'surprise_billing')).toBeUndefined();
  });

  it('exclude hospital assistance for an office visit', () => {
    expect(listProtections(createCase({ careSetting: 'office' }))).toEqual(['itemized_bill']);
  });

  it.each([
    [600_00, true],
    [600_01, false],
  ])('for an estimate of %i cents on a $1,000 bill include the dispute: %s', (cents, expected) => {
    const protections = listProtections(createSelfPayCase({ estimateCents: cents }));
    expect(protections.includes('estimate_dispute')).toBe(expected);
  });
});

describe('suggestCareSetting', () => {
  it.each([
    ['Riverside Hospital', '99284', 'Visit', 'emergency'],
    ['Riverside Hospital', '73721', 'MRI', 'hospital'],
    ['County EMS', 'A0427', 'ALS emergency transport', 'ground_ambulance'],
    ['LifeLine', 'A0431', 'Transport', 'air_ambulance'],
    ['Maple Row Clinic', '99213', 'Office visit', 'office'],
  ])('maps %s with code %s (%s) to %s', (provider, code, description, expectedSetting) => {
    expect(suggestCareSetting(provider, [{ code, description }])).toBe(expectedSetting);
  });
});

describe('getBillChanges', () => {
  it('sets the agreed amount', () => {
    expect(getBillChanges({ kind: 'agreed', agreedCents: 1_420_00 })).toEqual({
      status: 'resolved',
      owedCents: 1_420_00,
    });
  });

  it('keeps the amount while the bill is under review', () => {
    expect(getBillChanges({ kind: 'under_review' })).toEqual({ status: 'negotiating' });
  });
});
