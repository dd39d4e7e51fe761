import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { readImageMetadata } from '../../../test/support/images';
import {
  buildAttendance,
  buildPhoto,
  buildVisit,
  locateMediaFile,
} from '../../../test/support/records';
import {
  buildMany,
  printReport,
  printVisitReport,
  seedVisit,
} from '../../../test/support/reports';
import { StorageFullError } from '../../domain/errors';

const MEGABYTE = 1_000_000;

const buildPhotoAndSignature = visit => ({
  photos: [buildPhoto(visit)],
  attendances: [buildAttendance(visit)],
});

const countBytes = images =>
  images.reduce((total, image) => total + image.length, 0);

/** Seeded noise, which compresses worse than any real picture of its size. */
function createNoise(width, height, channels) {
  const pixels = Buffer.alloc(width * height * channels);
  let state = 1;
  for (let index = 0; index < pixels.length; index++) {
    state = (state * 48_271) % 2_147_483_647;
    pixels[index] = state % 256;
  }
  return sharp(pixels, { raw: { width, height, channels } });
}

/** Makes every resized photo weigh one byte a pixel. */
function stubIncompressibleResize({ services: { imageResizer, fileStore } }) {
  imageResizer.resizeImage = async (_sourcePath, { maxSidePx }) => {
    const path = `${fileStore.cacheDirectory}/${randomUUID()}.jpg`;
    fs.writeFileSync(path, Buffer.alloc(maxSidePx ** 2));
    return { path, width: maxSidePx, height: maxSidePx };
  };
}

test('photos and signatures are embedded, a marked photo in its marked version', async () => {
  const { images } = await printVisitReport({
    buildTables: visit => ({
      photos: [
        buildPhoto(visit, { markedPath: 'photos/red.jpg' }),
        buildPhoto(visit),
      ],
      attendances: [buildAttendance(visit)],
    }),
  });

  const { dominant } = await sharp(images[0]).stats();
  expect(images).toHaveLength(3);
  expect(dominant).toEqual({ r: 248, g: 8, b: 8 });
});

test('a photo is scaled to 900 px and keeps its proportions', async () => {
  const { images } = await printVisitReport({
    buildTables: visit => ({
      photos: [buildPhoto(visit, { width: 1536, height: 2048 })],
    }),
  });

  expect(await readImageMetadata(images[0])).toMatchObject({
    width: 675,
    height: 900,
  });
});

test('an oversized signature is reduced and stays transparent', async () => {
  const { device, subject, attendances } = await seedVisit({
    buildTables: visit => ({ attendances: [buildAttendance(visit)] }),
  });
  const path = await locateMediaFile(device, attendances[0].signaturePath);
  await createNoise(600, 300, 4).png().toFile(path);

  const { images } = await printReport(device, subject);

  expect(images[0].length).toBeLessThan(fs.statSync(path).size / 4);
  expect((await sharp(images[0]).stats()).isOpaque).toBe(false);
});

test.each([
  ['missing', path => fs.rmSync(path)],
  ['unreadable', path => fs.writeFileSync(path, 'not an image')],
])('%s images print as labelled boxes', async (_state, damageFile) => {
  const { device, subject, photos, attendances } = await seedVisit({
    buildTables: buildPhotoAndSignature,
  });
  damageFile(await locateMediaFile(device, photos[0].originalPath));
  damageFile(await locateMediaFile(device, attendances[0].signaturePath));

  const { text, images } = await printReport(device, subject);

  expect(images).toEqual([]);
  expect(text).toContain('Photo not available 1');
  expect(text).toContain('Signature image not available Omar Haddad');
});

test('full storage while a photo is resized is an error, not a labelled box', async () => {
  const { device, subject } = await seedVisit({
    buildTables: buildPhotoAndSignature,
  });
  device.services.fileStore.failNextWrite({ pathPattern: /JPEG$/ });

  await expect(printReport(device, subject)).rejects.toThrow(StorageFullError);
});

test('30 photos of 0.6 MB make a report of at most 6 MB and a third of their size', async () => {
  const { device, subject, photos } = await seedVisit({
    buildTables: visit => ({ photos: buildMany(30, () => buildPhoto(visit)) }),
  });
  const photo = await createNoise(330, 248, 3)
    .resize(2048, 1536)
    .jpeg({ quality: 80 })
    .toBuffer();
  for (const { originalPath } of photos) {
    fs.writeFileSync(await locateMediaFile(device, originalPath), photo);
  }

  const { html, images } = await printReport(device, subject);

  expect(photo.length).toBeGreaterThan(0.6 * MEGABYTE);
  expect(images).toHaveLength(30);
  expect(countBytes(images)).toBeLessThan((30 * photo.length) / 3);
  expect(Buffer.byteLength(html)).toBeLessThan(6 * MEGABYTE);
});

test('a visit of 300 incompressible photos holds all of them within 20 MB', async () => {
  const { device, subject } = await seedVisit({
    buildTables: visit => ({ photos: buildMany(300, () => buildPhoto(visit)) }),
  });
  stubIncompressibleResize(device);

  const { images } = await printReport(device, subject);

  expect(images).toHaveLength(300);
  expect(countBytes(images)).toBeLessThan(20 * MEGABYTE);
});

test('a project of 40 visits holds 160 incompressible photos within 20 MB', async () => {
  const { device, project } = await seedVisit({
    buildTables(_visit, owner) {
      const visits = buildMany(40, index =>
        buildVisit(owner, { number: index + 1 }),
      );
      const photos = visits.flatMap(visit =>
        buildMany(4, () => buildPhoto(visit)),
      );
      return { visits, photos };
    },
  });
  stubIncompressibleResize(device);

  const { images } = await printReport(device, { projectId: project.id });

  expect(images).toHaveLength(160);
  expect(countBytes(images)).toBeLessThan(20 * MEGABYTE);
});
