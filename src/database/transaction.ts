import type { SqlExecutor } from './executor';

/** Ignores a failure: SQLite may have ended the transaction itself, as it does when the disk is full. */
export async function rollBackTransaction(
  connection: SqlExecutor,
): Promise<void> {
  await connection.execute('ROLLBACK').catch(() => undefined);
}

/**
 * The caller must have exclusive use of `connection`. The keywords are bare
 * because the Android driver dispatches on a statement's first word.
 */
export async function runInTransaction<Result>(
  connection: SqlExecutor,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await work(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}
