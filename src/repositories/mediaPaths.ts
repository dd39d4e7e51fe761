import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import { selectColumn } from './rows';

/** `visitCondition` has one parameter, `id`. */
function listMediaPaths(
  executor: SqlExecutor,
  visitCondition: string,
  id: string,
) {
  return selectColumn(
    executor,
    z.string(),
    `SELECT original_path FROM photos WHERE ${visitCondition}
     UNION ALL SELECT marked_path FROM photos WHERE ${visitCondition} AND marked_path IS NOT NULL
     UNION ALL SELECT signature_path FROM attendances WHERE ${visitCondition}`,
    [id, id, id],
  );
}

export function listVisitMediaPaths(executor: SqlExecutor, visitId: string) {
  return listMediaPaths(executor, 'visit_id = ?', visitId);
}

export function listProjectMediaPaths(
  executor: SqlExecutor,
  projectId: string,
) {
  return listMediaPaths(
    executor,
    'visit_id IN (SELECT id FROM visits WHERE project_id = ?)',
    projectId,
  );
}
