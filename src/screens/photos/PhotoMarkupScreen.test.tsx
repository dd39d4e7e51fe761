import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { MARKUP_GESTURE_ID, MarkupPage } from '../../../test/pages/MarkupPage';
import { countRenderedViews } from '../../../test/support/countRenderedViews';
import { createDevice, listMediaFiles } from '../../../test/support/device';
import { readImageMetadata } from '../../../test/support/images';
import { launchAtRoute } from '../../../test/support/launchApp';
import { expectWithin, findMarks } from '../../../test/support/pixels';
import {
  buildPhoto,
  buildProject,
  buildVisit,
  locateMediaFile,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import {
  drawStroke,
  moveFinger,
  sendTouches,
} from '../../../test/support/touches';

const project = buildProject();
const visit = buildVisit(project);
/** Twice the size of the page object's canvas. */
const PHOTO_SIZE = { width: 720, height: 540 };
const MARKED = { markedPath: 'photos/marked.jpg' };
const DIAGONAL = [
  [60, 60],
  [200, 160],
];

async function createPhotoDevice(fields = {}, languageTag = 'en') {
  const device = createDevice({ languageTag });
  const photo = buildPhoto(visit, {
    id: 'photo',
    originalPath: 'photos/original.jpg',
    ...PHOTO_SIZE,
    ...fields,
  });
  await seedRecords(device, {
    projects: [project],
    visits: [visit],
    photos: [photo],
  });
  return device;
}

async function openMarkup(device) {
  return launchAtRoute(
    device ?? (await createPhotoDevice()),
    'PhotoMarkup',
    { photoId: 'photo' },
    MarkupPage,
  );
}

async function readPhoto(device) {
  return (await readRecords(device)).photos[0];
}

async function locateMarkedFile(device) {
  return locateMediaFile(device, (await readPhoto(device)).markedPath);
}

const locateOriginal = device => locateMediaFile(device, 'photos/original.jpg');

test('photos that were picked together are numbered in their order', async () => {
  const device = createDevice();
  const photos = ['first', 'photo', 'last'].map(id =>
    buildPhoto(visit, { id }),
  );
  await seedRecords(device, { projects: [project], visits: [visit], photos });

  const page = await openMarkup(device);

  expect(await page.findText('Photo 2')).toBeVisible();
});

test.each([
  ['landscape', 'en', 720, 540],
  ['portrait', 'en', 540, 720],
  ['landscape', 'ar', 720, 540],
  ['portrait', 'ar', 540, 720],
])(
  'an arrow on a %s photo in %s stays in position through a second save',
  async (_orientation, languageTag, width, height) => {
    const device = await createPhotoDevice({ width, height }, languageTag);
    const originalBytes = fs.readFileSync(await locateOriginal(device));
    const canvasSize = { width: width / 2, height: height / 2 };
    const tip = [canvasSize.width / 4, canvasSize.height / 4];

    for (const [color, points] of [
      ['red', [[tip[0] + 80, tip[1] + 80], tip]],
      ['blue', [[250, 20]]],
    ]) {
      const page = await openMarkup(device);
      await page.resizeCanvas(canvasSize);
      await page.chooseColor(color);
      await page.draw('arrow', points);
      await page.save();
      screen.unmount();
    }

    const markedFile = await locateMarkedFile(device);
    const arrow = await findMarks(markedFile);
    expect(await readImageMetadata(markedFile)).toMatchObject({
      width,
      height,
    });
    expectWithin(arrow.left / width, 0.25, 0.01);
    expectWithin(arrow.top / height, 0.25, 0.01);
    expect(
      fs.readFileSync(await locateOriginal(device)).equals(originalBytes),
    ).toBe(true);
  },
);

test('a circle drawn on a small canvas is saved to scale at the full size of the photo', async () => {
  const size = { width: 2048, height: 1536 };
  const device = await createPhotoDevice(size);
  // A plain colour compresses far better than a photo does.
  const noise = { type: 'gaussian', mean: 128, sigma: 8 };
  const original = await sharp({ create: { ...size, channels: 3, noise } })
    .jpeg({ quality: 80 })
    .toFile(await locateOriginal(device));
  const page = await openMarkup(device);

  await page.draw('circle', [
    [90, 45],
    [270, 225],
  ]);
  await page.save();

  const markedFile = await locateMarkedFile(device);
  const circle = await findMarks(markedFile);
  expect(await readImageMetadata(markedFile)).toMatchObject({
    format: 'jpeg',
    ...size,
  });
  expectWithin(circle.centerX, 1024, 3);
  expectWithin(circle.width, 1024 + 20, 4);
  expect(fs.statSync(markedFile).size).toBeLessThan(original.size * 2);
});

test('a tap while zoomed in lands on the image point under the finger', async () => {
  const page = await openMarkup();
  await page.pinch(
    [
      [160, 135],
      [200, 135],
    ],
    [
      [140, 135],
      [220, 135],
    ],
  );

  await page.draw('pen', [[280, 35]]);
  await page.save();

  const dot = await findMarks(await locateMarkedFile(page.device));
  expectWithin(dot.centerX, 460, 2);
  expectWithin(dot.centerY, 170, 2);
});

test('a pinch leaves no stroke', async () => {
  const page = await openMarkup();

  await page.pinch(
    [
      [160, 135],
      [200, 135],
    ],
    [
      [100, 135],
      [260, 135],
    ],
  );

  expect(await page.findControl('Undo')).toBeDisabled();
});

test('a tap beside the photo leaves no stroke', async () => {
  const page = await openMarkup();
  await page.resizeCanvas({ width: 360, height: 600 });

  await page.draw('pen', [[100, 20]]);

  expect(await page.findControl('Undo')).toBeDisabled();
});

test('a pointer move renders nothing and runs no statement', async () => {
  const page = await openMarkup();
  await sendTouches(MARKUP_GESTURE_ID, 'Down', [[20, 50]]);
  page.device.statements.length = 0;

  const renderCount = await countRenderedViews(() =>
    moveFinger(MARKUP_GESTURE_ID, [20, 50], [300, 50]),
  );

  expect(renderCount).toBe(0);
  expect(page.device.statements).toEqual([]);
});

test('a stroke is rendered once the finger lifts', async () => {
  const page = await openMarkup();
  await sendTouches(MARKUP_GESTURE_ID, 'Down', [[20, 50]]);

  const renderCount = await countRenderedViews(() =>
    sendTouches(MARKUP_GESTURE_ID, 'Up', [[20, 50]]),
  );

  expect(renderCount).toBeGreaterThan(0);
  expect(await page.findControl('Undo')).toBeEnabled();
});

test('Undo takes back only the last stroke', async () => {
  const page = await openMarkup();
  await page.draw('pen', DIAGONAL);
  await page.chooseColor('blue');
  await page.draw('circle', DIAGONAL);

  await page.pressAction('undo');
  await page.save();

  const markedFile = await locateMarkedFile(page.device);
  expect((await findMarks(markedFile, 'red')).count).toBeGreaterThan(0);
  expect((await findMarks(markedFile, 'blue')).count).toBe(0);
});

test('Clear and Save return the photo to its original', async () => {
  const page = await openMarkup(await createPhotoDevice(MARKED));

  await page.pressAction('clear');
  await page.save();

  expect((await readPhoto(page.device)).markedPath).toBeNull();
});

test('Undo takes back Clear', async () => {
  const page = await openMarkup(await createPhotoDevice(MARKED));
  await page.pressAction('clear');

  await page.pressAction('undo');
  await page.save();

  expect(await readPhoto(page.device)).toMatchObject(MARKED);
});

test('drawing is off while the original is shown', async () => {
  const page = await openMarkup();
  await page.showVersion('original');

  await drawStroke(MARKUP_GESTURE_ID, DIAGONAL);
  await page.showVersion('marked');

  expect(await page.findControl('Undo')).toBeDisabled();
});

test('Close asks before it discards a stroke', async () => {
  const page = await openMarkup();
  await page.draw('pen', DIAGONAL);

  await page.pressAction('close');

  expect(await page.findText('Discard your changes?')).toBeVisible();
});

test('a caption over the limit is refused beside its field', async () => {
  const page = await openMarkup();

  await page.fillCaption('x'.repeat(2001));
  await page.pressAction('save');

  expect(await page.findText(/The limit is 2000/)).toBeVisible();
  expect((await readPhoto(page.device)).caption).toBeNull();
});

test('a failed save says why and keeps the strokes for another try', async () => {
  const page = await openMarkup();
  await page.draw('pen', DIAGONAL);
  page.device.services.fileStore.failNextWrite();

  await page.pressAction('save');
  await page.findText(/not saved yet.*storage is full/);
  await page.save();

  expect(
    (await findMarks(await locateMarkedFile(page.device))).count,
  ).toBeGreaterThan(0);
});

test('deleting the photo removes its row and both files', async () => {
  const page = await openMarkup(await createPhotoDevice(MARKED));

  await page.deletePhoto();

  expect(await readPhoto(page.device)).toBeUndefined();
  expect(listMediaFiles(page.device)).toEqual([]);
});

test.each([
  ['missing', file => fs.rmSync(file), 'This image is missing'],
  [
    'undecodable',
    file => fs.writeFileSync(file, 'not a JPEG'),
    'This image cannot be opened',
  ],
])(
  'a photo whose file is %s says so and still takes a caption',
  async (_state, damageFile, expectedTitle) => {
    const device = await createPhotoDevice();
    damageFile(await locateOriginal(device));
    await launchAtRoute(device, 'PhotoMarkup', { photoId: 'photo' });
    const page = new MarkupPage(device);
    await page.findText(expectedTitle);

    await page.fillCaption('Retake this');
    await page.save();

    expect((await readPhoto(device)).caption).toBe('Retake this');
  },
);

test('the original can be marked again when the marked file is missing', async () => {
  const device = await createPhotoDevice(MARKED);
  fs.rmSync(await locateMarkedFile(device));
  const page = await openMarkup(device);
  await page.findText(/marked image is missing/);

  await page.draw('pen', DIAGONAL);
  await page.save();

  expect(
    (await findMarks(await locateMarkedFile(device))).count,
  ).toBeGreaterThan(0);
});

test('Clear keeps the marked image when it is the only copy of the photo', async () => {
  const device = await createPhotoDevice(MARKED);
  fs.rmSync(await locateOriginal(device));
  const page = await openMarkup(device);
  await page.draw('pen', DIAGONAL);

  await page.pressAction('clear');
  await page.save();

  expect(await readPhoto(device)).toMatchObject(MARKED);
});
