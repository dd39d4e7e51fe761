import { v4 as createUuid } from 'uuid';
import { VISIT_LIMITS } from '../../domain/limits';
import type { PendingPhoto, PhotoTarget } from '../../domain/pendingPhoto';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import {
  countStoredAndPendingPhotos,
  deletePendingPhoto,
  insertPendingPhotos,
  updatePendingPhoto,
} from '../../repositories/pendingPhotos';
import type { AppRuntime } from '../../runtime';
import { assertFreeStorage } from '../freeStorage';
import { discardTemporaryPath } from '../temporaryFiles';

type AddPhotosResult =
  /** `skippedCount` photos were left out because the visit reached its limit. */
  | { status: 'queued'; photoIds: string[]; skippedCount: number }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

/**
 * Android can kill the app behind a picker, so typed text is stored first.
 * Resolves to the number of photos that the visit can still take.
 */
async function prepareForPicker(
  { autosave, database, services }: AppRuntime,
  visitId: string,
): Promise<number> {
  await autosave.flushDrafts();
  await assertFreeStorage(services.fileStore);
  const photoCount = await countStoredAndPendingPhotos(database, visitId);
  assertWithinVisitLimit('photos', photoCount + 1);
  return VISIT_LIMITS.photos - photoCount;
}

function createPendingPhoto(target: PhotoTarget, now: Date): PendingPhoto {
  return {
    ...target,
    id: createUuid(),
    sourcePath: null,
    createdAt: now.toISOString(),
  };
}

/** Resolves as soon as the camera returns; the queue stores the photo. */
export async function takePhoto(
  runtime: AppRuntime,
  target: PhotoTarget,
): Promise<AddPhotosResult> {
  const { database, photoQueue } = runtime;
  const { clock, photoPicker } = runtime.services;
  await prepareForPicker(runtime, target.visitId);

  // If the process dies behind the camera, this row leads the next launch to the photo.
  const pendingPhoto = createPendingPhoto(target, clock.getNow());
  await insertPendingPhotos(database, [pendingPhoto]);
  const result = await photoPicker.takePhoto().catch(async error => {
    await deletePendingPhoto(database, pendingPhoto.id);
    throw error;
  });
  const [sourcePath] = result.status === 'picked' ? result.paths : [];
  if (sourcePath === undefined) {
    await deletePendingPhoto(database, pendingPhoto.id);
    return { status: result.status === 'picked' ? 'cancelled' : result.status };
  }

  const createdAt = clock.getNow().toISOString();
  const pickedPhoto = { ...pendingPhoto, sourcePath, createdAt };
  // The queue does not need the stored path, and reports a database that keeps failing.
  await updatePendingPhoto(database, pickedPhoto).catch(() => undefined);
  photoQueue.enqueue([pickedPhoto]);
  return { status: 'queued', photoIds: [pickedPhoto.id], skippedCount: 0 };
}

/** Resolves as soon as the gallery returns; the queue stores the photos. */
export async function pickPhotos(
  runtime: AppRuntime,
  target: PhotoTarget,
): Promise<AddPhotosResult> {
  const { clock, photoPicker } = runtime.services;
  const maxCount = await prepareForPicker(runtime, target.visitId);
  const result = await photoPicker.pickPhotos(maxCount);
  if (result.status !== 'picked') {
    return result;
  }

  const now = clock.getNow();
  const pickedPhotos = result.paths
    .slice(0, maxCount)
    .map(sourcePath => ({ ...createPendingPhoto(target, now), sourcePath }));
  await runtime.database.runTransaction(transaction =>
    insertPendingPhotos(transaction, pickedPhotos),
  );
  runtime.photoQueue.enqueue(pickedPhotos);

  const skippedPaths = result.paths.slice(maxCount);
  for (const path of skippedPaths) {
    await discardTemporaryPath(runtime.services.fileStore, path);
  }
  return {
    status: 'queued',
    photoIds: pickedPhotos.map(photo => photo.id),
    skippedCount: skippedPaths.length,
  };
}
