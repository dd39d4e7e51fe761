import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const MOVE_COUNT_PER_SEGMENT = 8;

/** Gives the view named `label` a size, as the platform's layout does. */
export async function layOutView(label, { width, height }) {
  const view = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(view, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    }),
  );
}

/**
 * Calls a touch callback of a gesture, which gesture-handler's test utilities cannot do.
 * `phase` is 'Down', 'Move' or 'Up'; `points` holds an [x, y] for each finger on the screen.
 */
export function sendTouches(gestureId, phase, points, changedIndex = 0) {
  const allTouches = points.map(([x, y], id) => ({ id, x, y }));
  return act(async () =>
    getByGestureTestId(gestureId).config[`onTouches${phase}`]({
      allTouches,
      changedTouches: [allTouches[changedIndex]],
    }),
  );
}

/** Moves a finger that is already down along a straight line. */
export async function moveFinger(gestureId, [x, y], [endX, endY]) {
  for (let step = 1; step <= MOVE_COUNT_PER_SEGMENT; step++) {
    const ratio = step / MOVE_COUNT_PER_SEGMENT;
    await sendTouches(gestureId, 'Move', [
      [x + (endX - x) * ratio, y + (endY - y) * ratio],
    ]);
  }
}

/** Drags one finger along straight segments through `points`. One point is a tap. */
export async function drawStroke(gestureId, points) {
  await sendTouches(gestureId, 'Down', [points[0]]);
  for (const [index, point] of points.slice(1).entries()) {
    await moveFinger(gestureId, points[index], point);
  }
  await sendTouches(gestureId, 'Up', [points.at(-1)]);
}

/** Moves two fingers from `from` to `to`. As on a phone, they land and lift one after the other. */
export async function pinchFingers(gestureId, from, to) {
  const [firstX, firstY] = to[0];
  await sendTouches(gestureId, 'Down', [from[0]]);
  await sendTouches(gestureId, 'Down', from, 1);
  await sendTouches(gestureId, 'Move', to);
  await sendTouches(gestureId, 'Up', to, 1);
  await sendTouches(gestureId, 'Move', [[firstX + 10, firstY]]);
  await sendTouches(gestureId, 'Up', [[firstX + 10, firstY]]);
}
