import fs from 'node:fs';
import { basename, join } from 'node:path';
import { StorageFullError } from '../../src/domain/errors';
import type { FileStore } from '../../src/services/fileStore';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

interface WriteFailure {
  /** Only writes and moves whose target path matches are counted. */
  pathPattern?: RegExp;
  /** The number of matching writes that succeed first. */
  skipCount?: number;
  error?: Error;
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;

/** Real files under `rootDirectory`, with the stricter rule wherever Android and iOS differ. */
export function createFakeFileStore(rootDirectory: string) {
  let writeFailure: Required<WriteFailure> | null = null;

  function takeWriteError(path: string) {
    if (!writeFailure?.pathPattern.test(path) || writeFailure.skipCount-- > 0) {
      return null;
    }
    const { error } = writeFailure;
    writeFailure = null;
    return error;
  }

  const fileStore = {
    documentDirectory: join(rootDirectory, 'documents'),
    cacheDirectory: join(rootDirectory, 'cache'),
    /** A larger write rejects with StorageFullError. Writes do not reduce it. */
    freeByteCount: 64 * 1024 ** 3,

    /** Fails one write or move, including a write by another fake. A failed write leaves half of the file. */
    failNextWrite({
      pathPattern = /./,
      skipCount = 0,
      error = new StorageFullError('No space left on device'),
    }: WriteFailure = {}) {
      writeFailure = { pathPattern, skipCount, error };
    },

    /** The write that all fakes share, so that a full disk affects each of them. */
    writeBytes(path: string, bytes: Uint8Array) {
      const error =
        bytes.length > fileStore.freeByteCount
          ? new StorageFullError(`No space left on device for ${path}`)
          : takeWriteError(path);
      const byteCount = error ? Math.floor(bytes.length / 2) : bytes.length;
      fs.writeFileSync(path, bytes.subarray(0, byteCount));
      if (error) {
        throw error;
      }
    },

    async makeDirectory(path: string) {
      fs.mkdirSync(path, { recursive: true });
    },
    async listDirectory(directory: string) {
      const names = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
      return names.map(name => {
        const path = join(directory, name);
        const stats = fs.statSync(path);
        return {
          name,
          path,
          isDirectory: stats.isDirectory(),
          byteCount: stats.size,
          modifiedAt: new Date(stats.mtimeMs),
        };
      });
    },
    async getByteCount(path: string) {
      return fs.existsSync(path) ? fs.statSync(path).size : null;
    },
    async getFileUri(path: string) {
      return fs.existsSync(path) ? `file://${path}` : null;
    },
    async readFile(path: string, encoding: 'utf8' | 'base64') {
      return fs.readFileSync(path, encoding);
    },
    async readFileStart(path: string, byteCount: number) {
      return fs.readFileSync(path).toString('base64', 0, byteCount);
    },
    async writeFile(
      path: string,
      content: string,
      encoding: 'utf8' | 'base64',
    ) {
      fileStore.writeBytes(path, Buffer.from(content, encoding));
    },
    async moveFile(sourcePath: string, targetPath: string) {
      assertPathIsUnused(targetPath);
      const error = takeWriteError(targetPath);
      if (error) {
        throw error;
      }
      fs.renameSync(sourcePath, targetPath);
    },
    async deletePath(path: string) {
      fs.rmSync(path, { recursive: true, force: true });
    },
    async getFreeByteCount(): Promise<number> {
      return fileStore.freeByteCount;
    },
    async readBundledFont(fileName: string) {
      return fs.readFileSync(join(FONT_DIRECTORY, fileName), 'base64');
    },
  };

  fs.mkdirSync(fileStore.documentDirectory, { recursive: true });
  fs.mkdirSync(fileStore.cacheDirectory, { recursive: true });
  return fileStore satisfies FileStore;
}

export function assertPathIsUnused(path: string) {
  if (fs.existsSync(path)) {
    throw new Error(`Target path ${path} already exists`);
  }
}

/** A file as another app received it. The bytes stay readable after the app deletes its copy. */
export interface ReceivedFile {
  path: string;
  name: string;
  mimeType: string;
  bytes: Buffer;
}

export function receiveFile(
  fileStore: FakeFileStore,
  { path, mimeType }: { path: string; mimeType: string },
): ReceivedFile {
  if (!path.startsWith(`${fileStore.cacheDirectory}/`)) {
    throw new Error(`Shared path ${path} is outside the cache directory`);
  }
  return { path, name: basename(path), mimeType, bytes: fs.readFileSync(path) };
}
