import { Canvas, Group } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import type { Size } from '../../drawing/geometry';
import { toContentPoint, toSkiaTransform } from '../../drawing/geometry';
import type { SignatureStroke } from '../../domain/strokes';
import {
  buildInkLine,
  clampToPad,
  fitInkToPad,
  INK_WIDTH,
} from '../../drawing/signature';
import { buildStrokePath } from '../../drawing/strokePaths';
import { fixedColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { CanvasLine } from '../drawing/CanvasLine';
import { useStrokeGesture } from '../drawing/useStrokeGesture';

export interface InkCanvasProps {
  size: Size;
  strokes: readonly SignatureStroke[];
  canDraw: boolean;
  onStroke: (stroke: SignatureStroke) => void;
}

export function InkCanvas({
  size,
  strokes,
  canDraw,
  onStroke,
}: InkCanvasProps) {
  const transform = useMemo(() => fitInkToPad(strokes, size), [strokes, size]);
  const lines = useMemo(() => strokes.map(buildInkLine), [strokes]);
  const { gesture, livePoints } = useStrokeGesture({
    testID: 'signature-gesture',
    canDraw,
    onStroke,
    mapPoint(viewPoint) {
      'worklet';
      return toContentPoint(clampToPad(viewPoint, size), transform);
    },
  });
  const livePath = useDerivedValue(() =>
    buildStrokePath('pen', livePoints.get(), INK_WIDTH),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layout.fill}>
        <Canvas style={layout.fill}>
          <Group transform={toSkiaTransform(transform)}>
            {lines.map((line, index) => (
              <CanvasLine key={index} {...line} />
            ))}
            <CanvasLine
              path={livePath}
              color={fixedColors.ink}
              width={INK_WIDTH}
            />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
