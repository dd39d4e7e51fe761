import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useRuntime } from '../context/RuntimeContext';
import { resolveMediaPath } from '../usecases/media/mediaDirectory';
import { getThumbnailUri } from '../usecases/media/thumbnails';
import { createMediaDirectoryQuery } from './useDatabaseStatus';

type MediaUri =
  | { status: 'ready'; uri: string }
  /** `unreadable`: the file exists, but its thumbnail could not be built. */
  | { status: 'loading' | 'missing' | 'unreadable' };

/** Resolves the media path of a row. Files never change, and an import clears the query cache. */
export function useMediaUri(
  mediaPath: string,
  size: 'thumbnail' | 'full',
): MediaUri {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { fileStore } = runtime.services;

  const { data: uri, error } = useQuery({
    queryKey: ['mediaUri', mediaPath, size],
    // The signal aborts when the image scrolls away, so the images now in view come next.
    async queryFn({ signal }) {
      const directoryName = await queryClient.ensureQueryData(
        createMediaDirectoryQuery(runtime),
      );
      const storedPath = `${directoryName}/${mediaPath}`;
      return size === 'thumbnail'
        ? getThumbnailUri(runtime, storedPath, signal)
        : fileStore.getFileUri(resolveMediaPath(fileStore, storedPath));
    },
    // A row that scrolls back into view shows its images at once.
    gcTime: millisecondsInMinute,
  });

  if (error) {
    return { status: 'unreadable' };
  }
  if (uri === undefined) {
    return { status: 'loading' };
  }
  return uri === null ? { status: 'missing' } : { status: 'ready', uri };
}
