import fc from 'fast-check';
import { readImageMetadata } from '../../test/support/images';
import { findInk } from '../../test/support/pixels';
import { getBounds } from './geometry';
import { encodeSignature, fitInkToPad } from './signature';

const ZIGZAG = [
  { x: 20, y: 150 },
  { x: 120, y: 30 },
  { x: 220, y: 150 },
  { x: 340, y: 60 },
];

const encodeBytes = strokes => Buffer.from(encodeSignature(strokes), 'base64');

test('a signature is a small PNG that is transparent around its ink', async () => {
  const png = encodeBytes([ZIGZAG]);

  const { format, width, height } = await readImageMetadata(png);
  expect(format).toBe('png');
  expect((await findInk(png)).count).toBeLessThan((width * height) / 10);
  expect(png.length).toBeLessThan(40_000);
});

test('a tap is saved as a dot, without being enlarged', async () => {
  const dot = await findInk(encodeBytes([[{ x: 50, y: 50 }]]));

  expect(dot.count).toBeGreaterThan(20);
  expect(dot.width).toBeLessThan(10);
});

test('ink stays where it was drawn while it fits the pad', () => {
  expect(fitInkToPad([ZIGZAG], { width: 700, height: 260 })).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

test('all ink is inside a pad of any size', () => {
  const coordinate = fc.integer({ min: -500, max: 1000 });
  const side = fc.integer({ min: 100, max: 1000 });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(stroke, side, side, (points, width, height) => {
      const { scale, x, y } = fitInkToPad([points], { width, height });
      const ink = getBounds(points);

      expect(x + ink.x * scale).toBeGreaterThan(0);
      expect(y + ink.y * scale).toBeGreaterThan(0);
      expect(x + (ink.x + ink.width) * scale).toBeLessThan(width);
      expect(y + (ink.y + ink.height) * scale).toBeLessThan(height);
    }),
    { seed: 1 },
  );
});
