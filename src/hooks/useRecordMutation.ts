import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateRecords } from '../context/recordQueries';
import { useRuntime } from '../context/RuntimeContext';
import type { AppRuntime } from '../runtime';

export interface RecordMutationOptions {
  /** 'none' when the focused screen already shows the change, or is about to close. */
  refetchType?: 'active' | 'none';
}

/**
 * A write. Records refer to each other too widely for a list of affected reads
 * to stay right, so it invalidates them all; only the focused screen reloads.
 */
export function useRecordMutation<Result, Input = void>(
  write: (runtime: AppRuntime, input: Input) => Promise<Result>,
  { refetchType = 'active' }: RecordMutationOptions = {},
) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(runtime, input),
    onSuccess: () => invalidateRecords(queryClient, refetchType),
  });
}
