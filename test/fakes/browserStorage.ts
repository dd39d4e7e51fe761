import { openFileStore } from '../../dev/services/fileStore';
import { openBlobStore } from '../../dev/storage/blobStore';
import { openLinkedBlobStore } from '../../dev/storage/linkedBlobStore';
import { createFakeClock } from './clock';

/** The part of the browser's Cache that the preview uses. */
export function createFakeCache() {
  const responses = new Map();
  return {
    keys: async () =>
      [...responses.keys()].map(path => ({ url: `http://localhost${path}` })),
    match: async path => responses.get(path)?.clone(),
    put: async (path, response) => responses.set(path, response),
    delete: async path => responses.delete(path),
  };
}

/** Opens the preview's storage. Opening the same `cache` again is a page reload. */
export async function openBrowserStorage(cache = createFakeCache()) {
  const blobStore = await openLinkedBlobStore(
    await openBlobStore(cache, createFakeClock()),
  );
  const fileStore = await openFileStore({
    blobStore,
    getFreeByteCount: async () => 1e9,
    loadFont: async fileName => new Blob([fileName]),
  });
  return { blobStore, fileStore };
}
