import { createTestContext } from '@dev/testing/database';
import { createEmptyAppeal, type AppealOutcome } from '@/domain/appeals';
import { EMPTY_BILL } from '@/domain/bill';

import {
  attachResult,
  deleteAppeal,
  getAppeal,
  insertAppeal,
  openNextLevel,
  recordDecision,
} from '../appeals';
import { deleteBill, getBill, insertBill } from '../bills';
import { listCalls, saveCall } from '../calls';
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
