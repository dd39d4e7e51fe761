import type { SqlExecutor } from '../database/executor';
import type { RecordCounts } from '../domain/backupFormat';
import { selectCount } from './rows';

export async function countStoredRecords(
  executor: SqlExecutor,
): Promise<RecordCounts> {
  const countRows = (tableName: string) =>
    selectCount(executor, `SELECT count(*) FROM ${tableName}`);
  return {
    projects: await countRows('projects'),
    visits: await countRows('visits'),
    photos: await countRows('photos'),
    signatures: await countRows('attendances'),
    people: await countRows('people'),
    visitTypes: await countRows('visit_types'),
  };
}

/** Signing does not move `updated_at`, so signatures are checked too. */
export function countVisitsChangedAfter(
  executor: SqlExecutor,
  instant: string,
) {
  return selectCount(
    executor,
    `SELECT count(*) FROM visits
     WHERE started_at > ? OR updated_at > ?
       OR id IN (SELECT visit_id FROM attendances WHERE signed_at > ?)`,
    [instant, instant, instant],
  );
}
