import type { Appeal } from '../appeal';
import { calculateFilingDeadline, calculateReplyDeadline } from '../deadlines';
import { createAppeal } from './fixtures';

function getDeadline(overrides: Partial<Appeal>) {
  return calculateFilingDeadline(createAppeal(overrides));
}

describe('calculateFilingDeadline', () => {
  it.each([
    ['employer', 'first', '2027-07-07'],
    ['employer', 'second', '2027-02-07'],
    ['employer', 'external', '2027-05-08'],
    ['individual', 'first', '2027-07-07'],
    ['individual', 'external', '2027-05-08'],
    ['medicare_advantage', 'first', '2027-03-14'],
    ['part_d', 'first', '2027-03-14'],
    ['part_d', 'external', '2027-03-14'],
    ['original_medicare', 'first', '2027-05-08'],
    ['original_medicare', 'external', '2027-07-07'],
    ['medicaid', 'first', '2027-03-09'],
    ['medicaid', 'external', '2027-04-08'],
    ['other', 'first', '2027-07-07'],
    ['other', 'external', '2027-02-07'],
  ] as const)('counts from 2027-01-08 for %s at level %s', (coverageSource, level, expected) => {
    expect(getDeadline({ coverageSource, level })?.date).toBe(expected);
  });

  it('has no deadline for the automatic Medicare Advantage review', () => {
    expect(getDeadline({ coverageSource: 'medicare_advantage', level: 'external' })).toBeNull();
  });

  it.each([
    ['2027-09-02', '2028-02-29'],
    ['2026-09-02', '2027-03-01'],
    ['2026-12-31', '2027-06-29'],
  ])('counts 180 days from %s across month ends and leap days', (denialDate, expected) => {
    expect(getDeadline({ denialDate })?.date).toBe(expected);
  });

  it.each([
    ['2026-10-30', '2027-02-28'],
    ['2027-10-31', '2028-02-29'],
  ])('ends four months from %s on the last day of February', (denialDate, expected) => {
    expect(getDeadline({ denialDate, level: 'external', funding: 'insured' })?.date).toBe(expected);
  });

  it('moves a missing day to the first of the next month in the federal process', () => {
    const overrides = { level: 'external', funding: 'self_funded' } as const;
    expect(getDeadline({ ...overrides, denialDate: '2027-10-30' })?.date).toBe('2028-03-01');
  });

  it('moves a Saturday to the Monday in the federal process', () => {
    expect(getDeadline({ level: 'external', funding: 'self_funded' })?.date).toBe('2027-05-10');
  });

  it('keeps a window that is shorter than the legal minimum, and reports the legal date', () => {
    expect(getDeadline({ noticeWindowDays: 60 })).toEqual({
      date: '2027-03-09',
      basis: 'notice',
      laterLegalDate: '2027-07-07',
    });
  });

  it('uses a window that is longer than the legal minimum', () => {
    expect(getDeadline({ noticeWindowDays: 365 })).toMatchObject({
      date: '2028-01-08',
      laterLegalDate: null,
    });
  });

  it('prefers a date to a window', () => {
    const deadline = getDeadline({ noticeWindowDays: 180, customDeadline: '2027-06-30' });
    expect(deadline).toMatchObject({ date: '2027-06-30', basis: 'custom' });
  });

  it('claims no legal minimum for a church plan', () => {
    expect(
      getDeadline({ employerType: 'church', noticeWindowDays: 60 })?.laterLegalDate,
    ).toBeNull();
  });
});

describe('calculateReplyDeadline', () => {
  const sent = { sentDate: '2027-02-01', sendMethod: 'fax' } as const;

  it.each([
    ['employer', 'first', 'received', '2027-04-02'],
    ['employer', 'first', 'waiting', '2027-03-03'],
    ['employer', 'first', 'urgent', '2027-02-04'],
    ['employer', 'second', 'received', '2027-03-03'],
    ['employer', 'external', 'received', '2027-03-18'],
    ['medicare_advantage', 'first', 'received', '2027-04-02'],
    ['medicare_advantage', 'first', 'waiting', '2027-03-03'],
    ['part_d', 'first', 'received', '2027-02-15'],
    ['part_d', 'first', 'waiting', '2027-02-08'],
    ['original_medicare', 'first', 'urgent', '2027-04-02'],
    ['medicaid', 'first', 'received', '2027-03-03'],
  ] as const)('for %s, level %s, care %s', (coverageSource, level, careStatus, expected) => {
    const appeal = createAppeal({ ...sent, coverageSource, level, careStatus });
    expect(calculateReplyDeadline(appeal)).toBe(expected);
  });

  it('allows seven days for a Medicare Advantage drug', () => {
    const drug = { reason: 'step_therapy', careStatus: 'waiting' } as const;
    const appeal = createAppeal({ ...sent, ...drug, coverageSource: 'medicare_advantage' });
    expect(calculateReplyDeadline(appeal)).toBe('2027-02-08');
  });

  it('adds five days for the mail', () => {
    expect(calculateReplyDeadline(createAppeal({ ...sent, sendMethod: 'mail' }))).toBe(
      '2027-04-07',
    );
  });

  it('is null before the appeal is sent', () => {
    expect(calculateReplyDeadline(createAppeal())).toBeNull();
  });
});
