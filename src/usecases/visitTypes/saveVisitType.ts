import { v4 as createUuid } from 'uuid';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import type { VisitTypeContent } from '../../domain/visitTypes';
import {
  deleteVisitTypeItems,
  insertVisitTypeItems,
} from '../../repositories/visitTypeItems';
import {
  findVisitType,
  getNextTypeSortOrder,
  insertVisitTypes,
  updateVisitType,
} from '../../repositories/visitTypes';
import type { StorageContext } from '../storageContext';

interface VisitTypeSave extends VisitTypeContent {
  /** Absent for a new type, which goes to the end of the list. */
  id?: string;
}

/** Stores a type with its whole default checklist. Resolves to its id. */
export async function saveVisitType(
  { database }: StorageContext,
  { id = createUuid(), name, labels }: VisitTypeSave,
): Promise<string> {
  assertWithinVisitLimit('checklistItems', labels.length);
  await database.runTransaction(async transaction => {
    if (await findVisitType(transaction, id)) {
      await updateVisitType(transaction, id, { name });
      // Visits hold copies of the items, so nothing refers to these rows.
      await deleteVisitTypeItems(transaction, id);
    } else {
      const sortOrder = await getNextTypeSortOrder(transaction);
      await insertVisitTypes(transaction, [
        { id, name, archived: false, sortOrder },
      ]);
    }
    await insertVisitTypeItems(
      transaction,
      labels.map((label, sortOrder) => ({
        id: createUuid(),
        visitTypeId: id,
        label,
        sortOrder,
      })),
    );
  });
  return id;
}
