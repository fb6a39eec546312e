import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Database, WriteContext } from '@/db/database';
import { showFailure } from '@/libs/toast';
import { useServices } from '@/services/context';
import type { Services } from '@/services/types';

const DATABASE_KEY = 'database';

/**
 * Reads from SQLite. The first read is synchronous, so a screen never renders without its data.
 * `key` must contain every value that `read` depends on. `read` returns null, never undefined.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  key: QueryKey,
  read: (db: Database) => Data,
): Data {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => read(database),
    initialData: () => read(database),
    throwOnError: true,
  });
  return data as Data;
}

const PAGE_SIZE = 50;

export type PagedRows<Row> = { rows: Row[]; loadNextPage: () => void };

/** Like `useDatabaseQuery`, for a long list that is read one page at a time. */
export function useDatabasePages<Row>(
  key: QueryKey,
  readPage: (db: Database, page: { limit: number; offset: number }) => Row[],
): PagedRows<Row> {
  const { database } = useServices();
  const readAt = (offset: number): Row[] => readPage(database, { limit: PAGE_SIZE, offset });
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: ({ pageParam }) => readAt(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    initialData: () => ({ pages: [readAt(0)], pageParams: [0] }),
    throwOnError: true,
  });
  return {
    rows: data.pages.flat(),
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Runs `write` in one transaction. */
export function writeDatabase<Result>(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  write: (context: WriteContext) => Result,
): Result {
  return database.transaction((db) => write({ db, now: clock.getNow().toISOString(), createId }));
}

/**
 * Rereads the mounted queries and drops the others. Foreign keys let one write change several
 * resources, so the default is all of them. A frequent write names the `resources` that it can
 * change, each the first element of its query keys.
 */
export async function refreshDatabaseQueries(
  queryClient: QueryClient,
  resources?: readonly string[],
): Promise<void> {
  const filters: QueryFilters = {
    queryKey: [DATABASE_KEY],
    predicate: ({ queryKey }) => resources?.some((resource) => resource === queryKey[1]) ?? true,
  };
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  await queryClient.invalidateQueries(filters);
}

export type DatabaseMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** The one write path of the screens: a transaction, then a refresh, or a message on failure. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (context: WriteContext, input: Input) => Result,
  resources?: readonly string[],
): DatabaseMutation<Input, Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => writeDatabase(services, (context) => write(context, input)),
    onSuccess: () => refreshDatabaseQueries(queryClient, resources),
    onError: () =>
      showFailure('Couldn’t save. Check that your phone has free space and try again.'),
  });
}
