import { and, between, count, desc, eq, exists, ne, or, sql, type SQL } from 'drizzle-orm';

import {
  EMPTY_BILL,
  type Bill,
  type BillDraft,
  type BillStatus,
  type LineItem,
  type LineItemDraft,
} from '@/domain/bill';
import { mergeStatement } from '@/domain/bills';
import type { CalendarDate } from '@/domain/calendar-date';
import type { ParsedStatement } from '@/domain/documents';
import { parseAmount } from '@/domain/money';
import { findPlanForDate } from '@/domain/plan-year';

import type { Database, WriteContext } from './database';
import { getDocument, updateDocument } from './documents';
import { listLineItems, replaceLineItems } from './line-items';
import { listPlans } from './plans';
import { bills } from './schema/bills';
import { lineItems } from './schema/line-items';
import { containsWord, splitSearchWords } from './search';

export type BillFilter = {
  status?: BillStatus;
  /** Every word must occur in the provider, the notes or a line, or equal an amount. */
  search?: string;
};

export type BillTotals = {
  billCount: number;
  openCount: number;
  owedCents: number;
  aboveEobCents: number;
};

export type BillWithLines = Bill & { lines: LineItem[] };

/** A bill without a date comes first, so that it is not lost below years of others. */
const NEWEST_FIRST = [sql`${bills.serviceDate} desc nulls first`, desc(bills.createdAt)];

function matchWord(db: Database, word: string): SQL | undefined {
  const cents = parseAmount(word);
  return or(
    containsWord([bills.provider, bills.notes], word),
    cents === null
      ? undefined
      : sql`${cents} in (${bills.owedCents}, ${bills.eobOwedCents}, ${bills.totalCents})`,
    exists(
      db
        .select({ id: lineItems.id })
        .from(lineItems)
        .where(
          and(
            eq(lineItems.billId, bills.id),
            containsWord([lineItems.description, lineItems.code], word),
          ),
        ),
    ),
  );
}

export function listBills(
  db: Database,
  { status, search = '' }: BillFilter,
  page: { limit: number; offset: number },
): Bill[] {
  const words = splitSearchWords(search);
  return db
    .select()
    .from(bills)
    .where(and(status && eq(bills.status, status), ...words.map((word) => matchWord(db, word))))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

/** Returns the `limit` bills that were added last. */
export function listRecentBills(db: Database, limit: number): Bill[] {
  return db
    .select()
    .from(bills)
    .orderBy(desc(sql`rowid`))
    .limit(limit)
    .all();
}

export function listBillsWithLines(
  db: Database,
  startDate: CalendarDate,
  endDate: CalendarDate,
): BillWithLines[] {
  const isInRange = between(bills.serviceDate, startDate, endDate);
  const found = db.select().from(bills).where(isInRange).orderBy(bills.serviceDate).all();
  const linesByBillId = new Map(found.map(({ id }) => [id, [] as LineItem[]]));
  const rows = db
    .select({ line: lineItems })
    .from(lineItems)
    .innerJoin(bills, eq(lineItems.billId, bills.id))
    .where(isInRange)
    .orderBy(lineItems.position)
    .all();
  for (const { line } of rows) linesByBillId.get(line.billId)!.push(line);
  return found.map((bill) => ({ ...bill, lines: linesByBillId.get(bill.id)! }));
}

export function getBill(db: Database, id: string): Bill | null {
  return db.select().from(bills).where(eq(bills.id, id)).get() ?? null;
}

/** Sums the unresolved bills. Until the provider's bill arrives, the EOB's amount stands in. */
export function getBillTotals(db: Database): BillTotals {
  const open = db
    .select({
      openCount: count(),
      owedCents: sql<number>`total(coalesce(${bills.owedCents}, ${bills.eobOwedCents}))`,
      aboveEobCents: sql<number>`total(max(0, ${bills.owedCents} - ${bills.eobOwedCents}))`,
    })
    .from(bills)
    .where(ne(bills.status, 'resolved'))
    .get()!;
  return { ...open, ...db.select({ billCount: count() }).from(bills).get()! };
}

export function insertBill({ db, now, createId }: WriteContext, draft: BillDraft): string {
  const id = createId();
  db.insert(bills)
    .values({ ...draft, id, createdAt: now, updatedAt: now })
    .run();
  return id;
}

export function updateBill(
  { db, now }: WriteContext,
  { id, changes }: { id: string; changes: Partial<BillDraft> },
): void {
  db.update(bills)
    .set({ ...changes, updatedAt: now })
    .where(eq(bills.id, id))
    .run();
}

/** The bill's documents and appeals stay, without a bill. */
export function deleteBill({ db }: WriteContext, id: string): void {
  db.delete(bills).where(eq(bills.id, id)).run();
}

export type BillSave = {
  /** Omitted for a new bill. */
  id?: string;
  bill: BillDraft;
  /** Replaces the bill's lines when given. */
  lines?: readonly LineItemDraft[];
  /** The document to link to the bill. */
  documentId?: string;
};

/** Returns the id of the saved bill. */
export function saveBill(context: WriteContext, { id, bill, lines, documentId }: BillSave): string {
  if (id) updateBill(context, { id, changes: bill });
  const billId = id ?? insertBill(context, bill);
  if (lines) replaceLineItems(context, { billId, lines });
  if (documentId) updateDocument(context, { id: documentId, changes: { billId } });
  return billId;
}

export type EobAcceptance = {
  billId?: string | null;
  documentId?: string;
  statement: ParsedStatement;
};

/** Merges an EOB into the given bill, its document's bill or a new one. Returns the bill's id. */
export function acceptEob(
  context: WriteContext,
  { billId, documentId, statement }: EobAcceptance,
): string {
  const { db } = context;
  const document = documentId ? getDocument(db, documentId) : null;
  const linkedId = billId ?? document?.billId;
  const saved = linkedId ? getBill(db, linkedId) : null;
  const savedContent = {
    bill: saved ?? EMPTY_BILL,
    lines: saved ? listLineItems(db, saved.id) : [],
  };
  const { bill, lines } = mergeStatement(savedContent, statement, 'eob');
  const datedPlan = bill.serviceDate ? findPlanForDate(listPlans(db), bill.serviceDate) : undefined;
  return saveBill(context, {
    id: saved?.id,
    bill: {
      ...bill,
      planId: bill.planId ?? datedPlan?.id ?? null,
      status: bill.status === 'new' ? 'analyzed' : bill.status,
    },
    lines,
    documentId: document?.id,
  });
}
