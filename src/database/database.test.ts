import { createDevice } from '../../test/support/device';
import { failStatements } from '../../test/support/statements';
import { NewerDatabaseError, StorageFullError } from '../domain/errors';
import { migrateDatabase, MIGRATIONS } from './migrate';

const insertPath = (executor, path) =>
  executor.execute('INSERT INTO pending_deletions (path) VALUES (?)', [path]);

async function listPaths(device) {
  const rows = await device.runtime.database.execute(
    'SELECT path FROM pending_deletions',
  );
  return rows.map(row => row.path);
}

describe('opening', () => {
  test('turns foreign keys on', async () => {
    const { database } = createDevice().runtime;

    expect(await database.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  test('keeps committed rows across a relaunch', async () => {
    const device = createDevice();
    await insertPath(device.runtime.database, 'kept');

    await device.relaunch();

    expect(await listPaths(device)).toEqual(['kept']);
  });

  test('is tried again after a failure', async () => {
    const device = createDevice();
    const stopFailing = failStatements(device, /./);
    await expect(listPaths(device)).rejects.toThrow('disk I/O error');

    stopFailing();

    expect(await listPaths(device)).toEqual([]);
  });

  test('refuses a database from a later release', async () => {
    const device = createDevice();
    await device.runtime.database.execute(
      `PRAGMA user_version = ${MIGRATIONS.length + 1}`,
    );

    await device.relaunch();

    await expect(listPaths(device)).rejects.toThrow(NewerDatabaseError);
  });
});

describe('transactions', () => {
  test('a repeated primary key in the last row rolls back the earlier statements', async () => {
    const device = createDevice();
    const { database } = device.runtime;
    await insertPath(database, 'existing');

    const transaction = database.runTransaction(async executor => {
      await executor.execute('DELETE FROM pending_deletions');
      await insertPath(executor, 'repeated');
      await insertPath(executor, 'repeated');
    });

    await expect(transaction).rejects.toThrow('UNIQUE');
    expect(await listPaths(device)).toEqual(['existing']);
  });

  test('a write issued during a failing transaction is not rolled back with it', async () => {
    const device = createDevice();
    const { database } = device.runtime;

    await Promise.allSettled([
      database.runTransaction(async executor => {
        await insertPath(executor, 'inside');
        throw new Error('failure inside the transaction');
      }),
      insertPath(database, 'outside'),
    ]);

    expect(await listPaths(device)).toEqual(['outside']);
  });

  test('the first error is reported when ROLLBACK fails too', async () => {
    const { database } = createDevice().runtime;

    const transaction = database.runTransaction(async executor => {
      await executor.execute('ROLLBACK');
      throw new Error('first error');
    });

    await expect(transaction).rejects.toThrow('first error');
  });

  test('process death discards an open transaction', async () => {
    const device = createDevice();
    await new Promise(resolve => {
      device.runtime.database.runTransaction(async executor => {
        resolve(await insertPath(executor, 'uncommitted'));
        await new Promise(() => {});
      });
    });

    await device.relaunch();

    expect(await listPaths(device)).toEqual([]);
  });

  test('a full disk is reported as StorageFullError', async () => {
    const { database } = createDevice().runtime;
    await database.execute('PRAGMA max_page_count = 1');

    await expect(insertPath(database, 'x'.repeat(100_000))).rejects.toThrow(
      StorageFullError,
    );
  });
});

describe('migrations', () => {
  test('only later migrations run on an upgrade', async () => {
    const { database } = createDevice().runtime;

    await migrateDatabase(database, [
      ...MIGRATIONS,
      ['CREATE TABLE next (id)'],
    ]);

    expect(await database.execute('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length + 1 },
    ]);
  });

  test('a failed migration leaves none of its statements applied', async () => {
    const { database } = createDevice().runtime;
    const failingMigration = ['CREATE TABLE next (id)', 'NOT SQL'];

    await expect(
      migrateDatabase(database, [...MIGRATIONS, failingMigration]),
    ).rejects.toThrow('syntax error');

    expect(await database.execute('PRAGMA table_info(next)')).toEqual([]);
  });

  test('every foreign key column leads an index', async () => {
    const { database } = createDevice().runtime;

    // The leading comment exempts the statement from the SQLite 3.8.7 check.
    const unindexedColumns = await database.execute(`/* test only */
      SELECT tables.name, keys."from"
      FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
      WHERE NOT EXISTS (
        SELECT 1 FROM pragma_index_list(tables.name) AS indexes,
          pragma_index_info(indexes.name) AS columns
        WHERE columns.seqno = 0 AND columns.name = keys."from")`);

    expect(unindexedColumns).toEqual([]);
  });
});
