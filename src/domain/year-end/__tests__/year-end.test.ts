import { addCalendarDays, type CalendarDate } from '../../calendar-date';
import { getHsaDeadline } from '../../hsa';
import { createEmptyPlan, type PlanDraft } from '../../plan';
import { listYearEndSteps } from '../checklist';
import type { FsaInput } from '../fsa';
import { compareAcrossReset, getYearEndOutlook, type HsaInput } from '../outlook';
import { findYearEndPlan } from '../plan-selection';
import { getYearEndReminders } from '../reminders';
import { summarizeOutlook } from '../summary';

const PLAN: PlanDraft = {
  ...createEmptyPlan(2026),
  deductibleCents: 1_500_00,
  deductibleMetCents: 1_500_00,
  oopMaxCents: 6_000_00,
  oopMetCents: 1_800_00,
  coinsurancePct: 20,
};
const FSA: FsaInput = {
  balanceCents: 640_00,
  rule: 'forfeit',
  spendDeadline: null,
  claimDeadline: null,
  carryoverLimitCents: null,
};
const HSA: HsaInput = {
  balanceCents: 900_00,
  contributedCents: 3_000_00,
  isFamily: false,
  hasCatchUp: false,
};

function getFsaOutlook(today: CalendarDate, fsa: Partial<FsaInput> = {}, plan = PLAN) {
  return getYearEndOutlook({ plan, fsa: { ...FSA, ...fsa }, hsa: null, enteredOn: today }, today);
}

function getHsaOutlook(today: CalendarDate, plan = PLAN) {
  return getYearEndOutlook({ plan, fsa: null, hsa: HSA, enteredOn: today }, today);
}

describe('FSA money at risk', () => {
  test.each<[string, CalendarDate, Partial<FsaInput>, number, string]>([
    ['forfeit in December', '2026-12-10', {}, 640_00, 'spending'],
    ['forfeit on the last day', '2026-12-31', {}, 640_00, 'spending'],
    ['forfeit in January', '2027-01-10', {}, 640_00, 'claiming'],
    ['forfeit after the filing date', '2027-04-01', {}, 0, 'closed'],
    ['an unknown rule', '2026-12-10', { rule: null }, 640_00, 'spending'],
    ['a grace period in January', '2027-01-10', { rule: 'grace_period' }, 640_00, 'spending'],
    ['a grace period on March 16', '2027-03-16', { rule: 'grace_period' }, 640_00, 'claiming'],
    ['a carryover under the limit', '2026-12-10', { rule: 'carryover' }, 0, 'spending'],
    [
      'a carryover over the 2026 limit',
      '2027-01-10',
      { rule: 'carryover', balanceCents: 1_000_00 },
      320_00,
      'claiming',
    ],
    [
      'a lower employer limit',
      '2026-12-10',
      { rule: 'carryover', carryoverLimitCents: 500_00 },
      140_00,
      'spending',
    ],
    ['an entered filing date', '2027-02-01', { claimDeadline: '2027-01-31' }, 0, 'closed'],
  ])('%s', (_, today, fsa, expectedCents, expectedPhase) => {
    const outlook = getFsaOutlook(today, fsa);
    expect([outlook.atRiskCents, outlook.fsa?.phase]).toEqual([expectedCents, expectedPhase]);
  });

  test('is the whole balance when the carryover limit is unknown', () => {
    const outlook = getFsaOutlook('2040-12-01', { rule: 'carryover' }, { ...PLAN, year: 2040 });
    expect(outlook.fsa).toMatchObject({ expiringCents: 640_00, isCarryoverLimitUnknown: true });
  });

  test('follows the grace period of a plan year that ends in June', () => {
    const plan = { ...PLAN, startDate: '2026-07-01' };
    expect(getFsaOutlook('2027-01-10', { rule: 'grace_period' }, plan).fsa?.spendDeadline).toBe(
      '2027-09-15',
    );
  });

  test('says in January that new care no longer counts', () => {
    expect(summarizeOutlook(getFsaOutlook('2027-01-10')).sentence).toBe(
      'New care no longer counts. Claim care you got by Dec 31, 2026, and file by Mar 31, 2027.',
    );
  });
});

describe('HSA', () => {
  test.each([
    [2021, '2022-04-18'],
    [2022, '2023-04-18'],
    [2026, '2027-04-15'],
    [2028, '2029-04-17'],
  ])('contributions for %i are due on %s', (taxYear, expectedDate) => {
    expect(getHsaDeadline(taxYear)).toBe(expectedDate);
  });

  test('stays open for last year in January', () => {
    expect(getHsaOutlook('2027-01-10').hsa).toMatchObject({
      taxYear: 2026,
      remainingCents: 1_400_00,
    });
  });

  test('mentions the prior year on a new plan until tax day', () => {
    const steps = listYearEndSteps(getHsaOutlook('2027-01-10', { ...PLAN, year: 2027 }));
    expect(steps[0]).toMatchObject({ id: 'fund_prior_hsa', date: '2027-04-15' });
  });

  test('is never at risk', () => {
    expect(getHsaOutlook('2026-12-31').atRiskCents).toBe(0);
  });
});

describe('listYearEndSteps', () => {
  test('dates the steps of December 10', () => {
    expect(listYearEndSteps(getFsaOutlook('2026-12-10')).map(({ id, date }) => [id, date])).toEqual(
      [
        ['book_care', '2026-12-10'],
        ['spend_fsa', '2026-12-31'],
        ['get_care', '2026-12-31'],
        ['file_claims', '2027-03-31'],
      ],
    );
  });

  test('never suggests a date in the past on any day of two years', () => {
    const days = Array.from({ length: 730 }, (_, index) => addCalendarDays('2026-01-01', index));
    const pastSuggestions = days.flatMap((today) =>
      listYearEndSteps(getFsaOutlook(today, { rule: null })).filter(
        (step) => !step.isDeadline && step.date < today,
      ),
    );
    expect(pastSuggestions).toEqual([]);
  });

  test('leaves out a deadline that had passed before the balances were entered', () => {
    expect(listYearEndSteps(getFsaOutlook('2027-01-10')).map((step) => step.id)).toEqual([
      'file_claims',
    ]);
  });

  test('suggests no care under a plan that has ended', () => {
    const steps = listYearEndSteps(getFsaOutlook('2027-01-10', { rule: 'grace_period' }));
    expect(steps.map((step) => step.id)).toEqual(['spend_fsa', 'file_claims']);
  });
});

test('compareAcrossReset prices care with the deductible met and reset', () => {
  const { before, after } = compareAcrossReset(PLAN, 2_000_00);
  expect([before.youOweCents, after.youOweCents]).toEqual([400_00, 1_600_00]);
});

describe('findYearEndPlan', () => {
  const endedPlan = { ...PLAN, fsaBalanceCents: 640_00 };
  const currentPlan = { ...PLAN, year: 2027 };

  test('prefers last year’s plan while its FSA is open', () => {
    expect(findYearEndPlan([currentPlan, endedPlan], '2027-01-10')).toBe(endedPlan);
  });

  test('returns the current plan after the filing date', () => {
    expect(findYearEndPlan([currentPlan, endedPlan], '2027-04-01')).toBe(currentPlan);
  });
});

describe('getYearEndReminders', () => {
  const steps = listYearEndSteps(getFsaOutlook('2026-12-10'));
  const listFireTimes = (checkedIds: string[], now: Date) =>
    getYearEndReminders({ id: 'a', path: '/', steps, checkedIds }, now).map(({ fireAt }) => fireAt);

  test('fires at 9:00, 14 and 3 days before each deadline', () => {
    expect(listFireTimes([], new Date(2026, 11, 10))).toEqual([
      new Date(2026, 11, 17, 9),
      new Date(2026, 11, 28, 9),
      new Date(2027, 2, 17, 9),
      new Date(2027, 2, 28, 9),
    ]);
  });

  test('skips checked steps', () => {
    expect(listFireTimes(['spend_fsa', 'get_care', 'file_claims'], new Date(2026, 11, 10))).toEqual(
      [],
    );
  });

  test('fires the next morning when both lead times have passed', () => {
    expect(listFireTimes(['file_claims'], new Date(2026, 11, 29, 15))).toEqual([
      new Date(2026, 11, 30, 9),
    ]);
  });

  test('names no amount', () => {
    const reminders = getYearEndReminders(
      { id: 'a', path: '/', steps, checkedIds: [] },
      new Date(2026, 11, 10),
    );
    expect(JSON.stringify(reminders)).not.toContain('$');
  });
});
