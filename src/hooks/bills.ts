import { useMemo } from 'react';

import {
  acceptEob,
  deleteBill,
  getBill,
  getBillTotals,
  listBills,
  listBillsWithLines,
  listRecentBills,
  saveBill,
  updateBill,
  type BillFilter,
  type BillSave,
  type BillTotals,
  type BillWithLines,
  type EobAcceptance,
} from '@/db/bills';
import { deleteLineItem, insertLineItems, listLineItems, updateLineItems } from '@/db/line-items';
import type { Bill, LineItem } from '@/domain/bill';
import { checkBill, type BillFinding } from '@/domain/bills';
import type { CalendarDate } from '@/domain/calendar-date';

import {
  useDatabaseMutation,
  useDatabasePages,
  useDatabaseQuery,
  type DatabaseMutation,
  type PagedRows,
} from './database';
import { usePlan } from './plans';

const MAX_BILL_OPTIONS = 200;

export function useBillPages(filter: BillFilter): PagedRows<Bill> {
  return useDatabasePages(['bills', filter], (db, page) => listBills(db, filter, page));
}

export function useBillTotals(): BillTotals {
  return useDatabaseQuery(['bill-totals'], getBillTotals);
}

export function useRecentBills(limit: number): Bill[] {
  return useDatabaseQuery(['recent-bills', limit], (db) => listRecentBills(db, limit));
}

/** Returns the bills that a picker offers, last added first. */
export function useBillOptions(): Bill[] {
  return useRecentBills(MAX_BILL_OPTIONS);
}

export function useBillsWithLines(startDate: CalendarDate, endDate: CalendarDate): BillWithLines[] {
  return useDatabaseQuery(['bills-with-lines', startDate, endDate], (db) =>
    listBillsWithLines(db, startDate, endDate),
  );
}

export function useBill(id: string | null | undefined): Bill | null {
  return useDatabaseQuery(['bill', id], (db) => (id ? getBill(db, id) : null));
}

export function useLineItems(billId: string | null | undefined): LineItem[] {
  return useDatabaseQuery(['line-items', billId], (db) =>
    billId ? listLineItems(db, billId) : [],
  );
}

export function useBillFindings(bill: Bill): BillFinding[] {
  const lines = useLineItems(bill.id);
  const plan = usePlan(bill.planId);
  return useMemo(() => checkBill(bill, lines, plan), [bill, lines, plan]);
}

export function useSaveBill(): DatabaseMutation<BillSave, string> {
  return useDatabaseMutation(saveBill);
}

export function useUpdateBill(): DatabaseMutation<Parameters<typeof updateBill>[1]> {
  return useDatabaseMutation(updateBill);
}

export function useDeleteBill(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteBill);
}

export function useAcceptEob(): DatabaseMutation<EobAcceptance, string> {
  return useDatabaseMutation(acceptEob);
}

export function useAddLineItems(): DatabaseMutation<Parameters<typeof insertLineItems>[1]> {
  return useDatabaseMutation(insertLineItems);
}

export function useUpdateLineItems(): DatabaseMutation<Parameters<typeof updateLineItems>[1]> {
  return useDatabaseMutation(updateLineItems);
}

export function useDeleteLineItem(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteLineItem);
}
