import type { EditableEntry } from '../domain/checklistEdit';
import {
  appendItem,
  moveChecklistItem,
  removeChecklistItem,
  restoreChecklistItem,
} from '../usecases/checklist/editChecklist';
import { readEditableChecklist } from '../usecases/checklist/readEditableChecklist';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

export function useEditableChecklist(visitId: string) {
  return useRecordQuery(['editableChecklist', visitId], runtime =>
    readEditableChecklist(runtime, visitId),
  );
}

export function useAddChecklistItem(visitId: string) {
  return useRecordMutation((runtime, label: string) =>
    appendItem(runtime, visitId, label),
  );
}

export function useMoveChecklistItem(visitId: string) {
  return useRecordMutation(
    (runtime, { itemId, toIndex }: { itemId: string; toIndex: number }) =>
      moveChecklistItem(runtime, { id: itemId, visitId }, toIndex),
  );
}

export function useRemoveChecklistItem() {
  return useRecordMutation(async (runtime, entry: EditableEntry) => {
    // Undo must bring back the label that was just typed.
    await runtime.autosave.flushDrafts();
    return removeChecklistItem(runtime, entry);
  });
}

export function useRestoreChecklistItem() {
  return useRecordMutation(restoreChecklistItem);
}
