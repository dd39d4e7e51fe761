import { assertFreeStorage } from '../freeStorage';
import type { StorageContext } from '../storageContext';
import {
  getParentDirectory,
  resolveMediaPath,
  resolveThumbnailPath,
} from './mediaDirectory';

/** Fills a third of a phone's width at 3x density. */
const THUMBNAIL_OPTIONS = { maxSidePx: 480, quality: 70 };
/** Below the lock's default of 0, so a new photo does not wait for a grid of thumbnails. */
const THUMBNAIL_PRIORITY = -1;

/**
 * Builds the thumbnail when the cache lacks it. Resolves to null when the photo
 * is missing. `storedPath` starts with the media directory's name. A build whose
 * `signal` is aborted before its turn is skipped, and also resolves to null.
 */
export async function getThumbnailUri(
  { services: { fileStore, imageResizer }, resizeLock }: StorageContext,
  storedPath: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const photoPath = resolveMediaPath(fileStore, storedPath);
  const thumbnailPath = resolveThumbnailPath(fileStore, storedPath);

  async function buildThumbnail(): Promise<string | null> {
    if (signal?.aborted || (await fileStore.getByteCount(photoPath)) === null) {
      return null;
    }
    // An earlier holder of the lock may have built it.
    if ((await fileStore.getByteCount(thumbnailPath)) === null) {
      await assertFreeStorage(fileStore);
      await fileStore.makeDirectory(getParentDirectory(thumbnailPath));
      const { path } = await imageResizer.resizeImage(
        photoPath,
        THUMBNAIL_OPTIONS,
      );
      await fileStore.moveFile(path, thumbnailPath);
      // A photo deleted during the resize must not live on as its thumbnail.
      if ((await fileStore.getByteCount(photoPath)) === null) {
        await fileStore.deletePath(thumbnailPath);
      }
    }
    return fileStore.getFileUri(thumbnailPath);
  }

  return (
    (await fileStore.getFileUri(thumbnailPath)) ??
    resizeLock.runExclusive(buildThumbnail, THUMBNAIL_PRIORITY)
  );
}
