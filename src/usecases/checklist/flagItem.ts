import { v4 as createUuid } from 'uuid';
import type { ChecklistEntry } from '../../domain/summaries';
import { requireRecord } from '../../domain/errors';
import { canUnflag, findIssueToJoin } from '../../domain/issues';
import {
  listChecklistEntries,
  updateChecklistItem,
} from '../../repositories/checklistItems';
import { listOpenIssues } from '../../repositories/issues';
import { getVisit } from '../../repositories/visits';
import type { StorageContext } from '../storageContext';
import { editVisit } from '../visits/editVisit';
import type { ItemKey } from './editItem';

function getEntry(entries: readonly ChecklistEntry[], itemId: string) {
  const entry = entries.find(({ id }) => id === itemId);
  return requireRecord(entry, 'checklistItem', itemId);
}

/** Unticks the item, and joins it to an open issue with its label or starts a new one. */
export function flagItem(context: StorageContext, { id, visitId }: ItemKey) {
  return editVisit(context, visitId, async transaction => {
    const { projectId } = await getVisit(transaction, visitId);
    const entries = await listChecklistEntries(transaction, visitId);
    const { label, issueId } = getEntry(entries, id);
    const openIssues = await listOpenIssues(transaction, projectId);
    await updateChecklistItem(transaction, id, {
      issueId:
        issueId ?? findIssueToJoin(label, openIssues, entries) ?? createUuid(),
      done: false,
      doneAt: null,
    });
  });
}

/** The item keeps its tick, note and photos. */
export function unflagItem(context: StorageContext, { id, visitId }: ItemKey) {
  return editVisit(context, visitId, async transaction => {
    const entry = getEntry(
      await listChecklistEntries(transaction, visitId),
      id,
    );
    if (entry.issueId !== null && !canUnflag(entry)) {
      throw new Error(
        `issueItemCount of item ${id} is ${entry.issueItemCount}, expected 1`,
      );
    }
    await updateChecklistItem(transaction, id, { issueId: null });
  });
}
