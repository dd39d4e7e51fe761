import { strFromU8, strToU8 } from 'fflate';
import type { DirectoryEntry, FileStore } from '../../src/services/fileStore';
import { getParentDirectory } from '../../src/usecases/media/mediaDirectory';
import type { BlobStore } from '../storage/blobStore';
import { getBaseName } from '../storage/paths';

/** Adds the binary access that native code has on a phone. */
export interface BrowserFileStore extends FileStore {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Writes a file with a new name in a subdirectory of the cache, and returns its path. */
  writeTemporaryFile(
    directoryName: string,
    extension: string,
    blob: Blob,
  ): Promise<string>;
  /** The paths of all files below `directory`. */
  listFilePaths(directory: string): string[];
}

interface FileStoreOptions {
  blobStore: BlobStore;
  getFreeByteCount: () => Promise<number>;
  loadFont: (fileName: string) => Promise<Blob>;
}

/** A directory is stored as an empty blob whose key ends with a slash. */
export async function openFileStore({
  blobStore,
  getFreeByteCount,
  loadFont,
}: FileStoreOptions): Promise<BrowserFileStore> {
  const objectUrls = new WeakMap<Blob, string>();

  function listKeysBelow(directory: string): string[] {
    const prefix = `${directory}/`;
    return blobStore.hasKey(prefix)
      ? blobStore.listKeys().filter(key => key.startsWith(prefix))
      : [];
  }

  async function describeEntry(key: string): Promise<DirectoryEntry[]> {
    const stored = await blobStore.getBlob(key);
    if (!stored) {
      return [];
    }
    const path = key.replace(/\/$/, '');
    return [
      {
        name: getBaseName(path),
        path,
        isDirectory: path !== key,
        byteCount: stored.blob.size,
        modifiedAt: stored.modifiedAt,
      },
    ];
  }

  const fileStore: BrowserFileStore = {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    getFreeByteCount,
    async makeDirectory(path) {
      if (path !== '' && !blobStore.hasKey(`${path}/`)) {
        await fileStore.makeDirectory(getParentDirectory(path));
        await blobStore.putBlob(`${path}/`, new Blob([]));
      }
    },
    async listDirectory(path) {
      const childKeys = listKeysBelow(path).filter(
        key => getParentDirectory(key.replace(/\/$/, '')) === path,
      );
      return (await Promise.all(childKeys.map(describeEntry))).flat();
    },
    listFilePaths: directory =>
      listKeysBelow(directory).filter(key => !key.endsWith('/')),
    async getByteCount(path) {
      return (await blobStore.getBlob(path))?.blob.size ?? null;
    },
    async getFileUri(path) {
      const stored = await blobStore.getBlob(path);
      if (!stored) {
        return null;
      }
      const url =
        objectUrls.get(stored.blob) ?? URL.createObjectURL(stored.blob);
      objectUrls.set(stored.blob, url);
      return url;
    },
    async readBlob(path) {
      const stored = await blobStore.getBlob(path);
      if (!stored) {
        throw new Error(`path ${path} does not exist`);
      }
      return stored.blob;
    },
    async writeBlob(path, blob) {
      if (!blobStore.hasKey(`${getParentDirectory(path)}/`)) {
        throw new Error(`the parent directory of path ${path} does not exist`);
      }
      await blobStore.putBlob(path, blob);
    },
    async writeTemporaryFile(directoryName, extension, blob) {
      const directory = `${fileStore.cacheDirectory}/${directoryName}`;
      const path = `${directory}/${crypto.randomUUID()}.${extension}`;
      await fileStore.makeDirectory(directory);
      await fileStore.writeBlob(path, blob);
      return path;
    },
    async readFile(path, encoding) {
      const blob = await fileStore.readBlob(path);
      return encoding === 'utf8' ? blob.text() : encodeBase64(blob);
    },
    async readFileStart(path, byteCount) {
      return encodeBase64((await fileStore.readBlob(path)).slice(0, byteCount));
    },
    async writeFile(path, content, encoding) {
      const part = encoding === 'utf8' ? content : decodeBase64(content);
      await fileStore.writeBlob(path, new Blob([part]));
    },
    async moveFile(sourcePath, targetPath) {
      if (blobStore.hasKey(targetPath)) {
        throw new Error(`targetPath ${targetPath} already exists`);
      }
      const directoryKeys = listKeysBelow(sourcePath);
      if (directoryKeys.length === 0) {
        const blob = await fileStore.readBlob(sourcePath);
        await fileStore.writeBlob(targetPath, blob);
      }
      for (const key of directoryKeys) {
        const targetKey = targetPath + key.slice(sourcePath.length);
        await blobStore.putBlob(targetKey, await fileStore.readBlob(key));
      }
      await fileStore.deletePath(sourcePath);
    },
    async deletePath(path) {
      // In reverse order, a directory goes after its contents.
      for (const key of [path, ...listKeysBelow(path)].sort().reverse()) {
        await blobStore.deleteBlob(key);
      }
    },
    async readBundledFont(fileName) {
      return encodeBase64(await loadFont(fileName));
    },
  };

  await fileStore.makeDirectory(fileStore.documentDirectory);
  await fileStore.makeDirectory(fileStore.cacheDirectory);
  return fileStore;
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(strFromU8(bytes, true));
}

function decodeBase64(content: string): Uint8Array<ArrayBuffer> {
  return strToU8(atob(content), true);
}
