import type { SqlExecutor } from '../database/executor';
import type { Visit } from '../domain/entities';
import { visitSchema } from '../domain/entities';
import { requireRecord } from '../domain/errors';
import { insertRows, selectCount, selectRow, updateRow } from './rows';

const table = { name: 'visits', schema: visitSchema };

export function findVisit(executor: SqlExecutor, visitId: string) {
  return selectRow(executor, visitSchema, 'SELECT * FROM visits WHERE id = ?', [
    visitId,
  ]);
}

/** Rejects with RecordNotFoundError when the visit has been deleted. */
export async function getVisit(executor: SqlExecutor, visitId: string) {
  const visit = await findVisit(executor, visitId);
  return requireRecord(visit, 'visit', visitId);
}

export function countVisitsOfType(executor: SqlExecutor, visitTypeId: string) {
  return selectCount(
    executor,
    'SELECT count(*) FROM visits WHERE visit_type_id = ?',
    [visitTypeId],
  );
}

export function insertVisits(executor: SqlExecutor, visits: readonly Visit[]) {
  return insertRows(executor, table, visits);
}

export function updateVisit(
  executor: SqlExecutor,
  visitId: string,
  changes: Partial<
    Pick<Visit, 'startedAt' | 'notes' | 'lat' | 'lng' | 'updatedAt'>
  >,
) {
  return updateRow(executor, table, visitId, changes);
}

/** Belongs in the transaction of every change to a visit's checklist or photos. */
export function markVisitEdited(
  executor: SqlExecutor,
  visitId: string,
  editedAt: Date,
) {
  return updateVisit(executor, visitId, { updatedAt: editedAt.toISOString() });
}

export async function deleteVisitRow(executor: SqlExecutor, visitId: string) {
  await executor.execute('DELETE FROM visits WHERE id = ?', [visitId]);
}
