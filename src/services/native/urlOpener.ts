import { Linking, Platform } from 'react-native';
import type { UrlOpener } from '../urlOpener';

export function createNativeUrlOpener(): UrlOpener {
  return {
    async openUrl(url) {
      // iOS refuses to answer for a scheme that Info.plist does not list, but can still open it.
      const hasHandler = await Linking.canOpenURL(url).catch(() => null);
      if (hasHandler === false) {
        return 'unavailable';
      }
      try {
        await Linking.openURL(url);
        return 'opened';
      } catch {
        // iOS also rejects when the user declines its confirmation of a call.
        const isDeclinedCall =
          Platform.OS === 'ios' && hasHandler && url.startsWith('tel:');
        return isDeclinedCall ? 'opened' : 'unavailable';
      }
    },

    openAppSettings: () => Linking.openSettings(),
  };
}
