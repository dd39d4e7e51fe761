import { NewVisitPage } from '../pages/NewVisitPage';
import { ProjectsPage } from '../pages/ProjectsPage';
import { SettingsPage } from '../pages/SettingsPage';
import { VisitPage } from '../pages/VisitPage';
import { VisitTypesPage } from '../pages/VisitTypesPage';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';
import { buildProject, seedRecords } from '../support/records';

test('acceptance check 4: a visit of a new type shows its 3 items, unticked and in order', async () => {
  const labels = ['Site access', 'Pump alignment', 'Flange joints'];
  const device = createDevice();
  await seedRecords(device, { projects: [buildProject()] });
  const projects = await launchApp(device, ProjectsPage);

  const settings = await projects.openTab('settings', SettingsPage);
  const visitTypes = await settings.openVisitTypes(VisitTypesPage);
  const editor = await visitTypes.createType();
  await editor.fillName('Inspection');
  for (const label of labels) {
    await editor.addItem(label);
  }
  await editor.save(VisitTypesPage);
  await visitTypes.goBack(SettingsPage);
  await settings.openTab('projects', ProjectsPage);
  const project = await projects.openProject('Pump Station 3');
  const sheet = await project.openNewVisit(NewVisitPage);
  const visit = await sheet.startVisit('Inspection', VisitPage);

  expect(visit.listItems()).toEqual(
    labels.map(label => ({ label, done: false })),
  );
});
