import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { ChecklistItem } from '../domain/entities';
import { checklistItemSchema } from '../domain/entities';
import type { ChecklistEntry } from '../domain/summaries';
import { buildFirstVisitNumberSql } from './issues';
import {
  booleanColumn,
  insertRows,
  selectRow,
  selectRows,
  updateRow,
} from './rows';

const table = {
  name: 'checklist_items',
  schema: checklistItemSchema.extend({ projectId: z.string() }),
};

export const checklistItemRowSchema = checklistItemSchema.extend({
  done: booleanColumn,
});

const entryRowSchema = checklistItemRowSchema.extend({
  issueItemCount: z.int(),
  issueDoneCount: z.int(),
  firstVisitNumber: z.int().nullable(),
  fixedVisitNumber: z.int().nullable(),
});

function buildIssueItemCountSql(condition: string): string {
  return `(SELECT count(*) FROM checklist_items
    WHERE project_id = item.project_id AND issue_id = item.issue_id
      AND issue_id IS NOT NULL AND ${condition})`;
}

export function listChecklistEntries(
  executor: SqlExecutor,
  visitId: string,
): Promise<ChecklistEntry[]> {
  return selectRows(
    executor,
    entryRowSchema,
    `SELECT item.*,
       ${buildIssueItemCountSql('1')} AS issue_item_count,
       ${buildIssueItemCountSql('done = 1')} AS issue_done_count,
       ${buildFirstVisitNumberSql()} AS first_visit_number,
       ${buildFirstVisitNumberSql('copy.done = 1')} AS fixed_visit_number
     FROM checklist_items AS item WHERE visit_id = ? ORDER BY sort_order, item.rowid`,
    [visitId],
  );
}

export function insertChecklistItems(
  executor: SqlExecutor,
  items: readonly (ChecklistItem & { projectId: string })[],
) {
  return insertRows(executor, table, items);
}

export function updateChecklistItem(
  executor: SqlExecutor,
  itemId: string,
  changes: Partial<Omit<ChecklistItem, 'id' | 'visitId'>>,
) {
  return updateRow(executor, table, itemId, changes);
}

export function findChecklistItem(executor: SqlExecutor, itemId: string) {
  return selectRow(
    executor,
    checklistItemRowSchema,
    'SELECT * FROM checklist_items WHERE id = ?',
    [itemId],
  );
}

export function listChecklistItems(executor: SqlExecutor, visitId: string) {
  return selectRows(
    executor,
    checklistItemRowSchema,
    'SELECT * FROM checklist_items WHERE visit_id = ? ORDER BY sort_order, rowid',
    [visitId],
  );
}

/** Counts stored and pending photos, by checklist item id. */
export async function countPhotosByItem(
  executor: SqlExecutor,
  visitId: string,
) {
  const rows = await selectRows(
    executor,
    z.object({ checklistItemId: z.string(), photoCount: z.int() }),
    `SELECT checklist_item_id, count(*) AS photo_count
     FROM (SELECT checklist_item_id FROM photos WHERE visit_id = ?
       UNION ALL SELECT checklist_item_id FROM pending_photos WHERE visit_id = ?)
     GROUP BY checklist_item_id HAVING checklist_item_id IS NOT NULL`,
    [visitId, visitId],
  );
  return new Map(rows.map(row => [row.checklistItemId, row.photoCount]));
}

/** `items` is the visit's whole checklist. Its limit keeps the statement under 999 variables. */
export async function updateItemOrder(
  executor: SqlExecutor,
  visitId: string,
  items: readonly { id: string }[],
) {
  const cases = items.map((_item, index) => `WHEN ? THEN ${index}`).join(' ');
  await executor.execute(
    `UPDATE checklist_items SET sort_order = CASE id ${cases} END WHERE visit_id = ?`,
    [...items.map(item => item.id), visitId],
  );
}

/** The item's photos stay in the visit. */
export async function deleteChecklistItem(
  executor: SqlExecutor,
  itemId: string,
) {
  await executor.execute('DELETE FROM checklist_items WHERE id = ?', [itemId]);
}
