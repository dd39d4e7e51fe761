import type { PhotoImage } from '../../drawing/markup';
import { decodePhoto } from '../../drawing/markup';
import { getMediaDirectory } from '../media/mediaDirectory';
import type { StorageContext } from '../storageContext';

export type { PhotoImage };

/** Reads the file itself, because Skia's `Data.fromURI` never settles on Android when it cannot. The caller disposes of the image. */
export async function loadPhotoImage(
  context: StorageContext,
  mediaPath: string,
): Promise<PhotoImage> {
  const { fileStore } = context.services;
  const path = `${await getMediaDirectory(context)}/${mediaPath}`;
  if ((await fileStore.getByteCount(path)) === null) {
    return { status: 'missing' };
  }
  return decodePhoto(await fileStore.readFile(path, 'base64'));
}
