import { startOfSecond } from 'date-fns/startOfSecond';
import type { PendingPhoto, PickedPhoto } from '../../domain/pendingPhoto';
import {
  deletePendingPhoto,
  listPendingPhotos,
  updatePendingPhoto,
} from '../../repositories/pendingPhotos';
import type { AppRuntime } from '../../runtime';
import type { DirectoryEntry } from '../../services/fileStore';
import { discardTemporaryPath } from '../temporaryFiles';

/** The camera was open for this visit when the app was closed. */
export interface InterruptedCapture {
  visitId: string;
  isPhotoLost: boolean;
}

/** Compares names, because iOS moves the app's directories when the app is updated. */
function isSourceOf(photo: PendingPhoto, file: DirectoryEntry): boolean {
  return photo.sourcePath?.endsWith(`/${file.name}`) ?? false;
}

/** The newest non-empty file written since the camera opened. File times can lack milliseconds. */
function findCapturedFile(photo: PendingPhoto, files: DirectoryEntry[]) {
  const openedAt = startOfSecond(photo.createdAt);
  return files
    .filter(file => file.byteCount > 0 && file.modifiedAt >= openedAt)
    .sort((a, b) => b.modifiedAt.getTime() - a.modifiedAt.getTime())[0];
}

async function enqueueLeftoverPhotos(
  runtime: AppRuntime,
): Promise<InterruptedCapture | null> {
  const { database, photoQueue, services } = runtime;
  // Files are listed first: one that a picker writes later is not a leftover.
  const files = await services.photoPicker.listTemporaryFiles();
  const pendingPhotos = await listPendingPhotos(database);
  let unclaimedFiles = files.filter(
    file => !pendingPhotos.some(photo => isSourceOf(photo, file)),
  );
  const pickedPhotos: PickedPhoto[] = [];
  let interruptedCapture: InterruptedCapture | null = null;

  for (const photo of pendingPhotos) {
    if (photo.sourcePath !== null) {
      const source = files.find(file => isSourceOf(photo, file));
      pickedPhotos.push({
        ...photo,
        sourcePath: source?.path ?? photo.sourcePath,
      });
      continue;
    }
    const capturedFile = findCapturedFile(photo, unclaimedFiles);
    interruptedCapture = { visitId: photo.visitId, isPhotoLost: !capturedFile };
    if (capturedFile) {
      const pickedPhoto = { ...photo, sourcePath: capturedFile.path };
      await updatePendingPhoto(database, pickedPhoto);
      pickedPhotos.push(pickedPhoto);
      unclaimedFiles = unclaimedFiles.filter(file => file !== capturedFile);
    } else {
      await deletePendingPhoto(database, photo.id);
    }
  }

  photoQueue.enqueue(pickedPhotos);
  for (const file of unclaimedFiles) {
    await discardTemporaryPath(services.fileStore, file.path);
  }
  return interruptedCapture;
}

/** Runs each time the app mounts. Resolves to the capture whose visit should reopen. */
export async function resumePhotos(
  runtime: AppRuntime,
): Promise<InterruptedCapture | null> {
  const { state } = runtime.photoQueue;
  if (!state.getState().hasResumed) {
    state.setState({ hasResumed: true });
    return enqueueLeftoverPhotos(runtime);
  }
  // Android recreated the app in a live process, whose camera call still delivers its photo.
  const pendingPhotos = await listPendingPhotos(runtime.database);
  const capture = pendingPhotos.find(photo => photo.sourcePath === null);
  return capture ? { visitId: capture.visitId, isPhotoLost: false } : null;
}
