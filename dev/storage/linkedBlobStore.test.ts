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
  const { fileStore } = await openBrowserStorage(cache);
  const blob = new Blob(['pixels']);
  await fileStore.writeBlob('/documents/a.jpg', blob);
  await fileStore.writeBlob('/documents/b.jpg', blob);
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

test('moving a file stores no second copy', async () => {
  const cache = createFakeCache();
  const fileStore = await openLinkedFiles(cache);
  const putSpy = jest.spyOn(cache, 'put');

  await fileStore.moveFile('/documents/a.jpg', '/documents/c.jpg');

  expect(putSpy).not.toHaveBeenCalled();
});

test('a file survives a reload that directly follows a database write', async () => {
  const cache = createFakeCache();
  await (
    await openLinkedFiles(cache)
  ).writeFile('/cache/jawla.db', 'rows', 'utf8');

  const { fileStore } = await openBrowserStorage(cache);

  expect(await fileStore.readFile('/documents/a.jpg', 'utf8')).toBe('pixels');
});

test('a reload deletes content that has no link', async () => {
  const cache = createFakeCache();
  await (await openLinkedFiles(cache)).deletePath('/documents');
  await jest.runAllTimersAsync();

  const { blobStore } = await openBrowserStorage(cache);

  expect(blobStore.listKeys()).not.toContainEqual(
    expect.stringMatching(/^\/contents/),
  );
});
