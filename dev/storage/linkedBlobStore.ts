import type { BlobStore } from './blobStore';

const LINKS_KEY = '/links.json';
const CONTENT_PREFIX = '/contents/';
const MEDIA_FILE_KEY = /^\/documents\/.*[^/]$/;
const SAVE_DELAY_MS = 300;

/**
 * Stores each media file as a link to its content, and each Blob object once.
 * Copying, moving or deleting thousands of files then changes only the links.
 */
export async function openLinkedBlobStore(
  store: BlobStore,
): Promise<BlobStore> {
  const storedLinks = await store.getBlob(LINKS_KEY);
  const links = new Map<string, string>(
    storedLinks ? JSON.parse(await storedLinks.blob.text()) : [],
  );
  const contentKeys = new WeakMap<Blob, string>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  await deleteUnlinkedContents(store, new Set(links.values()));

  function scheduleSave() {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveChangedLinks, SAVE_DELAY_MS);
  }

  async function saveChangedLinks() {
    if (saveTimer !== undefined) {
      clearTimeout(saveTimer);
      saveTimer = undefined;
      await store.putBlob(LINKS_KEY, new Blob([JSON.stringify([...links])]));
    }
  }

  async function storeContent(blob: Blob): Promise<string> {
    const contentKey = CONTENT_PREFIX + crypto.randomUUID();
    await store.putBlob(contentKey, blob);
    contentKeys.set(blob, contentKey);
    return contentKey;
  }

  return {
    listKeys: () => [...store.listKeys(), ...links.keys()],
    hasKey: key => links.has(key) || store.hasKey(key),
    getBlob: key => store.getBlob(links.get(key) ?? key),
    async putBlob(key, blob) {
      if (MEDIA_FILE_KEY.test(key)) {
        links.set(key, contentKeys.get(blob) ?? (await storeContent(blob)));
        scheduleSave();
      } else {
        // A saved database must not refer to a file whose link is unsaved.
        await saveChangedLinks();
        await store.putBlob(key, blob);
      }
    },
    async deleteBlob(key) {
      if (links.delete(key)) {
        scheduleSave();
      } else {
        await store.deleteBlob(key);
      }
    },
  };
}

async function deleteUnlinkedContents(
  store: BlobStore,
  linkedKeys: ReadonlySet<string>,
) {
  await Promise.all(
    store
      .listKeys()
      .filter(key => key.startsWith(CONTENT_PREFIX) && !linkedKeys.has(key))
      .map(key => store.deleteBlob(key)),
  );
}
