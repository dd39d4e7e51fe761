import type { Clock } from '../../src/services/clock';
import type {
  LocationResult,
  LocationSource,
} from '../../src/services/locationSource';
import type { PreviewParameters } from '../parameters';

const POSITION = { lat: 24.7136, lng: 46.6753, accuracyM: 6 };
const WATCH_INTERVAL_MS = 5_000;

export function createLocationSource(
  mode: PreviewParameters['location'],
  clock: Clock,
): LocationSource {
  const permission = mode === 'denied' ? 'denied' : 'granted';

  function getResult(): LocationResult {
    return mode === 'granted'
      ? { status: 'located', fix: { ...POSITION, measuredAt: clock.getNow() } }
      : { status: mode };
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getCurrentLocation: timeoutMs =>
      new Promise(resolve => {
        const delayMs = mode === 'timeout' ? timeoutMs : 0;
        setTimeout(() => resolve(getResult()), delayMs);
      }),
    watchLocation(listener) {
      if (mode === 'timeout') {
        return () => {};
      }
      const reportResult = () => listener(getResult());
      const firstTimer = setTimeout(reportResult);
      const intervalTimer = setInterval(reportResult, WATCH_INTERVAL_MS);
      return () => {
        clearTimeout(firstTimer);
        clearInterval(intervalTimer);
      };
    },
  };
}
