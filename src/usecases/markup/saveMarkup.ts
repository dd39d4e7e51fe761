import type { SqlExecutor } from '../../database/executor';
import { UnreadablePhotoError } from '../../domain/errors';
import { getDisplayPath } from '../../domain/visitRules';
import { encodeMarkedPhoto } from '../../drawing/markup';
import type { Markup } from '../../domain/strokes';
import { getPhoto, updatePhoto } from '../../repositories/photos';
import { markVisitEdited } from '../../repositories/visits';
import { addMediaFile, removeMediaFiles } from '../media/mediaFiles';
import type { StorageContext } from '../storageContext';
import { loadPhotoImage } from './loadPhotoImage';

interface MarkupChanges extends Markup {
  photoId: string;
  caption: string | null;
}

async function renderMarkedPhoto(
  context: StorageContext,
  { photoId, isCleared, strokes }: MarkupChanges,
): Promise<string> {
  const photo = await getPhoto(context.database, photoId);
  const basePath = isCleared ? photo.originalPath : getDisplayPath(photo);
  const base = await loadPhotoImage(context, basePath);
  if (base.status !== 'ready') {
    throw new UnreadablePhotoError(`${basePath} is ${base.status}`);
  }
  try {
    return encodeMarkedPhoto(base.image, strokes);
  } finally {
    base.image.dispose();
  }
}

/** Stores the caption, and a new marked image when there are strokes. The original is only read. */
export async function saveMarkup(
  context: StorageContext,
  changes: MarkupChanges,
): Promise<void> {
  const { photoId, caption, isCleared, strokes } = changes;
  const { clock, fileStore } = context.services;

  async function writeRows(transaction: SqlExecutor, newPath?: string) {
    const photo = await getPhoto(transaction, photoId);
    const previousPath = photo.markedPath;
    const markedPath = newPath ?? (isCleared ? null : previousPath);
    if (markedPath !== previousPath || caption !== photo.caption) {
      await updatePhoto(transaction, photoId, { markedPath, caption });
      await markVisitEdited(transaction, photo.visitId, clock.getNow());
    }
    return previousPath && previousPath !== markedPath ? [previousPath] : [];
  }

  if (strokes.length === 0) {
    return removeMediaFiles(context, writeRows);
  }
  const jpeg = await renderMarkedPhoto(context, changes);
  return addMediaFile(context, {
    kind: 'photos',
    writeFile: path => fileStore.writeFile(path, jpeg, 'base64'),
    writeRows,
  });
}
