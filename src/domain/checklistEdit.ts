import type { ChecklistEntry } from './summaries';

export type EditableEntry = ChecklistEntry & { photoCount: number };

/** A plain item can be restored whole, so removing it offers Undo instead of a confirmation. */
export function isPlainItem({
  issueId,
  note,
  photoCount,
}: EditableEntry): boolean {
  return issueId === null && !note && photoCount === 0;
}
