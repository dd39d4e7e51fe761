import { v4 as createUuid } from 'uuid';
import type { RecordSet } from '../../domain/entities';
import {
  getMediaDirectoryName,
  setMediaDirectoryName,
} from '../../repositories/mediaDirectory';
import {
  deletePendingDeletions,
  insertPendingDeletions,
} from '../../repositories/pendingDeletions';
import { replaceRecordSet } from '../../repositories/recordSet';
import type { AppRuntime } from '../../runtime';
import { attemptDrain } from '../media/drainPendingDeletions';
import { resolveMediaPath } from '../media/mediaDirectory';
import { discardTemporaryPath, getRecoveryDirectory } from '../temporaryFiles';
import { waitForPendingWork } from '../waitForPendingWork';
import { discardArchive } from './backupFiles';
import { replaceDamagedDatabase } from './damagedDatabase';
import type { ProgressListener } from './extractMedia';
import { extractMedia, moveMedia } from './extractMedia';
import type { InspectedBackup } from './inspectBackup';

/** Drops what is held in memory for the replaced records. */
async function resetMemoryState(runtime: AppRuntime): Promise<void> {
  const { photos } = runtime.photoQueue.state.getState();
  runtime.autosave.discardDrafts();
  runtime.photoQueue.state.setState({ photos: [] });
  runtime.importCount.setState(count => count + 1);
  for (const { sourcePath } of photos) {
    await discardTemporaryPath(runtime.services.fileStore, sourcePath);
  }
}

/**
 * The new media directory is listed for deletion until the transaction that
 * switches to it, which lists the old one instead. A failure or crash at any
 * step leaves wholly the old data or wholly the new.
 */
async function replaceData(
  runtime: AppRuntime,
  records: RecordSet,
  writeMedia: (mediaDirectory: string) => Promise<void>,
): Promise<void> {
  const { database, services } = runtime;
  const newName = createUuid();
  try {
    await insertPendingDeletions(database, [newName]);
    await writeMedia(resolveMediaPath(services.fileStore, newName));
    await database.runTransaction(async transaction => {
      const oldName = await getMediaDirectoryName(transaction);
      await replaceRecordSet(transaction, records);
      await setMediaDirectoryName(transaction, newName);
      await deletePendingDeletions(transaction, [newName]);
      await insertPendingDeletions(transaction, [oldName]);
    });
    await resetMemoryState(runtime);
  } finally {
    await attemptDrain(runtime);
  }
}

async function runImport(
  runtime: AppRuntime,
  backup: InspectedBackup,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await waitForPendingWork(runtime);
    await runtime.mediaLock.runExclusive(work);
  } finally {
    await discardArchive(runtime.services.fileStore, backup.archivePath);
  }
}

/** Replaces all records and files. Whatever the outcome, the picked copy is deleted. */
export function importBackup(
  runtime: AppRuntime,
  backup: InspectedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  return runImport(runtime, backup, () =>
    replaceData(runtime, backup.records, mediaDirectory =>
      extractMedia(runtime.services, backup, mediaDirectory, onProgress),
    ),
  );
}

/**
 * Imports into a new database. The damaged one is renamed only once the media
 * has been extracted and checked. Its media directory stays, because only the
 * damaged database knows that name.
 */
export function importOverDamagedDatabase(
  runtime: AppRuntime,
  backup: InspectedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileStore } = runtime.services;
  const stagingDirectory = getRecoveryDirectory(fileStore);
  return runImport(runtime, backup, async () => {
    // An interrupted attempt may have left files here.
    await fileStore.deletePath(stagingDirectory);
    try {
      await extractMedia(
        runtime.services,
        backup,
        stagingDirectory,
        onProgress,
      );
      await replaceDamagedDatabase(runtime, () =>
        replaceData(runtime, backup.records, mediaDirectory =>
          moveMedia(fileStore, stagingDirectory, mediaDirectory),
        ),
      );
    } finally {
      await discardTemporaryPath(fileStore, stagingDirectory);
    }
  });
}
