import fs from 'node:fs';
import { IMPLEMENTATIONS, STORAGE_FULL_ERROR } from './implementations';

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  let fileStore;
  let device;
  let directory;

  beforeEach(async () => {
    ({
      services: { fileStore },
      device,
    } = await startServices());
    directory = fileStore.documentDirectory;
  });

  test('Arabic text and emoji are stored as UTF-8', async () => {
    const text = 'جولة 🏗';

    await fileStore.writeFile(`${directory}/a.json`, text, 'utf8');

    expect(await fileStore.readFile(`${directory}/a.json`, 'utf8')).toBe(text);
    expect(await fileStore.getByteCount(`${directory}/a.json`)).toBe(
      Buffer.byteLength(text),
    );
  });

  test('every byte value survives base64', async () => {
    const base64 = Buffer.from([...Array(256).keys()]).toString('base64');

    await fileStore.writeFile(`${directory}/a.jpg`, base64, 'base64');

    expect(await fileStore.readFile(`${directory}/a.jpg`, 'base64')).toBe(
      base64,
    );
  });

  test.each([
    [2, 'ab'],
    [10, 'abc'],
  ])('the first %i bytes of "abc" are %p', async (byteCount, expectedText) => {
    await fileStore.writeFile(`${directory}/a`, 'abc', 'utf8');

    expect(await fileStore.readFileStart(`${directory}/a`, byteCount)).toBe(
      btoa(expectedText),
    );
  });

  test('a name with URL syntax is a plain name', async () => {
    const name = 'برج #2 100%25?.pdf';

    await fileStore.writeFile(`${directory}/${name}`, 'a', 'utf8');

    expect(await fileStore.listDirectory(directory)).toMatchObject([{ name }]);
    expect(await fileStore.readFile(`${directory}/${name}`, 'utf8')).toBe('a');
  });

  test('a missing file has no size and no URI', async () => {
    expect(await fileStore.getByteCount(`${directory}/missing`)).toBeNull();
    expect(await fileStore.getFileUri(`${directory}/missing`)).toBeNull();
  });

  test('an empty file has a size of 0 and a URI', async () => {
    await fileStore.writeFile(`${directory}/a.jpg`, '', 'base64');

    expect(await fileStore.getByteCount(`${directory}/a.jpg`)).toBe(0);
    expect(await fileStore.getFileUri(`${directory}/a.jpg`)).toMatch(
      /^(file|blob):/,
    );
  });

  test('reading a missing file rejects', async () => {
    await expect(
      fileStore.readFile(`${directory}/missing`, 'utf8'),
    ).rejects.toHaveProperty('message');
  });

  test('a write without its parent directory rejects', async () => {
    await expect(
      fileStore.writeFile(`${directory}/missing/a`, 'a', 'utf8'),
    ).rejects.toHaveProperty('message');
  });

  test('a write to a full disk rejects with StorageFullError', async () => {
    device.fileStore.freeByteCount = 0;

    await expect(
      fileStore.writeFile(`${directory}/a`, 'a', 'utf8'),
    ).rejects.toMatchObject(STORAGE_FULL_ERROR);
  });

  test('making an existing directory keeps its files', async () => {
    await fileStore.makeDirectory(`${directory}/media/photos`);
    await fileStore.writeFile(`${directory}/media/photos/a`, 'a', 'utf8');

    await fileStore.makeDirectory(`${directory}/media/photos`);

    expect(await fileStore.getByteCount(`${directory}/media/photos/a`)).toBe(1);
  });

  test('a listing describes direct children only', async () => {
    await fileStore.makeDirectory(`${directory}/media/photos`);
    await fileStore.writeFile(`${directory}/a.txt`, 'abc', 'utf8');

    const entries = await fileStore.listDirectory(directory);

    expect(entries.sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([
      {
        name: 'a.txt',
        path: `${directory}/a.txt`,
        isDirectory: false,
        byteCount: 3,
        modifiedAt: expect.any(Date),
      },
      { name: 'media', path: `${directory}/media`, isDirectory: true },
    ]);
  });

  test('a missing directory has no children', async () => {
    expect(await fileStore.listDirectory(`${directory}/missing`)).toEqual([]);
  });

  test('a moved file exists only at its target', async () => {
    const sourcePath = `${fileStore.cacheDirectory}/a`;
    await fileStore.writeFile(sourcePath, 'abc', 'utf8');

    await fileStore.moveFile(sourcePath, `${directory}/b`);

    expect(await fileStore.getByteCount(sourcePath)).toBeNull();
    expect(await fileStore.readFile(`${directory}/b`, 'utf8')).toBe('abc');
  });

  test('a moved directory takes its tree with it', async () => {
    await fileStore.makeDirectory(`${directory}/old/photos`);
    await fileStore.writeFile(`${directory}/old/photos/a`, 'abc', 'utf8');

    await fileStore.moveFile(`${directory}/old`, `${directory}/new`);

    expect(await fileStore.listDirectory(directory)).toMatchObject([
      { name: 'new' },
    ]);
    expect(await fileStore.getByteCount(`${directory}/new/photos/a`)).toBe(3);
  });

  test('a failed move keeps its source', async () => {
    await fileStore.writeFile(`${directory}/a`, 'abc', 'utf8');

    await expect(
      fileStore.moveFile(`${directory}/a`, `${directory}/missing/b`),
    ).rejects.toHaveProperty('message');

    expect(await fileStore.getByteCount(`${directory}/a`)).toBe(3);
  });

  test('deleting a directory deletes its tree and spares a sibling with the same prefix', async () => {
    await fileStore.makeDirectory(`${directory}/media/photos`);
    await fileStore.writeFile(`${directory}/media/photos/a`, 'a', 'utf8');
    await fileStore.makeDirectory(`${directory}/media2`);

    await fileStore.deletePath(`${directory}/media`);

    expect(await fileStore.listDirectory(directory)).toMatchObject([
      { name: 'media2' },
    ]);
    expect(
      await fileStore.getByteCount(`${directory}/media/photos/a`),
    ).toBeNull();
  });

  test('a missing path counts as deleted', async () => {
    await expect(
      fileStore.deletePath(`${directory}/missing`),
    ).resolves.toBeUndefined();
  });

  test("free space is the device's", async () => {
    device.fileStore.freeByteCount = 5_000_000_000;

    expect(await fileStore.getFreeByteCount()).toBe(5_000_000_000);
  });

  test('a bundled font is read as base64', async () => {
    const fileName = 'IBMPlexSansArabic-Regular.ttf';

    expect(await fileStore.readBundledFont(fileName)).toBe(
      fs.readFileSync(`${__dirname}/../../assets/fonts/${fileName}`, 'base64'),
    );
  });
});
