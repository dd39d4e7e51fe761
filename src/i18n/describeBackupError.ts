import type { TFunction } from 'i18next';
import {
  BackupRefusedError,
  IncompleteBackupError,
} from '../domain/backupErrors';
import { BACKUP_LIMITS } from '../domain/backupFormat';
import { StorageShortfallError } from '../domain/errors';
import { describeError } from './describeError';

const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1_000;

/** Rounds up, so that freeing the stated size is enough. */
function formatByteCount(byteCount: number, t: TFunction): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < MEGABYTES_PER_GIGABYTE
    ? t('backup.size.megabytes', { size: megabytes })
    : t('backup.size.gigabytes', {
        size: Math.ceil((megabytes * 10) / MEGABYTES_PER_GIGABYTE) / 10,
      });
}

function describeMissingFiles(mediaPaths: readonly string[], t: TFunction) {
  const photoCount = mediaPaths.filter(path =>
    path.startsWith('photos/'),
  ).length;
  const signatureCount = mediaPaths.length - photoCount;
  return [
    photoCount > 0 && t('backup.missingPhotos', { count: photoCount }),
    signatureCount > 0 &&
      t('backup.missingSignatures', { count: signatureCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Why an export or import failed, and what to do, in the user's words. */
export function describeBackupError(error: unknown, t: TFunction): string {
  if (error instanceof StorageShortfallError) {
    return t('backup.shortfall', {
      size: formatByteCount(error.shortfallByteCount, t),
    });
  }
  if (error instanceof IncompleteBackupError) {
    return t('backup.refusals.missingFiles', {
      files: describeMissingFiles(error.mediaPaths, t),
    });
  }
  if (error instanceof BackupRefusedError) {
    return t(`backup.refusals.${error.reason}`, {
      dataLimit: formatByteCount(BACKUP_LIMITS.dataByteCount, t),
      entryLimit: BACKUP_LIMITS.entryCount.toLocaleString('en-US'),
    });
  }
  return describeError(error, t);
}
