import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { findNumberedPhoto } from '../repositories/photos';
import type { PhotoImage } from '../usecases/markup/loadPhotoImage';
import { loadPhotoImage } from '../usecases/markup/loadPhotoImage';
import { saveMarkup } from '../usecases/markup/saveMarkup';
import { deletePhoto } from '../usecases/photos/deletePhoto';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

export function useNumberedPhoto(photoId: string) {
  return useRecordQuery(['numberedPhoto', photoId], ({ database }) =>
    findNumberedPhoto(database, photoId),
  );
}

/** Undefined while loading and for a null `mediaPath`. It bypasses the query cache, which cannot dispose of an image. */
export function usePhotoImage(
  mediaPath: string | null,
): PhotoImage | undefined {
  const runtime = useRuntime();
  const [loaded, setLoaded] = useState<PhotoImage>();

  useEffect(() => {
    if (mediaPath === null) {
      return;
    }
    let isCurrent = true;
    const loading = loadPhotoImage(runtime, mediaPath).catch(
      (): PhotoImage => ({ status: 'unreadable' }),
    );
    void loading.then(result => isCurrent && setLoaded(result));
    return () => {
      isCurrent = false;
      void loading.then(
        result => result.status === 'ready' && result.image.dispose(),
      );
    };
  }, [runtime, mediaPath]);

  return loaded;
}

export function useSaveMarkup() {
  return useRecordMutation(saveMarkup, { refetchType: 'none' });
}

export function useDeletePhoto() {
  return useRecordMutation(deletePhoto, { refetchType: 'none' });
}
