import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { SaveStatus } from '../usecases/autosave/autosave';

/** Whether all typed text is stored. */
export function useAutosaveStatus(): SaveStatus {
  return useStore(useRuntime().autosave.state, state => state.status);
}

/** `error` is null unless the latest write of typed text failed. */
export function useAutosaveFailure() {
  const { autosave } = useRuntime();
  const error = useStore(autosave.state, state => state.error);
  return { error, retry: autosave.flushDrafts };
}
