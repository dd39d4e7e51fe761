import { waitFor } from '@testing-library/react-native';
import { ProjectsPage } from '../pages/ProjectsPage';
import { SettingsPage } from '../pages/SettingsPage';
import { createDevice } from '../support/device';
import { launchApp, relaunchApp } from '../support/launchApp';
import {
  buildProject,
  buildVisit,
  readRecords,
  seedRecords,
} from '../support/records';

test('acceptance check 8: an active project past the threshold brings the banner and one notification, and on-hold is not counted', async () => {
  const device = createDevice({ now: '2027-01-10T06:00:00.000Z' });
  const { notifier } = device.services;
  notifier.permission = 'granted';
  const project = buildProject({ name: 'Pump Station 3' });
  await seedRecords(device, {
    projects: [project],
    visits: [buildVisit(project, { startedAt: '2027-01-08T06:00:00.000Z' })],
  });
  const app = await launchApp(device);
  const settings = await app.openTab('settings', SettingsPage);
  await settings.setStaleDays('1');
  await waitFor(async () =>
    expect((await readRecords(device)).settings.staleDays).toBe(1),
  );

  const projects = await relaunchApp(device, ProjectsPage);

  expect(await projects.findStaleBanner(1)).toBeOnTheScreen();
  await waitFor(() => expect(notifier.shownNotifications).toHaveLength(1));

  const form = await (await projects.openProject('Pump Station 3')).edit();
  await form.fillFields({ status: 'on_hold' });
  await form.save();
  const reopenedProjects = await relaunchApp(device, ProjectsPage);

  await reopenedProjects.findCard('Pump Station 3');
  await device.runtime.staleCheckLock.waitForUnlock();
  expect(reopenedProjects.queryText(/needs? a visit/)).toBeNull();
  expect(notifier.shownNotifications).toHaveLength(1);
});
