import type { StorageContext } from '../storageContext';
import {
  getParentDirectory,
  resolveMediaPath,
  resolveThumbnailPath,
} from './mediaDirectory';
import { assertFreeStorage } from './mediaFiles';

/** Fills a third of a phone's width at 3x density. */
const THUMBNAIL_OPTIONS = { maxSidePx: 480, quality: 70 };

/**
 * Builds the thumbnail when the cache lacks it. Resolves to null when the photo
 * is missing. `storedPath` starts with the media directory's name.
 */
export async function getThumbnailUri(
  { services: { fileStore, imageResizer }, resizeLock }: StorageContext,
  storedPath: string,
): Promise<string | null> {
  const photoPath = resolveMediaPath(fileStore, storedPath);
  const thumbnailPath = resolveThumbnailPath(fileStore, storedPath);

  async function buildThumbnail(): Promise<string | null> {
    if ((await fileStore.getByteCount(photoPath)) === null) {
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
    }
    return fileStore.getFileUri(thumbnailPath);
  }

  return (
    (await fileStore.getFileUri(thumbnailPath)) ??
    resizeLock.runExclusive(buildThumbnail)
  );
}
