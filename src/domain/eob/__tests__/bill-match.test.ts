import { findMatchingBill } from '..';
import { EMPTY_BILL } from '../../bill';
import { createStatement } from './fixtures';

const STATEMENT = createStatement({
  provider: 'Riverside Hospital',
  serviceDate: '2027-01-04',
  totalBilledCents: 3_228_00,
});
const BILL = { ...EMPTY_BILL, provider: 'RIVERSIDE HOSPITAL', serviceDate: '2027-01-04' };

describe('findMatchingBill', () => {
  it.each([
    ['the provider', BILL],
    ['the total', { ...BILL, provider: 'RH Billing', totalCents: 3_228_00 }],
  ])('matches on the date and %s', (_name, bill) => {
    expect(findMatchingBill([bill], STATEMENT)).toBe(bill);
  });

  it.each([
    ['another provider on that date', { ...BILL, provider: 'Valley Radiology' }],
    ['another date', { ...BILL, serviceDate: '2027-01-05' }],
    ['a bill that has a different EOB', { ...BILL, totalCents: 90_00, eobOwedCents: 18_00 }],
  ])('does not match %s', (_name, bill) => {
    expect(findMatchingBill([bill], STATEMENT)).toBeUndefined();
  });
});
