import type { SqlExecutor } from '../database/executor';
import type { VisitType } from '../domain/entities';
import { visitTypeSchema } from '../domain/entities';
import { visitTypeSummarySchema } from '../domain/visitTypes';
import {
  booleanColumn,
  insertRows,
  selectCount,
  selectRow,
  selectRows,
  updateRow,
} from './rows';

const table = { name: 'visit_types', schema: visitTypeSchema };

export const visitTypeRowSchema = visitTypeSchema.extend({
  archived: booleanColumn,
});

const summaryRowSchema = visitTypeSummarySchema.extend({
  archived: booleanColumn,
});

/** Includes archived types. */
export function listVisitTypeSummaries(executor: SqlExecutor) {
  return selectRows(
    executor,
    summaryRowSchema,
    `SELECT visit_types.*,
       (SELECT count(*) FROM visit_type_items WHERE visit_type_id = visit_types.id) AS item_count
     FROM visit_types ORDER BY sort_order, rowid`,
  );
}

export function getNextTypeSortOrder(executor: SqlExecutor) {
  return selectCount(
    executor,
    'SELECT coalesce(max(sort_order) + 1, 0) FROM visit_types',
  );
}

export function findVisitType(executor: SqlExecutor, visitTypeId: string) {
  return selectRow(
    executor,
    visitTypeRowSchema,
    'SELECT * FROM visit_types WHERE id = ?',
    [visitTypeId],
  );
}

export function insertVisitTypes(
  executor: SqlExecutor,
  visitTypes: readonly VisitType[],
) {
  return insertRows(executor, table, visitTypes);
}

export function updateVisitType(
  executor: SqlExecutor,
  visitTypeId: string,
  changes: Partial<Pick<VisitType, 'name' | 'archived'>>,
) {
  return updateRow(executor, table, visitTypeId, changes);
}

/** The foreign key of `visits` rejects this for a type in use. */
export async function deleteVisitType(
  executor: SqlExecutor,
  visitTypeId: string,
) {
  await executor.execute('DELETE FROM visit_types WHERE id = ?', [visitTypeId]);
}
