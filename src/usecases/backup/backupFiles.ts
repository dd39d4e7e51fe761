import {
  BackupRefusedError,
  StorageShortfallError,
} from '../../domain/backupErrors';
import { MEDIA_SUBDIRECTORIES } from '../../domain/backupFormat';
import { StorageFullError } from '../../domain/errors';
import type { FileStore } from '../../services/fileStore';
import { getParentDirectory } from '../media/mediaDirectory';
import { getStorageShortfall } from '../media/mediaFiles';

export async function assertSpaceFor(
  fileStore: FileStore,
  byteCount: number,
): Promise<void> {
  const shortfallByteCount = await getStorageShortfall(fileStore, byteCount);
  if (shortfallByteCount > 0) {
    throw new StorageShortfallError(shortfallByteCount);
  }
}

/** The size of each file by media path, from one listing per subdirectory. */
export async function listMediaByteCounts(
  fileStore: FileStore,
  mediaDirectory: string,
): Promise<Map<string, number>> {
  const byteCounts = new Map<string, number>();
  for (const subdirectory of MEDIA_SUBDIRECTORIES) {
    const entries = await fileStore.listDirectory(
      `${mediaDirectory}/${subdirectory}`,
    );
    for (const { name, byteCount } of entries) {
      byteCounts.set(`${subdirectory}/${name}`, byteCount);
    }
  }
  return byteCounts;
}

export function sumByteCounts(byteCounts: Iterable<number>): number {
  return [...byteCounts].reduce((total, byteCount) => total + byteCount, 0);
}

/** Deletes an archive with its temporary directory. After a failure, the next launch does. */
export async function discardArchive(
  fileStore: FileStore,
  archivePath: string,
): Promise<void> {
  await fileStore
    .deletePath(getParentDirectory(archivePath))
    .catch(() => undefined);
}

/** The zip library's errors do not tell causes apart, except for full storage. */
export function throwExtractionError(error: unknown): never {
  throw error instanceof StorageFullError
    ? error
    : new BackupRefusedError('damagedArchive', `extraction failed: ${error}`);
}
