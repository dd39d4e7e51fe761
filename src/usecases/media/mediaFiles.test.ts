import fs from 'node:fs';
import { createDevice, listMediaFiles } from '../../../test/support/device';
import { StorageFullError } from '../../domain/errors';
import { drainPendingDeletions } from './drainPendingDeletions';
import { addMediaFile } from './mediaFiles';

function addPhotoFile(device, overrides = {}) {
  return addMediaFile(device.runtime, {
    kind: 'photos',
    writeFile: async path => fs.writeFileSync(path, 'image'),
    writeRows: async () => [],
    ...overrides,
  });
}

test('a file whose row was stored survives a drain', async () => {
  const device = createDevice();
  await addPhotoFile(device);

  await drainPendingDeletions(device.runtime);

  expect(listMediaFiles(device)).toHaveLength(1);
});

test('a file whose row could not be stored is deleted', async () => {
  const device = createDevice();
  const writeRows = () => Promise.reject(new Error('constraint failed'));

  await expect(addPhotoFile(device, { writeRows })).rejects.toThrow(
    'constraint failed',
  );

  expect(listMediaFiles(device)).toEqual([]);
});

test('an empty file is reported as full storage', async () => {
  const writeFile = async path => fs.writeFileSync(path, '');

  await expect(addPhotoFile(createDevice(), { writeFile })).rejects.toThrow(
    StorageFullError,
  );
});

test('a replaced file is deleted', async () => {
  const device = createDevice();
  const mediaPaths = [];
  const writeRows = async (_transaction, mediaPath) => {
    const replacedPaths = [...mediaPaths];
    mediaPaths.push(mediaPath);
    return replacedPaths;
  };

  await addPhotoFile(device, { writeRows });
  await addPhotoFile(device, { writeRows });

  expect(listMediaFiles(device)).toEqual([
    expect.stringContaining(mediaPaths[1]),
  ]);
});
