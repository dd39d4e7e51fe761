import { createJpeg, createPng, readImageMetadata } from '../support/images';
import {
  IMPLEMENTATIONS,
  readBytes,
  STORAGE_FULL_ERROR,
  writeCacheFile,
} from './implementations';

const OPTIONS = { maxSidePx: 100, quality: 80 };

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  let services;
  let device;

  async function resizeImage(image) {
    const sourcePath = await writeCacheFile(services, 'source #1.jpg', image);
    const result = await services.imageResizer.resizeImage(sourcePath, OPTIONS);
    return {
      ...result,
      metadata: await readImageMetadata(await readBytes(services, result.path)),
    };
  }

  beforeEach(async () => {
    ({ services, device } = await startServices());
  });

  test('the long side shrinks to the limit and the proportions stay', async () => {
    const size = { width: 100, height: 75 };

    expect(
      await resizeImage(await createJpeg({ width: 400, height: 300 })),
    ).toMatchObject({ ...size, metadata: size });
  });

  test('a small image is not enlarged', async () => {
    expect(
      await resizeImage(await createJpeg({ width: 40, height: 30 })),
    ).toMatchObject({ width: 40, height: 30 });
  });

  test('the EXIF orientation is applied to the pixels and dropped', async () => {
    const { metadata } = await resizeImage(
      await createJpeg({ width: 400, height: 300, orientation: 6 }),
    );

    expect(metadata).toMatchObject({ width: 75, height: 100 });
    expect(metadata.exif).toBeUndefined();
  });

  test('a PNG becomes a JPEG in the cache directory', async () => {
    const { path, metadata } = await resizeImage(await createPng());

    expect(metadata.format).toBe('jpeg');
    expect(path.startsWith(`${services.fileStore.cacheDirectory}/`)).toBe(true);
  });

  test('a file that is not an image rejects with an ordinary error', async () => {
    await expect(resizeImage('not an image')).rejects.toMatchObject({
      name: 'Error',
    });
  });

  test('a full disk rejects with StorageFullError', async () => {
    const sourcePath = await writeCacheFile(
      services,
      'source.jpg',
      await createJpeg(),
    );
    device.fileStore.freeByteCount = 0;

    await expect(
      services.imageResizer.resizeImage(sourcePath, OPTIONS),
    ).rejects.toMatchObject(STORAGE_FULL_ERROR);
  });
});
