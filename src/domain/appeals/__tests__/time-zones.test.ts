import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const SCRIPT_PATH = join(__dirname, 'time-zone-report.ts');

it.each([
  'America/New_York',
  'America/Los_Angeles',
  'America/Phoenix',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
])('gives the same deadlines and 9:00 reminders in %s', (timeZone) => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual([
    ['2027-07-07', '2027-06-23 09:00', '2027-07-04 09:00'],
    ['2027-03-14', '2027-02-28 09:00', '2027-03-11 09:00'],
    ['2027-11-21', '2027-11-07 09:00', '2027-11-18 09:00'],
    ['2028-02-29', '2028-02-15 09:00', '2028-02-26 09:00'],
  ]);
});
