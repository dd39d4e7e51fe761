import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import { createPlaceholders, insertRows, selectColumn } from './rows';

/** A path is a media directory's name, alone or followed by a file's path inside it. */
const table = {
  name: 'pending_deletions',
  schema: z.object({ path: z.string().min(1) }),
};

export function listPendingDeletions(executor: SqlExecutor) {
  return selectColumn(
    executor,
    table.schema.shape.path,
    'SELECT path FROM pending_deletions',
  );
}

export function insertPendingDeletions(
  executor: SqlExecutor,
  paths: readonly string[],
) {
  return insertRows(
    executor,
    table,
    [...new Set(paths)].map(path => ({ path })),
  );
}

/** `paths` holds at most 999 paths. */
export async function deletePendingDeletions(
  executor: SqlExecutor,
  paths: readonly string[],
) {
  await executor.execute(
    `DELETE FROM pending_deletions WHERE path IN (${createPlaceholders(paths.length)})`,
    paths,
  );
}
