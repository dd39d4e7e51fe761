import fs from 'node:fs';
import path from 'node:path';
import { listReferencedPaths } from '../../src/domain/backupFormat';
import { replaceRecordSet } from '../../src/repositories/recordSet';
import { getMediaDirectory } from '../../src/usecases/media/mediaDirectory';
import { createDevice } from '../support/device';
import { createJpeg, createPng } from '../support/images';

/** The day of the generated sets' newest visit, after that visit. */
const NOW = '2027-01-10T09:00:00.000Z';

/** The project with a quarter of the visits, its newest visit, and one row of each other kind. */
export function selectSubjects(records) {
  const [project] = records.projects;
  const visit = records.visits.findLast(row => row.projectId === project.id);
  return {
    project,
    visit,
    photo: records.photos.find(row => row.visitId === visit.id),
    person: records.people[0],
    visitType: records.visitTypes[0],
  };
}

/** Makes each of `mediaPaths` a hard link to one of `images`, so that thousands cost no space. */
function linkMediaFiles(device, mediaDirectory, mediaPaths, images) {
  const sourceDirectory = fs.mkdtempSync(`${device.rootDirectory}/images-`);
  images.forEach((image, index) =>
    fs.writeFileSync(`${sourceDirectory}/${index}`, image),
  );
  mediaPaths.forEach((mediaPath, index) => {
    const filePath = path.join(mediaDirectory, mediaPath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.linkSync(`${sourceDirectory}/${index % images.length}`, filePath);
  });
}

/** A device that holds the generated `records`. Only the first project's media files exist. */
export async function createGeneratedDevice(
  records,
  { photoImages, signatureImages } = {},
) {
  const device = createDevice({ now: NOW });
  await device.runtime.database.runTransaction(transaction =>
    replaceRecordSet(transaction, records),
  );

  const subjects = selectSubjects(records);
  const visitIds = new Set(
    records.visits
      .filter(visit => visit.projectId === subjects.project.id)
      .map(visit => visit.id),
  );
  const isInProject = row => visitIds.has(row.visitId);
  const mediaDirectory = await getMediaDirectory(device.runtime);
  linkMediaFiles(
    device,
    mediaDirectory,
    listReferencedPaths({
      photos: records.photos.filter(isInProject),
      attendances: [],
    }),
    photoImages ?? [await createJpeg()],
  );
  linkMediaFiles(
    device,
    mediaDirectory,
    records.attendances.filter(isInProject).map(row => row.signaturePath),
    signatureImages ?? [await createPng()],
  );
  return { device, ...subjects };
}
