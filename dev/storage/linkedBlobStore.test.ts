import {
  createFakeCache,
  openBrowserStorage,
} from '../../test/fakes/browserStorage';

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

async function openLinkedFiles(cache) {
  const { blobStore, fileStore } = await openBrowserStorage(cache);
  await blobStore.putBlob('/picture', new Blob(['pixels']));
  await blobStore.replaceLinks(
    new Map([
      ['/documents/a.jpg', '/picture'],
      ['/documents/b.jpg', '/picture'],
    ]),
  );
  return fileStore;
}

test('deleting a linked file keeps the others that share its blob', async () => {
  const fileStore = await openLinkedFiles();

  await fileStore.deletePath('/documents/a.jpg');

  expect(await fileStore.getByteCount('/documents/a.jpg')).toBeNull();
  expect(await fileStore.readFile('/documents/b.jpg', 'utf8')).toBe('pixels');
});

test('a deleted link stays deleted after a reload', async () => {
  const cache = createFakeCache();
  await (await openLinkedFiles(cache)).deletePath('/documents/a.jpg');
  await jest.runAllTimersAsync();

  const { fileStore } = await openBrowserStorage(cache);

  expect(fileStore.listFilePaths('/documents')).toEqual(['/documents/b.jpg']);
});
