import {
  BackupRefusedError,
  IncompleteBackupError,
} from '../../domain/backupErrors';
import type { BackupContent } from '../../domain/backupFormat';
import {
  BACKUP_DATA_FILE_NAME,
  BACKUP_LIMITS,
  listReferencedPaths,
} from '../../domain/backupFormat';
import type { AppServices } from '../../services/appServices';
import type { ArchiveEntry } from '../../services/archiver';
import { assertSpaceFor } from '../freeStorage';
import { getParentDirectory } from '../media/mediaDirectory';
import type { StorageContext } from '../storageContext';
import { createTemporaryDirectory } from '../temporaryFiles';
import {
  discardArchive,
  sumByteCounts,
  throwExtractionError,
} from './backupFiles';
import { parseBackupData } from './parseBackupData';

/** "PK\x03", the start of a zip's first entry, in base64. */
const ZIP_SIGNATURE = { byteCount: 3, base64: 'UEsD' };
const ENCLOSED_DATA_PATTERN = /^(?!__MACOSX\/)[^/]+\/data\.json$/;

/** A valid backup whose media is still in its archive. */
export interface InspectedBackup extends BackupContent {
  archivePath: string;
  /** '' or the enclosing directory, such as 'backup/'. */
  entryPrefix: string;
  /** The declared size of each referenced file that the archive holds, by media path. */
  mediaByteCounts: Map<string, number>;
  requiredByteCount: number;
}

/** Copies the file that the user chooses into a temporary directory. Resolves to null on cancellation. */
export async function pickBackupFile({
  services: { fileStore, documentPicker },
}: StorageContext): Promise<string | null> {
  const archivePath = `${await createTemporaryDirectory(fileStore)}/backup.zip`;
  const result = await documentPicker
    .pickFile(archivePath)
    .catch(async (error: unknown) => {
      await discardArchive(fileStore, archivePath);
      throw error;
    });
  if (result === 'picked') {
    return archivePath;
  }
  await discardArchive(fileStore, archivePath);
  if (result === 'unreadable') {
    throw new BackupRefusedError('unreadableFile', 'pickFile copied no data');
  }
  return null;
}

async function listEntries(
  { archiver, fileStore }: AppServices,
  archivePath: string,
): Promise<ArchiveEntry[]> {
  try {
    return await archiver.listEntries(archivePath);
  } catch (error) {
    // A truncated zip has lost its entry list, but still starts as a zip.
    const start = await fileStore.readFileStart(
      archivePath,
      ZIP_SIGNATURE.byteCount,
    );
    throw new BackupRefusedError(
      start === ZIP_SIGNATURE.base64 ? 'damagedArchive' : 'notZip',
      `listEntries failed: ${error}`,
    );
  }
}

function findDataEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const rootEntry = entries.find(({ name }) => name === BACKUP_DATA_FILE_NAME);
  const candidates = rootEntry
    ? [rootEntry]
    : entries.filter(({ name }) => ENCLOSED_DATA_PATTERN.test(name));
  const [dataEntry] = candidates;
  if (!dataEntry || candidates.length > 1) {
    throw new BackupRefusedError(
      'notBackup',
      `archive has ${candidates.length} data.json entries, expected 1`,
    );
  }
  return dataEntry;
}

function assertWithinLimits(entryCount: number, dataByteCount: number): void {
  if (entryCount > BACKUP_LIMITS.entryCount) {
    throw new BackupRefusedError(
      'tooManyEntries',
      `entryCount ${entryCount} exceeds ${BACKUP_LIMITS.entryCount}`,
    );
  }
  if (dataByteCount > BACKUP_LIMITS.dataByteCount) {
    throw new BackupRefusedError(
      'dataTooLarge',
      `dataByteCount ${dataByteCount} exceeds ${BACKUP_LIMITS.dataByteCount}`,
    );
  }
}

async function readDataEntry(
  { archiver, fileStore }: AppServices,
  archivePath: string,
  { name, byteCount }: ArchiveEntry,
): Promise<unknown> {
  const outputDirectory = `${getParentDirectory(archivePath)}/data`;
  const dataPath = `${outputDirectory}/${name}`;
  await archiver
    .extractArchive(archivePath, outputDirectory, { entryNames: [name] })
    .catch(throwExtractionError);
  const extractedByteCount = await fileStore.getByteCount(dataPath);
  if (extractedByteCount !== byteCount) {
    throw new BackupRefusedError(
      'damagedArchive',
      `${name} has ${extractedByteCount} bytes, expected ${byteCount}`,
    );
  }
  try {
    const text = await fileStore.readFile(dataPath, 'utf8');
    // Some editors add a byte order mark on saving.
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new BackupRefusedError(
      'invalidRecords',
      `${name} is not UTF-8 JSON: ${error}`,
    );
  } finally {
    await fileStore.deletePath(outputDirectory);
  }
}

/** An empty file counts as absent. */
function matchMediaEntries(
  content: BackupContent,
  entries: readonly ArchiveEntry[],
  entryPrefix: string,
) {
  const entryByteCounts = new Map(
    entries.map(({ name, byteCount }) => [name, byteCount]),
  );
  const mediaByteCounts = new Map<string, number>();
  const absentPaths: string[] = [];
  for (const mediaPath of listReferencedPaths(content.records)) {
    const byteCount = entryByteCounts.get(entryPrefix + mediaPath);
    if (byteCount) {
      mediaByteCounts.set(mediaPath, byteCount);
    } else {
      absentPaths.push(mediaPath);
    }
  }
  const declaredPaths = new Set(content.missingFiles);
  const undeclaredPaths = absentPaths.filter(path => !declaredPaths.has(path));
  if (undeclaredPaths.length > 0) {
    throw new IncompleteBackupError(undeclaredPaths);
  }
  return { mediaByteCounts, missingFiles: absentPaths };
}

async function readBackup(
  services: AppServices,
  archivePath: string,
): Promise<InspectedBackup> {
  const entries = await listEntries(services, archivePath);
  const dataEntry = findDataEntry(entries);
  assertWithinLimits(entries.length, dataEntry.byteCount);
  // The rows are written twice: to the write-ahead log, then to the database file.
  const requiredByteCount =
    sumByteCounts(entries.map(entry => entry.byteCount)) +
    dataEntry.byteCount * 2;
  await assertSpaceFor(services.fileStore, requiredByteCount);

  const content = await parseBackupData(
    await readDataEntry(services, archivePath, dataEntry),
    services.clock,
  );
  const entryPrefix = dataEntry.name.slice(0, -BACKUP_DATA_FILE_NAME.length);
  return {
    ...content,
    ...matchMediaEntries(content, entries, entryPrefix),
    archivePath,
    entryPrefix,
    requiredByteCount,
  };
}

/**
 * Validates the file from `pickBackupFile`, and discards it when it is refused.
 * It never opens the database, which may be damaged.
 */
export async function inspectBackup(
  { services }: StorageContext,
  archivePath: string,
): Promise<InspectedBackup> {
  try {
    return await readBackup(services, archivePath);
  } catch (error) {
    await discardArchive(services.fileStore, archivePath);
    throw error;
  }
}
