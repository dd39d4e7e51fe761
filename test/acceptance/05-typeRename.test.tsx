import { NewVisitPage } from '../pages/NewVisitPage';
import { ProjectDetailPage } from '../pages/ProjectDetailPage';
import { ProjectsPage } from '../pages/ProjectsPage';
import { SettingsPage } from '../pages/SettingsPage';
import { VisitPage } from '../pages/VisitPage';
import { VisitTypesPage } from '../pages/VisitTypesPage';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';
import {
  buildProject,
  buildVisitType,
  buildVisitTypeItems,
  readRecords,
  seedRecords,
} from '../support/records';

test('acceptance check 5: an earlier visit keeps the old label after its type’s item is renamed', async () => {
  const device = createDevice();
  const inspection = buildVisitType();
  await seedRecords(device, {
    projects: [buildProject()],
    visitTypes: [inspection],
    visitTypeItems: buildVisitTypeItems(inspection, ['Site access']),
  });
  const projects = await launchApp(device, ProjectsPage);
  const project = await projects.openProject('Pump Station 3');
  const sheet = await project.openNewVisit(NewVisitPage);
  const visit = await sheet.startVisit('Inspection', VisitPage);
  await visit.goBack(ProjectDetailPage);
  await project.goBack(ProjectsPage);

  const settings = await projects.openTab('settings', SettingsPage);
  const visitTypes = await settings.openVisitTypes(VisitTypesPage);
  const editor = await visitTypes.openType('Inspection');
  await editor.renameItem('Site access', 'Gates and fencing');
  await editor.save(VisitTypesPage);
  await visitTypes.goBack(SettingsPage);
  await settings.openTab('projects', ProjectsPage);
  await projects.openProject('Pump Station 3');
  await project.openVisit(1, VisitPage);

  expect((await readRecords(device)).visitTypeItems).toMatchObject([
    { label: 'Gates and fencing' },
  ]);
  expect(visit.listItems()).toEqual([{ label: 'Site access', done: false }]);
});
