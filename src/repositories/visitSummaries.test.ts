import { createDeviceWith } from '../../test/support/device';
import {
  buildAttendance,
  buildChecklistItem,
  buildPhoto,
  buildProject,
  buildVisit,
} from '../../test/support/records';
import { listFirstPhotos } from './photos';
import { findProjectOverview } from './projectSummaries';
import { findVisitSummary, listVisitSummaries } from './visitSummaries';

const project = buildProject();

async function seedProject(records) {
  const device = await createDeviceWith({ projects: [project], ...records });
  return device.runtime.database;
}

test('visits are ordered by newest start, then by highest number', async () => {
  const database = await seedProject({
    visits: [
      buildVisit(project, { number: 1 }),
      buildVisit(project, { number: 2 }),
      buildVisit(project, { number: 3, startedAt: '2026-01-01T00:00:00.000Z' }),
    ],
  });

  const page = await listVisitSummaries(database, project.id, {
    offset: 0,
    limit: 20,
  });

  expect(page.map(visit => visit.number)).toEqual([2, 1, 3]);
});

test('a visit summary counts its items, issues, photos and attendees', async () => {
  const visit = buildVisit(project);
  const database = await seedProject({
    visits: [visit],
    checklistItems: [
      buildChecklistItem(visit, { done: true }),
      buildChecklistItem(visit, { done: true, issueId: 'crack' }),
      buildChecklistItem(visit, { issueId: 'leak' }),
    ],
    photos: [buildPhoto(visit), buildPhoto(visit)],
    attendances: [buildAttendance(visit)],
  });

  expect(await findVisitSummary(database, visit.id)).toMatchObject({
    itemCount: 3,
    doneCount: 2,
    issueCount: 1,
    fixedIssueCount: 1,
    photoCount: 2,
    attendeeCount: 1,
  });
});

test('the first photos are limited for each visit separately', async () => {
  const visits = [1, 2].map(number => buildVisit(project, { number }));
  const photos = visits.flatMap(visit =>
    ['a', 'b', 'c'].map(letter =>
      buildPhoto(visit, { caption: `${visit.number}${letter}` }),
    ),
  );
  const database = await seedProject({ visits, photos });

  const firstPhotos = await listFirstPhotos(
    database,
    visits.map(visit => visit.id),
    2,
  );

  expect(firstPhotos.map(photo => photo.caption)).toEqual([
    '1a',
    '1b',
    '2a',
    '2b',
  ]);
});

test('a project overview totals its visits and photos', async () => {
  const visits = [1, 2].map(number => buildVisit(project, { number }));
  const database = await seedProject({
    visits,
    photos: [...visits, visits[0]].map(visit => buildPhoto(visit)),
  });

  expect(await findProjectOverview(database, project.id)).toMatchObject({
    visitCount: 2,
    photoCount: 3,
  });
});
