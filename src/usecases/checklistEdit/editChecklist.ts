import type { ChecklistItem } from '../../domain/entities';
import { RecordNotFoundError } from '../../domain/errors';
import { insertAt, moveItem } from '../../domain/ordering';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import {
  deleteChecklistItem,
  findChecklistItem,
  listChecklistItems,
  updateItemOrder,
} from '../../repositories/checklistItemEdits';
import {
  insertChecklistItems,
  updateChecklistItem,
} from '../../repositories/checklistItems';
import { getVisit, markVisitEdited } from '../../repositories/visits';
import type { ItemKey } from '../checklist/checklistItems';
import type { StorageContext } from '../storageContext';
import { editVisit } from '../visits/editVisit';

export interface RemovedItem {
  item: ChecklistItem;
  index: number;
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

export function moveChecklistItem(
  context: StorageContext,
  { id, visitId }: ItemKey,
  toIndex: number,
) {
  return editVisit(context, visitId, async transaction => {
    const items = await listChecklistItems(transaction, visitId);
    await updateItemOrder(transaction, visitId, moveItem(items, id, toIndex));
  });
}

/** Resolves to what `restoreChecklistItem` needs to undo the removal. */
export function removeChecklistItem(
  { database, services }: StorageContext,
  { id, visitId }: ItemKey,
): Promise<RemovedItem> {
  return database.runTransaction(async transaction => {
    const items = await listChecklistItems(transaction, visitId);
    const index = items.findIndex(item => item.id === id);
    const item = items[index];
    if (!item) {
      throw new RecordNotFoundError('checklistItem', id);
    }
    await deleteChecklistItem(transaction, id);
    await markVisitEdited(transaction, visitId, services.clock.getNow());
    return { item, index };
  });
}

export function restoreChecklistItem(
  context: StorageContext,
  { item, index }: RemovedItem,
) {
  const { visitId } = item;
  return editVisit(context, visitId, async transaction => {
    const { projectId } = await getVisit(transaction, visitId);
    const items = await listChecklistItems(transaction, visitId);
    assertWithinVisitLimit('checklistItems', items.length + 1);
    await insertChecklistItems(transaction, [{ ...item, projectId }]);
    await updateItemOrder(transaction, visitId, insertAt(items, index, item));
  });
}
