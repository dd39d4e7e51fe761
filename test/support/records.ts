import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  readRecordSet,
  replaceRecordSet,
} from '../../src/repositories/recordSet';
import { refreshLastVisit } from '../../src/repositories/projects';
import { getMediaDirectory } from '../../src/usecases/media/mediaDirectory';
import { createJpeg, createPng } from './images';

/** The day before the fake clock's default time. */
const RECORDED_AT = '2027-01-09T06:40:00.000Z';
const UTC_OFFSET_MINUTES = 180;
const DEFAULT_VISIT_TYPE_ID = 'default-visit-type';

export function buildProject(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Pump Station 3',
    code: null,
    description: null,
    status: 'active',
    addressText: null,
    lat: null,
    lng: null,
    createdAt: RECORDED_AT,
    updatedAt: RECORDED_AT,
    lastVisitAt: null,
    lastVisitNumber: 0,
    ...fields,
  };
}

export function buildVisitType(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Inspection',
    archived: false,
    sortOrder: 0,
    ...fields,
  };
}

export function buildVisitTypeItems(visitType, labels) {
  return labels.map((label, sortOrder) => ({
    id: randomUUID(),
    visitTypeId: visitType.id,
    label,
    sortOrder,
  }));
}

export function buildVisit(project, fields = {}) {
  return {
    id: randomUUID(),
    projectId: project.id,
    number: 1,
    visitTypeId: DEFAULT_VISIT_TYPE_ID,
    visitTypeName: 'Inspection',
    startedAt: RECORDED_AT,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    notes: null,
    lat: null,
    lng: null,
    updatedAt: RECORDED_AT,
    ...fields,
  };
}

export function buildChecklistItem(visit, fields = {}) {
  return {
    id: randomUUID(),
    visitId: visit.id,
    label: 'Site access is safe',
    done: false,
    doneAt: null,
    sortOrder: 0,
    issueId: null,
    note: null,
    ...fields,
  };
}

export function buildPhoto(visit, fields = {}) {
  return {
    id: randomUUID(),
    visitId: visit.id,
    checklistItemId: null,
    originalPath: `photos/${randomUUID()}.jpg`,
    markedPath: null,
    caption: null,
    takenAt: RECORDED_AT,
    width: 64,
    height: 48,
    ...fields,
  };
}

export function buildPerson(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Noura Salem',
    kind: 'client',
    company: null,
    phone: null,
    email: null,
    notes: null,
    ...fields,
  };
}

export function buildLink(project, person, role = null) {
  return { projectId: project.id, personId: person.id, role };
}

export function buildAttendance(visit, fields = {}) {
  return {
    id: randomUUID(),
    visitId: visit.id,
    personId: null,
    name: 'Omar Haddad',
    role: null,
    company: null,
    signaturePath: `signatures/${randomUUID()}.png`,
    signedAt: RECORDED_AT,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    lat: null,
    lng: null,
    accuracyM: null,
    ...fields,
  };
}

export function readRecords(device) {
  return device.runtime.database.runTransaction(readRecordSet);
}

/** The absolute path of a row's media path. */
export async function locateMediaFile(device, mediaPath) {
  return `${await getMediaDirectory(device.runtime)}/${mediaPath}`;
}

async function writeMediaFile(device, mediaPath, bytes) {
  const filePath = await locateMediaFile(device, mediaPath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, bytes);
}

/**
 * Stores part of a RecordSet, with an image file for each media path. It adds
 * the type that built visits refer to, and derives each project's last visit.
 */
export async function seedRecords(device, { settings, ...tables }) {
  const stored = await readRecords(device);
  const records = {
    ...stored,
    ...tables,
    settings: { ...stored.settings, ...settings },
  };
  const usesDefaultType = records.visits.some(
    visit => visit.visitTypeId === DEFAULT_VISIT_TYPE_ID,
  );
  if (usesDefaultType) {
    records.visitTypes = [
      ...records.visitTypes.filter(({ id }) => id !== DEFAULT_VISIT_TYPE_ID),
      buildVisitType({ id: DEFAULT_VISIT_TYPE_ID }),
    ];
  }
  await device.runtime.database.runTransaction(async transaction => {
    await replaceRecordSet(transaction, records);
    for (const project of records.projects) {
      await refreshLastVisit(transaction, project.id);
    }
  });
  for (const { originalPath, markedPath, width, height } of records.photos) {
    await writeMediaFile(
      device,
      originalPath,
      await createJpeg({ width, height }),
    );
    if (markedPath) {
      const markedImage = await createJpeg({ width, height, color: 'red' });
      await writeMediaFile(device, markedPath, markedImage);
    }
  }
  for (const { signaturePath } of records.attendances) {
    await writeMediaFile(device, signaturePath, await createPng());
  }
}
