import { v4 as createUuid } from 'uuid';
import type { ChecklistItem } from '../../domain/entities';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import {
  insertChecklistItems,
  listChecklistEntries,
  updateChecklistItem,
} from '../../repositories/checklistItems';
import { getVisit } from '../../repositories/visits';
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

export function appendItem(
  context: StorageContext,
  visitId: string,
  label: string,
) {
  return editVisit(context, visitId, async transaction => {
    const { projectId } = await getVisit(transaction, visitId);
    const entries = await listChecklistEntries(transaction, visitId);
    assertWithinVisitLimit('checklistItems', entries.length + 1);
    await insertChecklistItems(transaction, [
      {
        id: createUuid(),
        visitId,
        projectId,
        label,
        done: false,
        doneAt: null,
        sortOrder: (entries.at(-1)?.sortOrder ?? -1) + 1,
        issueId: null,
        note: null,
      },
    ]);
  });
}
