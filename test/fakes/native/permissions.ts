import type { Phone } from './phone';

const IOS_CAMERA = 'ios.permission.CAMERA';
const ANDROID_FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

/** The native half of react-native-permissions, with the two handlers that the Podfile sets up. */
export function createIosPermissionsModule({ device }: Phone) {
  const { locationSource, photoPicker } = device;
  return {
    check: (_name: string) => locationSource.getPermission(),
    async request(name: string) {
      const isGranted =
        name === IOS_CAMERA
          ? photoPicker.outcome !== 'denied'
          : (await locationSource.requestPermission()) === 'granted';
      return isGranted ? 'granted' : 'blocked';
    },
  };
}

/** The native half of React Native's PermissionsAndroid, for location. */
export function createAndroidPermissionsModule({ device }: Phone) {
  const { locationSource } = device;

  const isGranted = (name: string): boolean =>
    locationSource.permission === 'granted' &&
    (name !== ANDROID_FINE_LOCATION || permissionsModule.allowsPreciseLocation);

  const permissionsModule = {
    allowsPreciseLocation: true,
    checkPermission: async (name: string) => isGranted(name),
    async requestMultiplePermissions(names: string[]) {
      await locationSource.requestPermission();
      return Object.fromEntries(
        names.map(name => [name, isGranted(name) ? 'granted' : 'denied']),
      );
    },
  };
  return permissionsModule;
}
