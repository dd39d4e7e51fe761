import pTimeout from 'p-timeout';
import { PermissionsAndroid, Platform } from 'react-native';
import type { GeoError, GeoPosition } from 'react-native-geolocation-service';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { LocationResult, LocationSource } from '../locationSource';
import type { PermissionStatus } from '../permission';

/** The library's default accepts a cached fix of any age, such as the previous site's. */
const MAX_CACHED_FIX_AGE_MS = 10_000;
const WATCH_INTERVAL_MS = 2_000;
/** Users can grant approximate location alone; either permission yields a fix. */
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
] as const;

const SHARED_OPTIONS = {
  // With `best`, iOS withholds a single fix for about 10 s while it tries to improve it.
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  showLocationDialog: false,
  // Otherwise a phone with GPS on and Google's location service off gives no fix.
  forceRequestLocation: true,
} as const;

function translatePosition({ coords, timestamp }: GeoPosition): LocationResult {
  return {
    status: 'located',
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      // Android stamps a fix with satellite time, from which an offline phone's clock
      // drifts, and delivers it at once. iOS uses the phone's clock and can replay a cached fix.
      measuredAt: Platform.OS === 'android' ? new Date() : new Date(timestamp),
    },
  };
}

function translateError({ code }: GeoError): LocationResult {
  if (code === PositionError.PERMISSION_DENIED) {
    return { status: 'denied' };
  }
  return { status: code === PositionError.TIMEOUT ? 'timeout' : 'unavailable' };
}

async function getPermission(): Promise<PermissionStatus> {
  if (Platform.OS === 'android') {
    const grants = await Promise.all(
      ANDROID_PERMISSIONS.map(name => PermissionsAndroid.check(name)),
    );
    return grants.includes(true) ? 'granted' : 'denied';
  }
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

async function readLocation(timeoutMs: number): Promise<LocationResult> {
  // iOS never answers while the permission is undetermined.
  if ((await getPermission()) === 'denied') {
    return { status: 'denied' };
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(translatePosition(position)),
      error => resolve(translateError(error)),
      {
        ...SHARED_OPTIONS,
        maximumAge: MAX_CACHED_FIX_AGE_MS,
        timeout: timeoutMs,
      },
    ),
  );
}

export function createNativeLocationSource(): LocationSource {
  return {
    getPermission,

    async requestPermission() {
      // Android would otherwise ask a user who chose approximate location again.
      if ((await getPermission()) === 'granted') {
        return 'granted';
      }
      await (Platform.OS === 'android'
        ? PermissionsAndroid.requestMultiple([...ANDROID_PERMISSIONS])
        : request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
      return getPermission();
    },

    // Android's own timer starts only after Play services has answered.
    getCurrentLocation: timeoutMs =>
      pTimeout(readLocation(timeoutMs), {
        milliseconds: timeoutMs,
        fallback: (): LocationResult => ({ status: 'timeout' }),
      }),

    watchLocation(listener) {
      const watchId = Geolocation.watchPosition(
        position => listener(translatePosition(position)),
        error => listener(translateError(error)),
        {
          ...SHARED_OPTIONS,
          // The default of 100 m sends no further fix to a user who stands still.
          distanceFilter: 0,
          interval: WATCH_INTERVAL_MS,
          fastestInterval: WATCH_INTERVAL_MS,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
