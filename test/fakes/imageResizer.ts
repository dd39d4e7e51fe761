import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import sharp from 'sharp';
import type {
  ImageResizer,
  ResizeOptions,
} from '../../src/services/imageResizer';
import type { FakeFileStore } from './fileStore';

export function createFakeImageResizer(fileStore: FakeFileStore) {
  const imageResizer = {
    calls: [] as Array<ResizeOptions & { sourcePath: string }>,

    async resizeImage(sourcePath: string, options: ResizeOptions) {
      imageResizer.calls.push({ sourcePath, ...options });
      const { data, info } = await sharp(fs.readFileSync(sourcePath))
        .autoOrient()
        .resize(options.maxSidePx, options.maxSidePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({ quality: options.quality })
        .toBuffer({ resolveWithObject: true });
      const path = `${fileStore.cacheDirectory}/${randomUUID()}.JPEG`;
      fileStore.writeBytes(path, data);
      return { path, width: info.width, height: info.height };
    },
  };
  return imageResizer satisfies ImageResizer;
}
