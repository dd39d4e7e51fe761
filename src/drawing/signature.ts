import { ImageFormat } from '@shopify/react-native-skia';
import { fixedColors } from '../theme/colors';
import type { Point, SignatureStroke } from '../domain/strokes';
import type { Size, ViewTransform } from './geometry';
import { clampNumber, getBounds } from './geometry';
import type { Line } from './renderImage';
import { drawLine, renderImage } from './renderImage';
import { buildStrokePath } from './strokePaths';

export const INK_WIDTH = 3;
/** Ink stays this far inside the pad and the saved image. */
const INK_MARGIN = 8;
/** A small mark is centred in this frame, so that it is not shown enlarged. */
const MIN_FRAME_SIZE: Size = { width: 200, height: 80 };
const MAX_PIXELS_PER_DP = 2.5;
const MAX_IMAGE_SIDE_PX = 720;

export function buildInkLine(stroke: SignatureStroke): Line {
  return {
    path: buildStrokePath('pen', stroke, INK_WIDTH),
    color: fixedColors.ink,
    width: INK_WIDTH,
  };
}

/** A finger that leaves the pad draws along its edge, so no ink is hidden. */
export function clampToPad({ x, y }: Point, padSize: Size): Point {
  'worklet';
  return {
    x: clampNumber(x, INK_MARGIN, padSize.width - INK_MARGIN),
    y: clampNumber(y, INK_MARGIN, padSize.height - INK_MARGIN),
  };
}

/** Leaves ink where it was drawn, and moves or shrinks it only as far as a smaller pad requires. */
export function fitInkToPad(
  strokes: readonly SignatureStroke[],
  padSize: Size,
): ViewTransform {
  if (strokes.length === 0) {
    return { scale: 1, x: 0, y: 0 };
  }
  const ink = getBounds(strokes.flat());
  const scale = Math.min(
    1,
    (padSize.width - 2 * INK_MARGIN) / ink.width,
    (padSize.height - 2 * INK_MARGIN) / ink.height,
  );
  const getOffset = (start: number, length: number, padLength: number) =>
    clampNumber(
      0,
      INK_MARGIN - start * scale,
      padLength - INK_MARGIN - (start + length) * scale,
    );
  return {
    scale,
    x: getOffset(ink.x, ink.width, padSize.width),
    y: getOffset(ink.y, ink.height, padSize.height),
  };
}

/** A transparent PNG, as base64, framed around the ink. */
export function encodeSignature(strokes: readonly SignatureStroke[]): string {
  if (strokes.length === 0) {
    throw new Error('strokes is empty; a signature needs at least one');
  }
  const ink = getBounds(strokes.flat());
  const width = Math.max(ink.width + 2 * INK_MARGIN, MIN_FRAME_SIZE.width);
  const height = Math.max(ink.height + 2 * INK_MARGIN, MIN_FRAME_SIZE.height);
  const scale = Math.min(
    MAX_PIXELS_PER_DP,
    MAX_IMAGE_SIDE_PX / Math.max(width, height),
  );
  return renderImage(
    { width: Math.round(width * scale), height: Math.round(height * scale) },
    { format: ImageFormat.PNG },
    canvas => {
      canvas.scale(scale, scale);
      canvas.translate(
        (width - ink.width) / 2 - ink.x,
        (height - ink.height) / 2 - ink.y,
      );
      strokes.forEach(stroke => drawLine(canvas, buildInkLine(stroke)));
    },
  );
}
