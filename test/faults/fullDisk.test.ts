import fs from 'node:fs';
import { StorageFullError } from '../../src/domain/errors';
import { deleteProject } from '../../src/usecases/projects/deleteProject';
import { getThumbnailRoot } from '../../src/usecases/media/mediaDirectory';
import { readRecords } from '../support/records';
import { createSeededDevice } from './actions';
import { readUserData } from './deviceState';

function failCommitsWhile(device, isDiskFull) {
  device.beforeStatement = sql => {
    if (sql === 'COMMIT' && isDiskFull()) {
      throw new StorageFullError('database or disk is full');
    }
  };
}

async function deleteFirstProject(device, records) {
  await deleteProject(device.runtime, records.projects[0].id);
}

test('a project is deleted when dropping the thumbnails frees enough space', async () => {
  const device = await createSeededDevice();
  const records = await readRecords(device);
  const thumbnailRoot = getThumbnailRoot(device.services.fileStore);
  failCommitsWhile(device, () => fs.existsSync(thumbnailRoot));

  await deleteFirstProject(device, records);

  expect((await readRecords(device)).projects).toEqual([records.projects[1]]);
});

test('a deletion that still finds no space changes nothing', async () => {
  const device = await createSeededDevice();
  const records = await readRecords(device);
  const oldData = await readUserData(device);
  let isDiskFull = true;
  failCommitsWhile(device, () => isDiskFull);

  await expect(deleteFirstProject(device, records)).rejects.toThrow(
    StorageFullError,
  );

  isDiskFull = false;
  expect(await readUserData(device)).toEqual(oldData);
});

test('no later statement runs once SQLite has rolled a transaction back by itself', async () => {
  const device = await createSeededDevice();
  const { database } = device.runtime;
  const oldData = await readUserData(device);
  await database.execute('PRAGMA max_page_count = 1');

  const transaction = database.runTransaction(async executor => {
    await executor.execute('DELETE FROM attendances');
    await executor.execute('INSERT INTO pending_deletions VALUES (?)', [
      'x'.repeat(100_000),
    ]);
    await executor.execute('DELETE FROM photos');
  });

  await expect(transaction).rejects.toThrow(StorageFullError);
  expect(await readUserData(device)).toEqual(oldData);
});
