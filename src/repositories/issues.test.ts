import { createDeviceWith } from '../../test/support/device';
import {
  buildChecklistItem,
  buildPhoto,
  buildProject,
  buildVisit,
} from '../../test/support/records';
import { listChecklistEntries } from './checklistItems';
import { listOpenIssues } from './issues';
import { listProjectSummaries } from './projectSummaries';

const project = buildProject();
const visits = [1, 2, 3].map(number => buildVisit(project, { number }));

/** Each entry is `[visitNumber, fields]`. */
async function seedItems(entries) {
  const device = await createDeviceWith({
    projects: [project],
    visits,
    checklistItems: entries.map(([number, fields]) =>
      buildChecklistItem(visits[number - 1], fields),
    ),
  });
  return device.runtime.database;
}

test('an open issue shows the label and note of its highest-numbered visit', async () => {
  const database = await seedItems([
    [3, { issueId: 'leak', label: 'Flange leaks', note: 'Still dripping' }],
    [1, { issueId: 'leak', label: 'Flange', note: 'Dripping' }],
  ]);

  expect(await listOpenIssues(database, project.id)).toMatchObject([
    {
      label: 'Flange leaks',
      note: 'Still dripping',
      firstVisitNumber: 1,
      latestVisitNumber: 3,
    },
  ]);
});

test('an open issue keeps the photo of an earlier visit', async () => {
  const checklistItems = visits.map(visit =>
    buildChecklistItem(visit, { issueId: 'leak' }),
  );
  const photo = buildPhoto(visits[0], {
    checklistItemId: checklistItems[0].id,
  });
  const device = await createDeviceWith({
    projects: [project],
    visits,
    checklistItems,
    photos: [photo],
  });

  const [issue] = await listOpenIssues(device.runtime.database, project.id);

  expect(issue.photoPath).toBe(photo.originalPath);
});

test('a tick in any visit closes the issue', async () => {
  const database = await seedItems([
    [1, { issueId: 'leak', done: true }],
    [2, { issueId: 'leak' }],
  ]);

  expect(await listOpenIssues(database, project.id)).toEqual([]);
});

test('open issues are listed oldest first', async () => {
  const database = await seedItems([
    [2, { issueId: 'a-newer' }],
    [1, { issueId: 'b-older' }],
    [3, { issueId: 'b-older' }],
  ]);

  const issues = await listOpenIssues(database, project.id);

  expect(issues.map(issue => issue.issueId)).toEqual(['b-older', 'a-newer']);
});

test('a project counts an issue once, however many visits carry it', async () => {
  const database = await seedItems([
    [1, { issueId: 'leak' }],
    [2, { issueId: 'leak' }],
    [2, { issueId: 'crack', done: true }],
  ]);

  const [summary] = await listProjectSummaries(
    database,
    { filter: 'all', searchText: '', staleCutoff: project.createdAt },
    { offset: 0, limit: 1 },
  );

  expect(summary.openIssueCount).toBe(1);
});

test('a checklist entry knows the visits that found and fixed its issue', async () => {
  const database = await seedItems([
    [1, { issueId: 'leak' }],
    [2, { issueId: 'leak' }],
    [3, { issueId: 'leak', done: true }],
  ]);

  expect(await listChecklistEntries(database, visits[1].id)).toMatchObject([
    { issueItemCount: 3, firstVisitNumber: 1, fixedVisitNumber: 3 },
  ]);
});
