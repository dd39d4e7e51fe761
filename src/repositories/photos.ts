import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { Photo } from '../domain/entities';
import { photoSchema } from '../domain/entities';
import { requireRecord } from '../domain/errors';
import {
  createPlaceholders,
  insertRows,
  selectRow,
  selectRows,
  updateRow,
} from './rows';

const table = {
  name: 'photos',
  schema: photoSchema.extend({ projectId: z.string() }),
};

/** The order that numbers a visit's photos. Photos picked together share `taken_at`. */
export const OLDEST_FIRST = 'ORDER BY taken_at, rowid';

export function listPhotos(executor: SqlExecutor, visitId: string) {
  return selectRows(
    executor,
    photoSchema,
    `SELECT * FROM photos WHERE visit_id = ? ${OLDEST_FIRST}`,
    [visitId],
  );
}

/** The first `photoCount` photos of each visit. `visitIds` holds fewer than 999 ids. */
export function listFirstPhotos(
  executor: SqlExecutor,
  visitIds: readonly string[],
  photoCount: number,
) {
  return selectRows(
    executor,
    photoSchema,
    `SELECT photo.* FROM visits CROSS JOIN photos AS photo
     WHERE visits.id IN (${createPlaceholders(visitIds.length)})
       AND photo.rowid IN (SELECT rowid FROM photos WHERE visit_id = visits.id ${OLDEST_FIRST} LIMIT ?)
     ORDER BY photo.taken_at, photo.rowid`,
    [...visitIds, photoCount],
  );
}

export function insertPhotos(
  executor: SqlExecutor,
  photos: readonly (Photo & { projectId: string })[],
) {
  return insertRows(executor, table, photos);
}

/** `number` counts from 1 in the order of OLDEST_FIRST. */
export function findNumberedPhoto(executor: SqlExecutor, photoId: string) {
  return selectRow(
    executor,
    photoSchema.extend({ number: z.int() }),
    `SELECT photo.*,
       (SELECT count(*) FROM photos
        WHERE visit_id = photo.visit_id AND taken_at <= photo.taken_at
          AND (taken_at < photo.taken_at OR rowid <= photo.rowid)) AS number
     FROM photos AS photo WHERE id = ?`,
    [photoId],
  );
}

/** Rejects with RecordNotFoundError when the photo has been deleted. */
export async function getPhoto(executor: SqlExecutor, photoId: string) {
  const photo = await selectRow(
    executor,
    photoSchema,
    'SELECT * FROM photos WHERE id = ?',
    [photoId],
  );
  return requireRecord(photo, 'photo', photoId);
}

export function updatePhoto(
  executor: SqlExecutor,
  photoId: string,
  changes: Pick<Photo, 'markedPath' | 'caption'>,
) {
  return updateRow(executor, table, photoId, changes);
}

export async function deletePhotoRow(executor: SqlExecutor, photoId: string) {
  await executor.execute('DELETE FROM photos WHERE id = ?', [photoId]);
}
