import type { ImageResizer } from '../../src/services/imageResizer';
import { encodeImage } from '../encodeImage';
import type { BrowserFileStore } from './fileStore';

export function createImageResizer(fileStore: BrowserFileStore): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxSidePx, quality }) {
      const source = await createImageBitmap(
        await fileStore.readBlob(sourcePath),
        { imageOrientation: 'from-image' },
      );
      const longSidePx = Math.max(source.width, source.height);
      const scale = Math.min(1, maxSidePx / longSidePx);
      const width = Math.max(1, Math.round(source.width * scale));
      const height = Math.max(1, Math.round(source.height * scale));
      const blob = await encodeImage(source, {
        width,
        height,
        type: 'image/jpeg',
        quality: quality / 100,
      });
      source.close();
      const path = await fileStore.writeTemporaryFile('resized', 'jpg', blob);
      return { path, width, height };
    },
  };
}
