import type { SkImage } from '@shopify/react-native-skia';
import { ImageFormat } from '@shopify/react-native-skia';
import { STORED_PHOTO_OPTIONS } from '../domain/limits';
import { fixedColors, markupColors } from '../theme/colors';
import type { MarkupColor, MarkupStroke, Point } from '../domain/strokes';
import type { Size } from './geometry';
import { getBounds } from './geometry';
import type { Line } from './renderImage';
import { decodeImage, drawLine, renderImage } from './renderImage';
import { buildStrokePath } from './strokePaths';

export type PhotoImage =
  | { status: 'ready'; image: SkImage; size: Size }
  | { status: 'missing' | 'unreadable' };

/** Each contrasts with its colour, so one of the two shows on any background. */
export const OUTLINE_COLORS: Record<MarkupColor, string> = {
  red: fixedColors.onPhoto,
  yellow: fixedColors.photoBackdrop,
  blue: fixedColors.onPhoto,
};
export const OUTLINE_WIDTH_RATIO = 1.5;

/** Of the photo's long side. */
const STROKE_WIDTH_RATIO = 0.01;

/** Zooming in gives a finer stroke, though never one too thin for a report. */
export function getStrokeWidth(imageSize: Size, zoomScale: number): number {
  'worklet';
  const longSide = Math.max(imageSize.width, imageSize.height);
  return (longSide * STROKE_WIDTH_RATIO) / Math.sqrt(zoomScale);
}

export function overlapsImage(points: readonly Point[], imageSize: Size) {
  const { x, y, width, height } = getBounds(points);
  return (
    x + width >= 0 &&
    y + height >= 0 &&
    x <= imageSize.width &&
    y <= imageSize.height
  );
}

/** The outline, then the colour over it. */
export function buildMarkupLines(stroke: MarkupStroke): Line[] {
  const { shape, color, points, width } = stroke;
  const path = buildStrokePath(shape, points, width);
  return [
    { path, color: OUTLINE_COLORS[color], width: width * OUTLINE_WIDTH_RATIO },
    { path, color: markupColors[color], width },
  ];
}

/** The caller disposes of the image. */
export function decodePhoto(base64: string): PhotoImage {
  const image = decodeImage(base64);
  if (!image) {
    return { status: 'unreadable' };
  }
  const size = { width: image.width(), height: image.height() };
  return { status: 'ready', image, size };
}

/** A JPEG, as base64, of the same size as `image`. */
export function encodeMarkedPhoto(
  image: SkImage,
  strokes: readonly MarkupStroke[],
): string {
  return renderImage(
    { width: image.width(), height: image.height() },
    { format: ImageFormat.JPEG, quality: STORED_PHOTO_OPTIONS.quality },
    canvas => {
      canvas.drawImage(image, 0, 0);
      strokes.flatMap(buildMarkupLines).forEach(line => drawLine(canvas, line));
    },
  );
}
