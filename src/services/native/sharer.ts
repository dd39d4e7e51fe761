import Share from 'react-native-share';
import type { Sharer } from '../sharer';
import { toFileUri } from './filePaths';

export function createNativeSharer(): Sharer {
  return {
    async shareFile({ path, mimeType }) {
      const { success } = await Share.open({
        url: toFileUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
