import { getMediaDirectoryName } from '../../repositories/mediaDirectory';
import type { FileStore } from '../../services/fileStore';
import type { StorageContext } from '../storageContext';

/** `storedPath` starts with a media directory's name. */
export function resolveMediaPath(
  fileStore: FileStore,
  storedPath: string,
): string {
  return `${fileStore.documentDirectory}/media/${storedPath}`;
}

export function getThumbnailRoot(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/thumbnails`;
}

/** Thumbnails mirror the media tree in the cache directory. */
export function resolveThumbnailPath(
  fileStore: FileStore,
  storedPath: string,
): string {
  return `${getThumbnailRoot(fileStore)}/${storedPath}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** The absolute path to which the media paths in rows are relative. */
export async function getMediaDirectory({
  services,
  database,
}: StorageContext): Promise<string> {
  return resolveMediaPath(
    services.fileStore,
    await getMediaDirectoryName(database),
  );
}
