import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import sharp from 'sharp';
import type { Phone } from './phone';
import {
  ANDROID_DISK_FULL_MESSAGE,
  createNativeError,
  parseFileUri,
} from './phone';

const SHARP_FITS = { contain: 'inside', cover: 'outside', stretch: 'fill' };

/** The native half of @bam.tech/react-native-image-resizer. */
export function createImageResizerModule({ device, platform }: Phone) {
  return {
    async createResizedImage(
      uri: string,
      width: number,
      height: number,
      format: string,
      quality: number,
      mode: keyof typeof SHARP_FITS,
      onlyScaleDown: boolean,
      rotation: number,
      outputDirectory: string | null,
      keepMeta: boolean,
    ) {
      const isUri = uri.startsWith('file:');
      const image = sharp(fs.readFileSync(isUri ? parseFileUri(uri) : uri), {
        autoOrient: isUri || platform === 'ios',
      })
        .rotate(rotation)
        .resize(width, height, {
          fit: SHARP_FITS[mode],
          withoutEnlargement: onlyScaleDown,
        })
        .toFormat(format.toLowerCase(), { quality: Math.trunc(quality) });
      const { data, info } = await (keepMeta ? image.keepMetadata() : image)
        .toBuffer({ resolveWithObject: true })
        .catch(() => {
          throw createNativeError(
            'EUNSPECIFIED',
            'Unable to load source image',
          );
        });

      const directory = outputDirectory ?? device.fileStore.cacheDirectory;
      const path = `${directory}/${randomUUID()}.${format}`;
      try {
        device.fileStore.writeBytes(path, data);
      } catch {
        throw platform === 'ios'
          ? new Error('Uncaught NSException: a phone would have crashed')
          : createNativeError('EUNSPECIFIED', ANDROID_DISK_FULL_MESSAGE);
      }
      return {
        path,
        uri: `file://${path}`,
        width: info.width,
        height: info.height,
      };
    },
  };
}
