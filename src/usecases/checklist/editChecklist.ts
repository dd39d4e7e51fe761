import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '../../database/executor';
import { insertAt, moveItem } from '../../domain/arrays';
import type { ChecklistItem } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import {
  deleteChecklistItem,
  insertChecklistItems,
  listChecklistItems,
  updateItemOrder,
} from '../../repositories/checklistItems';
import { getVisit, markVisitEdited } from '../../repositories/visits';
import type { StorageContext } from '../storageContext';
import { editVisit } from '../visits/editVisit';
import type { ItemKey } from './editItem';

interface RemovedItem {
  item: ChecklistItem;
  index: number;
}

/** `itemCount` is the visit's count before the insertion. */
async function insertItem(
  transaction: SqlExecutor,
  item: ChecklistItem,
  itemCount: number,
) {
  const { projectId } = await getVisit(transaction, item.visitId);
  assertWithinVisitLimit('checklistItems', itemCount + 1);
  await insertChecklistItems(transaction, [{ ...item, projectId }]);
}

export function appendItem(
  context: StorageContext,
  visitId: string,
  label: string,
) {
  return editVisit(context, visitId, async transaction => {
    const items = await listChecklistItems(transaction, visitId);
    const item = {
      id: createUuid(),
      visitId,
      label,
      done: false,
      doneAt: null,
      sortOrder: (items.at(-1)?.sortOrder ?? -1) + 1,
      issueId: null,
      note: null,
    };
    await insertItem(transaction, item, items.length);
  });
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
    const item = requireRecord(items[index], 'checklistItem', id);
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
    const items = await listChecklistItems(transaction, visitId);
    await insertItem(transaction, item, items.length);
    await updateItemOrder(transaction, visitId, insertAt(items, index, item));
  });
}
