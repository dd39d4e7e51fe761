import { StorageFullError, UnreadablePhotoError } from '../../domain/errors';
import type { ResizedImage, ResizeOptions } from '../../services/imageResizer';
import { assertFreeStorage } from '../freeStorage';
import type { StorageContext } from '../storageContext';

/** Writes a resized copy to the cache. Rejects with StorageFullError or UnreadablePhotoError. */
export async function resizePhoto(
  { services, resizeLock }: StorageContext,
  sourcePath: string,
  options: ResizeOptions,
): Promise<ResizedImage> {
  // Otherwise a full disk could pass for an unreadable image.
  await assertFreeStorage(services.fileStore);
  try {
    return await resizeLock.runExclusive(() =>
      services.imageResizer.resizeImage(sourcePath, options),
    );
  } catch (cause) {
    throw cause instanceof StorageFullError
      ? cause
      : new UnreadablePhotoError(`${sourcePath} could not be resized`, {
          cause,
        });
  }
}
