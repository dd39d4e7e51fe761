import sharp from 'sharp';
import { markupColors } from '../../src/theme/colors';

/** Allows for JPEG compression, per channel. */
const COLOR_TOLERANCE = 40;

/** The pixels of a file or of bytes for which `matches(red, green, blue, alpha)` holds: their count and bounds. */
export async function findPixels(image, matches) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (
      matches(
        data[offset],
        data[offset + 1],
        data[offset + 2],
        data[offset + 3],
      )
    ) {
      const x = (offset / 4) % info.width;
      const y = (offset / 4 - x) / info.width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      count += 1;
    }
  }
  return {
    count,
    left,
    top,
    width: right - left + 1,
    height: bottom - top + 1,
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
  };
}

/** `color` is 'red', 'yellow' or 'blue'. */
export function findMarks(image, color = 'red') {
  const [red, green, blue] = Buffer.from(markupColors[color].slice(1), 'hex');
  return findPixels(
    image,
    (r, g, b) =>
      r > red - COLOR_TOLERANCE &&
      r < red + COLOR_TOLERANCE &&
      g > green - COLOR_TOLERANCE &&
      g < green + COLOR_TOLERANCE &&
      b > blue - COLOR_TOLERANCE &&
      b < blue + COLOR_TOLERANCE,
  );
}

export function findInk(image) {
  return findPixels(image, (_red, _green, _blue, alpha) => alpha > 127);
}

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
