import type { Point, StrokeShape } from '../domain/strokes';
import { getDistance, getMidpoint } from './geometry';

const EMPTY_PATH = 'M0 0';
const ARROW_HEAD_ANGLE = Math.PI / 6;
/** The length of an arrow's head, in stroke widths. */
const ARROW_HEAD_RATIO = 6;
/** A level or upright drag still draws an oval, not a line. */
const MIN_OVAL_ASPECT_RATIO = 1 / 3;

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Each point pulls a curve between the midpoints beside it, so the line has no corners. */
function buildCurvePath(start: Point, points: readonly Point[]): string {
  'worklet';
  let path = `M${formatPoint(start)}`;
  let previous = start;
  for (const point of points.slice(1)) {
    path += `Q${formatPoint(previous)} ${formatPoint(getMidpoint(previous, point))}`;
    previous = point;
  }
  // With one point this line has no length, and its round caps make a dot.
  return `${path}L${formatPoint(previous)}`;
}

function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  'worklet';
  const headLength = Math.min(
    strokeWidth * ARROW_HEAD_RATIO,
    getDistance(tail, tip) / 2,
  );
  const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const formatBarb = (barbAngle: number) =>
    formatPoint({
      x: tip.x + headLength * Math.cos(barbAngle),
      y: tip.y + headLength * Math.sin(barbAngle),
    });
  const shaft = `M${formatPoint(tail)}L${formatPoint(tip)}`;
  return `${shaft}M${formatBarb(angle - ARROW_HEAD_ANGLE)}L${formatPoint(tip)}L${formatBarb(angle + ARROW_HEAD_ANGLE)}`;
}

/** The oval inside the box that has `start` and `end` as opposite corners. */
function buildOvalPath(start: Point, end: Point): string {
  'worklet';
  const center = getMidpoint(start, end);
  const halfWidth = Math.abs(end.x - center.x);
  const halfHeight = Math.abs(end.y - center.y);
  const radii = {
    x: Math.max(halfWidth, halfHeight * MIN_OVAL_ASPECT_RATIO),
    y: Math.max(halfHeight, halfWidth * MIN_OVAL_ASPECT_RATIO),
  };
  const left = formatPoint({ x: center.x - radii.x, y: center.y });
  const right = formatPoint({ x: center.x + radii.x, y: center.y });
  const arc = `A${formatPoint(radii)} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

/**
 * The SVG path of a stroke; a single point gives a dot. The live canvas and the
 * saved image both draw this path, so they cannot differ.
 */
export function buildStrokePath(
  shape: StrokeShape,
  points: readonly Point[],
  strokeWidth: number,
): string {
  'worklet';
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) {
    return EMPTY_PATH;
  }
  if (shape === 'pen') {
    return buildCurvePath(start, points);
  }
  if (getDistance(start, end) < strokeWidth) {
    return buildCurvePath(start, [start]);
  }
  return shape === 'arrow'
    ? buildArrowPath(start, end, strokeWidth)
    : buildOvalPath(start, end);
}
