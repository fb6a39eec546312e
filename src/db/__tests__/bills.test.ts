import { sql } from 'drizzle-orm';

import { EMPTY_BILL, type BillDraft } from '@/domain/bill';
import { parseStatement } from '@/domain/documents';
import { createEmptyPlan } from '@/domain/plan';
import { billSamples, createSampleLine } from '@dev/samples/bills';
import { createTestContext } from '@dev/testing/database';

import {
  acceptEob,
  deleteBill,
  getBill,
  getBillTotals,
  listBills,
  listBillsWithLines,
  saveBill,
  type BillFilter,
} from '../bills';
import type { WriteContext } from '../database';
import { getDocument } from '../documents';
import { listLineItems } from '../line-items';
import { deletePlan, insertPlan } from '../plans';

const FIRST_PAGE = { limit: 50, offset: 0 };
const EOB = parseStatement(`Date of service: 01/04/2027
Code  Service  Billed  Allowed  Plan paid  You owe
80053  Laboratory  $186.00  $60.00  $48.00  $12.00`);

let context: WriteContext;
beforeEach(async () => {
  context = await createTestContext();
});

function addBill(
  changes: Partial<BillDraft>,
  lines = [createSampleLine('80053', 'Metabolic panel', 186_00)],
): string {
  return saveBill(context, { bill: { ...EMPTY_BILL, ...changes }, lines });
}

function listProviders(filter: BillFilter, page = FIRST_PAGE): string[] {
  return listBills(context.db, filter, page).map(({ provider }) => provider);
}

describe('listing', () => {
  it('puts undated bills first, then the latest service', () => {
    addBill({ provider: 'Older', serviceDate: '2026-03-01' });
    addBill({ provider: 'Undated' });
    addBill({ provider: 'Newer', serviceDate: '2026-09-01' });
    expect(listProviders({})).toEqual(['Undated', 'Newer', 'Older']);
  });

  it.each(['RIVER', 'dana', 'metabolic', '80053', '$1,326', ' river  panel '])(
    'finds a bill by %j',
    (search) => {
      addBill({ provider: 'Riverside', notes: 'Ask for Dana', owedCents: 1326_00 });
      addBill({ provider: 'Other' }, []);
      expect(listProviders({ search })).toEqual(['Riverside']);
    },
  );

  it('finds a straight apostrophe by the curly one that an iPhone types', () => {
    addBill({ provider: "St. Mary's Hospital" });
    expect(listProviders({ search: 'Mary’s' })).toEqual(["St. Mary's Hospital"]);
  });

  it('treats SQL wildcards in a search as text', () => {
    addBill({ provider: 'Riverside' });
    expect(listProviders({ search: '%' })).toEqual([]);
  });

  it('reads the last page of 5,000 bills', () => {
    billSamples.manyBills(context, '2027-01-10');
    expect(listProviders({}, { limit: 50, offset: 4_999 })).toEqual(['Clinic 5000']);
  });

  it.each([{}, { status: 'new' as const }])('sorts by an index for the filter %j', (filter) => {
    const prepare = jest.spyOn(Reflect.get(context.db, 'session').client, 'prepare');
    listBills(context.db, filter, FIRST_PAGE);
    const plan = context.db.all(
      sql.raw(`EXPLAIN QUERY PLAN ${String(prepare.mock.lastCall?.[0])}`),
    );
    expect(JSON.stringify(plan)).toMatch(/^(?!.*TEMP B-TREE).*USING INDEX bills_/);
  });

  it('returns the bills of a date range with their lines', () => {
    addBill({ serviceDate: '2026-12-31' });
    addBill({ serviceDate: '2027-01-01' });
    expect(listBillsWithLines(context.db, '2026-01-01', '2026-12-31')).toMatchObject([
      { lines: [{ code: '80053' }] },
    ]);
  });
});

it('totals unresolved bills, using the EOB where no bill has arrived', () => {
  addBill({ owedCents: 100_00, eobOwedCents: 70_00 });
  addBill({ eobOwedCents: 20_00 });
  addBill({ owedCents: 999_00, status: 'resolved' });
  expect(getBillTotals(context.db)).toEqual({
    billCount: 3,
    openCount: 2,
    owedCents: 120_00,
    aboveEobCents: 30_00,
  });
});

describe('deleting', () => {
  it('removes the lines with their bill', () => {
    const id = addBill({});
    deleteBill(context, id);
    expect(listLineItems(context.db, id)).toEqual([]);
  });

  it('keeps a bill whose plan is deleted', () => {
    const planId = insertPlan(context, createEmptyPlan(2027));
    const id = addBill({ planId });
    deletePlan(context, planId);
    expect(getBill(context.db, id)?.planId).toBeNull();
  });
});

describe('acceptEob', () => {
  it('keeps what the provider asks for', () => {
    const billId = addBill({ owedCents: 186_00 });
    acceptEob(context, { billId, statement: EOB });
    expect(getBill(context.db, billId)).toMatchObject({
      owedCents: 186_00,
      eobOwedCents: 12_00,
      status: 'analyzed',
    });
  });

  it('fills in only one of two duplicate lines', () => {
    const line = createSampleLine('80053', 'Metabolic panel', 186_00);
    const billId = addBill({}, [line, line]);
    acceptEob(context, { billId, statement: EOB });
    expect(listLineItems(context.db, billId).map(({ youOweCents }) => youOweCents)).toEqual([
      12_00,
      null,
    ]);
  });

  it('adds no lines to a bill that is already itemized another way', () => {
    const lines = [createSampleLine(null, 'Lab', 100_00), createSampleLine(null, 'Draw', 86_00)];
    const billId = addBill({ totalCents: 186_00, owedCents: 186_00 }, lines);
    acceptEob(context, { billId, statement: EOB });
    expect(listLineItems(context.db, billId)).toHaveLength(2);
  });

  it('selects the plan by the date of service', () => {
    insertPlan(context, createEmptyPlan(2026));
    const planId = insertPlan(context, createEmptyPlan(2027));
    expect(getBill(context.db, acceptEob(context, { statement: EOB }))?.planId).toBe(planId);
  });

  it('adds nothing when the same document is accepted again', () => {
    billSamples.statements(context, '2027-01-10');
    const acceptance = { documentId: 'eob-document', statement: EOB };
    acceptEob(context, acceptance);
    acceptEob(context, acceptance);
    const billId = getDocument(context.db, 'eob-document')!.billId!;
    expect([getBillTotals(context.db).billCount, listLineItems(context.db, billId).length]).toEqual(
      [1, 1],
    );
  });
});
