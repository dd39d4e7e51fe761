import {
  createFakeCache,
  openBrowserStorage,
} from '../../test/fakes/browserStorage';
import { createSqliteDriver } from './sqliteDriver';

async function openConnection(cache, statements = []) {
  const { fileStore } = await openBrowserStorage(cache);
  const connection = await createSqliteDriver(SqlJs, fileStore).open('test.db');
  for (const sql of statements) {
    await connection.execute(sql);
  }
  return connection;
}

const CREATE = 'CREATE TABLE notes (text TEXT)';
const INSERT = "INSERT INTO notes VALUES ('a')";

test.each([
  ['keeps a single write', [INSERT], 1],
  ['keeps a committed transaction', ['BEGIN', INSERT, INSERT, 'COMMIT'], 2],
  ['drops an open transaction', ['BEGIN', INSERT], 0],
  ['keeps a write after a rollback', ['BEGIN', INSERT, 'ROLLBACK', INSERT], 1],
])('a reload %s', async (_name, statements, expectedRowCount) => {
  const cache = createFakeCache();
  await openConnection(cache, [CREATE, ...statements]);

  const connection = await openConnection(cache);

  expect(await connection.execute('SELECT * FROM notes')).toHaveLength(
    expectedRowCount,
  );
});

test('foreign keys stay on after the database is saved', async () => {
  const connection = await openConnection(createFakeCache(), [
    'PRAGMA foreign_keys = ON',
    CREATE,
  ]);

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('a damaged database file fails and stays unchanged', async () => {
  const { fileStore } = await openBrowserStorage();
  const driver = createSqliteDriver(SqlJs, fileStore);
  const path = driver.getDatabasePath('test.db');
  await driver.open('test.db');
  await fileStore.writeFile(path, 'not a database file', 'utf8');

  const connection = await driver.open('test.db');

  await expect(connection.execute(CREATE)).rejects.toThrow('not a database');
  expect(await fileStore.readFile(path, 'utf8')).toBe('not a database file');
});
