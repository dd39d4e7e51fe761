import { queryOptions, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import type { SqlExecutor } from '../database/executor';
import { getMediaDirectoryName } from '../repositories/mediaDirectory';

export function createMediaDirectoryQuery(database: SqlExecutor) {
  return queryOptions({
    queryKey: ['mediaDirectoryName'],
    queryFn: () => getMediaDirectoryName(database),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Opens the database with the one read that every image needs. */
export function useDatabaseStatus() {
  const { status, error, refetch } = useQuery(
    createMediaDirectoryQuery(useRuntime().database),
  );
  return { status, error, retry: refetch };
}
