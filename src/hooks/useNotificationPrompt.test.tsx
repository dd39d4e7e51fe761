import { ProjectsPage } from '../../test/pages/ProjectsPage';
import { createDevice } from '../../test/support/device';
import { launchApp } from '../../test/support/launchApp';

test('permission is requested after the first project is saved, and only then', async () => {
  const device = createDevice();
  device.services.notifier.promptAnswer = 'denied';
  const projects = await launchApp(device, ProjectsPage);

  const detail = await projects.createProject({ name: 'Reservoir' });
  await (await detail.edit()).save();

  expect(device.services.notifier.permissionRequestCount).toBe(1);
});
