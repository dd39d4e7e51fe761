import { createFakeServices } from '../fakes/createFakeServices';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import {
  createCache,
  createDocument,
  createFetch,
  createImageBitmap,
  OffscreenCanvas,
} from './browserDoubles';

// These modules need Vite or load WebAssembly from a URL.
jest.mock('../../dev/loadAssets', () => ({ getFontUrl: fileName => fileName }));
jest.mock('sql.js', () => async () => globalThis.SqlJs);
jest.mock('sql.js/dist/sql-wasm-browser.wasm?url', () => '', { virtual: true });

/** The preview's stand-ins, on doubles of the browser APIs. The browser journeys run them in Chromium. */
export async function startBrowser(conditions) {
  const {
    createBrowserServices,
  } = require('../../dev/services/createBrowserServices');
  const { openBlobStore } = require('../../dev/storage/blobStore');

  const device = createFakeServices({
    rootDirectory: createTemporaryDirectory(),
  });
  const document = createDocument(device);
  const estimate = async () => ({
    quota: device.fileStore.freeByteCount,
    usage: 0,
  });
  Object.assign(globalThis, {
    createImageBitmap,
    document,
    fetch: createFetch(device),
    OffscreenCanvas,
  });
  Object.assign((globalThis.navigator ??= {}), { storage: { estimate } });

  const services = await createBrowserServices({
    parameters: conditions,
    languageTag: conditions.locale,
    blobStore: await openBlobStore(createCache(device), device.clock),
    clock: device.clock,
  });

  return {
    services,
    device,
    pressNotification: () =>
      document.buttons[0].dispatchEvent(new Event('click')),
    listReceivedFiles: () =>
      Promise.all(
        document.downloads.map(async ({ name, blob }) => ({
          name,
          mimeType: blob.type,
          bytes: Buffer.from(await blob.arrayBuffer()),
        })),
      ),
  };
}

afterEach(() => {
  delete globalThis.document;
});
