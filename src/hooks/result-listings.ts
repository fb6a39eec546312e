import {
  countResults,
  listResults,
  type ResultCount,
  type ResultFilter,
  type ResultListing,
} from '@/db/result-listings';

import { useDatabasePages, useDatabaseQuery, type PagedRows } from './database';

export function useResultPages(filter: ResultFilter): PagedRows<ResultListing> {
  return useDatabasePages(['results', 'pages', filter], (db, page) =>
    listResults(db, filter, page),
  );
}

export function useResultCounts(): ResultCount[] {
  return useDatabaseQuery(['results', 'counts'], countResults);
}

export function useBillResults(billId: string): ResultListing[] {
  return useDatabaseQuery(['results', 'bill', billId], (db) => listResults(db, { billId }));
}
