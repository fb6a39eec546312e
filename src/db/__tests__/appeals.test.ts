import { createTestContext } from '@dev/testing/database';
import {
  buildAppealLetter,
  createEmptyAppeal,
  UNSENT,
  type AppealOutcome,
  type SendMethod,
} from '@/domain/appeals';
import { EMPTY_BILL } from '@/domain/bill';

import {
  attachResult,
  deleteAppeal,
  getAppeal,
  insertAppeal,
  openNextLevel,
  recordDecision,
  recordSubmission,
  updateAppeal,
} from '../appeals';
import { deleteBill, getBill, insertBill } from '../bills';
import { listCalls, saveCall } from '../calls';
import { getProfile, updateProfile } from '../profile';
import { getResult, insertResult } from '../results';

const CALL = { date: '2027-01-09', contactName: 'Dana', referenceNumber: 'I-1', notes: '' };
const EXTERNAL_REVIEW = { level: 'external', decisionDate: '2027-03-01' } as const;

async function createAppealedBill() {
  const context = await createTestContext();
  const billId = insertBill(context, { ...EMPTY_BILL, provider: 'Northside Imaging' });
  const appealId = insertAppeal(context, { ...createEmptyAppeal('2027-01-08'), billId });
  return { context, db: context.db, billId, appeal: getAppeal(context.db, appealId)! };
}

describe('the bill of an appeal', () => {
  it('is marked as denied and appealing', async () => {
    const { db, billId } = await createAppealedBill();
    expect(getBill(db, billId)).toMatchObject({ status: 'appealing', denied: true });
  });

  it.each<[AppealOutcome, string]>([
    ['won', 'resolved'],
    ['partial', 'new'],
    ['lost', 'new'],
  ])('after the outcome %s has the status %s', async (outcome, expected) => {
    const { context, db, billId, appeal } = await createAppealedBill();
    recordDecision(context, { appeal, outcome, outcomeDate: '2027-03-01', recoveredCents: null });
    expect(getBill(db, billId)?.status).toBe(expected);
  });

  it('is appealing again at the next level', async () => {
    const { context, db, billId, appeal } = await createAppealedBill();
    recordDecision(context, {
      appeal,
      outcome: 'lost',
      outcomeDate: '2027-03-01',
      recoveredCents: null,
    });
    openNextLevel(context, appeal, EXTERNAL_REVIEW);
    expect(getBill(db, billId)?.status).toBe('appealing');
  });

  it('stops appealing when the appeal is deleted', async () => {
    const { context, db, billId, appeal } = await createAppealedBill();
    deleteAppeal(context, appeal);
    expect(getBill(db, billId)?.status).toBe('new');
  });

  it('can be deleted without losing the appeal', async () => {
    const { context, db, billId, appeal } = await createAppealedBill();
    deleteBill(context, billId);
    expect(getAppeal(db, appeal.id)).toMatchObject({ billId: null });
  });
});

describe('the letter of a sent appeal', () => {
  const PROFILE = { name: 'Maya Okafor', address: '12 Alder Street', memberId: 'LMH204776318' };

  async function submitAppeal(sendMethod: SendMethod, profile = PROFILE) {
    const { context, db, appeal } = await createAppealedBill();
    updateProfile(context, profile);
    recordSubmission(context, { appeal, sentDate: '2027-01-09', sendMethod, trackingNumber: '' });
    const getLetter = (id = appeal.id) =>
      buildAppealLetter(getAppeal(db, id)!, { profile: getProfile(db), today: '2027-03-02' });
    return { context, appeal: getAppeal(db, appeal.id)!, getLetter };
  }

  it('is unchanged by a later edit of the profile', async () => {
    const { context, getLetter } = await submitAppeal('mail');
    updateProfile(context, { name: 'Maya Lindqvist', address: '9 Elm Road' });
    expect(getLetter().senderLines).toEqual(['Maya Okafor', '12 Alder Street']);
  });

  it('is unchanged by a later edit of the appeal', async () => {
    const { context, appeal, getLetter } = await submitAppeal('mail');
    const expected = getLetter();
    updateAppeal(context, { id: appeal.id, changes: { reason: 'emergency', claimNumber: '7' } });
    expect(getLetter()).toEqual(expected);
  });

  it('is kept when the way it was sent is corrected', async () => {
    const { context, appeal, getLetter } = await submitAppeal('mail');
    updateProfile(context, { name: 'Maya Lindqvist' });
    const submission = { sentDate: '2027-01-10', sendMethod: 'fax', trackingNumber: '' } as const;
    recordSubmission(context, { appeal, ...submission });
    expect(getLetter()).toMatchObject({ signature: 'Maya Okafor', date: '2027-01-10' });
  });

  it('follows the profile again once marked as not sent', async () => {
    const { context, appeal, getLetter } = await submitAppeal('mail');
    updateProfile(context, { name: 'Maya Lindqvist' });
    updateAppeal(context, { id: appeal.id, changes: UNSENT });
    expect(getLetter().signature).toBe('Maya Lindqvist');
  });

  it('is not copied to the next level', async () => {
    const { context, appeal, getLetter } = await submitAppeal('mail');
    const nextId = openNextLevel(context, appeal, EXTERNAL_REVIEW);
    expect(getLetter(nextId).title).toBe('External review letter');
  });

  it('stays editable after an appeal by phone', async () => {
    const { appeal } = await submitAppeal('phone');
    expect(appeal.sentLetter).toBeNull();
  });

  it('stays editable while it has an unfilled field', async () => {
    const { appeal } = await submitAppeal('mail', { ...PROFILE, address: '' });
    expect(appeal.sentLetter).toBeNull();
  });
});

describe('the call log', () => {
  it('moves to the next level', async () => {
    const { context, db, appeal } = await createAppealedBill();
    saveCall(context, { subject: { appealId: appeal.id }, draft: CALL });
    const appealId = openNextLevel(context, appeal, EXTERNAL_REVIEW);
    expect(listCalls(db, { appealId })).toMatchObject([CALL]);
  });

  it('returns to the earlier level when the later one is deleted', async () => {
    const { context, db, appeal } = await createAppealedBill();
    const appealId = openNextLevel(context, appeal, EXTERNAL_REVIEW);
    saveCall(context, { subject: { appealId }, draft: CALL });
    deleteAppeal(context, getAppeal(db, appealId)!);
    expect(listCalls(db, { appealId: appeal.id })).toMatchObject([CALL]);
  });

  it('keeps a bill’s calls apart from its appeal’s', async () => {
    const { context, db, billId, appeal } = await createAppealedBill();
    saveCall(context, { subject: { billId }, draft: CALL });
    expect(listCalls(db, { appealId: appeal.id })).toEqual([]);
  });
});

it('deletes the earlier run of an appeal that is run again', async () => {
  const { context, db, appeal } = await createAppealedBill();
  const run = { title: 'MRI', billId: null, hiddenWords: [], input: {}, state: {} };
  const firstId = insertResult(context, { ...run, tool: 'appeal' });
  attachResult(context, appeal.id, firstId);
  attachResult(context, appeal.id, insertResult(context, { ...run, tool: 'appeal' }));
  expect(getResult(db, firstId)).toBeNull();
});
