import { APP_IMPLEMENTATIONS } from './implementations';

const DATABASE_NAME = 'contract.db';

describe.each(APP_IMPLEMENTATIONS)('$name', ({ startServices }) => {
  let services;
  let connection;

  const insertNote = text =>
    connection.execute('INSERT INTO notes (text) VALUES (?)', [text]);
  const listNotes = () => connection.execute('SELECT text FROM notes');

  async function reopenDatabase() {
    await connection.close();
    connection = await services.sqliteDriver.open(DATABASE_NAME);
  }

  beforeEach(async () => {
    ({ services } = await startServices());
    connection = await services.sqliteDriver.open(DATABASE_NAME);
    await connection.execute('CREATE TABLE notes (text)');
  });

  afterEach(() => connection.close());

  test.each(["شرخ في العمود'; --", 24.713552, null])(
    'the value %p is read back',
    async value => {
      await insertNote(value);

      expect(await listNotes()).toEqual([{ text: value }]);
    },
  );

  test('an invalid statement rejects with its cause', async () => {
    await expect(
      connection.execute('SELECT * FROM missing'),
    ).rejects.toMatchObject({
      message: expect.stringContaining('no such table'),
    });
  });

  test.each([
    ['COMMIT', [{ text: 'a' }]],
    ['ROLLBACK', []],
  ])(
    '%s decides what the next connection reads',
    async (statement, expectedNotes) => {
      await connection.execute('BEGIN');
      await insertNote('a');
      await connection.execute(statement);

      await reopenDatabase();

      expect(await listNotes()).toEqual(expectedNotes);
    },
  );

  test('the database path names a file of the FileStore', async () => {
    await reopenDatabase();

    const path = services.sqliteDriver.getDatabasePath(DATABASE_NAME);

    expect(await services.fileStore.getByteCount(path)).toBeGreaterThan(0);
  });
});
