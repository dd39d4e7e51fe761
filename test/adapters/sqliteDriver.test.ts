import path from 'node:path';
import { NativeModules } from 'react-native';
import { DamagedDatabaseError } from '../../src/domain/errors';
import { createNativeSqliteDriver } from '../../src/services/native/sqliteDriver';
import { createSqliteBridge } from '../fakes/sqliteBridge';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const QUERY = 'SELECT 2 AS value';

let bridge;
let connection;

function failNextBatch(answerBatch) {
  jest
    .spyOn(bridge, 'backgroundExecuteSqlBatch')
    .mockImplementationOnce(answerBatch);
}

function failEveryStatement({ executes }, onSuccess) {
  const result = { message: 'database disk image is malformed' };
  onSuccess(executes.map(({ qid }) => ({ qid, type: 'error', result })));
}

function refuseBatch(_batch, _onSuccess, onError) {
  onError('database has been closed');
}

beforeEach(async () => {
  const directory = createTemporaryDirectory();
  bridge = createSqliteBridge(SqlJs, name => path.join(directory, name));
  NativeModules.SQLite = bridge;
  connection = await createNativeSqliteDriver(directory).open('adapter.db');
});

afterEach(() => connection.close());

test('a statement rejects when the database is too damaged to run any', async () => {
  failNextBatch(failEveryStatement);

  await expect(connection.execute(QUERY)).rejects.toThrow(DamagedDatabaseError);
});

test('a statement rejects when the native module refuses its batch', async () => {
  failNextBatch(refuseBatch);

  await expect(connection.execute(QUERY)).rejects.toThrow('has been closed');
});

test('the statement after a refused batch runs', async () => {
  failNextBatch(refuseBatch);
  await connection.execute(QUERY).catch(() => undefined);

  expect(await connection.execute(QUERY)).toEqual([{ value: 2 }]);
});
