import type { QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query that reads records. */
export const RECORDS_KEY = 'records';

/**
 * Marks every record query stale. The focused screen reloads now, unless
 * `refetchType` is 'none'; the screens under it reload when they regain focus.
 */
export function invalidateRecords(
  queryClient: QueryClient,
  refetchType: 'active' | 'none' = 'active',
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [RECORDS_KEY],
    refetchType,
  });
}
