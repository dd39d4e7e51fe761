import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  IMPLEMENTATIONS,
  readBytes,
  STORAGE_FULL_ERROR,
  writeCacheFile,
} from './implementations';

const BACKUP = zipSync({
  'data.json': strToU8('{}'),
  photos: { 'a.jpg': strToU8('photo') },
});

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  let services;
  let device;
  let archivePath;
  let outputDirectory;

  const extractBackup = options =>
    services.archiver.extractArchive(archivePath, outputDirectory, options);
  const listOutputNames = async () =>
    (await services.fileStore.listDirectory(outputDirectory)).map(
      entry => entry.name,
    );

  beforeEach(async () => {
    ({ services, device } = await startServices());
    archivePath = await writeCacheFile(services, 'backup.zip', BACKUP);
    outputDirectory = `${services.fileStore.documentDirectory}/output`;
  });

  test('a file goes to the root of an archive, and a directory loses its own name', async () => {
    await services.fileStore.makeDirectory(
      `${services.fileStore.cacheDirectory}/media/photos`,
    );
    await writeCacheFile(services, 'media/photos/a.jpg', 'photo');
    const dataPath = await writeCacheFile(services, 'data.json', '{}');
    const targetPath = `${services.fileStore.cacheDirectory}/new.zip`;

    await services.archiver.createArchive(
      [dataPath, `${services.fileStore.cacheDirectory}/media`],
      targetPath,
    );

    const files = Object.entries(
      unzipSync(await readBytes(services, targetPath)),
    )
      .filter(([name]) => !name.endsWith('/'))
      .map(([name, bytes]) => [name, Buffer.from(bytes).toString()]);
    expect(Object.fromEntries(files)).toEqual({
      'data.json': '{}',
      'photos/a.jpg': 'photo',
    });
  });

  test('archiving a missing source rejects', async () => {
    const creating = services.archiver.createArchive(
      [outputDirectory],
      `${archivePath}.new`,
    );

    await expect(creating).rejects.toHaveProperty('message');
  });

  test('archiving to a full disk rejects with StorageFullError', async () => {
    device.fileStore.freeByteCount = 0;

    const creating = services.archiver.createArchive(
      [archivePath],
      `${archivePath}.new`,
    );

    await expect(creating).rejects.toMatchObject(STORAGE_FULL_ERROR);
  });

  test('entries have names and uncompressed sizes', async () => {
    expect(await services.archiver.listEntries(archivePath)).toEqual([
      { name: 'data.json', byteCount: 2, isDirectory: false },
      { name: 'photos/', byteCount: 0, isDirectory: true },
      { name: 'photos/a.jpg', byteCount: 5, isDirectory: false },
    ]);
  });

  test('listing a file that is not a zip rejects', async () => {
    const path = await writeCacheFile(services, 'notes.txt', 'not an archive');

    await expect(services.archiver.listEntries(path)).rejects.toHaveProperty(
      'message',
    );
  });

  test('extraction creates the directories of its entries', async () => {
    await extractBackup();

    expect(
      await services.fileStore.readFile(
        `${outputDirectory}/photos/a.jpg`,
        'utf8',
      ),
    ).toBe('photo');
  });

  test('extraction reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await extractBackup({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('only the named entries are extracted', async () => {
    await extractBackup({ entryNames: ['data.json'] });

    expect(await listOutputNames()).toEqual(['data.json']);
  });

  test('an empty list of names extracts nothing', async () => {
    await extractBackup({ entryNames: [] });

    expect(await listOutputNames()).toEqual([]);
  });

  test('an entry outside the output directory is rejected and not written', async () => {
    archivePath = await writeCacheFile(
      services,
      'other.zip',
      zipSync({ '../outside': strToU8('a') }),
    );

    await expect(extractBackup()).rejects.toHaveProperty('message');

    expect(
      await services.fileStore.getByteCount(
        `${services.fileStore.documentDirectory}/outside`,
      ),
    ).toBeNull();
  });

  test('extraction to a full disk rejects with StorageFullError', async () => {
    device.fileStore.freeByteCount = 0;

    await expect(extractBackup()).rejects.toMatchObject(STORAGE_FULL_ERROR);
  });
});
