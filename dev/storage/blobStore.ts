import { StorageFullError } from '../../src/domain/errors';
import type { Clock } from '../../src/services/clock';

export interface StoredBlob {
  blob: Blob;
  modifiedAt: Date;
}

/** Flat, persistent storage. A key is an absolute path. */
export interface BlobStore {
  listKeys(): string[];
  hasKey(key: string): boolean;
  getBlob(key: string): Promise<StoredBlob | null>;
  putBlob(key: string, blob: Blob): Promise<void>;
  deleteBlob(key: string): Promise<void>;
}

/** `cache` belongs to this store alone, because its keys are read only once. */
export async function openBlobStore(
  cache: Cache,
  clock: Clock,
): Promise<BlobStore> {
  const keys = new Set((await cache.keys()).map(decodeKey));
  const loadedBlobs = new Map<string, Promise<StoredBlob | null>>();

  async function loadBlob(key: string): Promise<StoredBlob | null> {
    const response = await cache.match(encodeKey(key));
    if (!response) {
      return null;
    }
    const modifiedAt = new Date(response.headers.get('Modified-At') ?? 0);
    return { blob: await response.blob(), modifiedAt };
  }

  return {
    listKeys: () => [...keys],
    hasKey: key => keys.has(key),
    async getBlob(key) {
      if (!keys.has(key)) {
        return null;
      }
      const loadedBlob = loadedBlobs.get(key) ?? loadBlob(key);
      loadedBlobs.set(key, loadedBlob);
      return loadedBlob;
    },
    async putBlob(key, blob) {
      const modifiedAt = clock.getNow();
      const headers = { 'Modified-At': modifiedAt.toISOString() };
      try {
        await cache.put(encodeKey(key), new Response(blob, { headers }));
      } catch (error) {
        const isFull =
          error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isFull ? new StorageFullError(`no quota for key ${key}`) : error;
      }
      keys.add(key);
      loadedBlobs.set(key, Promise.resolve({ blob, modifiedAt }));
    },
    async deleteBlob(key) {
      keys.delete(key);
      loadedBlobs.delete(key);
      await cache.delete(encodeKey(key));
    },
  };
}

function encodeKey(key: string): string {
  return `/${encodeURIComponent(key)}`;
}

function decodeKey(request: Request): string {
  return decodeURIComponent(new URL(request.url).pathname.slice(1));
}
