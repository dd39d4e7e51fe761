import pTimeout from 'p-timeout';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../domain/coordinates';
import type { SignatureLocation } from '../../domain/signatureLocation';
import { FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from '../../domain/signatureLocation';
import type { AppServices } from '../../services/appServices';
import type { LocationResult } from '../../services/locationSource';

interface LocationWatch {
  state: StoreApi<SignatureLocation>;
  /** Needs the location permission. Returns the function that stops the watch. */
  start(): () => void;
  markDenied(): void;
  /** The current fix, or the next one; null when denied or after FIX_TIMEOUT_MS. */
  waitForFix(): Promise<LocationFix | null>;
}

/** Follows the phone's position while someone signs. */
export function createLocationWatch({
  locationSource,
  clock,
}: Pick<AppServices, 'locationSource' | 'clock'>): LocationWatch {
  const state = createStore<SignatureLocation>(() => ({ status: 'locating' }));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function setLocation(location: SignatureLocation) {
    clearTimeout(expiryTimer);
    state.setState(location, true);
  }

  function getRemainingMs(fix: LocationFix): number {
    return fix.measuredAt.getTime() + MAX_FIX_AGE_MS - clock.getNow().getTime();
  }

  function getCurrentFix(): LocationFix | null {
    const location = state.getState();
    return location.status === 'located' && getRemainingMs(location.fix) >= 0
      ? location.fix
      : null;
  }

  function handleResult(result: LocationResult) {
    if (result.status === 'located') {
      const remainingMs = getRemainingMs(result.fix);
      if (remainingMs >= 0) {
        setLocation(result);
        expiryTimer = setTimeout(
          () => setLocation({ status: 'locating' }),
          remainingMs,
        );
      }
    } else if (result.status === 'denied') {
      setLocation({ status: 'denied' });
    } else if (!getCurrentFix()) {
      setLocation({ status: 'unavailable' });
    }
  }

  return {
    state,
    start() {
      setLocation({ status: 'locating' });
      const stopWatch = locationSource.watchLocation(handleResult);
      return () => {
        clearTimeout(expiryTimer);
        stopWatch();
      };
    },
    markDenied: () => setLocation({ status: 'denied' }),
    waitForFix() {
      let unsubscribe: () => void;
      const nextFix = new Promise<LocationFix | null>(resolve => {
        function resolveWhenKnown() {
          const fix = getCurrentFix();
          if (fix || state.getState().status === 'denied') {
            resolve(fix);
          }
        }
        unsubscribe = state.subscribe(resolveWhenKnown);
        resolveWhenKnown();
      });
      return pTimeout(nextFix, {
        milliseconds: FIX_TIMEOUT_MS,
        fallback: () => null,
      }).finally(() => unsubscribe());
    },
  };
}
