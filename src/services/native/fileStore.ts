import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileStore } from '../fileStore';
import { encodePath, toFileUri } from './filePaths';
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

    readFile: (path, encoding) => RNFS.readFile(toStreamPath(path), encoding),

    readFileStart: (path, byteCount) =>
      RNFS.read(toStreamPath(path), byteCount, 0, 'base64'),

    async writeFile(path, content, encoding) {
      try {
        await RNFS.writeFile(toStreamPath(path), content, encoding);
      } catch (error) {
        // An Arabic character takes two bytes in UTF-8.
        const bytesPerCharacter = encoding === 'utf8' ? 2 : 3 / 4;
        await throwWriteError(error, content.length * bytesPerCharacter);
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
