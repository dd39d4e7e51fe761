import type { TFunction } from 'i18next';
import { formatCoordinates } from '../domain/coordinates';
import { isolateLtr } from './bidi';

/** "12 visits, 184 photos and 20 signatures". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], t: TFunction): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('common.list.last', {
    items: items.slice(0, -1).join(t('common.list.separator')),
    lastItem: items.at(-1),
  });
}

type CountName =
  'visits' | 'checklistItems' | 'issues' | 'photos' | 'signatures';

/** ["2 visits", "1 photo"], in the order of `counts` and without those that are 0. */
export function formatCounts(
  counts: readonly [CountName, number][],
  t: TFunction,
): string[] {
  return counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`common.counts.${name}`, { count }));
}

/** "24.713600, 46.675300 ±6 m" or "Location not available". */
export function formatLocation(
  location: {
    lat: number | null;
    lng: number | null;
    accuracyM?: number | null;
  },
  t: TFunction,
): string {
  const { lat, lng, accuracyM = null } = location;
  if (lat === null || lng === null) {
    return t('common.locationNotAvailable');
  }
  const coordinates = isolateLtr(formatCoordinates({ lat, lng }));
  return accuracyM === null
    ? coordinates
    : `${coordinates} ${t('common.accuracy', { meters: Math.round(accuracyM) })}`;
}
