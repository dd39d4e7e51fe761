import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DATABASE_NAME } from '../../src/database/database';
import { listReferencedPaths } from '../../src/domain/backupFormat';
import {
  createBackup,
  deliverBackup,
} from '../../src/usecases/backup/exportBackup';
import { importBackup } from '../../src/usecases/backup/importBackup';
import {
  inspectBackup,
  pickBackupFile,
} from '../../src/usecases/backup/inspectBackup';
import { getMediaDirectory } from '../../src/usecases/media/mediaDirectory';
import { createDeviceWith, listMediaFiles } from './device';
import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildProject,
  buildVisit,
  readRecords,
} from './records';

const SQLITE_PAGE_BYTE_COUNT = 4096;

/** A phone with 2 projects, 3 visits, 5 photos (1 marked) and 2 signatures. Each file's bytes are its own. */
export async function createDeviceWithRecords(options) {
  const projects = [
    buildProject({ name: 'Pump Station 3', lat: 24.7136, lng: 46.6753 }),
    buildProject({ name: 'برج الواحة', status: 'on_hold' }),
  ];
  const visits = [
    buildVisit(projects[0], { startedAt: '2027-01-02T07:00:00.000Z' }),
    buildVisit(projects[0], { number: 2, notes: 'Seal replaced.\nتم الفحص.' }),
    buildVisit(projects[1]),
  ];
  const person = buildPerson();
  const device = await createDeviceWith(
    {
      projects,
      visits,
      people: [person],
      projectPeople: [buildLink(projects[0], person, 'Client engineer')],
      checklistItems: visits.map(visit => buildChecklistItem(visit)),
      photos: [
        buildPhoto(visits[1], { markedPath: 'photos/marked.jpg' }),
        ...[...visits, visits[1]].map(visit => buildPhoto(visit)),
      ],
      attendances: [
        buildAttendance(visits[1], { personId: person.id }),
        buildAttendance(visits[2]),
      ],
    },
    options,
  );
  const directory = await getMediaDirectory(device.runtime);
  for (const mediaPath of listReferencedPaths(await readRecords(device))) {
    fs.appendFileSync(`${directory}/${mediaPath}`, mediaPath);
  }
  return device;
}

/** Every record, and the bytes of every media file by its path inside its media directory. */
export async function readContents(device) {
  const mediaRoot = `${device.services.fileStore.documentDirectory}/media`;
  const currentName = path.basename(await getMediaDirectory(device.runtime));
  return {
    records: await readRecords(device),
    files: Object.fromEntries(
      listMediaFiles(device).map(storedPath => [
        storedPath.replace(`${currentName}/`, ''),
        fs.readFileSync(`${mediaRoot}/${storedPath}`, 'base64'),
      ]),
    ),
  };
}

export function listTemporaryEntries(device) {
  const directory = `${device.services.fileStore.cacheDirectory}/temporary`;
  return fs.existsSync(directory) ? fs.readdirSync(directory) : [];
}

/** Exports through the save dialog, and resolves to the zip's bytes. */
export async function exportArchive(device) {
  const backup = await createBackup(device.runtime);
  await deliverBackup(device.runtime, backup, 'save');
  return device.services.documentPicker.savedFiles.at(-1).bytes;
}

export async function inspectArchive(device, archive) {
  device.services.documentPicker.pickOutcome = archive;
  return inspectBackup(device.runtime, await pickBackupFile(device.runtime));
}

export async function importArchive(device, archive) {
  await importBackup(device.runtime, await inspectArchive(device, archive));
}

export function listArchiveFiles(archive) {
  return Object.keys(unzipSync(archive)).filter(name => !name.endsWith('/'));
}

export function readArchiveData(archive) {
  return JSON.parse(strFromU8(unzipSync(archive)['data.json']));
}

/** `edit` changes the entries, which are bytes by name, in place. */
export function editEntries(archive, edit) {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries);
}

/** `edit` changes the parsed `data.json` in place. */
export function editData(archive, edit) {
  const data = readArchiveData(archive);
  edit(data);
  return editEntries(archive, entries => {
    entries['data.json'] = strToU8(JSON.stringify(data));
  });
}

export function truncateArchive(archive) {
  return archive.subarray(0, Math.floor(archive.length / 2));
}

export function getDatabasePath(device) {
  return device.runtime.services.sqliteDriver.getDatabasePath(DATABASE_NAME);
}

/** Ends the process and overwrites the first page of `tableName`, or the file's header without one. */
export async function damageDatabase(device, tableName) {
  const [row] = await device.runtime.database.execute(
    'SELECT rootpage FROM sqlite_master WHERE name = ?',
    [tableName ?? null],
  );
  await device.relaunch();
  const bytes = fs.readFileSync(getDatabasePath(device));
  const start = ((row?.rootpage ?? 1) - 1) * SQLITE_PAGE_BYTE_COUNT;
  bytes.fill(0xff, start, start + SQLITE_PAGE_BYTE_COUNT);
  fs.writeFileSync(getDatabasePath(device), bytes);
  return bytes;
}
