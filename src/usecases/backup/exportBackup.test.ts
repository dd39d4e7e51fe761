import fs from 'node:fs';
import {
  createDeviceWithRecords,
  exportArchive,
  importArchive,
  listArchiveFiles,
  listTemporaryEntries,
  readArchiveData,
} from '../../../test/support/backups';
import { createDevice } from '../../../test/support/device';
import { locateMediaFile, readRecords } from '../../../test/support/records';
import { listReferencedPaths } from '../../domain/backupFormat';
import { StorageFullError, StorageShortfallError } from '../../domain/errors';
import { deleteVisit } from '../visits/deleteVisit';
import { createBackup, deliverBackup } from './exportBackup';

const readLastBackupAt = async device =>
  (await readRecords(device)).settings.lastBackupAt;

async function exportTo(device, destination) {
  const backup = await createBackup(device.runtime);
  return deliverBackup(device.runtime, backup, destination);
}

describe('the archive', () => {
  test('holds data.json and every referenced file', async () => {
    const device = await createDeviceWithRecords();
    const expectedNames = listReferencedPaths(await readRecords(device));

    const archive = await exportArchive(device);

    expect(listArchiveFiles(archive).sort()).toEqual(
      ['data.json', ...expectedNames].sort(),
    );
  });

  test('of a fresh install, which has no media directory, imports', async () => {
    const archive = await exportArchive(createDevice());
    const device = await createDeviceWithRecords();

    await importArchive(device, archive);

    expect((await readRecords(device)).projects).toEqual([]);
  });

  test.each(['en-SA', 'ar-SA-u-ca-islamic-umalqura-nu-arab'])(
    'has Gregorian dates in ASCII digits under %s',
    async languageTag => {
      const now = '2026-02-28T22:30:00.000Z';
      const device = createDevice({ languageTag, now });

      const archive = await exportArchive(device);

      expect(readArchiveData(archive).exportedAt).toBe(now);
      expect(device.services.documentPicker.savedFiles).toMatchObject([
        { name: 'jawla-backup-2026-03-01.zip', mimeType: 'application/zip' },
      ]);
    },
  );

  test.each([
    ['deleted', fs.rmSync],
    ['emptied', fs.truncateSync],
  ])('lists a file that was %s, and still imports', async (_name, loseFile) => {
    const device = await createDeviceWithRecords();
    loseFile(await locateMediaFile(device, 'photos/marked.jpg'));

    const archive = await exportArchive(device);

    expect(readArchiveData(archive).missingFiles).toEqual([
      'photos/marked.jpg',
    ]);
    await expect(
      importArchive(createDevice(), archive),
    ).resolves.toBeUndefined();
  });
});

describe('a deleted photo whose file is still on disk', () => {
  async function createDeviceWithUndrainedFile() {
    const device = await createDeviceWithRecords();
    const [photo] = (await readRecords(device)).photos;
    const deletePath = jest
      .spyOn(device.services.fileStore, 'deletePath')
      .mockRejectedValue(new Error('EBUSY'));
    await deleteVisit(device.runtime, photo.visitId);
    return { device, photo, deletePath };
  }

  test('is left out', async () => {
    const { device, photo, deletePath } = await createDeviceWithUndrainedFile();
    deletePath.mockRestore();

    const archive = await exportArchive(device);

    expect(listArchiveFiles(archive)).not.toContain(photo.originalPath);
  });

  test('fails the export while it cannot be deleted', async () => {
    const { device } = await createDeviceWithUndrainedFile();

    await expect(createBackup(device.runtime)).rejects.toThrow('EBUSY');
  });
});

describe('lastBackupAt', () => {
  test.each(['save', 'share'])('moves after a %s', async destination => {
    const device = createDevice();

    await exportTo(device, destination);

    expect(await readLastBackupAt(device)).toBe('2027-01-10T06:40:00.000Z');
  });

  test.each([
    ['save', 'cancelled'],
    ['share', 'cancelled'],
    ['save', new Error('provider failed')],
    ['share', new Error('no receiver')],
  ])(
    'stays, with no file left, when a %s ends as %s',
    async (destination, outcome) => {
      const device = createDevice();
      device.services.documentPicker.saveOutcome = outcome;
      device.services.sharer.outcome = outcome;

      const result = await exportTo(device, destination).catch(error => error);

      expect(result).toBe(outcome);
      expect(await readLastBackupAt(device)).toBeNull();
      expect(listTemporaryEntries(device)).toEqual([]);
    },
  );
});

test('a shared file stays for its receiver', async () => {
  const device = createDevice();

  await exportTo(device, 'share');

  expect(fs.existsSync(device.services.sharer.sharedFiles[0].path)).toBe(true);
});

test('too little space stops the export before any write', async () => {
  const device = await createDeviceWithRecords();
  device.services.fileStore.freeByteCount = 5_000_000;

  await expect(createBackup(device.runtime)).rejects.toThrow(
    StorageShortfallError,
  );
  expect(listTemporaryEntries(device)).toEqual([]);
});

test('a failure while archiving leaves no partial file', async () => {
  const device = await createDeviceWithRecords();
  device.services.fileStore.failNextWrite({ pathPattern: /\.zip$/ });

  await expect(createBackup(device.runtime)).rejects.toThrow(StorageFullError);
  expect(listTemporaryEntries(device)).toEqual([]);
});

test('an export that import would refuse for its size says so', async () => {
  const device = createDevice();
  jest
    .spyOn(device.services.fileStore, 'getByteCount')
    .mockResolvedValue(100_000_001);

  expect(await createBackup(device.runtime)).toMatchObject({
    exceedsImportLimits: true,
  });
});
