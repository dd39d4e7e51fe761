import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../context/RuntimeContext';
import type { PickedPhoto, QueuedPhoto } from '../domain/pendingPhoto';
import { pickPhotos, takePhoto } from '../usecases/photos/addPhotos';
import { useRecordMutation } from './useRecordMutation';

export type PhotoSource = 'camera' | 'gallery';

/** The visit's photos that are being stored or have failed. */
export function useQueuedPhotos(visitId: string): QueuedPhoto[] {
  return useStore(
    useRuntime().photoQueue.state,
    useShallow(({ photos }) =>
      photos.filter(photo => photo.visitId === visitId),
    ),
  );
}

export function usePhotoPicker(visitId: string) {
  const runtime = useRuntime();
  return useCallback(
    (source: PhotoSource, checklistItemId: string | null) => {
      const openPicker = source === 'camera' ? takePhoto : pickPhotos;
      return openPicker(runtime, { visitId, checklistItemId });
    },
    [runtime, visitId],
  );
}

/** Returns a function that resolves, once the queue is idle, to whether none of `photoIds` failed. */
export function useWaitForPhotos() {
  const { photoQueue } = useRuntime();
  return useCallback(
    async (photoIds: readonly string[]) => {
      await photoQueue.waitUntilIdle();
      const { photos } = photoQueue.state.getState();
      return !photos.some(photo => photoIds.includes(photo.id));
    },
    [photoQueue],
  );
}

export function useRetryPhotos(): (photos: readonly PickedPhoto[]) => void {
  return useRuntime().photoQueue.enqueue;
}

export function useRemoveQueuedPhoto() {
  return useRecordMutation(
    ({ photoQueue }, photo: PickedPhoto) => photoQueue.remove(photo),
    { refetchType: 'none' },
  );
}
