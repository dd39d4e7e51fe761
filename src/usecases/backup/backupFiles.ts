import { BackupRefusedError } from '../../domain/backupErrors';
import { MEDIA_SUBDIRECTORIES } from '../../domain/backupFormat';
import { StorageFullError } from '../../domain/errors';
import type { FileStore } from '../../services/fileStore';
import { getParentDirectory } from '../media/mediaDirectory';
import { discardTemporaryPath } from '../temporaryFiles';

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

/** Deletes an archive with its temporary directory. */
export function discardArchive(
  fileStore: FileStore,
  archivePath: string,
): Promise<void> {
  return discardTemporaryPath(fileStore, getParentDirectory(archivePath));
}

/** The zip library's errors do not tell causes apart, except for full storage. */
export function throwExtractionError(error: unknown): never {
  throw error instanceof StorageFullError
    ? error
    : new BackupRefusedError('damagedArchive', `extraction failed: ${error}`);
}
