import type { ChecklistItem } from '../../domain/entities';
import {
  findChecklistItem,
  updateChecklistItem,
} from '../../repositories/checklistItems';
import type { StorageContext } from '../storageContext';
import { editVisit } from '../visits/editVisit';

export type ItemKey = Pick<ChecklistItem, 'id' | 'visitId'>;

export function setItemDone(
  context: StorageContext,
  { id, visitId }: ItemKey,
  done: boolean,
) {
  return editVisit(context, visitId, (transaction, editedAt) =>
    updateChecklistItem(transaction, id, {
      done,
      doneAt: done ? editedAt.toISOString() : null,
    }),
  );
}

export function setItemNote(
  context: StorageContext,
  { id, visitId }: ItemKey,
  note: string | null,
) {
  return editVisit(context, visitId, transaction =>
    updateChecklistItem(transaction, id, { note }),
  );
}

/** Does nothing for a removed item, because autosave may write its draft after the removal. */
export async function renameChecklistItem(
  context: StorageContext,
  { id, visitId }: ItemKey,
  label: string,
) {
  const item = await findChecklistItem(context.database, id);
  if (item && item.label !== label) {
    await editVisit(context, visitId, transaction =>
      updateChecklistItem(transaction, id, { label }),
    );
  }
}
