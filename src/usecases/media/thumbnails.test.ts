import { buildPhoto } from '../../../test/support/records';
import { createDeviceWithVisit, visit } from '../../../test/support/visit';
import { getMediaDirectoryName } from '../../repositories/mediaDirectory';
import { getThumbnailUri } from './thumbnails';

async function createDeviceWithPhoto() {
  const photo = buildPhoto(visit);
  const device = await createDeviceWithVisit({ photos: [photo] });
  const directoryName = await getMediaDirectoryName(device.runtime.database);
  return {
    runtime: device.runtime,
    storedPath: `${directoryName}/${photo.originalPath}`,
    resizeImage: jest.spyOn(device.services.imageResizer, 'resizeImage'),
  };
}

test('a thumbnail that two images ask for is built once', async () => {
  const { runtime, storedPath, resizeImage } = await createDeviceWithPhoto();

  await Promise.all([
    getThumbnailUri(runtime, storedPath),
    getThumbnailUri(runtime, storedPath),
  ]);

  expect(resizeImage).toHaveBeenCalledTimes(1);
});

test('a thumbnail is not built when its signal aborts before its turn', async () => {
  const { runtime, storedPath, resizeImage } = await createDeviceWithPhoto();
  const controller = new AbortController();

  const uri = getThumbnailUri(runtime, storedPath, controller.signal);
  controller.abort();

  await uri;
  expect(resizeImage).not.toHaveBeenCalled();
});
