import { BackupRefusedError } from '../../domain/backupErrors';
import { MEDIA_SUBDIRECTORIES } from '../../domain/backupFormat';
import type { AppServices } from '../../services/appServices';
import type { FileStore } from '../../services/fileStore';
import { assertSpaceFor } from '../freeStorage';
import { listMediaByteCounts, throwExtractionError } from './backupFiles';
import type { InspectedBackup } from './inspectBackup';

export type ProgressListener = (fraction: number) => void;

/** Renames `photos/` and `signatures/`, so its cost does not depend on the file count. */
export async function moveMedia(
  fileStore: FileStore,
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  const entries = await fileStore.listDirectory(sourceDirectory);
  await fileStore.makeDirectory(targetDirectory);
  for (const name of MEDIA_SUBDIRECTORIES) {
    if (entries.some(entry => entry.isDirectory && entry.name === name)) {
      await fileStore.moveFile(
        `${sourceDirectory}/${name}`,
        `${targetDirectory}/${name}`,
      );
    }
  }
}

/**
 * Leaves exactly the referenced files in `mediaDirectory`, each at its declared
 * size. It extracts the whole archive and deletes the rest, because selecting
 * entries takes quadratic time on the phone.
 */
export async function extractMedia(
  { archiver, fileStore }: AppServices,
  backup: InspectedBackup,
  mediaDirectory: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const outputDirectory = `${mediaDirectory}/archive`;
  await assertSpaceFor(fileStore, backup.requiredByteCount);
  await fileStore.makeDirectory(mediaDirectory);
  await archiver
    .extractArchive(backup.archivePath, outputDirectory, { onProgress })
    .catch(throwExtractionError);
  const backupRoot = `${outputDirectory}/${backup.entryPrefix}`.slice(0, -1);
  await moveMedia(fileStore, backupRoot, mediaDirectory);
  await fileStore.deletePath(outputDirectory);

  const byteCounts = await listMediaByteCounts(fileStore, mediaDirectory);
  for (const [mediaPath, expectedByteCount] of backup.mediaByteCounts) {
    if (byteCounts.get(mediaPath) !== expectedByteCount) {
      throw new BackupRefusedError(
        'damagedArchive',
        `${mediaPath} has ${byteCounts.get(mediaPath)} bytes, expected ${expectedByteCount}`,
      );
    }
  }
  for (const mediaPath of byteCounts.keys()) {
    if (!backup.mediaByteCounts.has(mediaPath)) {
      await fileStore.deletePath(`${mediaDirectory}/${mediaPath}`);
    }
  }
}
