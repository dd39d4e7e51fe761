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

export function useRetryPhotos(): (photos: readonly PickedPhoto[]) => void {
  return useRuntime().photoQueue.enqueue;
}

export function useRemoveQueuedPhoto() {
  return useRecordMutation(
    ({ photoQueue }, photo: PickedPhoto) => photoQueue.remove(photo),
    { refetchType: 'none' },
  );
}
