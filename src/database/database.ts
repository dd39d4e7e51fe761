import { Mutex } from 'async-mutex';
import type { SqliteConnection, SqliteDriver } from '../services/sqliteDriver';
import type { SqlExecutor } from './executor';
import { migrateDatabase } from './migrate';
import { rollBackTransaction, runInTransaction } from './transaction';

export const DATABASE_NAME = 'jawla.db';

/** One connection behind one queue. It opens on first use, and again after a failed open or a close. */
export interface Database extends SqlExecutor {
  /** Holds the queue until it ends: `work` must use `transaction`, or it deadlocks. */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
  /** Closes the connection and holds the queue, so that `work` can move the database's files. */
  runWhileClosed(work: () => Promise<void>): Promise<void>;
}

async function enableForeignKeys(connection: SqlExecutor): Promise<void> {
  await connection.execute('PRAGMA foreign_keys = ON');
  const [row] = await connection.execute('PRAGMA foreign_keys');
  if (row?.foreign_keys !== 1) {
    throw new Error(`foreign_keys is ${row?.foreign_keys}, expected 1`);
  }
}

async function openConnection(driver: SqliteDriver): Promise<SqliteConnection> {
  const connection = await driver.open(DATABASE_NAME);
  try {
    // Android's connection outlives a JavaScript reload, possibly inside a transaction.
    await rollBackTransaction(connection);
    await enableForeignKeys(connection);
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA synchronous = FULL');
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}

export function createDatabase(driver: SqliteDriver): Database {
  const queue = new Mutex();
  let connection: SqliteConnection | null = null;

  function runQueued<Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return queue.runExclusive(async () => {
      connection ??= await openConnection(driver);
      return work(connection);
    });
  }

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  return {
    execute: (sql, parameters) =>
      runQueued(executor => executor.execute(sql, parameters)),
    runTransaction: work =>
      runQueued(executor => runInTransaction(executor, work)),
    close: () => queue.runExclusive(closeConnection),
    runWhileClosed: work =>
      queue.runExclusive(() => closeConnection().then(work)),
  };
}
