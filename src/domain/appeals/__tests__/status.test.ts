import { createNextAppeal, getNextLevels } from '../next-level';
import { findNextDeadline, getAppealStatus, getCurrentAppeals } from '../status';
import { createAppeal } from './fixtures';

const SENT = { sentDate: '2027-02-01', sendMethod: 'fax' } as const;

describe('getAppealStatus', () => {
  it.each([
    ['unsent', '2027-07-07', {}],
    ['late', '2027-07-08', {}],
    ['waiting', '2027-04-02', SENT],
    ['overdue', '2027-04-03', SENT],
    ['won', '2027-04-03', { ...SENT, outcome: 'won' }],
    ['automatic', '2027-04-03', { coverageSource: 'medicare_advantage', level: 'external' }],
  ] as const)('is %s on %s', (expected, today, overrides) => {
    expect(getAppealStatus(createAppeal(overrides), today).stage).toBe(expected);
  });
});

describe('findNextDeadline', () => {
  const missed = createAppeal({ id: 'missed', denialDate: '2025-01-08' });

  it('returns the earliest deadline that can still be met', () => {
    const sooner = createAppeal({ id: 'sooner', coverageSource: 'medicaid' });
    expect(findNextDeadline([missed, createAppeal(), sooner], '2027-01-10')?.appeal).toBe(sooner);
  });

  it('returns a missed deadline when there is no other', () => {
    expect(findNextDeadline([missed], '2027-01-10')?.status.stage).toBe('late');
  });
});

describe('the next level', () => {
  const lost = createAppeal({
    ...SENT,
    outcome: 'lost',
    noticeWindowDays: 60,
    recipientAddress: 'PO Box 1',
    letterEdits: { opening: 'Old opening.', argument: 'My argument.' },
  });

  it.each([
    ['employer', 'first', ['second', 'external']],
    ['employer', 'second', ['external']],
    ['employer', 'external', []],
    ['medicare_advantage', 'first', ['external']],
  ] as const)('after %s level %s is one of %j', (coverageSource, level, expected) => {
    expect(getNextLevels(createAppeal({ coverageSource, level }))).toEqual(expected);
  });

  it('has its own deadline, counted from the decision', () => {
    const next = createNextAppeal(lost, 'external', '2027-03-10');
    expect(getAppealStatus(next, '2027-03-10')).toMatchObject({
      stage: 'unsent',
      dueDate: '2027-07-10',
    });
  });

  it('keeps the edited argument and no other edit', () => {
    expect(createNextAppeal(lost, 'external', '2027-03-10').letterEdits).toEqual({
      argument: 'My argument.',
    });
  });

  it('disputes only the remainder after a partial win', () => {
    const partial = createAppeal({ outcome: 'partial', recoveredCents: 50_000 });
    expect(createNextAppeal(partial, 'second', '2027-03-10').amountCents).toBe(135_000);
  });

  it('does not reuse the plan’s address for an outside reviewer', () => {
    expect(createNextAppeal(lost, 'external', '2027-03-10').recipientAddress).toBe('');
  });

  it('supersedes the earlier level in lists', () => {
    const next = createAppeal({ id: 'next', previousAppealId: lost.id });
    expect(getCurrentAppeals([lost, next])).toEqual([next]);
  });
});
