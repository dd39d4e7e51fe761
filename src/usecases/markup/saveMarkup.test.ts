import fs from 'node:fs';
import { listMediaFiles } from '../../../test/support/device';
import { findMarks, findPixels } from '../../../test/support/pixels';
import {
  buildPhoto,
  locateMediaFile,
  readRecords,
} from '../../../test/support/records';
import { createDeviceWithVisit, visit } from '../../../test/support/visit';
import { StorageFullError } from '../../domain/errors';
import { deletePhoto } from '../photos/deletePhoto';
import { saveMarkup } from './saveMarkup';

const photo = buildPhoto(visit, { width: 400, height: 300 });

function buildStroke(color, shape = 'pen') {
  const points = [
    { x: 50, y: 50 },
    { x: 250, y: 200 },
  ];
  return { shape, color, points, width: 12 };
}

const createDeviceWithPhoto = () => createDeviceWithVisit({ photos: [photo] });

function saveChanges(device, changes) {
  return saveMarkup(device.runtime, {
    photoId: photo.id,
    caption: null,
    isCleared: false,
    strokes: [],
    ...changes,
  });
}

async function readPhoto(device) {
  return (await readRecords(device)).photos[0];
}

async function locateMarkedFile(device) {
  return locateMediaFile(device, (await readPhoto(device)).markedPath);
}

test('a stroke is outlined, so that it reads on any background', async () => {
  const device = await createDeviceWithPhoto();

  await saveChanges(device, { strokes: [buildStroke('red')] });

  const outline = await findPixels(
    await locateMarkedFile(device),
    (_red, green) => green > 220,
  );
  expect(outline.count).toBeGreaterThan(500);
});

test('new strokes are drawn over the earlier marks', async () => {
  const device = await createDeviceWithPhoto();
  await saveChanges(device, { strokes: [buildStroke('red')] });

  await saveChanges(device, { strokes: [buildStroke('blue', 'circle')] });

  const markedFile = await locateMarkedFile(device);
  expect((await findMarks(markedFile, 'red')).count).toBeGreaterThan(500);
  expect((await findMarks(markedFile, 'blue')).count).toBeGreaterThan(500);
});

test('strokes after Clear are drawn on the original', async () => {
  const device = await createDeviceWithPhoto();
  await saveChanges(device, { strokes: [buildStroke('red')] });

  await saveChanges(device, {
    isCleared: true,
    strokes: [buildStroke('blue', 'circle')],
  });

  expect((await findMarks(await locateMarkedFile(device), 'red')).count).toBe(
    0,
  );
});

test('saving again deletes the previous marked file', async () => {
  const device = await createDeviceWithPhoto();
  await saveChanges(device, { strokes: [buildStroke('red')] });
  const previousFile = await locateMarkedFile(device);

  await saveChanges(device, { strokes: [buildStroke('blue')] });

  expect(fs.existsSync(previousFile)).toBe(false);
  expect(listMediaFiles(device)).toHaveLength(2);
});

test('Clear with no strokes removes the marked image', async () => {
  const device = await createDeviceWithPhoto();
  await saveChanges(device, { strokes: [buildStroke('red')] });

  await saveChanges(device, { isCleared: true });

  expect((await readPhoto(device)).markedPath).toBeNull();
  expect(listMediaFiles(device)).toEqual([
    expect.stringContaining(photo.originalPath),
  ]);
});

test('a changed caption alone writes no image', async () => {
  const device = await createDeviceWithPhoto();
  await saveChanges(device, { strokes: [buildStroke('red')] });
  const expectedFiles = listMediaFiles(device);

  await saveChanges(device, { caption: 'Drip at pump 2' });

  expect((await readPhoto(device)).caption).toBe('Drip at pump 2');
  expect(listMediaFiles(device)).toEqual(expectedFiles);
});

test.each([
  [
    'a stroke',
    device => saveChanges(device, { strokes: [buildStroke('red')] }),
  ],
  ['a caption', device => saveChanges(device, { caption: 'Drip' })],
  ['deleting the photo', device => deletePhoto(device.runtime, photo.id)],
])('%s marks the visit edited', async (_name, changePhoto) => {
  const device = await createDeviceWithPhoto();

  await changePhoto(device);

  expect((await readRecords(device)).visits[0].updatedAt).toBe(
    device.services.clock.getNow().toISOString(),
  );
});

test('saving without a change does not mark the visit edited', async () => {
  const device = await createDeviceWithPhoto();

  await saveChanges(device, {});

  expect((await readRecords(device)).visits[0].updatedAt).toBe(visit.updatedAt);
});

test('a failed write keeps the previous marked image', async () => {
  const device = await createDeviceWithPhoto();
  await saveChanges(device, { strokes: [buildStroke('red')] });
  const expectedPhoto = await readPhoto(device);
  const expectedFiles = listMediaFiles(device);
  device.services.fileStore.failNextWrite();

  await expect(
    saveChanges(device, { strokes: [buildStroke('blue')] }),
  ).rejects.toThrow(StorageFullError);

  expect(await readPhoto(device)).toEqual(expectedPhoto);
  expect(listMediaFiles(device)).toEqual(expectedFiles);
});
