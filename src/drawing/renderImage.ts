import type {
  ImageFormat,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';
import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type { Size } from './geometry';

/** An SVG path, stroked with round caps and joins. */
export interface Line {
  path: string;
  color: string;
  width: number;
}

export function drawLine(canvas: SkCanvas, line: Line): void {
  const path = Skia.Path.MakeFromSVGString(line.path);
  if (!path) {
    throw new Error(`line.path is not an SVG path: ${line.path}`);
  }
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(line.width);
  paint.setColor(Skia.Color(line.color));
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/** Null when the bytes are not an image. The caller disposes of the result. */
export function decodeImage(base64: string): SkImage | null {
  const data = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Runs `draw` on a transparent surface of `size` pixels, and returns the encoded image as base64. */
export function renderImage(
  { width, height }: Size,
  encoding: { format: ImageFormat; quality?: number },
  draw: (canvas: SkCanvas) => void,
): string {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`cannot allocate a surface of ${width}x${height} pixels`);
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    const snapshot = surface.makeImageSnapshot();
    try {
      return snapshot.encodeToBase64(encoding.format, encoding.quality);
    } finally {
      snapshot.dispose();
    }
  } finally {
    surface.dispose();
  }
}
