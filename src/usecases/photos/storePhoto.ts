import {
  RecordNotFoundError,
  StorageFullError,
  UnreadablePhotoError,
} from '../../domain/errors';
import type { PickedPhoto } from '../../domain/pendingPhoto';
import {
  deletePendingPhoto,
  findPendingPhoto,
} from '../../repositories/pendingPhotos';
import { insertPhotos } from '../../repositories/photos';
import { getVisit, markVisitEdited } from '../../repositories/visits';
import type { ResizedImage } from '../../services/imageResizer';
import { addMediaFile, assertFreeStorage } from '../media/mediaFiles';
import type { StorageContext } from '../storageContext';

export const STORED_PHOTO_OPTIONS = { maxSidePx: 2048, quality: 80 };

async function resizeSource(
  { services, resizeLock }: StorageContext,
  sourcePath: string,
): Promise<ResizedImage> {
  await assertFreeStorage(services.fileStore);
  try {
    return await resizeLock.runExclusive(() =>
      services.imageResizer.resizeImage(sourcePath, STORED_PHOTO_OPTIONS),
    );
  } catch (error) {
    throw error instanceof StorageFullError
      ? error
      : new UnreadablePhotoError(`${sourcePath} could not be resized`, {
          cause: error,
        });
  }
}

/** For files in the cache, which the system also clears: a failure to delete one is harmless. */
export async function discardTemporaryFile(
  { services }: StorageContext,
  path: string,
): Promise<void> {
  await services.fileStore.deletePath(path).catch(() => undefined);
}

/**
 * Turns a pending photo into a stored one. The source file outlives every
 * failure, so the photo can be tried again. The visit counts as edited at
 * `editedAt`, so a save that ends after a signature is not a later edit.
 */
export async function storePhoto(
  context: StorageContext,
  { id, sourcePath, createdAt }: PickedPhoto,
  editedAt: Date,
): Promise<void> {
  const { path, width, height } = await resizeSource(context, sourcePath);
  try {
    await addMediaFile(context, {
      kind: 'photos',
      writeFile: targetPath =>
        context.services.fileStore.moveFile(path, targetPath),
      async writeRows(transaction, originalPath) {
        // The visit or the checklist item may have been deleted while the photo waited.
        const pendingPhoto = await findPendingPhoto(transaction, id);
        if (!pendingPhoto) {
          throw new RecordNotFoundError('pendingPhoto', id);
        }
        const visit = await getVisit(transaction, pendingPhoto.visitId);
        await insertPhotos(transaction, [
          {
            id,
            visitId: visit.id,
            projectId: visit.projectId,
            checklistItemId: pendingPhoto.checklistItemId,
            originalPath,
            markedPath: null,
            caption: null,
            takenAt: createdAt,
            width,
            height,
          },
        ]);
        await deletePendingPhoto(transaction, id);
        if (editedAt.toISOString() > visit.updatedAt) {
          await markVisitEdited(transaction, visit.id, editedAt);
        }
        return [];
      },
    });
  } finally {
    await discardTemporaryFile(context, path);
  }
  await discardTemporaryFile(context, sourcePath);
}
