import type { BlobStore } from './blobStore';

const LINKS_KEY = '/links.json';
const SAVE_DELAY_MS = 300;

export interface LinkedBlobStore extends BlobStore {
  /** Makes each key of `targetKeys` read as the blob at its target key. */
  replaceLinks(targetKeys: Map<string, string>): Promise<void>;
}

/**
 * Lets thousands of seeded files share a few blobs. Each link is listed, read
 * and deleted like a file of its own.
 */
export async function openLinkedBlobStore(
  store: BlobStore,
): Promise<LinkedBlobStore> {
  const storedLinks = await store.getBlob(LINKS_KEY);
  let links = new Map<string, string>(
    storedLinks ? JSON.parse(await storedLinks.blob.text()) : [],
  );
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveLinks(): Promise<void> {
    return store.putBlob(LINKS_KEY, new Blob([JSON.stringify([...links])]));
  }

  /** Saves once for a run of deletions; a reload before that leaves only unreferenced files. */
  function deleteLink(key: string): boolean {
    if (!links.delete(key)) {
      return false;
    }
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveLinks, SAVE_DELAY_MS);
    return true;
  }

  return {
    listKeys: () => [...store.listKeys(), ...links.keys()],
    hasKey: key => links.has(key) || store.hasKey(key),
    getBlob: key => store.getBlob(links.get(key) ?? key),
    async putBlob(key, blob) {
      await store.putBlob(key, blob);
      deleteLink(key);
    },
    async deleteBlob(key) {
      if (!deleteLink(key)) {
        await store.deleteBlob(key);
      }
    },
    replaceLinks(targetKeys) {
      links = targetKeys;
      return saveLinks();
    },
  };
}
