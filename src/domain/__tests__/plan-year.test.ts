import { createEmptyPlan } from '../plan';
import {
  createRenewedPlan,
  dateAmountsMet,
  findPlanForDate,
  getPlanPeriod,
  getPlanStatus,
} from '../plan-year';

const PLAN = {
  ...createEmptyPlan(2026),
  deductibleMetCents: 900_00,
  oopMetCents: 900_00,
  amountsMetDate: '2026-11-02',
  fsaBalanceCents: 640_00,
  hsaBalanceCents: 2_000_00,
};

test.each([
  [null, '2026-12-31'],
  ['2026-07-01', '2027-06-30'],
  ['2027-03-01', '2028-02-29'],
  ['2028-03-01', '2029-02-28'],
])('a plan year that starts on %s ends on %s', (startDate, endDate) => {
  expect(getPlanPeriod({ year: 2026, startDate }).endDate).toBe(endDate);
});

test.each([
  ['2025-12-31', 'upcoming'],
  ['2026-12-31', 'active'],
  ['2027-01-01', 'ended'],
])('on %s a 2026 plan is %s', (date, expected) => {
  expect(getPlanStatus(PLAN, date)).toBe(expected);
});

test('the service date selects the plan', () => {
  expect(findPlanForDate([createEmptyPlan(2027), PLAN], '2026-12-18')).toBe(PLAN);
});

test('a renewal starts with nothing met', () => {
  const expected = { year: 2027, deductibleMetCents: 0, oopMetCents: 0 };
  expect(createRenewedPlan(PLAN, '2027-01-10')).toMatchObject(expected);
});

test('a renewal keeps HSA money and leaves FSA money with its year', () => {
  const expected = { hsaBalanceCents: 2_000_00, fsaBalanceCents: null };
  expect(createRenewedPlan(PLAN, '2027-01-10')).toMatchObject(expected);
});

test('a renewal after several years covers the given date', () => {
  const renewed = createRenewedPlan({ ...PLAN, startDate: '2026-07-01' }, '2029-03-01');
  expect(renewed.startDate).toBe('2028-07-01');
});

test('changed amounts met are dated today', () => {
  const draft = { ...PLAN, oopMetCents: 950_00 };
  expect(dateAmountsMet(draft, PLAN, '2026-12-01').amountsMetDate).toBe('2026-12-01');
});

test('unchanged amounts met keep their date', () => {
  const draft = { ...PLAN, name: 'Renamed' };
  expect(dateAmountsMet(draft, PLAN, '2026-12-01').amountsMetDate).toBe('2026-11-02');
});
