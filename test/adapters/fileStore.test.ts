import { PLATFORMS, startPhone } from './startPhone';

describe.each(PLATFORMS)('on %s', platform => {
  test('a failed write with free space left is not reported as a full disk', async () => {
    const { fileStore } = startPhone(platform).services;

    const writing = fileStore.writeFile(
      `${fileStore.cacheDirectory}/missing/a.txt`,
      'a',
      'utf8',
    );

    await expect(writing).rejects.toMatchObject({ name: 'Error' });
  });

  test('a write larger than the remaining space is reported as a full disk', async () => {
    const {
      services: { fileStore },
      device,
    } = startPhone(platform);
    device.fileStore.freeByteCount = 1_500_000;

    const writing = fileStore.writeFile(
      `${fileStore.cacheDirectory}/a.jpg`,
      'A'.repeat(2_400_000),
      'base64',
    );

    await expect(writing).rejects.toMatchObject({ name: 'StorageFullError' });
  });

  test('a deletion that leaves the file in place rejects', async () => {
    const { services, modules } = startPhone(platform);
    modules.RNFSManager.unlink = () =>
      Promise.reject(new Error('Permission denied'));

    const deleting = services.fileStore.deletePath(
      services.fileStore.cacheDirectory,
    );

    await expect(deleting).rejects.toThrow('Permission denied');
  });

  test('a file URI is percent-encoded', async () => {
    const { fileStore } = startPhone(platform).services;
    const path = `${fileStore.cacheDirectory}/a #1.jpg`;
    await fileStore.writeFile(path, 'a', 'utf8');

    expect(await fileStore.getFileUri(path)).toBe(
      `file://${fileStore.cacheDirectory}/a%20%231.jpg`,
    );
  });
});

test('a new directory is excluded from iCloud', async () => {
  const { services, modules } = startPhone('ios');
  const path = `${services.fileStore.documentDirectory}/media`;

  await services.fileStore.makeDirectory(path);

  expect(modules.RNFSManager.backupExcludedPaths).toContain(path);
});

test('on Android, ENOSPC is a full disk even while reserved blocks count as free', async () => {
  const {
    services: { fileStore },
    device,
  } = startPhone('android');
  device.fileStore.failNextWrite();

  const writing = fileStore.writeFile(
    `${fileStore.cacheDirectory}/a.txt`,
    'a',
    'utf8',
  );

  await expect(writing).rejects.toMatchObject({ name: 'StorageFullError' });
});
