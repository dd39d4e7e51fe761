import fs from 'node:fs';
import path from 'node:path';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { getMediaDirectoryName } from '../../src/repositories/mediaDirectory';
import { createBackup } from '../../src/usecases/backup/exportBackup';
import { recoverAtLaunch } from '../../src/usecases/launch/recoverAtLaunch';
import { getThumbnailUri } from '../../src/usecases/media/thumbnails';
import { deletePhoto } from '../../src/usecases/photos/deletePhoto';
import { damageDatabase } from '../support/backups';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';
import { readRecords } from '../support/records';
import { createSeededDevice } from './actions';
import { listUnaccountedFiles } from './deviceState';

const UUID = '3f2b8c1e-9a47-4d05-b6e3-7c1d2a5f8e90';

function writeCacheFile(device, name) {
  const filePath = path.join(device.services.fileStore.cacheDirectory, name);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, 'content');
  return filePath;
}

test.each([
  ['a resized image on Android', `${UUID}.JPEG`],
  ['a resized image on iOS', `${UUID.toUpperCase()}.jpg`],
  ['an interrupted copy of a backup', `${UUID}/document-picker-copy`],
  ['a PDF that was never renamed', 'PDF_123.pdf'],
])('launch deletes %s', async (_description, name) => {
  const device = createDevice();
  const filePath = writeCacheFile(device, name);

  await recoverAtLaunch(device.runtime);

  expect(fs.existsSync(filePath)).toBe(false);
});

test('launch deletes leftovers even when the database does not open', async () => {
  const device = await createSeededDevice();
  await damageDatabase(device);
  const filePath = writeCacheFile(device, `temporary/${UUID}/backup.zip`);

  render(<App runtime={device.runtime} />);

  await waitFor(() => expect(fs.existsSync(filePath)).toBe(false));
});

test('a remount in a live process keeps a backup that is being saved or shared', async () => {
  const device = await createSeededDevice();
  await launchApp(device);
  const { archivePath } = await createBackup(device.runtime);

  screen.unmount();
  await launchApp(device);
  await device.runtime.mediaLock.waitForUnlock();
  await device.runtime.resizeLock.waitForUnlock();

  expect(fs.existsSync(archivePath)).toBe(true);
});

test('a photo deleted while its thumbnail is built leaves no thumbnail', async () => {
  const device = await createSeededDevice();
  const { runtime } = device;
  const { imageResizer } = device.services;
  const { resizeImage } = imageResizer;
  const { photos } = await readRecords(device);
  const photo = photos.find(({ markedPath }) => markedPath !== null);
  imageResizer.resizeImage = async (...parameters) => {
    const image = await resizeImage(...parameters);
    await deletePhoto(runtime, photo.id);
    return image;
  };

  const directoryName = await getMediaDirectoryName(runtime.database);
  await getThumbnailUri(runtime, `${directoryName}/${photo.originalPath}`);

  expect(await listUnaccountedFiles(device)).toEqual([]);
});
