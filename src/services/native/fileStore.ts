import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileStore } from '../fileStore';
import { encodePath, toFileUri } from './filePaths';
import { decodeUtf8, encodeUtf8 } from './utf8';
import { throwWriteError } from './writeError';

/** Android's readFile and writeFile parse the path as a URI; its other methods do not. */
function toStreamPath(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}

export function createNativeFileStore(): FileStore {
  return {
    documentDirectory: RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,

    makeDirectory: path =>
      RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }).catch(
        throwWriteError,
      ),

    async listDirectory(path) {
      const items = (await RNFS.exists(path)) ? await RNFS.readDir(path) : [];
      return items.map(item => ({
        name: item.name,
        path: item.path,
        isDirectory: item.isDirectory(),
        byteCount: item.size,
        modifiedAt: item.mtime ?? new Date(0),
      }));
    },

    async getByteCount(path) {
      return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
    },

    async getFileUri(path) {
      return (await RNFS.exists(path)) ? toFileUri(path) : null;
    },

    async readFile(path, encoding) {
      const base64 = await RNFS.readFile(toStreamPath(path), 'base64');
      return encoding === 'utf8' ? decodeUtf8(base64) : base64;
    },

    readFileStart: (path, byteCount) =>
      RNFS.read(toStreamPath(path), byteCount, 0, 'base64'),

    async writeFile(path, content, encoding) {
      const base64 = encoding === 'utf8' ? encodeUtf8(content) : content;
      try {
        await RNFS.writeFile(toStreamPath(path), base64, 'base64');
      } catch (error) {
        await throwWriteError(error, (base64.length * 3) / 4);
      }
    },

    moveFile: (sourcePath, targetPath) =>
      RNFS.moveFile(sourcePath, targetPath).catch(throwWriteError),

    async deletePath(path) {
      try {
        await RNFS.unlink(path);
      } catch (error) {
        // Android's rejection for a missing path has no error code.
        if (await RNFS.exists(path)) {
          throw error;
        }
      }
    },

    getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,

    readBundledFont: fileName =>
      Platform.OS === 'android'
        ? RNFS.readFileAssets(`fonts/${fileName}`, 'base64')
        : RNFS.readFile(`${RNFS.MainBundlePath}/${fileName}`, 'base64'),
  };
}
