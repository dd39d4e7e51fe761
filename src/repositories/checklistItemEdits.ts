import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import { checklistItemRowSchema } from './checklistItems';
import { selectRow, selectRows } from './rows';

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
