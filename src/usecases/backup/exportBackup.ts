import {
  BACKUP_DATA_FILE_NAME,
  BACKUP_LIMITS,
  BACKUP_MIME_TYPE,
  listReferencedPaths,
  serializeBackup,
} from '../../domain/backupFormat';
import { formatSiteTime } from '../../i18n/formatDate';
import { listPendingPhotos } from '../../repositories/pendingPhotos';
import { readRecordSet } from '../../repositories/recordSet';
import { updateSettings } from '../../repositories/settings';
import type { AppRuntime } from '../../runtime';
import type { Clock } from '../../services/clock';
import { assertSpaceFor } from '../freeStorage';
import { drainPendingDeletions } from '../media/drainPendingDeletions';
import { getMediaDirectory } from '../media/mediaDirectory';
import type { StorageContext } from '../storageContext';
import { createTemporaryDirectory } from '../temporaryFiles';
import { waitForPendingWork } from '../waitForPendingWork';
import {
  discardArchive,
  listMediaByteCounts,
  sumByteCounts,
} from './backupFiles';

export type ExportDestination = 'save' | 'share';

/** An archive in a temporary directory, waiting for `deliverBackup`. */
export interface ExportedBackup {
  archivePath: string;
  exportedAt: string;
  missingFileCount: number;
  /** Typed text or a queued photo could not be stored, so the backup lacks it. */
  hasUnsavedWork: boolean;
  /** The export is still the user's only copy, so it is written and the user is told. */
  exceedsImportLimits: boolean;
}

function createArchiveName(clock: Clock, at: Date): string {
  const time = { at, utcOffsetMinutes: clock.getUtcOffsetMinutes(at) };
  return `jawla-backup-${formatSiteTime(time, 'fileName', 'en')}.zip`;
}

async function writeArchive(context: StorageContext) {
  const { fileStore, archiver, clock } = context.services;
  // The media directory is archived whole, so a failed drain must fail the export.
  await drainPendingDeletions(context);
  const now = clock.getNow();
  const exportedAt = now.toISOString();
  const records = await context.database.runTransaction(readRecordSet);
  const mediaDirectory = await getMediaDirectory(context);
  const byteCounts = await listMediaByteCounts(fileStore, mediaDirectory);
  const missingFiles = listReferencedPaths(records).filter(
    mediaPath => !byteCounts.get(mediaPath),
  );
  const json = serializeBackup({ exportedAt, records, missingFiles });
  // An Arabic character takes two bytes in UTF-8.
  await assertSpaceFor(
    fileStore,
    sumByteCounts(byteCounts.values()) + json.length * 2,
  );

  const directory = await createTemporaryDirectory(fileStore);
  const dataPath = `${directory}/${BACKUP_DATA_FILE_NAME}`;
  const archivePath = `${directory}/${createArchiveName(clock, now)}`;
  try {
    await fileStore.writeFile(dataPath, json, 'utf8');
    const dataByteCount = (await fileStore.getByteCount(dataPath)) ?? 0;
    // It does not exist until the first photo or signature.
    await fileStore.makeDirectory(mediaDirectory);
    await archiver.createArchive([dataPath, mediaDirectory], archivePath);
    await fileStore.deletePath(dataPath);
    return {
      archivePath,
      exportedAt,
      missingFileCount: missingFiles.length,
      exceedsImportLimits:
        dataByteCount > BACKUP_LIMITS.dataByteCount ||
        byteCounts.size >= BACKUP_LIMITS.entryCount,
    };
  } catch (error) {
    await discardArchive(fileStore, archivePath);
    throw error;
  }
}

/** Archives every record and file. Rejects with StorageShortfallError when the archive would not fit. */
export async function createBackup(
  runtime: AppRuntime,
): Promise<ExportedBackup> {
  const isTextStored = await waitForPendingWork(runtime);
  // The rows, not the queue, which still lists a failed photo whose visit was deleted.
  const pendingPhotos = await listPendingPhotos(runtime.database);
  const hasUnsavedWork = !isTextStored || pendingPhotos.length > 0;
  const archive = await runtime.mediaLock.runExclusive(() =>
    writeArchive(runtime),
  );
  return { ...archive, hasUnsavedWork };
}

/** Opens the system's save dialog or share sheet. `lastBackupAt` moves only when the file left the app. */
export async function deliverBackup(
  { services, database }: StorageContext,
  { archivePath, exportedAt }: ExportedBackup,
  destination: ExportDestination,
): Promise<'saved' | 'shared' | 'cancelled'> {
  const file = { path: archivePath, mimeType: BACKUP_MIME_TYPE };
  const delivery =
    destination === 'save'
      ? services.documentPicker.saveFile(file)
      : services.sharer.shareFile(file);
  const result = await delivery.catch(async (error: unknown) => {
    await discardArchive(services.fileStore, archivePath);
    throw error;
  });
  // The receiving app reads a shared file later.
  if (result !== 'shared') {
    await discardArchive(services.fileStore, archivePath);
  }
  if (result !== 'cancelled') {
    // The user has the backup, so a failure here must not be reported as a failed export.
    await updateSettings(database, { lastBackupAt: exportedAt }).catch(
      () => undefined,
    );
  }
  return result;
}
