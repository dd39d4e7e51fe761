import type { SqlExecutor } from '../database/executor';
import type { PendingPhoto } from '../domain/pendingPhoto';
import { pendingPhotoSchema } from '../domain/pendingPhoto';
import {
  insertRows,
  selectCount,
  selectRow,
  selectRows,
  updateRow,
} from './rows';

const table = { name: 'pending_photos', schema: pendingPhotoSchema };

export function listPendingPhotos(executor: SqlExecutor) {
  return selectRows(
    executor,
    pendingPhotoSchema,
    'SELECT * FROM pending_photos ORDER BY rowid',
  );
}

export function findPendingPhoto(executor: SqlExecutor, photoId: string) {
  return selectRow(
    executor,
    pendingPhotoSchema,
    'SELECT * FROM pending_photos WHERE id = ?',
    [photoId],
  );
}

/** Pending photos count towards the limit of a visit. */
export function countStoredAndPendingPhotos(
  executor: SqlExecutor,
  visitId: string,
) {
  return selectCount(
    executor,
    `SELECT (SELECT count(*) FROM photos WHERE visit_id = ?)
       + (SELECT count(*) FROM pending_photos WHERE visit_id = ?)`,
    [visitId, visitId],
  );
}

export function insertPendingPhotos(
  executor: SqlExecutor,
  photos: readonly PendingPhoto[],
) {
  return insertRows(executor, table, photos);
}

export function updatePendingPhoto(
  executor: SqlExecutor,
  { id, sourcePath, createdAt }: PendingPhoto,
) {
  return updateRow(executor, table, id, { sourcePath, createdAt });
}

export async function deletePendingPhoto(
  executor: SqlExecutor,
  photoId: string,
) {
  await executor.execute('DELETE FROM pending_photos WHERE id = ?', [photoId]);
}
