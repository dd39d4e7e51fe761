import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { invalidateRecords } from '../context/recordQueries';
import { useRuntime } from '../context/RuntimeContext';
import type { AppRuntime } from '../runtime';
import { useVisitEdits } from './useVisitEdits';

/** Resolves to the time of the edit. */
export type VisitWrite = (runtime: AppRuntime) => Promise<Date>;

/**
 * Runs a write that Visit Detail already shows. That screen reloads only with
 * `reloadsVisit`; once the user has left it, the focused screen always does.
 */
export function useVisitEditWriter() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const edits = useVisitEdits();

  return async (write: VisitWrite, { reloadsVisit = false } = {}) => {
    const editedAt = await write(runtime);
    edits.state.setState({ editedAt: editedAt.toISOString() });
    const needsRefetch = reloadsVisit || !navigation.isFocused();
    void invalidateRecords(queryClient, needsRefetch ? 'active' : 'none');
  };
}
