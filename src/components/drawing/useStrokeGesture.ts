import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Point } from '../../domain/strokes';
import { getDistance } from '../../drawing/geometry';
import type { TouchPair } from '../../drawing/zoom';

/** Shorter moves are the tremor of a resting finger. */
const MIN_STEP_DP = 2;

interface StrokeGestureOptions {
  testID: string;
  canDraw: boolean;
  /** A worklet that maps a point of the view to the coordinates of strokes. */
  mapPoint: (viewPoint: Point) => Point;
  onStroke: (points: Point[]) => void;
  /** A worklet. With it, a second finger discards the stroke and pinches; without it, that finger is ignored. */
  onPinch?: (from: TouchPair, to: TouchPair) => void;
}

function getTouchPair({ allTouches }: GestureTouchEvent): TouchPair | null {
  'worklet';
  const [first, second] = allTouches;
  return first && second ? [first, second] : null;
}

/** Collects the stroke under the finger in `livePoints` on the UI thread. React hears of it only when it ends. */
export function useStrokeGesture({
  testID,
  canDraw,
  mapPoint,
  onStroke,
  onPinch,
}: StrokeGestureOptions) {
  const livePoints = useSharedValue<Point[]>([]);
  const drawingTouch = useSharedValue<(Point & { id: number }) | null>(null);
  const pinchTouches = useSharedValue<TouchPair | null>(null);
  const [strokeCount, setStrokeCount] = useState(0);

  // A finished stroke stays live until React has drawn it, so it does not blink.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!drawingTouch.get()) {
        livePoints.set([]);
      }
    });
  }, [strokeCount, drawingTouch, livePoints]);

  function reportStroke(points: Point[]) {
    const isKeyboardDismissal = Keyboard.isVisible() && points.length === 1;
    Keyboard.dismiss();
    if (!isKeyboardDismissal) {
      onStroke(points);
    }
    setStrokeCount(count => count + 1);
  }

  function finishStroke() {
    'worklet';
    if (drawingTouch.get()) {
      drawingTouch.set(null);
      scheduleOnRN(reportStroke, livePoints.get());
    }
  }

  // Touch callbacks report each finger from first contact. The pan itself only takes the touch from a scroll view.
  const gesture = usePanGesture({
    testID,
    minDistance: 0,
    onTouchesDown(event) {
      'worklet';
      const [touch] = event.allTouches;
      const touchPair = getTouchPair(event);
      pinchTouches.set(touchPair);
      if (touchPair && onPinch) {
        drawingTouch.set(null);
        livePoints.set([]);
      } else if (touch && !touchPair && canDraw) {
        drawingTouch.set(touch);
        livePoints.set([mapPoint(touch)]);
      }
    },
    onTouchesMove(event) {
      'worklet';
      const lastTouch = drawingTouch.get();
      if (lastTouch) {
        const touch = event.allTouches.find(({ id }) => id === lastTouch.id);
        if (touch && getDistance(lastTouch, touch) >= MIN_STEP_DP) {
          drawingTouch.set(touch);
          livePoints.set([...livePoints.get(), mapPoint(touch)]);
        }
        return;
      }
      const lastPair = pinchTouches.get();
      const touchPair = getTouchPair(event);
      pinchTouches.set(touchPair);
      if (lastPair && touchPair && onPinch) {
        onPinch(lastPair, touchPair);
      }
    },
    onTouchesUp(event) {
      'worklet';
      pinchTouches.set(null);
      const drawingId = drawingTouch.get()?.id;
      if (event.changedTouches.some(({ id }) => id === drawingId)) {
        finishStroke();
      }
    },
    // Keeps a stroke that the system interrupts.
    onFinalize() {
      'worklet';
      finishStroke();
    },
  });

  return { gesture, livePoints };
}
