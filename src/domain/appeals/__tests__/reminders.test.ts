import { toLocalTime } from '../../calendar-date';
import type { Appeal } from '../appeal';
import { getAppealReminders } from '../reminders';
import { createAppeal } from './fixtures';

// The fixture's deadline is 2027-07-07.
function getFireTimes(now: Date, overrides: Partial<Appeal> = {}) {
  return getAppealReminders([createAppeal(overrides)], now).map(({ fireAt }) => fireAt);
}

describe('getAppealReminders', () => {
  it('fires at 9:00, 14 and 3 days before the deadline', () => {
    expect(getFireTimes(toLocalTime('2027-01-10'))).toEqual([
      toLocalTime('2027-06-23', 9),
      toLocalTime('2027-07-04', 9),
    ]);
  });

  it('omits a reminder whose time has passed', () => {
    expect(getFireTimes(toLocalTime('2027-06-23', 10))).toEqual([toLocalTime('2027-07-04', 9)]);
  });

  it('fires the next morning when both have passed', () => {
    expect(getFireTimes(toLocalTime('2027-07-05'))).toEqual([toLocalTime('2027-07-06', 9)]);
  });

  it('treats 9:00 today as the next morning before that hour', () => {
    expect(getFireTimes(toLocalTime('2027-07-07', 7))).toEqual([toLocalTime('2027-07-07', 9)]);
  });

  it('never fires after the deadline', () => {
    expect(getFireTimes(toLocalTime('2027-07-07'))).toEqual([]);
  });

  it('fires only on the day after the reply deadline once sent', () => {
    const sent = { sentDate: '2027-02-01', sendMethod: 'fax' } as const;
    expect(getFireTimes(toLocalTime('2027-02-01'), sent)).toEqual([toLocalTime('2027-04-03', 9)]);
  });

  it('also warns of the ten days to keep Medicaid services', () => {
    const ending = { coverageSource: 'medicaid', careStatus: 'ending' } as const;
    expect(getFireTimes(toLocalTime('2027-01-10'), ending)[0]).toEqual(
      toLocalTime('2027-01-15', 9),
    );
  });

  it('has none for a decided appeal', () => {
    expect(getFireTimes(toLocalTime('2027-01-10'), { outcome: 'won' })).toEqual([]);
  });

  it('opens the appeal', () => {
    const [reminder] = getAppealReminders([createAppeal()], toLocalTime('2027-01-10'));
    expect(reminder).toMatchObject({ id: 'appeal:appeal-1:14', path: '/appeals/appeal-1' });
  });

  it('names no provider, service or amount', () => {
    const reminders = getAppealReminders([createAppeal()], toLocalTime('2027-01-10'));
    expect(JSON.stringify(reminders)).not.toMatch(/Northside|Lakeside|MRI|1,850/);
  });
});
