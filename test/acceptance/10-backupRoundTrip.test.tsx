import { BackupPage } from '../pages/BackupPage';
import { ProjectsPage } from '../pages/ProjectsPage';
import { createDeviceWithRecords, readContents } from '../support/backups';
import { launchApp } from '../support/launchApp';

test('acceptance check 10: a backup restores every project, visit, photo and signature after all projects are deleted', async () => {
  const device = await createDeviceWithRecords();
  let projects = await launchApp(device, ProjectsPage);
  await projects.findCard('Pump Station 3');
  const expectedNames = projects.listProjectNames();
  const settings = await projects.openTab('settings', BackupPage);
  const archive = await settings.exportBackup();
  const expectedContents = await readContents(device);

  projects = await settings.openTab('projects', ProjectsPage);
  for (const name of expectedNames) {
    const project = await projects.openProject(name);
    projects = await (await project.edit()).deleteProject();
  }
  await projects.findText('No projects yet');
  expect((await readContents(device)).files).toEqual({});
  projects = await (await projects.open(BackupPage)).importBackup(archive);

  await projects.findCard('Pump Station 3');
  expect(projects.listProjectNames()).toEqual(expectedNames);
  expect(await readContents(device)).toEqual(expectedContents);
});
