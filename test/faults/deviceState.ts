import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { listReferencedPaths } from '../../src/domain/backupFormat';
import { getMediaDirectoryName } from '../../src/repositories/mediaDirectory';
import {
  getMediaDirectory,
  resolveMediaPath,
  resolveThumbnailPath,
} from '../../src/usecases/media/mediaDirectory';
import { getDatabasePath } from '../support/backups';
import { readRecords } from '../support/records';

function hashBytes(bytes) {
  return createHash('sha1').update(bytes).digest('hex');
}

function hashFile(filePath) {
  return fs.existsSync(filePath)
    ? hashBytes(fs.readFileSync(filePath))
    : 'missing file';
}

function hashArchiveEntries({ bytes }) {
  return Object.entries(unzipSync(bytes))
    .map(([name, entryBytes]) => `${name} ${hashBytes(entryBytes)}`)
    .sort();
}

/** Resolves to null when the database is unreadable. */
function findRecords(device) {
  return readRecords(device).catch(error => {
    if (error.message === 'Could not open database') {
      return null;
    }
    throw error;
  });
}

/**
 * The user's data in a form that is equal between runs: each media path is
 * replaced by the hash of its file, and ids that an action generates are left out.
 */
export async function readUserData(device) {
  const records = await findRecords(device);
  if (!records) {
    return 'unreadable database';
  }
  const mediaDirectory = await getMediaDirectory(device.runtime);
  const hashMedia = mediaPath =>
    mediaPath && hashFile(`${mediaDirectory}/${mediaPath}`);
  return {
    ...records,
    photos: records.photos
      .map(photo => ({
        ...photo,
        id: null,
        originalPath: hashMedia(photo.originalPath),
        markedPath: hashMedia(photo.markedPath),
      }))
      // A retried photo is inserted after the ones picked with it.
      .sort((a, b) => a.originalPath.localeCompare(b.originalPath)),
    attendances: records.attendances.map(attendance => ({
      ...attendance,
      id: null,
      signaturePath: hashMedia(attendance.signaturePath),
    })),
    // An export counts as done once the file has left the app, whether or not its date is stored.
    settings: { ...records.settings, lastBackupAt: null },
    savedBackups:
      device.services.documentPicker.savedFiles.map(hashArchiveEntries),
  };
}

async function listAccountedPaths(device) {
  const records = await findRecords(device);
  if (!records) {
    return [];
  }
  const { fileStore } = device.services;
  const directoryName = await getMediaDirectoryName(device.runtime.database);
  const storedPaths = listReferencedPaths(records).map(
    mediaPath => `${directoryName}/${mediaPath}`,
  );
  return [
    getDatabasePath(device),
    ...storedPaths.map(storedPath => resolveMediaPath(fileStore, storedPath)),
    ...storedPaths.map(storedPath =>
      resolveThumbnailPath(fileStore, storedPath),
    ),
  ];
}

/** Every file on the device other than a readable database, its rows' files and their thumbnails. */
export async function listUnaccountedFiles(device) {
  const accountedPaths = await listAccountedPaths(device);
  return fs
    .readdirSync(device.rootDirectory, { recursive: true })
    .map(name => path.join(device.rootDirectory, name))
    .filter(filePath => fs.statSync(filePath).isFile())
    .filter(filePath => !accountedPaths.includes(filePath))
    .map(filePath => ({ filePath, hash: hashFile(filePath) }));
}
