import type { EditableEntry } from '../../domain/checklistEdit';
import type { Visit } from '../../domain/entities';
import {
  countPhotosByItem,
  listChecklistEntries,
} from '../../repositories/checklistItems';
import { findVisit } from '../../repositories/visits';
import type { StorageContext } from '../storageContext';

/** Resolves to null when the visit has been deleted. */
export async function readEditableChecklist(
  { database }: StorageContext,
  visitId: string,
): Promise<{ visit: Visit; entries: EditableEntry[] } | null> {
  const visit = await findVisit(database, visitId);
  if (!visit) {
    return null;
  }
  const entries = await listChecklistEntries(database, visitId);
  const photoCounts = await countPhotosByItem(database, visitId);
  return {
    visit,
    entries: entries.map(entry => ({
      ...entry,
      photoCount: photoCounts.get(entry.id) ?? 0,
    })),
  };
}
