import type { SkImage } from '@shopify/react-native-skia';
import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { toContentPoint, toSkiaTransform } from '../../drawing/geometry';
import type { MarkupStroke, MarkupTool } from '../../domain/strokes';
import {
  buildMarkupLines,
  getStrokeWidth,
  OUTLINE_COLORS,
  OUTLINE_WIDTH_RATIO,
  overlapsImage,
} from '../../drawing/markup';
import { buildStrokePath } from '../../drawing/strokePaths';
import type { Viewport } from '../../drawing/zoom';
import {
  applyPinch,
  getImageTransform,
  INITIAL_ZOOM,
} from '../../drawing/zoom';
import { markupColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { CanvasLine } from '../drawing/CanvasLine';
import { useStrokeGesture } from '../drawing/useStrokeGesture';

/** Mipmaps keep fine detail, such as rebar, from shimmering in a reduced photo. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export interface MarkupCanvasProps {
  image: SkImage;
  viewport: Viewport;
  strokes: readonly MarkupStroke[];
  tool: MarkupTool;
  canDraw: boolean;
  onStroke: (stroke: MarkupStroke) => void;
}

/** One finger draws on the photo; two zoom and pan it. */
export function MarkupCanvas({
  image,
  viewport,
  strokes,
  tool: { shape, color },
  canDraw,
  onStroke,
}: MarkupCanvasProps) {
  const { imageSize } = viewport;
  const imageRect = { x: 0, y: 0, ...imageSize };
  const lines = useMemo(() => strokes.flatMap(buildMarkupLines), [strokes]);
  const zoom = useSharedValue(INITIAL_ZOOM);

  const { gesture, livePoints } = useStrokeGesture({
    testID: 'markup-gesture',
    canDraw,
    mapPoint(viewPoint) {
      'worklet';
      return toContentPoint(viewPoint, getImageTransform(zoom.get(), viewport));
    },
    onPinch(from, to) {
      'worklet';
      zoom.set(applyPinch(zoom.get(), from, to, viewport));
    },
    onStroke(points) {
      if (overlapsImage(points, imageSize)) {
        const width = getStrokeWidth(imageSize, zoom.get().scale);
        onStroke({ shape, color, points, width });
      }
    },
  });

  const transform = useDerivedValue(() =>
    toSkiaTransform(getImageTransform(zoom.get(), viewport)),
  );
  const liveWidth = useDerivedValue(() =>
    getStrokeWidth(imageSize, zoom.get().scale),
  );
  const liveOutlineWidth = useDerivedValue(
    () => liveWidth.get() * OUTLINE_WIDTH_RATIO,
  );
  const livePath = useDerivedValue(() =>
    buildStrokePath(shape, livePoints.get(), liveWidth.get()),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layout.fill}>
        <Canvas style={layout.fill}>
          <Group transform={transform}>
            <Group clip={imageRect}>
              <Image image={image} rect={imageRect} sampling={SAMPLING} />
              {lines.map((line, index) => (
                <CanvasLine key={index} {...line} />
              ))}
              <CanvasLine
                path={livePath}
                color={OUTLINE_COLORS[color]}
                width={liveOutlineWidth}
              />
              <CanvasLine
                path={livePath}
                color={markupColors[color]}
                width={liveWidth}
              />
            </Group>
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
