// Run by time-zones.test.ts in a child process, since a process reads TZ only at startup.
import { format } from 'date-fns/format';

import { calculateFilingDeadline } from '../deadlines';
import { getAppealReminders } from '../reminders';
import { createAppeal } from './fixtures';

const appeals = [
  createAppeal(),
  // Due on the day that US daylight saving starts.
  createAppeal({ coverageSource: 'medicare_advantage' }),
  // The 14-day reminder falls on the day that US daylight saving ends.
  createAppeal({ denialDate: '2027-05-25' }),
  createAppeal({ denialDate: '2027-09-02' }),
];

const report = appeals.map((appeal) => [
  calculateFilingDeadline(appeal)?.date,
  ...getAppealReminders([appeal], new Date(2027, 0, 10)).map(({ fireAt }) =>
    format(fireAt, 'yyyy-MM-dd HH:mm'),
  ),
]);
process.stdout.write(JSON.stringify(report));
