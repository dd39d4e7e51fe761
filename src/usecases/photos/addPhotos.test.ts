import { listMediaFiles } from '../../../test/support/device';
import { createJpeg, readImageMetadata } from '../../../test/support/images';
import {
  buildPhoto,
  locateMediaFile,
  readRecords,
} from '../../../test/support/records';
import { createDeviceWithVisit, visit } from '../../../test/support/visit';
import {
  StorageFullError,
  UnreadablePhotoError,
  VisitLimitError,
} from '../../domain/errors';
import { VISIT_LIMITS } from '../../domain/limits';
import { deleteVisit } from '../visits/deleteVisit';
import { pickPhotos, takePhoto } from './addPhotos';
import { resumePhotos } from './resumePhotos';

const target = { visitId: visit.id, checklistItemId: null };

async function readStoredPhotos(device) {
  await device.runtime.photoQueue.waitUntilIdle();
  return (await readRecords(device)).photos;
}

const listQueuedPhotos = device =>
  device.runtime.photoQueue.state.getState().photos;

function pickImages(device, images) {
  device.services.photoPicker.outcome = images;
  return pickPhotos(device.runtime, target);
}

describe('a stored photo', () => {
  test('is upright, with 2048 px on its long side', async () => {
    const device = await createDeviceWithVisit();
    const image = await createJpeg({
      width: 4000,
      height: 3000,
      orientation: 6,
    });

    await pickImages(device, [image]);

    const [photo] = await readStoredPhotos(device);
    const filePath = await locateMediaFile(device, photo.originalPath);
    const expectedSize = { width: 1536, height: 2048 };
    expect(photo).toMatchObject(expectedSize);
    expect(await readImageMetadata(filePath)).toMatchObject(expectedSize);
  });

  test('records the time at which it was added', async () => {
    const device = await createDeviceWithVisit();

    await pickImages(device, [await createJpeg()]);

    const [photo] = await readStoredPhotos(device);
    expect(photo.takenAt).toBe(device.services.clock.getNow().toISOString());
  });

  test("leaves no copy among the picker's files", async () => {
    const device = await createDeviceWithVisit();

    await pickImages(device, [await createJpeg()]);

    await readStoredPhotos(device);
    expect(await device.services.photoPicker.listTemporaryFiles()).toEqual([]);
  });
});

describe('failures', () => {
  async function fillStorageAtThirdPhoto() {
    const device = await createDeviceWithVisit();
    device.services.fileStore.failNextWrite({
      pathPattern: /\/photos\//,
      skipCount: 2,
    });
    await pickImages(device, Array(5).fill(await createJpeg()));
    await device.runtime.photoQueue.waitUntilIdle();
    return device;
  }

  test('full storage at the third of 5 photos keeps 2 and fails 3', async () => {
    const device = await fillStorageAtThirdPhoto();

    expect(await readStoredPhotos(device)).toHaveLength(2);
    expect(listMediaFiles(device)).toHaveLength(2);
    expect(listQueuedPhotos(device).map(photo => photo.error)).toEqual(
      Array(3).fill(expect.any(StorageFullError)),
    );
  });

  test('failed photos are stored by a retry', async () => {
    const device = await fillStorageAtThirdPhoto();

    device.runtime.photoQueue.enqueue(listQueuedPhotos(device));

    expect(await readStoredPhotos(device)).toHaveLength(5);
  });

  test('failed photos are stored by the next launch', async () => {
    const device = await fillStorageAtThirdPhoto();

    await device.relaunch();
    await resumePhotos(device.runtime);

    expect(await readStoredPhotos(device)).toHaveLength(5);
  });

  test('an unreadable file does not stop the photos after it', async () => {
    const device = await createDeviceWithVisit();

    await pickImages(device, [Buffer.from('not an image'), await createJpeg()]);

    expect(await readStoredPhotos(device)).toHaveLength(1);
    expect(listQueuedPhotos(device)).toMatchObject([
      { status: 'failed', error: expect.any(UnreadablePhotoError) },
    ]);
  });

  test('deleting a visit drops its queued photos', async () => {
    const device = await createDeviceWithVisit();
    await pickImages(device, Array(3).fill(await createJpeg()));

    await deleteVisit(device.runtime, visit.id);

    await device.runtime.photoQueue.waitUntilIdle();
    expect(listQueuedPhotos(device)).toEqual([]);
    expect(listMediaFiles(device)).toEqual([]);
  });
});

describe('the limit of a visit', () => {
  const createDeviceWithPhotos = length =>
    createDeviceWithVisit({
      photos: Array.from({ length }, () => buildPhoto(visit)),
    });

  test('a pick past the limit reports the photos left out', async () => {
    const device = await createDeviceWithPhotos(VISIT_LIMITS.photos - 1);

    const result = await pickImages(device, Array(3).fill(await createJpeg()));

    expect(result).toMatchObject({ status: 'queued', skippedCount: 2 });
    expect(await readStoredPhotos(device)).toHaveLength(VISIT_LIMITS.photos);
  });

  test('the camera does not open for a full visit', async () => {
    const device = await createDeviceWithPhotos(VISIT_LIMITS.photos);

    await expect(takePhoto(device.runtime, target)).rejects.toThrow(
      VisitLimitError,
    );
    expect(device.services.photoPicker.calls).toEqual([]);
  });
});

describe('process death behind the camera', () => {
  async function killBehindCamera(device) {
    await new Promise(resolve => {
      device.services.photoPicker.takePhoto = () => new Promise(resolve);
      takePhoto(device.runtime, target);
    });
    await device.relaunch();
  }

  test('the captured photo is recovered into its visit', async () => {
    const device = await createDeviceWithVisit();
    await killBehindCamera(device);
    device.services.photoPicker.leaveCapture(await createJpeg());

    const capture = await resumePhotos(device.runtime);

    expect(capture).toEqual({ visitId: visit.id, isPhotoLost: false });
    expect(await readStoredPhotos(device)).toHaveLength(1);
  });

  test('a file from before the camera opened is not taken for the photo', async () => {
    const device = await createDeviceWithVisit();
    device.services.photoPicker.leaveCapture(await createJpeg());
    device.services.clock.advanceMs(5_000);
    await killBehindCamera(device);

    const capture = await resumePhotos(device.runtime);

    expect(capture).toEqual({ visitId: visit.id, isPhotoLost: true });
  });

  test('a cancelled camera leaves nothing to recover', async () => {
    const device = await createDeviceWithVisit();
    await takePhoto(device.runtime, target);
    await device.relaunch();

    expect(await resumePhotos(device.runtime)).toBeNull();
  });
});
