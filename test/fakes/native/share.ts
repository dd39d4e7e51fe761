import type { Phone } from './phone';
import { parseFileUri } from './phone';

/** The native half of react-native-share. Its JavaScript passes `urls` to iOS. */
export function createShareModule({ device }: Phone) {
  return {
    getConstants: () => ({}),
    isBase64File: async (url: string) => url.startsWith('data:'),
    async open(options: { url: string; urls?: string[]; type: string }) {
      const result = await device.sharer.shareFile({
        path: parseFileUri(options.urls?.[0] ?? options.url),
        mimeType: options.type,
      });
      return { success: result === 'shared', message: '' };
    },
  };
}
