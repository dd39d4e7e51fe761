import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { appendItem } from '../usecases/checklist/editChecklist';
import { setItemDone, setItemNote } from '../usecases/checklist/editItem';
import { useVisitEdits } from './useVisitEdits';
import type { ChecklistEntry } from '../domain/summaries';
import {
  itemLabelInputSchema,
  itemNoteInputSchema,
} from '../domain/visitInput';
import { createInputErrorMap, describeError } from '../i18n/describeError';
import { flagItem, unflagItem } from '../usecases/checklist/flagItem';
import { isItemDone } from '../usecases/visits/visitEdits';
import { useAutosavedText } from './useAutosavedText';
import { useRecordMutation } from './useRecordMutation';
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

/** The label being typed under the checklist. */
export function useNewItem(visitId: string) {
  const { t } = useTranslation();
  const { state } = useVisitEdits();
  const value = useStore(state, ({ newItemLabel }) => newItemLabel);
  const [submitError, setSubmitError] = useState<string>();
  const { mutateAsync } = useRecordMutation((runtime, label: string) =>
    appendItem(runtime, visitId, label),
  );
  const result = itemLabelInputSchema.safeParse(value, {
    error: createInputErrorMap(t),
  });
  const isBlank = value.trim() === '';

  function onChangeText(newItemLabel: string) {
    setSubmitError(undefined);
    state.setState({ newItemLabel });
  }

  /** Resolves to whether an item was added. */
  async function submitLabel(): Promise<boolean> {
    if (!result.success) {
      return false;
    }
    // The field clears at once, so the next label can be typed during the write.
    onChangeText('');
    try {
      await mutateAsync(result.data);
      return true;
    } catch (error) {
      onChangeText(`${value} ${state.getState().newItemLabel}`.trim());
      setSubmitError(describeError(error, t));
      return false;
    }
  }

  const inputError = isBlank ? undefined : result.error?.issues[0]?.message;
  return { value, error: inputError ?? submitError, onChangeText, submitLabel };
}
