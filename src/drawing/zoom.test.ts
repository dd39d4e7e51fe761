import { toContentPoint } from './geometry';
import { applyPinch, getImageTransform, INITIAL_ZOOM } from './zoom';

const viewport = {
  imageSize: { width: 2000, height: 1000 },
  viewSize: { width: 400, height: 400 },
};

const createPair = (centerX, span) => [
  { x: centerX - span / 2, y: 200 },
  { x: centerX + span / 2, y: 200 },
];

function getPinchedTransform(from, to) {
  const zoom = applyPinch(INITIAL_ZOOM, from, to, viewport);
  return getImageTransform(zoom, viewport);
}

test('the whole image is centred at first', () => {
  expect(getImageTransform(INITIAL_ZOOM, viewport)).toEqual({
    scale: 0.2,
    x: 0,
    y: 100,
  });
});

test('the image point between two fingers follows them', () => {
  const transform = getPinchedTransform(
    createPair(100, 50),
    createPair(180, 150),
  );

  expect(toContentPoint({ x: 180, y: 200 }, transform).x).toBeCloseTo(500);
});

test('zooming out stops at the whole image', () => {
  expect(
    getPinchedTransform(createPair(200, 200), createPair(200, 20)),
  ).toEqual(getImageTransform(INITIAL_ZOOM, viewport));
});

test('panning stops at the edge of the image', () => {
  expect(getPinchedTransform(createPair(50, 50), createPair(350, 100)).x).toBe(
    0,
  );
});
