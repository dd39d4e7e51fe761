import { ProjectsPage } from '../pages/ProjectsPage';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';

test('acceptance check 3: Open in Maps opens the point, and latitude 95 blocks Save', async () => {
  const device = createDevice();
  const projects = await launchApp(device, ProjectsPage);
  const detail = await projects.createProject({
    name: 'Pump Station 3',
    lat: '24.713600',
    lng: '46.675300',
  });

  await detail.openInMaps();
  expect(device.services.urlOpener.openedUrls).toEqual([
    'https://maps.apple.com/?ll=24.713600,46.675300',
  ]);

  const form = await detail.edit();
  await form.fillFields({ lat: '95' });
  expect(
    await form.findText('Latitude must be between -90 and 90.'),
  ).toBeVisible();
  expect(await form.findSaveButton()).toBeDisabled();
});
