import type { LocationFix } from '../../src/domain/coordinates';
import type { Clock } from '../../src/services/clock';
import type {
  LocationResult,
  LocationSource,
} from '../../src/services/locationSource';
import { createFakePermission } from './permission';

type LocationListener = (result: LocationResult) => void;

export function createFakeLocationSource(clock: Clock) {
  const listeners = new Set<LocationListener>();

  function createLocatedResult(fix?: Partial<LocationFix>): LocationResult {
    return {
      status: 'located',
      fix: { ...locationSource.position, measuredAt: clock.getNow(), ...fix },
    };
  }

  function getResult(): LocationResult | null {
    const { permission, outcome } = locationSource;
    if (permission === 'denied') {
      return { status: 'denied' };
    }
    if (outcome === 'hang') {
      return null;
    }
    return outcome === 'located' ? createLocatedResult() : { status: outcome };
  }

  const locationSource = {
    ...createFakePermission(),
    /** With 'hang', a watch stays silent and getCurrentLocation waits for its whole timeout. */
    outcome: 'located' as 'located' | 'unavailable' | 'timeout' | 'hang',
    position: { lat: 24.713552, lng: 46.675296, accuracyM: 8 },

    /** Sends a fix to every watch. Omitted fields come from `position` and the clock. */
    emitFix(fix?: Partial<LocationFix>) {
      listeners.forEach(listener => listener(createLocatedResult(fix)));
    },
    getWatchCount: () => listeners.size,

    async getCurrentLocation(timeoutMs: number): Promise<LocationResult> {
      return (
        getResult() ??
        new Promise(resolve =>
          setTimeout(() => resolve({ status: 'timeout' }), timeoutMs),
        )
      );
    },
    watchLocation(listener: LocationListener) {
      listeners.add(listener);
      void Promise.resolve(getResult()).then(result => {
        if (result && listeners.has(listener)) {
          listener(result);
        }
      });
      return () => {
        listeners.delete(listener);
      };
    },
  };
  return locationSource satisfies LocationSource;
}
