import type { SqlExecutor } from '../database/executor';
import type { VisitTypeItem } from '../domain/entities';
import { visitTypeItemSchema } from '../domain/entities';
import { insertRows, selectRows } from './rows';

const table = { name: 'visit_type_items', schema: visitTypeItemSchema };

export function listVisitTypeItems(executor: SqlExecutor, visitTypeId: string) {
  return selectRows(
    executor,
    visitTypeItemSchema,
    'SELECT * FROM visit_type_items WHERE visit_type_id = ? ORDER BY sort_order, rowid',
    [visitTypeId],
  );
}

export function insertVisitTypeItems(
  executor: SqlExecutor,
  items: readonly VisitTypeItem[],
) {
  return insertRows(executor, table, items);
}

export async function deleteVisitTypeItems(
  executor: SqlExecutor,
  visitTypeId: string,
) {
  await executor.execute(
    'DELETE FROM visit_type_items WHERE visit_type_id = ?',
    [visitTypeId],
  );
}
