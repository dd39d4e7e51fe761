import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { createDevice } from '../../../test/support/device';
import { launchApp, navigateToRoute } from '../../../test/support/launchApp';
import {
  buildAttendance,
  buildPhoto,
  seedRecords,
} from '../../../test/support/records';
import { spyOnVisitViews } from '../../../test/support/viewRenders';
import { buildItems, project, visit } from '../../../test/support/visit';
import { openVisit } from '../../../test/support/visitScreen';

afterEach(() => jest.restoreAllMocks());

/** Opens a visit, and records the statements and the view renders that follow. */
async function openRecordedVisit() {
  const listRenders = spyOnVisitViews();
  const { device, page } = await openVisit({
    checklistItems: buildItems([
      'Valves',
      'Pumps',
      { label: 'Flanges', issueId: 'leak' },
    ]),
    photos: [buildPhoto(visit)],
  });
  await page.findText(page.t('signatures.empty'));
  device.statements.length = 0;
  jest.clearAllMocks();

  const listVerbs = () => device.statements.map(({ sql }) => sql.split(' ')[0]);
  return { page, listRenders, listVerbs };
}

test('opening a visit runs at most 6 statements', async () => {
  const device = createDevice();
  await seedRecords(device, {
    projects: [project],
    visits: [visit],
    checklistItems: buildItems(
      Array.from({ length: 40 }, (_, index) => `Item ${index}`),
    ),
    photos: Array.from({ length: 9 }, () => buildPhoto(visit)),
    attendances: [buildAttendance(visit)],
  });
  const projectsPage = await launchApp(device, ProjectsPage);
  const page = await projectsPage.openProject(project.name);
  await page.listVisits();
  device.statements.length = 0;

  await navigateToRoute('VisitDetail', { visitId: visit.id });

  await page.findText('Omar Haddad');
  expect(device.statements.length).toBeLessThanOrEqual(6);
});

test('a tick renders only its row and the section header, once each', async () => {
  const { page, listRenders } = await openRecordedVisit();

  await page.toggleItem('Pumps');

  await page.waitForStatus('saved');
  expect(listRenders()).toEqual([
    'ChecklistRow Pumps',
    'SectionHeader Checklist',
  ]);
});

test('a tick is one transaction, with no reload', async () => {
  const { page, listVerbs } = await openRecordedVisit();

  await page.toggleItem('Pumps');

  await page.waitForStatus('saved');
  expect(listVerbs()).toEqual(['BEGIN', 'UPDATE', 'UPDATE', 'COMMIT']);
});

test('typing notes renders only their field, once for each keystroke', async () => {
  const { page, listRenders } = await openRecordedVisit();

  await page.typeNotes('C');
  await page.typeNotes('Cr');

  await page.waitForStatus('saved');
  expect(listRenders()).toEqual(['VisitNotesCard', 'VisitNotesCard']);
});

test("typing an item's note renders only that row", async () => {
  const { page, listRenders } = await openRecordedVisit();

  await page.typeItemNote('Flanges', 'D');

  await page.waitForStatus('saved');
  expect(listRenders()).toEqual(['ChecklistRow Flanges', 'ItemNoteField']);
});

test('typed notes are one transaction, with no reload', async () => {
  const { page, listVerbs } = await openRecordedVisit();

  await page.typeNotes('Crack');

  await page.waitForStatus('saved');
  expect(listVerbs()).toEqual(['BEGIN', 'UPDATE', 'UPDATE', 'COMMIT']);
});
