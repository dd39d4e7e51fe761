import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  createDeviceWithRecords,
  editData,
  editEntries,
  exportArchive,
  importArchive,
  inspectArchive,
  listTemporaryEntries,
  readArchiveData,
  readContents,
  truncateArchive,
} from '../../../test/support/backups';
import { createDevice } from '../../../test/support/device';
import { createJpeg } from '../../../test/support/images';
import { BACKUP_LIMITS } from '../../domain/backupFormat';
import { StorageShortfallError } from '../../domain/errors';
import { pickBackupFile } from './inspectBackup';

let device;
let archive;

beforeEach(async () => {
  device = await createDeviceWithRecords();
  archive = await exportArchive(device);
});

const replaceEntry = (name, text) =>
  editEntries(archive, entries => (entries[name] = strToU8(text)));
const removeEntry = name =>
  editEntries(archive, entries => delete entries[name]);

function encloseEntries(directory) {
  return Object.fromEntries(
    Object.entries(unzipSync(archive)).map(([name, bytes]) => [
      `${directory}/${name}`,
      bytes,
    ]),
  );
}

test.each([
  ['an empty file', 'unreadableFile', () => new Uint8Array()],
  ['a photo', 'notZip', () => createJpeg()],
  ['a truncated backup', 'damagedArchive', () => truncateArchive(archive)],
  ['a zip without data.json', 'notBackup', () => removeEntry('data.json')],
  [
    'another app’s data.json',
    'notBackup',
    () => replaceEntry('data.json', '{"name":"other"}'),
  ],
  [
    'a zip of two backups',
    'notBackup',
    () => zipSync({ ...encloseEntries('a'), ...encloseEntries('b') }),
  ],
  [
    'a newer backup with other keys',
    'newerVersion',
    () => replaceEntry('data.json', '{"schemaVersion":2}'),
  ],
  [
    'a data.json that is not JSON',
    'invalidRecords',
    () => replaceEntry('data.json', '{"schemaVersion":1,'),
  ],
  [
    'a backup whose last row repeats an id',
    'invalidRecords',
    () =>
      editData(archive, ({ attendances }) => {
        attendances.at(-1).id = attendances[0].id;
      }),
  ],
  [
    'a backup without one photo',
    'missingFiles',
    () => removeEntry('photos/marked.jpg'),
  ],
  [
    'a backup with an empty photo',
    'missingFiles',
    () => replaceEntry('photos/marked.jpg', ''),
  ],
])(
  '%s is refused as %s, and nothing changes',
  async (_name, reason, createFile) => {
    const expectedContents = await readContents(device);

    await expect(
      importArchive(device, await createFile()),
    ).rejects.toMatchObject({ reason });

    expect(await readContents(device)).toEqual(expectedContents);
    expect(listTemporaryEntries(device)).toEqual([]);
  },
);

describe('the entry list', () => {
  const createEntry = (name, byteCount) => ({ name, byteCount });

  test.each([
    [
      'a data.json over the limit',
      () => [createEntry('data.json', BACKUP_LIMITS.dataByteCount + 1)],
      { reason: 'dataTooLarge' },
    ],
    [
      'too many entries',
      () => [
        createEntry('data.json', 1),
        ...Array(BACKUP_LIMITS.entryCount).fill(createEntry('photos/a.jpg', 1)),
      ],
      { reason: 'tooManyEntries' },
    ],
    [
      'more bytes than are free',
      () => [createEntry('data.json', 1), createEntry('photos/a.jpg', 1e12)],
      { name: StorageShortfallError.name },
    ],
  ])(
    'with %s is refused before extraction',
    async (_name, listEntries, expectedError) => {
      const { archiver } = device.services;
      archiver.listEntries = async () => listEntries();
      jest.spyOn(archiver, 'extractArchive');

      await expect(inspectArchive(device, archive)).rejects.toMatchObject(
        expectedError,
      );
      expect(archiver.extractArchive).not.toHaveBeenCalled();
    },
  );

  test.each(['data.json', 'photos/marked.jpg'])(
    'that misstates the size of %s is refused, and nothing changes',
    async name => {
      const { archiver } = device.services;
      const { listEntries } = archiver;
      archiver.listEntries = async path =>
        (await listEntries(path)).map(entry =>
          entry.name === name ? { ...entry, byteCount: 1 } : entry,
        );
      const expectedContents = await readContents(device);

      await expect(importArchive(device, archive)).rejects.toMatchObject({
        reason: 'damagedArchive',
      });
      expect(await readContents(device)).toEqual(expectedContents);
    },
  );
});

test.each([
  [
    'zipped again inside a directory',
    () =>
      zipSync({
        ...encloseEntries('نسخة 1'),
        'نسخة 1/.DS_Store': strToU8('view'),
        'نسخة 1/photos/.DS_Store': strToU8('view'),
        '__MACOSX/نسخة 1/._data.json': strToU8('fork'),
      }),
  ],
  [
    'saved by an editor, with a byte order mark and CRLF',
    () => {
      const text = JSON.stringify(readArchiveData(archive), null, 2);
      return replaceEntry('data.json', `\uFEFF${text.replace(/\n/g, '\r\n')}`);
    },
  ],
  ['with an unreferenced photo', () => replaceEntry('photos/extra.jpg', 'a')],
  [
    'with unknown fields',
    () =>
      editData(archive, data => {
        data.tags = [];
        data.projects[0].colour = 'red';
      }),
  ],
])('a backup %s imports the same', async (_name, createFile) => {
  const freshDevice = createDevice();

  await importArchive(freshDevice, createFile());

  expect(await readContents(freshDevice)).toEqual(await readContents(device));
});

test('cancelling the file chooser leaves no temporary directory', async () => {
  expect(await pickBackupFile(device.runtime)).toBeNull();
  expect(listTemporaryEntries(device)).toEqual([]);
});
