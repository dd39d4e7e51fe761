/**
 * Runs the migrations and every repository function on SQLite 3.8.7, which is
 * older than Android 7's, and on the current SQLite. Both sit behind the real
 * driver library and bind parameters as Android does.
 */
import fs from 'node:fs';
import path from 'node:path';
import { NativeModules } from 'react-native';
import { createDatabase } from '../../src/database/database';
import { createNativeSqliteDriver } from '../../src/services/native/sqliteDriver';
import { createSqliteBridge } from '../fakes/sqliteBridge';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { READ_CALLS, SQL_FRAGMENT_NAMES, WRITE_CALLS } from './repositoryCalls';
import { pendingPhoto, project, SAMPLE_RECORDS } from './sampleRecords';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../src/repositories');

/** Every exported function, as [name, function]. rows.ts holds only the helpers of the other files. */
const repositoryFunctions = fs
  .readdirSync(REPOSITORY_DIRECTORY)
  .filter(name => !name.includes('.test.') && name !== 'rows.ts')
  .flatMap(name => Object.entries(require(`${REPOSITORY_DIRECTORY}/${name}`)))
  .filter(([, value]) => typeof value === 'function');
const repositories = Object.fromEntries(repositoryFunctions);

async function storeSampleRecords(transaction) {
  await repositories.replaceRecordSet(transaction, SAMPLE_RECORDS);
  await repositories.refreshLastVisit(transaction, project.id);
  await repositories.insertPendingPhotos(transaction, [pendingPhoto]);
  await repositories.insertPendingDeletions(transaction, ['listed']);
  await repositories.setMediaDirectoryName(transaction, 'media');
}

async function runOnEngine(engine, work) {
  const directory = createTemporaryDirectory();
  NativeModules.SQLite = createSqliteBridge(engine, name =>
    path.join(directory, name),
  );
  const database = createDatabase(createNativeSqliteDriver(directory));
  try {
    await database.runTransaction(storeSampleRecords);
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Every row of every table, as JSON. */
async function dumpTables(database) {
  const tables = await database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  const rows = [];
  for (const { name } of tables) {
    rows.push(...(await database.execute(`SELECT * FROM ${name}`)));
  }
  return rows.map(row => JSON.stringify(row));
}

test('the older engine is SQLite 3.8.7', async () => {
  const rows = await runOnEngine(Android7SqlJs, database =>
    database.execute('SELECT sqlite_version() AS version'),
  );

  expect(rows).toEqual([{ version: expect.stringMatching(/^3\.8\.7/) }]);
});

test('every repository function is listed in repositoryCalls.ts', () => {
  const listedNames = new Set([
    ...[...READ_CALLS, ...WRITE_CALLS].map(([name]) => name),
    ...SQL_FRAGMENT_NAMES,
  ]);

  expect([...listedNames].sort()).toEqual(
    repositoryFunctions.map(([name]) => name).sort(),
  );
});

test.each(READ_CALLS)(
  '%s returns the same result on both engines',
  async (name, ...parameters) => {
    const read = database => repositories[name](database, ...parameters);

    const expectedResult = await runOnEngine(SqlJs, read);

    expect([null, 0, false, []]).not.toContainEqual(expectedResult);
    expect(await runOnEngine(Android7SqlJs, read)).toEqual(expectedResult);
  },
);

test.each(WRITE_CALLS)(
  '%s changes the same rows on both engines',
  async (name, ...parameters) => {
    async function runWrite(database) {
      const rowsBefore = await dumpTables(database);
      await repositories[name](database, ...parameters);
      return { rowsBefore, rowsAfter: await dumpTables(database) };
    }

    const expectedRows = await runOnEngine(SqlJs, runWrite);

    expect(expectedRows.rowsAfter).not.toEqual(expectedRows.rowsBefore);
    expect(await runOnEngine(Android7SqlJs, runWrite)).toEqual(expectedRows);
  },
);
