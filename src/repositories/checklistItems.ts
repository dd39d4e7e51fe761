import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { ChecklistItem } from '../domain/entities';
import { checklistItemSchema } from '../domain/entities';
import type { ChecklistEntry } from '../domain/summaries';
import { selectFirstVisitNumber } from './issues';
import { booleanColumn, insertRows, selectRows, updateRow } from './rows';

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

function countIssueItems(condition: string): string {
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
       ${countIssueItems('1')} AS issue_item_count,
       ${countIssueItems('done = 1')} AS issue_done_count,
       ${selectFirstVisitNumber()} AS first_visit_number,
       ${selectFirstVisitNumber('copy.done = 1')} AS fixed_visit_number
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
