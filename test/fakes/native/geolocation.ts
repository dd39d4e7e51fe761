import type { LocationFix } from '../../../src/domain/coordinates';
import type { LocationResult } from '../../../src/services/locationSource';
import type { Phone } from './phone';
import { EVENT_EMITTER_METHODS } from './phone';

const ERROR_CODES = { denied: 1, unavailable: 2, timeout: 3 };
const DEFAULT_DISTANCE_FILTER_M = 100;

type Callback = (payload: object) => void;

function toPosition({ lat, lng, accuracyM, measuredAt }: LocationFix) {
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
    timestamp: measuredAt.getTime(),
  };
}

function sendResult(
  result: LocationResult,
  onSuccess: Callback,
  onError: Callback,
) {
  if (result.status === 'located') {
    onSuccess(toPosition(result.fix));
  } else {
    onError({ code: ERROR_CODES[result.status] });
  }
}

/** The native half of react-native-geolocation-service, for a user who stands still. */
export function createGeolocationModule({
  device,
  platform,
  emitEvent,
}: Phone) {
  const { locationSource, clock } = device;
  let stopWatch = () => {};

  const geolocationModule = {
    ...EVENT_EMITTER_METHODS,
    /** The system's last known location. */
    cachedFix: null as LocationFix | null,

    async getCurrentPosition(
      { maximumAge = Infinity, timeout = Infinity },
      onSuccess: Callback,
      onError: Callback,
    ) {
      const { cachedFix } = geolocationModule;
      const isUndetermined =
        platform === 'ios' && locationSource.permission === 'denied';
      if (isUndetermined || locationSource.outcome === 'hang') {
        return;
      }
      if (
        cachedFix &&
        clock.getNow().getTime() - cachedFix.measuredAt.getTime() < maximumAge
      ) {
        onSuccess(toPosition(cachedFix));
        return;
      }
      sendResult(
        await locationSource.getCurrentLocation(timeout),
        onSuccess,
        onError,
      );
    },

    startObserving({ distanceFilter = DEFAULT_DISTANCE_FILTER_M }) {
      let resultCount = 0;
      stopWatch = locationSource.watchLocation(result => {
        if (resultCount++ === 0 || distanceFilter === 0) {
          sendResult(
            result,
            position => emitEvent('geolocationDidChange', position),
            error => emitEvent('geolocationError', error),
          );
        }
      });
    },
    stopObserving: () => stopWatch(),
  };
  return geolocationModule;
}
