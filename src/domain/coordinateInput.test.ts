import fc from 'fast-check';
import {
  isSingleKeystroke,
  parseCoordinatePair,
  parseDegrees,
} from './coordinateInput';
import { formatCoordinates, roundCoordinates } from './coordinates';

describe('parseDegrees', () => {
  test.each([
    ['Arabic-Indic digits', '٢٤٫٧١٣٦', 24.7136],
    ['Persian digits', '۲۴.۷۱۳۶', 24.7136],
    ['a decimal comma', '24,7136', 24.7136],
    ['an Arabic comma', '٢٤،٧١٣٦', 24.7136],
    ['a Unicode minus', '\u221224.7136', -24.7136],
    ['a plus sign', '+24.7136', 24.7136],
    ['a degree sign', '24.7136°', 24.7136],
    ['a hemisphere after it', '24.7136° s', -24.7136],
    ['a hemisphere before it', 'N 24.7136', 24.7136],
    ['spaces', ' - 24 . 7136\u00A0', -24.7136],
    ['direction marks', '\u200F\u206624.7136\u2069', 24.7136],
    ['no decimals yet', '24.', 24],
    ['no integer part', '.5', 0.5],
    ['more than 6 decimals', '24.71360051', 24.713601],
    ['a negative value that rounds to zero', '-0.0000001', 0],
    ['minutes and seconds', '24°42′49.0″S', -24.713611],
    ['decimal minutes', "24° 42.816' N", 24.7136],
  ])('reads a latitude with %s', (_variant, text, degrees) => {
    expect(parseDegrees(text, 'lat')).toEqual({ degrees });
  });

  test('reads a western longitude as negative', () => {
    expect(parseDegrees('46.6753 W', 'lng')).toEqual({ degrees: -46.6753 });
  });

  test.each([
    '-',
    '.',
    'Riyadh',
    '24.7.1',
    '1e1',
    '0x10',
    '24 42 49',
    "24°60'",
    '24°42',
  ])('rejects the format of %s', text => {
    expect(parseDegrees(text, 'lat')).toEqual({ problem: 'format' });
  });

  test.each(['24.7 E', '-24.7 N', 'N 24.7 S'])(
    'rejects the hemisphere of the latitude %s',
    text => {
      expect(parseDegrees(text, 'lat')).toEqual({ problem: 'hemisphere' });
    },
  );
});

describe('parseCoordinatePair', () => {
  test.each([
    '24.7136, 46.6753',
    '24.7136,46.6753',
    '24.7136\t46.6753',
    '(24.7136, 46.6753)',
    '24,7136, 46,6753',
    '24,7136,46,6753',
    '24,7136; 46,6753',
    '٢٤٫٧١٣٦، ٤٦٫٦٧٥٣',
    '24.7136° N, 46.6753° E',
    'N 24.7136 E 46.6753',
    '46.6753E 24.7136N',
    `24°42'48.96"N 46°40'31.08"E`,
  ])('splits %s', text => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 24.7136, lng: 46.6753 });
  });

  test.each([
    '24,7136',
    '24,46',
    '24, 7136',
    '24 42.5',
    '24,71,46',
    '24.7136,',
    '24.7N 46.6N',
    '1.5, 2.5, 3.5',
  ])('finds no pair in %s', text => {
    expect(parseCoordinatePair(text)).toBeNull();
  });

  test('reads back any pair that the app displays', () => {
    const coordinates = fc
      .record({
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
      })
      .map(roundCoordinates);

    fc.assert(
      fc.property(coordinates, pair => {
        expect(parseCoordinatePair(formatCoordinates(pair))).toEqual(pair);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['24.7, ', '24.7, 4', true],
  ['24.746.6', '24.7,46.6', true],
  ['24.7, 46', '24.7, 4', true],
  ['', '24.7, 46.6', false],
  ['24.713600', '24.7, 46.6', false],
])(
  'isSingleKeystroke from "%s" to "%s" is %s',
  (previousText, text, expected) => {
    expect(isSingleKeystroke(previousText, text)).toBe(expected);
  },
);
