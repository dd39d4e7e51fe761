import fs from 'node:fs';
import path from 'node:path';
import {
  createDeviceWithRecords,
  damageDatabase,
  exportArchive,
  getDatabasePath,
  importArchive,
  inspectArchive,
  listTemporaryEntries,
  readContents,
} from '../../../test/support/backups';
import { createDevice, listMediaFiles } from '../../../test/support/device';
import { readRecords } from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';
import { StorageFullError } from '../../domain/errors';
import { importBackup, importOverDamagedDatabase } from './importBackup';
import { summarizePhone } from './summarizePhone';

let sourceDevice;
let archive;

beforeEach(async () => {
  sourceDevice = await createDeviceWithRecords();
  archive = await exportArchive(sourceDevice);
});

test.each([
  ['a fresh install', createDevice],
  ['a phone with other records', createDeviceWithRecords],
])(
  '%s ends with exactly the backup’s records and files',
  async (_name, createTarget) => {
    const device = await createTarget();

    await importArchive(device, archive);

    expect(await readContents(device)).toEqual(
      await readContents(sourceDevice),
    );
    expect(listTemporaryEntries(device)).toEqual([]);
  },
);

test('a row that the SQLite driver rejects rolls back every row and file', async () => {
  const device = await createDeviceWithRecords();
  const expectedContents = await readContents(device);
  const backup = await inspectArchive(device, archive);
  const { attendances } = backup.records;
  attendances.at(-1).id = attendances[0].id;

  await expect(importBackup(device.runtime, backup)).rejects.toThrow('UNIQUE');

  expect(await readContents(device)).toEqual(expectedContents);
});

test('storage that fills during extraction changes nothing', async () => {
  const device = await createDeviceWithRecords();
  const expectedContents = await readContents(device);
  device.services.fileStore.failNextWrite({ pathPattern: /\.png$/ });

  await expect(importArchive(device, archive)).rejects.toThrow(
    StorageFullError,
  );

  expect(await readContents(device)).toEqual(expectedContents);
});

describe('the summary of the phone', () => {
  const EXPORTED_AT = '2027-01-10T06:40:00.000Z';
  const LATER = '2027-01-10T06:41:00.000Z';

  test('has its counts', async () => {
    expect(await summarizePhone(sourceDevice.runtime, EXPORTED_AT)).toEqual({
      counts: {
        projects: 2,
        visits: 3,
        photos: 5,
        signatures: 2,
        people: 1,
        visitTypes: 1,
      },
      newerVisitCount: 0,
    });
  });

  test.each([
    ['started', 'visits', 'started_at'],
    ['edited', 'visits', 'updated_at'],
    ['signed', 'attendances', 'signed_at'],
  ])(
    'counts a visit %s after the backup as newer',
    async (_name, table, column) => {
      await sourceDevice.runtime.database.execute(
        `UPDATE ${table} SET ${column} = ? WHERE rowid = 1`,
        [LATER],
      );

      const summary = await summarizePhone(sourceDevice.runtime, EXPORTED_AT);

      expect(summary.newerVisitCount).toBe(1);
    },
  );

  test('does not take full storage for damage', async () => {
    failStatements(
      sourceDevice,
      /./,
      new StorageFullError('database or disk is full'),
    );

    await expect(
      summarizePhone(sourceDevice.runtime, EXPORTED_AT),
    ).rejects.toThrow(StorageFullError);
  });
});

describe.each([
  ['that does not open', undefined],
  ['with a damaged table', 'photos'],
])('a database %s', (_name, tableName) => {
  let device;
  let damagedBytes;

  beforeEach(async () => {
    device = await createDeviceWithRecords();
    damagedBytes = await damageDatabase(device, tableName);
  });

  async function recoverFromBackup() {
    const backup = await inspectArchive(device, archive);
    await importOverDamagedDatabase(device.runtime, backup);
  }

  function readRenamedFiles() {
    const directory = path.dirname(getDatabasePath(device));
    return fs
      .readdirSync(directory)
      .filter(name => name.includes('.damaged-'))
      .sort()
      .map(name => fs.readFileSync(path.join(directory, name)));
  }

  test('has no summary', async () => {
    expect(await summarizePhone(device.runtime, '')).toBeNull();
  });

  test('is replaced by the backup', async () => {
    await recoverFromBackup();

    expect(await readRecords(device)).toEqual(await readRecords(sourceDevice));
  });

  test('is kept under another name, with its log', async () => {
    fs.writeFileSync(`${getDatabasePath(device)}-shm`, 'index');
    fs.writeFileSync(`${getDatabasePath(device)}-wal`, 'log');

    await recoverFromBackup();

    expect(readRenamedFiles()).toEqual([
      damagedBytes,
      Buffer.from('index'),
      Buffer.from('log'),
    ]);
  });

  test('keeps its media', async () => {
    const expectedPaths = listMediaFiles(device);

    await recoverFromBackup();

    expect(listMediaFiles(device)).toEqual(
      expect.arrayContaining(expectedPaths),
    );
    expect(listMediaFiles(device)).toHaveLength(expectedPaths.length * 2);
  });

  test('stays in place when the extraction fails', async () => {
    device.services.fileStore.failNextWrite({ pathPattern: /\.png$/ });

    await expect(recoverFromBackup()).rejects.toThrow(StorageFullError);

    expect(fs.readFileSync(getDatabasePath(device))).toEqual(damagedBytes);
  });
});
