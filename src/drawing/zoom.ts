import type { Point } from '../domain/strokes';
import type { Size, ViewTransform } from './geometry';
import {
  clampNumber,
  getDistance,
  getMidpoint,
  toContentPoint,
} from './geometry';

/** `scale` 1 shows the whole image. `x` and `y` are the view position of its top left corner. */
export type Zoom = ViewTransform;
export type TouchPair = readonly [Point, Point];

export interface Viewport {
  imageSize: Size;
  viewSize: Size;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_ZOOM_SCALE = 6;

/** Centres an image that is shorter than the view, and lets a longer one leave no gap. */
function constrainOffset(offset: number, length: number, viewLength: number) {
  'worklet';
  const gap = viewLength - length;
  return gap > 0 ? gap / 2 : clampNumber(offset, gap, 0);
}

export function getImageTransform(
  zoom: Zoom,
  { imageSize, viewSize }: Viewport,
): ViewTransform {
  'worklet';
  const scale =
    zoom.scale *
    Math.min(
      viewSize.width / imageSize.width,
      viewSize.height / imageSize.height,
    );
  return {
    scale,
    x: constrainOffset(zoom.x, imageSize.width * scale, viewSize.width),
    y: constrainOffset(zoom.y, imageSize.height * scale, viewSize.height),
  };
}

/** Zooms and pans so that the image point between two fingers follows them. */
export function applyPinch(
  zoom: Zoom,
  from: TouchPair,
  to: TouchPair,
  viewport: Viewport,
): Zoom {
  'worklet';
  const transform = getImageTransform(zoom, viewport);
  const anchor = toContentPoint(getMidpoint(from[0], from[1]), transform);
  const focus = getMidpoint(to[0], to[1]);
  const spanRatio =
    getDistance(to[0], to[1]) / Math.max(getDistance(from[0], from[1]), 1);
  const scale = clampNumber(zoom.scale * spanRatio, 1, MAX_ZOOM_SCALE);
  const imageScale = (transform.scale * scale) / zoom.scale;
  return {
    scale,
    x: focus.x - anchor.x * imageScale,
    y: focus.y - anchor.y * imageScale,
  };
}
