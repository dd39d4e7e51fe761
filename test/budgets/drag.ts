import { act, fireEvent, screen } from '@testing-library/react-native';

const ROW_SIZE = { width: 360, height: 48 };
const MOVE_DISTANCE = 12;
const FRAME_MS = 20;

function waitForFrames(frameCount) {
  return act(
    () => new Promise(resolve => setTimeout(resolve, frameCount * FRAME_MS)),
  );
}

/** The sortable list accepts no drag until it has measured itself and every row. */
async function layOutRows() {
  const views = screen.UNSAFE_root.findAll(
    element => element.type === 'View' && element.props.onLayout,
  );
  await act(async () =>
    views.forEach(view =>
      fireEvent(view, 'layout', {
        nativeEvent: { layout: { x: 0, y: 0, ...ROW_SIZE } },
      }),
    ),
  );
  await waitForFrames(10);
}

/** Puts a finger on the handle of the checklist editor's row `label`. */
export async function startRowDrag(page, label) {
  // The native half of gesture-handler, which the list tells when a drag starts and ends.
  globalThis._setGestureStateSync = () => undefined;
  await layOutRows();
  let detector = await page.findHandle(label);
  while (!detector.props.gesture) {
    detector = detector.parent;
  }
  const { config, handlerTag } = detector.props.gesture;
  let y = 0;

  async function sendTouch(phase) {
    const allTouches = [{ id: 0, x: 0, y, absoluteX: 0, absoluteY: y }];
    await act(async () =>
      config[`onTouches${phase}`]({ handlerTag, allTouches }),
    );
    await waitForFrames(1);
  }

  await sendTouch('Down');
  await waitForFrames(10);
  return {
    async moveDown(moveCount) {
      for (let moveIndex = 0; moveIndex < moveCount; moveIndex++) {
        y += MOVE_DISTANCE;
        await sendTouch('Move');
      }
    },
    drop: () => sendTouch('Up'),
  };
}
