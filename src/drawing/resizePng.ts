import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { decodeImage, renderImage } from './renderImage';

/**
 * Scales a base64 image down to `maxSidePx` and keeps its transparency, which a
 * JPEG would turn black. Returns a base64 PNG, or null when the image is unreadable.
 */
export function resizePng(base64: string, maxSidePx: number): string | null {
  const image = decodeImage(base64);
  if (!image) {
    return null;
  }
  const scale = Math.min(
    1,
    maxSidePx / Math.max(image.width(), image.height()),
  );
  const width = Math.ceil(image.width() * scale);
  const height = Math.ceil(image.height() * scale);
  try {
    return renderImage({ width, height }, { format: ImageFormat.PNG }, canvas =>
      canvas.drawImageRectOptions(
        image,
        Skia.XYWHRect(0, 0, image.width(), image.height()),
        Skia.XYWHRect(0, 0, width, height),
        FilterMode.Linear,
        MipmapMode.Linear,
      ),
    );
  } finally {
    image.dispose();
  }
}
