import { ProjectsPage } from '../pages/ProjectsPage';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';

test('acceptance check 1: a fresh install shows "No projects yet"', async () => {
  const projects = await launchApp(createDevice(), ProjectsPage);

  expect(await projects.findControl('Projects', 'tab')).toBeSelected();
  expect(await projects.findText('No projects yet')).toBeVisible();
  expect(await projects.findControl('Create project')).toBeEnabled();
});
