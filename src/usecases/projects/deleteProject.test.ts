import { createDeviceWith, listMediaFiles } from '../../../test/support/device';
import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildProject,
  buildVisit,
  readRecords,
} from '../../../test/support/records';
import { deleteProject } from './deleteProject';

const project = buildProject();
const person = buildPerson();
const visits = [1, 2].map(number => buildVisit(project, { number }));
const records = {
  projects: [project],
  people: [person],
  projectPeople: [buildLink(project, person)],
  visits,
  checklistItems: [buildChecklistItem(visits[0])],
  photos: [
    buildPhoto(visits[0], { markedPath: 'photos/marked.jpg' }),
    buildPhoto(visits[0]),
    buildPhoto(visits[1]),
  ],
  attendances: [buildAttendance(visits[1], { personId: person.id })],
};

test('deleting a project deletes its rows but not its linked people', async () => {
  const device = await createDeviceWith(records);

  await deleteProject(device.runtime, project.id);

  expect(await readRecords(device)).toMatchObject({
    projects: [],
    visits: [],
    checklistItems: [],
    photos: [],
    attendances: [],
    projectPeople: [],
    people: [person],
  });
});

test("deleting a project deletes its files and no other project's", async () => {
  const otherProject = buildProject();
  const otherVisit = buildVisit(otherProject);
  const otherPhoto = buildPhoto(otherVisit);
  const device = await createDeviceWith({
    ...records,
    projects: [project, otherProject],
    visits: [...visits, otherVisit],
    photos: [...records.photos, otherPhoto],
  });

  await deleteProject(device.runtime, project.id);

  expect(listMediaFiles(device)).toEqual([
    expect.stringContaining(otherPhoto.originalPath),
  ]);
});
