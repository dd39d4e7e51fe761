import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { VisitDetail } from '../domain/summaries';
import type { SaveStatus } from '../usecases/autosave/autosave';
import type { VisitEditsState } from '../usecases/visits/visitEdits';
import { listTickFailures } from '../usecases/visits/visitEdits';
import { useAutosaveFailure, useAutosaveStatus } from './useAutosaveStatus';
import { useVisitEdits } from './useVisitEdits';
import { useQueuedPhotos } from './useVisitPhotos';

/** The note of an item that has since been removed does not count. */
function hasInvalidText(
  { texts }: VisitEditsState,
  { visit, entries }: VisitDetail,
): boolean {
  return [visit, ...entries].some(({ id }) => texts.get(id)?.isValid === false);
}

/** Covers the visit's text, ticks and photos. */
export function useVisitSaveStatus(detail: VisitDetail): SaveStatus {
  const textStatus = useAutosaveStatus();
  const photoStatuses = useQueuedPhotos(detail.visit.id).map(
    photo => photo.status,
  );
  const editStatus = useStore(useVisitEdits().state, (state): SaveStatus => {
    if (hasInvalidText(state, detail) || listTickFailures(state).length > 0) {
      return 'failed';
    }
    const ticks = [...state.ticks.values()];
    return ticks.some(tick => tick.pendingCount > 0) ? 'saving' : 'saved';
  });

  const statuses = [textStatus, editStatus, ...photoStatuses];
  if (statuses.includes('failed')) {
    return 'failed';
  }
  return statuses.includes('saving') ? 'saving' : 'saved';
}

/** `error` is null unless a write of text or of a tick has failed. */
export function useVisitSaveFailure() {
  const edits = useVisitEdits();
  const textFailure = useAutosaveFailure();
  const tickError = useStore(
    edits.state,
    state => listTickFailures(state)[0]?.error ?? null,
  );
  return {
    error: tickError ?? textFailure.error,
    retry: () => Promise.all([edits.retryTicks(), textFailure.retry()]),
  };
}

/** Text that leaving the screen would lose: an over-limit note, or the label of an item not yet added. */
export function useUnstoredText(
  detail: VisitDetail,
): 'tooLong' | 'newItem' | null {
  const { autosave } = useRuntime();
  const visitId = detail.visit.id;
  const unstoredText = useStore(useVisitEdits().state, state => {
    if (hasInvalidText(state, detail)) {
      return 'tooLong';
    }
    return state.newItemLabel.trim() === '' ? null : 'newItem';
  });

  // Reports check this mark. It is set for the screen, because a row can unmount.
  useEffect(
    () =>
      unstoredText === 'tooLong' ? autosave.markInvalid(visitId) : undefined,
    [autosave, unstoredText, visitId],
  );
  return unstoredText;
}
