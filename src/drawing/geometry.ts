import type { Point } from '../domain/strokes';

export interface Size {
  width: number;
  height: number;
}

type Rect = Point & Size;

/** Maps content to a view: scales it about the origin, then moves it by `x` and `y`. */
export interface ViewTransform extends Point {
  scale: number;
}

// Gestures call the worklets below on the UI thread. A worklet is not hoisted, so each follows those that it calls.

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMidpoint(from: Point, to: Point): Point {
  'worklet';
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

export function toContentPoint(
  viewPoint: Point,
  { scale, x, y }: ViewTransform,
): Point {
  'worklet';
  return { x: (viewPoint.x - x) / scale, y: (viewPoint.y - y) / scale };
}

/** The `transform` prop of a Skia group. */
export function toSkiaTransform({ scale, x, y }: ViewTransform) {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { scale }];
}

/** `points` is not empty. */
export function getBounds(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
