import { act, waitFor } from '@testing-library/react-native';
import { ProjectsPage } from '../../test/pages/ProjectsPage';
import { watchAppState } from '../../test/support/appState';
import { createDevice } from '../../test/support/device';
import { launchApp, relaunchApp } from '../../test/support/launchApp';
import {
  buildProject,
  buildVisit,
  seedRecords,
} from '../../test/support/records';
import { runStaleCheck } from '../usecases/reminders/runStaleCheck';

const VISITED_AT = '2026-03-01T10:00:00.000Z';
const FIFTEEN_DAYS_LATER = '2026-03-16T10:00:00.000Z';

async function createDeviceAt(now, permission = 'granted') {
  const device = createDevice({ now });
  device.services.notifier.permission = permission;
  const project = buildProject({ name: 'Reservoir', createdAt: VISITED_AT });
  await seedRecords(device, {
    projects: [project, buildProject({ name: 'Depot', status: 'completed' })],
    visits: [buildVisit(project, { startedAt: VISITED_AT })],
  });
  return device;
}

async function countNotifications(device) {
  await device.runtime.staleCheckLock.waitForUnlock();
  return device.services.notifier.shownNotifications.length;
}

test('after a force-quit the next launch notifies once, and later checks do not repeat it', async () => {
  const device = await createDeviceAt(FIFTEEN_DAYS_LATER);
  const projects = await launchApp(device, ProjectsPage);
  await projects.findStaleBanner(1);
  expect(await countNotifications(device)).toBe(1);

  await runStaleCheck(device.runtime);
  await relaunchApp(device, ProjectsPage);

  expect(await countNotifications(device)).toBe(1);
});

test('a return to the foreground brings the banner and the notification', async () => {
  const device = await createDeviceAt(VISITED_AT);
  const changeAppState = watchAppState();
  const projects = await launchApp(device, ProjectsPage);

  device.services.clock.setNow(FIFTEEN_DAYS_LATER);
  await changeAppState('active');

  expect(await projects.findStaleBanner(1)).toBeOnTheScreen();
  expect(await countNotifications(device)).toBe(1);
});

test('with permission denied only the banner shows', async () => {
  const device = await createDeviceAt(FIFTEEN_DAYS_LATER, 'denied');

  const projects = await launchApp(device, ProjectsPage);

  expect(await projects.findStaleBanner(1)).toBeOnTheScreen();
  expect(await countNotifications(device)).toBe(0);
});

test('a tap that launches the app opens the filtered list', async () => {
  const device = await createDeviceAt(FIFTEEN_DAYS_LATER);
  device.services.notifier.pressNotification();

  const projects = await launchApp(device, ProjectsPage);

  await projects.findStaleChip();
  await waitFor(() =>
    expect(projects.listProjectNames()).toEqual(['Reservoir']),
  );
});

test('a tap leaves the open screen for the filtered list', async () => {
  const device = await createDeviceAt(FIFTEEN_DAYS_LATER);
  const projects = await launchApp(device, ProjectsPage);
  await projects.openProject('Depot');

  await act(async () => device.services.notifier.pressNotification());

  expect(await projects.findStaleChip()).toBeOnTheScreen();
});

test('a tap leaves a form with unsaved changes open', async () => {
  const device = await createDeviceAt(FIFTEEN_DAYS_LATER);
  const projects = await launchApp(device, ProjectsPage);
  const form = await projects.startNewProject();
  await form.fillFields({ name: 'Culvert' });

  await act(async () => device.services.notifier.pressNotification());

  expect(await form.findFormField('name')).toHaveDisplayValue('Culvert');
  expect(form.queryText(form.t('common.discard.title'))).toBeNull();
});
