const DECIMAL_COUNT = 6;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  measuredAt: Date;
}

/** ASCII digits with 6 decimals, which is about 0.1 m. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(DECIMAL_COUNT);
}

export function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(formatDegrees(degrees)) + 0;
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

/** Android's maps apps centre on the path and drop a pin at `q`. */
export function buildMapsUrl(
  { lat, lng }: Coordinates,
  platform: string,
): string {
  const point = `${formatDegrees(lat)},${formatDegrees(lng)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${point}`
    : `geo:${point}?q=${point}`;
}
