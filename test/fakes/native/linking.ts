import type { Phone } from './phone';
import { createNativeError, EVENT_EMITTER_METHODS } from './phone';

/** The native half of React Native's Linking. */
export function createLinkingModule({ device, platform }: Phone) {
  const { urlOpener } = device;

  const linkingModule = {
    /** iOS then answers canOpenURL only for web URLs. */
    rejectsSchemeQueries: false,

    ...EVENT_EMITTER_METHODS,
    getInitialURL: async () => null,
    openSettings: urlOpener.openAppSettings,

    async canOpenURL(url: string) {
      const hasHandler = urlOpener.outcome !== 'unavailable';
      const isCustomScheme = platform === 'ios' && !url.startsWith('http');
      if (
        isCustomScheme &&
        (!hasHandler || linkingModule.rejectsSchemeQueries)
      ) {
        throw createNativeError(
          'EUNSPECIFIED',
          'Add the scheme to LSApplicationQueriesSchemes',
        );
      }
      return hasHandler;
    },
    async openURL(url: string) {
      if ((await urlOpener.openUrl(url)) === 'unavailable') {
        throw createNativeError('EUNSPECIFIED', `Unable to open URL: ${url}`);
      }
    },
  };
  return linkingModule;
}
