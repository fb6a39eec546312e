import { getAllowance, INITIAL_ENTITLEMENT } from '../entitlement';

const NOW = new Date(2027, 0, 10, 23, 59);
const SPENT = { ...INITIAL_ENTITLEMENT, freeRunsUsed: 3 };
const CAPPED = { ...SPENT, premium: true, runsToday: 100, runsDay: '2027-01-10' };

test('a free user may run until three runs are used', () => {
  expect(getAllowance({ ...SPENT, freeRunsUsed: 2 }, NOW).blocker).toBeNull();
});

test('a free user with three runs used needs premium', () => {
  expect(getAllowance(SPENT, NOW).blocker).toBe('premium_required');
});

test('an expired subscription is not premium', () => {
  const expired = { ...SPENT, premium: true, expiresAt: '2027-01-01T00:00:00Z' };
  expect(getAllowance(expired, NOW).blocker).toBe('premium_required');
});

test('a premium user stops at 100 runs a day', () => {
  expect(getAllowance(CAPPED, NOW).blocker).toBe('daily_limit_reached');
});

test('the daily count resets at local midnight', () => {
  expect(getAllowance(CAPPED, new Date(2027, 0, 11)).blocker).toBeNull();
});
