import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { RECORDS_KEY } from '../context/recordQueries';
import { useRuntime } from '../context/RuntimeContext';
import type { PageRange } from '../domain/paging';
import { PAGE_SIZE } from '../domain/paging';
import type { AppRuntime } from '../runtime';

interface RecordQueryOptions {
  enabled?: boolean;
  /** In milliseconds, for a result that depends on the clock. */
  refetchInterval?: number;
}

/** Reads records while the screen is focused. `key` holds everything that `read` depends on. */
export function useRecordQuery<Data>(
  key: readonly unknown[],
  read: (runtime: AppRuntime) => Promise<Data>,
  { enabled = true, refetchInterval }: RecordQueryOptions = {},
) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [RECORDS_KEY, ...key],
    queryFn: () => read(runtime),
    enabled: useIsFocused() && enabled,
    refetchInterval,
  });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

/** Reads a list page by page. When `key` changes, the previous rows stay until the new ones arrive. */
export function usePagedRecordQuery<Row>(
  key: readonly unknown[],
  readPage: (runtime: AppRuntime, page: PageRange) => Promise<Row[]>,
  { enabled = true, refetchInterval }: RecordQueryOptions = {},
) {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey: [RECORDS_KEY, ...key],
    queryFn: ({ pageParam }) =>
      readPage(runtime, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? null : lastOffset + PAGE_SIZE,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && enabled,
    refetchInterval,
  });
  return {
    data: query.data,
    error: query.error,
    /** `data` still holds the rows of the previous `key`. */
    isPlaceholderData: query.isPlaceholderData,
    refetch: query.refetch,
    /** For a list's `onEndReached`. */
    loadNextPage() {
      if (query.hasNextPage) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
