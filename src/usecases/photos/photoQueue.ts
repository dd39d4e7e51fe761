import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import { RecordNotFoundError, StorageFullError } from '../../domain/errors';
import type { PickedPhoto, QueuedPhoto } from '../../domain/pendingPhoto';
import { deletePendingPhoto } from '../../repositories/pendingPhotos';
import type { StorageContext } from '../storageContext';
import { discardTemporaryPath } from '../temporaryFiles';
import { storePhoto } from './storePhoto';

type SaveListener = () => Promise<void>;

interface PhotoQueueState {
  photos: QueuedPhoto[];
  /** Whether the photos left by the previous process have been enqueued. */
  hasResumed: boolean;
}

/** Stores picked photos one at a time. It outlives screens. */
export interface PhotoQueue {
  state: StoreApi<PhotoQueueState>;
  /** Each photo has a `pending_photos` row. Enqueueing a failed photo retries it. */
  enqueue(photos: readonly PickedPhoto[]): void;
  /** Gives up on a failed photo. */
  remove(photo: PickedPhoto): Promise<void>;
  /** Resolves when every photo has been stored or has failed. */
  waitUntilIdle(): Promise<void>;
  /** A stored photo leaves `state` only after `listener` resolves, so its tile never disappears. */
  subscribeToSave(listener: SaveListener): () => void;
}

export function createPhotoQueue(context: StorageContext): PhotoQueue {
  const state = createStore<PhotoQueueState>(() => ({
    photos: [],
    hasResumed: false,
  }));
  const workerLock = new Mutex();
  const listeners = new Set<SaveListener>();

  function updatePhotos(update: (photos: QueuedPhoto[]) => QueuedPhoto[]) {
    state.setState(({ photos }) => ({ photos: update(photos) }));
  }

  function dropPhoto(photoId: string) {
    updatePhotos(photos => photos.filter(photo => photo.id !== photoId));
  }

  /** Full storage fails the waiting photos too; any other cause fails only this one. */
  function failPhoto(photoId: string, error: unknown) {
    const isAffected = (photo: QueuedPhoto) =>
      photo.id === photoId ||
      (error instanceof StorageFullError && photo.status === 'saving');
    updatePhotos(photos =>
      photos.map(photo =>
        isAffected(photo) ? { ...photo, status: 'failed', error } : photo,
      ),
    );
  }

  async function processPhoto(photoId: string, queuedAt: Date) {
    const photo = state.getState().photos.find(({ id }) => id === photoId);
    if (photo?.status !== 'saving') {
      return;
    }
    try {
      await storePhoto(context, photo, queuedAt);
    } catch (error) {
      if (!(error instanceof RecordNotFoundError)) {
        failPhoto(photoId, error);
        return;
      }
      await discardTemporaryPath(context.services.fileStore, photo.sourcePath);
    }
    await Promise.all([...listeners].map(listener => listener()));
    dropPhoto(photoId);
  }

  return {
    state,
    enqueue(pickedPhotos) {
      const queuedAt = context.services.clock.getNow();
      updatePhotos(photos => {
        // A Map keeps a retried photo at its index.
        const photosById = new Map(photos.map(photo => [photo.id, photo]));
        for (const photo of pickedPhotos) {
          photosById.set(photo.id, { ...photo, status: 'saving', error: null });
        }
        return [...photosById.values()];
      });
      for (const { id } of pickedPhotos) {
        void workerLock.runExclusive(() => processPhoto(id, queuedAt));
      }
    },
    async remove({ id, sourcePath }) {
      await deletePendingPhoto(context.database, id);
      dropPhoto(id);
      await discardTemporaryPath(context.services.fileStore, sourcePath);
    },
    waitUntilIdle: () => workerLock.runExclusive(() => undefined),
    subscribeToSave(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
