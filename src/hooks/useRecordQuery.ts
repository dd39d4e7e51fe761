import { useIsFocused } from '@react-navigation/native';
import type { InfiniteData } from '@tanstack/react-query';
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

function getNextPageParam(_lastPage: unknown[], pages: unknown[][]) {
  const offset = pages.length * PAGE_SIZE;
  const rowCount = pages.reduce((total, page) => total + page.length, 0);
  return rowCount < offset ? null : { offset, isRead: rowCount > offset };
}

/**
 * Reads a list page by page. When `key` changes, the previous rows stay until
 * the new ones arrive. A reload reads the rows of all loaded pages at once,
 * into the first page, and leaves the later pages empty.
 */
export function usePagedRecordQuery<Row>(
  key: readonly unknown[],
  readPage: (runtime: AppRuntime, page: PageRange) => Promise<Row[]>,
  { refetchInterval }: Omit<RecordQueryOptions, 'enabled'> = {},
) {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey: [RECORDS_KEY, ...key],
    async queryFn({ pageParam: { offset, isRead }, client, queryKey }) {
      if (isRead) {
        return [];
      }
      const loaded = client.getQueryData<InfiniteData<Row[]>>(queryKey);
      const pageCount = offset === 0 && loaded ? loaded.pages.length : 1;
      return readPage(runtime, { offset, limit: pageCount * PAGE_SIZE });
    },
    initialPageParam: { offset: 0, isRead: false },
    getNextPageParam,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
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
