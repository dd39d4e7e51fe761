import { deletePhotoRow, getPhoto } from '../../repositories/photos';
import { markVisitEdited } from '../../repositories/visits';
import { removeMediaFiles } from '../media/mediaFiles';
import type { StorageContext } from '../storageContext';

export function deletePhoto(
  context: StorageContext,
  photoId: string,
): Promise<void> {
  return removeMediaFiles(context, async transaction => {
    const photo = await getPhoto(transaction, photoId);
    const editedAt = context.services.clock.getNow();
    await deletePhotoRow(transaction, photoId);
    await markVisitEdited(transaction, photo.visitId, editedAt);
    return [photo.originalPath, photo.markedPath].filter(path => path !== null);
  });
}
