import { requireRecord } from '../../domain/errors';
import { STORED_PHOTO_OPTIONS } from '../../domain/limits';
import type { PickedPhoto } from '../../domain/pendingPhoto';
import {
  deletePendingPhoto,
  findPendingPhoto,
} from '../../repositories/pendingPhotos';
import { insertPhotos } from '../../repositories/photos';
import { getVisit, markVisitEdited } from '../../repositories/visits';
import { addMediaFile } from '../media/mediaFiles';
import { resizePhoto } from '../media/resizePhoto';
import type { StorageContext } from '../storageContext';
import { discardTemporaryPath } from '../temporaryFiles';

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
  const { fileStore } = context.services;
  const { path, width, height } = await resizePhoto(
    context,
    sourcePath,
    STORED_PHOTO_OPTIONS,
  );
  try {
    await addMediaFile(context, {
      kind: 'photos',
      writeFile: targetPath => fileStore.moveFile(path, targetPath),
      async writeRows(transaction, originalPath) {
        // The visit or the checklist item may have been deleted while the photo waited.
        const pendingPhoto = requireRecord(
          await findPendingPhoto(transaction, id),
          'pendingPhoto',
          id,
        );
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
    await discardTemporaryPath(fileStore, path);
  }
  await discardTemporaryPath(fileStore, sourcePath);
}
