import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import { selectColumn } from './rows';

/** Reads every page of the file. */
export async function isDatabaseIntact(executor: SqlExecutor) {
  const [result] = await selectColumn(
    executor,
    z.string(),
    'PRAGMA integrity_check(1)',
  );
  return result === 'ok';
}
