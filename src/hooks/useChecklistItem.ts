import { useStore } from 'zustand';
import type { ChecklistEntry } from '../domain/summaries';
import { itemNoteInputSchema } from '../domain/visitInput';
import { setItemDone, setItemNote } from '../usecases/checklist/editItem';
import { flagItem, unflagItem } from '../usecases/checklist/flagItem';
import { isItemDone } from '../usecases/visits/visitEdits';
import { useAutosavedText } from './useAutosavedText';
import { useVisitEdits } from './useVisitEdits';
import type { VisitWrite } from './useVisitEditWriter';
import { useVisitEditWriter } from './useVisitEditWriter';

export function useDoneCount(entries: readonly ChecklistEntry[]): number {
  return useStore(
    useVisitEdits().state,
    state => entries.filter(entry => isItemDone(state, entry)).length,
  );
}

/** One row's tick and flag. `onError` is told of a failed tick or flag; a failed `unflag` rejects. */
export function useChecklistItem(
  entry: ChecklistEntry,
  onError: (error: unknown) => void,
) {
  const edits = useVisitEdits();
  const writeEdit = useVisitEditWriter();
  const done = useStore(edits.state, state => isItemDone(state, entry));
  const hasTypedNote = useStore(edits.state, state =>
    Boolean(state.texts.get(entry.id)?.text),
  );

  function writeItem(
    nextDone: boolean,
    write: VisitWrite,
    reloadsVisit: boolean,
  ) {
    return edits.writeTick(entry, nextDone, () =>
      writeEdit(write, { reloadsVisit }).catch(error => {
        onError(error);
        throw error;
      }),
    );
  }

  return {
    done,
    hasNote: hasTypedNote || entry.note !== null,
    toggleDone() {
      // Two presses can arrive before the row renders again.
      const nextDone = !isItemDone(edits.state.getState(), entry);
      // The tick of a flagged item changes its issue's history, which comes from the database.
      return writeItem(
        nextDone,
        runtime => setItemDone(runtime, entry, nextDone),
        entry.issueId !== null,
      );
    },
    flag: () => writeItem(false, runtime => flagItem(runtime, entry), true),
    unflag: () =>
      writeEdit(runtime => unflagItem(runtime, entry), { reloadsVisit: true }),
  };
}

export function useItemNote(entry: ChecklistEntry) {
  return useAutosavedText({
    recordId: entry.id,
    storedText: entry.note,
    schema: itemNoteInputSchema,
    write: (runtime, note) => setItemNote(runtime, entry, note),
  });
}
