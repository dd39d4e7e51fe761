import fs from 'node:fs';
import path from 'node:path';
import { getMediaDirectoryName } from '../../src/repositories/mediaDirectory';
import {
  createBackup,
  deliverBackup,
} from '../../src/usecases/backup/exportBackup';
import {
  importBackup,
  importOverDamagedDatabase,
} from '../../src/usecases/backup/importBackup';
import {
  inspectBackup,
  pickBackupFile,
} from '../../src/usecases/backup/inspectBackup';
import { summarizePhone } from '../../src/usecases/backup/summarizePhone';
import { saveMarkup } from '../../src/usecases/markup/saveMarkup';
import { resolveThumbnailPath } from '../../src/usecases/media/mediaDirectory';
import { pickPhotos, takePhoto } from '../../src/usecases/photos/addPhotos';
import { deletePhoto } from '../../src/usecases/photos/deletePhoto';
import { deleteProject } from '../../src/usecases/projects/deleteProject';
import { addSignature } from '../../src/usecases/signatures/addSignature';
import { deleteAttendance } from '../../src/usecases/signatures/deleteAttendance';
import { deleteVisit } from '../../src/usecases/visits/deleteVisit';
import {
  damageDatabase,
  exportArchive,
  getDatabasePath,
} from '../support/backups';
import { createDeviceWith } from '../support/device';
import { createJpeg } from '../support/images';
import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildProject,
  buildVisit,
} from '../support/records';

const project = buildProject();
const otherProject = buildProject({ name: 'North Depot' });
const visit = buildVisit(project);
const otherVisit = buildVisit(otherProject);
const item = buildChecklistItem(visit);
const person = buildPerson();
// Each width gives a file different bytes.
const plainPhoto = buildPhoto(visit, { width: 40, checklistItemId: item.id });
const markedPhoto = buildPhoto(visit, {
  width: 41,
  markedPath: 'photos/marked.jpg',
});
const otherPhoto = buildPhoto(otherVisit, { width: 42 });
const attendance = buildAttendance(visit, { personId: person.id });

const photoTarget = { visitId: visit.id, checklistItemId: item.id };
const points = [
  { x: 5, y: 5 },
  { x: 30, y: 20 },
];
const stroke = { shape: 'pen', color: 'blue', points, width: 4 };

/** Two projects with every kind of record and file. */
export async function createSeededDevice() {
  const photos = [plainPhoto, markedPhoto, otherPhoto];
  const device = await createDeviceWith({
    projects: [project, otherProject],
    visits: [visit, otherVisit],
    checklistItems: [item],
    photos,
    people: [person],
    projectPeople: [buildLink(project, person)],
    attendances: [attendance],
  });
  const directoryName = await getMediaDirectoryName(device.runtime.database);
  for (const { markedPath, originalPath } of photos) {
    const thumbnailPath = resolveThumbnailPath(
      device.services.fileStore,
      `${directoryName}/${markedPath ?? originalPath}`,
    );
    fs.mkdirSync(path.dirname(thumbnailPath), { recursive: true });
    fs.writeFileSync(thumbnailPath, thumbnailPath);
  }
  return device;
}

/** The backup reuses a media path of the seeded device for different bytes. */
async function createBackupBytes() {
  const importedProject = buildProject({ name: 'Imported project' });
  const importedVisit = buildVisit(importedProject);
  const { originalPath } = plainPhoto;
  const device = await createDeviceWith({
    projects: [importedProject],
    visits: [importedVisit],
    checklistItems: [buildChecklistItem(importedVisit)],
    photos: [buildPhoto(importedVisit, { originalPath, width: 50 })],
    people: [person],
    projectPeople: [buildLink(importedProject, person)],
    attendances: [buildAttendance(importedVisit)],
    settings: { staleDays: 30 },
  });
  return exportArchive(device);
}

let backupBytes;

async function offerBackup(device) {
  backupBytes ??= await createBackupBytes();
  device.services.documentPicker.pickOutcome = backupBytes;
}

/** The steps that the import dialog takes. */
async function runImportFlow(runtime) {
  const backup = await inspectBackup(runtime, await pickBackupFile(runtime));
  const phone = await summarizePhone(runtime, backup.exportedAt);
  await (phone ? importBackup : importOverDamagedDatabase)(runtime, backup);
}

function saveStrokes(runtime, photo, strokes, isCleared = false) {
  const caption = 'Crack at the joint';
  return saveMarkup(runtime, {
    photoId: photo.id,
    caption,
    strokes,
    isCleared,
  });
}

/**
 * `run` resolves when the user is told that the action succeeded.
 * `deathMayLeaveEmptyDatabase` allows a third outcome besides the old and the new data.
 */
export const ACTIONS = [
  {
    name: 'adding a camera photo',
    async prepare({ services }) {
      services.photoPicker.outcome = await createJpeg({ width: 60 });
    },
    run: runtime => takePhoto(runtime, photoTarget),
  },
  {
    name: 'adding two gallery photos',
    async prepare({ services }) {
      services.photoPicker.outcome = [
        await createJpeg({ width: 60 }),
        await createJpeg({ width: 61 }),
      ];
    },
    run: runtime => pickPhotos(runtime, photoTarget),
  },
  {
    name: 'saving the first markup',
    run: runtime => saveStrokes(runtime, plainPhoto, [stroke]),
  },
  {
    name: 'replacing markup',
    run: runtime => saveStrokes(runtime, markedPhoto, [stroke]),
  },
  {
    name: 'clearing markup',
    run: runtime => saveStrokes(runtime, markedPhoto, [], true),
  },
  {
    name: 'adding a signature',
    run: runtime =>
      addSignature(runtime, {
        visitId: visit.id,
        attendee: { personId: null, name: 'Huda', role: null, company: null },
        strokes: [points],
        waitForFix: async () => null,
      }),
  },
  {
    name: 'deleting a photo',
    run: runtime => deletePhoto(runtime, markedPhoto.id),
  },
  {
    name: 'deleting an attendee',
    run: runtime => deleteAttendance(runtime, attendance.id),
  },
  {
    name: 'deleting a visit',
    run: runtime => deleteVisit(runtime, visit.id),
  },
  {
    name: 'deleting a project',
    run: runtime => deleteProject(runtime, project.id),
  },
  {
    name: 'exporting',
    run: async runtime =>
      deliverBackup(runtime, await createBackup(runtime), 'save'),
  },
  { name: 'importing', prepare: offerBackup, run: runImportFlow },
  {
    name: 'importing over an unreadable database',
    async prepare(device) {
      await offerBackup(device);
      await damageDatabase(device);
      fs.writeFileSync(`${getDatabasePath(device)}-wal`, 'write-ahead log');
    },
    run: runImportFlow,
    // The damaged file is renamed before its replacement is filled. It is kept, with its media.
    deathMayLeaveEmptyDatabase: true,
  },
];
