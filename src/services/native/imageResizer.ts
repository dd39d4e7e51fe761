import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../imageResizer';
import { toFileUri } from './filePaths';
import { assertFreeSpace, throwWriteError } from './writeError';

const MAX_JPEG_BYTES_PER_PIXEL = 1;
const ROTATION_DEGREES = 0;
/** Selects the cache directory on both platforms. */
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export function createNativeImageResizer(): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxSidePx, quality }) {
      // On iOS a failed write raises an uncaught exception instead of rejecting.
      await assertFreeSpace(maxSidePx ** 2 * MAX_JPEG_BYTES_PER_PIXEL);
      const { path, width, height } =
        await NativeImageResizer.createResizedImage(
          // Android reads the EXIF orientation only through a URI.
          toFileUri(sourcePath),
          maxSidePx,
          maxSidePx,
          'JPEG',
          quality,
          ROTATION_DEGREES,
          OUTPUT_DIRECTORY,
          KEEPS_METADATA,
          { mode: 'contain', onlyScaleDown: true },
        ).catch(throwWriteError);
      return { path, width, height };
    },
  };
}
