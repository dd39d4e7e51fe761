import { queryOptions, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { openDatabase } from '../usecases/launch/openDatabase';
import type { StorageContext } from '../usecases/storageContext';

export function createMediaDirectoryQuery(context: StorageContext) {
  return queryOptions({
    queryKey: ['mediaDirectoryName'],
    queryFn: () => openDatabase(context),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Opens the database with the one read that every image needs. */
export function useDatabaseStatus() {
  const { status, error, refetch } = useQuery(
    createMediaDirectoryQuery(useRuntime()),
  );
  return { status, error, retry: refetch };
}
