import fs from 'node:fs';
import { basename, join } from 'node:path';
import type { Phone } from './phone';
import {
  ANDROID_DISK_FULL_MESSAGE,
  createNativeError,
  EVENT_EMITTER_METHODS,
  isStorageFull,
  parseFileUri,
} from './phone';

const ASSET_DIRECTORY = join(__dirname, '../../../assets');

function describeFile(path: string) {
  const stats = fs.statSync(path);
  return {
    name: basename(path),
    path,
    size: stats.size,
    mtime: stats.mtimeMs / 1000,
    type: stats.isDirectory() ? 'directory' : 'file',
  };
}

/** The native half of react-native-fs. */
export function createFileSystemModule(phone: Phone) {
  const { fileStore } = phone.device;
  const isAndroid = phone.platform === 'android';
  const backupExcludedPaths = new Set<string>();

  const toStreamPath = (path: string) =>
    isAndroid ? parseFileUri(`file://${path}`) : path;

  function assertExists(path: string) {
    if (!fs.existsSync(path)) {
      throw isAndroid
        ? createNativeError(null, 'File does not exist')
        : createNativeError('ENSCOCOAERRORDOMAIN260', 'No such file');
    }
  }

  return {
    ...EVENT_EMITTER_METHODS,
    backupExcludedPaths,

    RNFSDocumentDirectoryPath: fileStore.documentDirectory,
    RNFSCachesDirectoryPath: fileStore.cacheDirectory,
    RNFSFileTypeRegular: 'file',
    RNFSFileTypeDirectory: 'directory',
    ...(isAndroid
      ? {
          RNFSTemporaryDirectoryPath: phone.temporaryDirectory,
          readFileAssets: async (name: string) =>
            fs.readFileSync(join(ASSET_DIRECTORY, name), 'base64'),
        }
      : {
          RNFSTemporaryDirectoryPath: `${phone.temporaryDirectory}/`,
          RNFSMainBundlePath: join(ASSET_DIRECTORY, 'fonts'),
        }),

    exists: async (path: string) => fs.existsSync(path),
    getFSInfo: async () => ({ freeSpace: fileStore.freeByteCount }),

    async stat(path: string) {
      assertExists(path);
      return describeFile(path);
    },
    async readDir(path: string) {
      assertExists(path);
      return fs.readdirSync(path).map(name => describeFile(join(path, name)));
    },
    async mkdir(path: string, options: Record<string, boolean>) {
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) {
        backupExcludedPaths.add(path);
      }
    },
    async readFile(path: string) {
      return fs.readFileSync(toStreamPath(path), 'base64');
    },
    async read(path: string, length: number, position: number) {
      const bytes = fs.readFileSync(toStreamPath(path));
      return bytes.toString('base64', position, position + length);
    },
    async writeFile(path: string, base64: string) {
      try {
        fileStore.writeBytes(toStreamPath(path), Buffer.from(base64, 'base64'));
      } catch (error) {
        if (isAndroid && isStorageFull(error)) {
          throw createNativeError(null, ANDROID_DISK_FULL_MESSAGE);
        }
        // iOS writes atomically, and reports every failure as a missing file.
        fs.rmSync(path, { force: true });
        throw createNativeError('ENOENT', `ENOENT: no such file, '${path}'`);
      }
    },
    async moveFile(sourcePath: string, targetPath: string) {
      if (!isAndroid && fs.existsSync(targetPath)) {
        throw createNativeError('ENSCOCOAERRORDOMAIN516', 'File exists');
      }
      fs.renameSync(sourcePath, targetPath);
    },
    async unlink(path: string) {
      assertExists(path);
      fs.rmSync(path, { recursive: true });
    },
  };
}
