import type { SqlExecutor } from '../database/executor';
import type { VisitType } from '../domain/entities';
import { visitTypeSchema } from '../domain/entities';
import { booleanColumn, insertRows, selectRow } from './rows';

const table = { name: 'visit_types', schema: visitTypeSchema };

export const visitTypeRowSchema = visitTypeSchema.extend({
  archived: booleanColumn,
});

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
