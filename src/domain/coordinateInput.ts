import type { Coordinates } from './coordinates';
import { roundDegrees } from './coordinates';
import { normalizeDigits, normalizeLine } from './text';

export type Axis = keyof Coordinates;

type DegreesResult = { degrees: number } | { problem: 'format' | 'hemisphere' };

const HEMISPHERES = { lat: ['N', 'S'], lng: ['E', 'W'] };
const NEGATIVE_MARKS = ['-', 'S', 'W'];
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;
/** Longer than any pair; it bounds the search for the separator. */
const MAX_PAIR_LENGTH = 100;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
/** Groups: hemisphere, sign, magnitude, hemisphere. */
const COORDINATE_PATTERN = /^([NSEW])? ?([+-])? ?([\d.,°'" ]+)([NSEW])?$/;
const DECIMAL_PATTERN = new RegExp(`^${NUMBER} ?°?$`);
/** Groups: degrees, minutes, seconds. */
const SEXAGESIMAL_PATTERN = new RegExp(
  String.raw`^(\d+) ?° ?${NUMBER} ?'(?: ?${NUMBER} ?")?$`,
);
const PAIR_SEPARATOR_PATTERN = / ?[,;] ?| /g;
const PLAIN_INTEGER_PATTERN = /^[+-]?\d+$/;
const FOUR_DIGIT_INTEGER_PATTERN = /^\D*\d{4}/;

/** Reduces the variants that keyboards and maps apps produce to ASCII and the degree sign. */
function normalizeCoordinateText(text: string): string {
  return normalizeDigits(normalizeLine(text))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/ ?[.٫] ?/g, '.')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .toUpperCase();
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Unsigned decimal degrees, or degrees with minutes and optional seconds. */
function parseMagnitude(text: string): number | null {
  const decimalMatch = DECIMAL_PATTERN.exec(text);
  if (decimalMatch) {
    return parseDecimal(decimalMatch[1]);
  }
  const match = SEXAGESIMAL_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const minutes = parseDecimal(match[2]);
  const seconds = parseDecimal(match[3]);
  if (minutes >= MINUTES_PER_DEGREE || seconds >= SECONDS_PER_MINUTE) {
    return null;
  }
  const totalMinutes = minutes + seconds / SECONDS_PER_MINUTE;
  return parseDecimal(match[1]) + totalMinutes / MINUTES_PER_DEGREE;
}

/** One typed coordinate, rounded to 6 decimals. The range is not checked. */
export function parseDegrees(text: string, axis: Axis): DegreesResult {
  const [, prefix, sign, magnitudeText = '', suffix] =
    COORDINATE_PATTERN.exec(normalizeCoordinateText(text)) ?? [];
  const magnitude = parseMagnitude(magnitudeText.trim());
  if (magnitude === null) {
    return { problem: 'format' };
  }
  const [mark = '+', secondMark] = [prefix, sign, suffix].filter(Boolean);
  if (secondMark || !['+', '-', ...HEMISPHERES[axis]].includes(mark)) {
    return { problem: 'hemisphere' };
  }
  const isNegative = NEGATIVE_MARKS.includes(mark);
  return { degrees: roundDegrees(isNegative ? -magnitude : magnitude) };
}

function parseBothAxes(latText: string, lngText: string): Coordinates | null {
  const lat = parseDegrees(latText, 'lat');
  const lng = parseDegrees(lngText, 'lng');
  return 'degrees' in lat && 'degrees' in lng
    ? { lat: lat.degrees, lng: lng.degrees }
    : null;
}

function parseSplitPair(
  first: string,
  separator: string,
  second: string,
): Coordinates | null {
  // "24 42.5" may be degrees and minutes, and "24, 7136" a decimal comma with a stray space.
  const isAmbiguous = [first, second].some(
    part =>
      FOUR_DIGIT_INTEGER_PATTERN.test(part) ||
      (separator === ' ' && PLAIN_INTEGER_PATTERN.test(part)),
  );
  // The second order succeeds only when hemisphere letters put longitude first.
  return isAmbiguous
    ? null
    : (parseBothAxes(first, second) ?? parseBothAxes(second, first));
}

/** Null unless `text` reads as two coordinates in exactly one way. "24,7136" is one coordinate. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const pairText = normalizeCoordinateText(text).replace(
    /^[([] ?| ?[)\]]$/g,
    '',
  );
  const isSingleCoordinate =
    'degrees' in parseDegrees(pairText, 'lat') ||
    'degrees' in parseDegrees(pairText, 'lng');
  if (isSingleCoordinate || pairText.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const [pair = null, otherPair] = [
    ...pairText.matchAll(PAIR_SEPARATOR_PATTERN),
  ].flatMap(
    ({ 0: separator, index }) =>
      parseSplitPair(
        pairText.slice(0, index),
        separator,
        pairText.slice(index + separator.length),
      ) ?? [],
  );
  return otherPair ? null : pair;
}

/** Whether one character was typed or deleted, as opposed to a paste. */
export function isSingleKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] =
    text.length > previousText.length
      ? [previousText, text]
      : [text, previousText];
  const index = longer
    .split('')
    .findIndex((character, position) => character !== shorter[position]);
  return longer.slice(0, index) + longer.slice(index + 1) === shorter;
}
