import type { Clock } from '../../src/services/clock';
import type { BlobStore, StoredBlob } from './blobStore';

/** Thumbnails are slow to build and hold no state, so every copy shares them. */
const SHARED_KEY = /^\/cache\/thumbnails\//;

/** A copy of `store` whose changes stay in memory. */
export function createScratchBlobStore(
  store: BlobStore,
  clock: Clock,
): BlobStore {
  /** Null marks a deleted key. */
  const changes = new Map<string, StoredBlob | null>();
  const hasKey = (key: string) =>
    changes.has(key) ? changes.get(key) !== null : store.hasKey(key);

  return {
    hasKey,
    listKeys: () =>
      [...new Set([...store.listKeys(), ...changes.keys()])].filter(hasKey),
    getBlob: async key =>
      changes.has(key) ? (changes.get(key) ?? null) : store.getBlob(key),
    async putBlob(key, blob) {
      changes.set(key, { blob, modifiedAt: clock.getNow() });
      if (SHARED_KEY.test(key) && key.endsWith('.jpg')) {
        await store.putBlob(key, blob);
      }
    },
    async deleteBlob(key) {
      changes.set(key, null);
    },
  };
}
