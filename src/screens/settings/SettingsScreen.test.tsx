import { waitFor } from '@testing-library/react-native';
import { SettingsPage } from '../../../test/pages/SettingsPage';
import { createDevice } from '../../../test/support/device';
import { launchApp, relaunchApp } from '../../../test/support/launchApp';
import { readRecords, seedRecords } from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';

async function openSettings(device) {
  return (await launchApp(device)).openTab('settings', SettingsPage);
}

function waitForSettings(device, expectedSettings) {
  return waitFor(async () =>
    expect((await readRecords(device)).settings).toMatchObject(
      expectedSettings,
    ),
  );
}

describe('the stale threshold', () => {
  test.each(['٢١', '۲۱', ' 21 ', '021'])(
    '"%s" is 21 after a relaunch',
    async text => {
      const device = createDevice();
      await (await openSettings(device)).setStaleDays(text);
      await waitForSettings(device, { staleDays: 21 });

      const app = await relaunchApp(device);

      const settings = await app.openTab('settings', SettingsPage);
      expect(await settings.readStaleDays()).toBe('21');
    },
  );

  test.each(['', '0', '366', '1.5', '-3', '1e2', 'soon'])(
    '"%s" gets a field error',
    async text => {
      const settings = await openSettings(createDevice());

      await settings.setStaleDays(text);

      expect(
        await settings.findText('Enter a whole number of days from 1 to 365.'),
      ).toBeOnTheScreen();
    },
  );

  test('typing 400 keeps the old value, not the 40 typed on the way', async () => {
    const device = createDevice();
    const settings = await openSettings(device);
    await settings.setStaleDays('40');
    await waitForSettings(device, { staleDays: 40 });

    await settings.setStaleDays('400');

    await waitForSettings(device, { staleDays: 14 });
  });

  test('a failed write is shown', async () => {
    const device = createDevice();
    const settings = await openSettings(device);
    failStatements(device, /stale_days = \?/);

    await settings.setStaleDays('7');

    expect(await settings.findText(/was not saved/)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('permission is not requested at launch', async () => {
    const device = createDevice();

    await openSettings(device);

    expect(device.services.notifier.permissionRequestCount).toBe(0);
  });

  test('switching them off is stored', async () => {
    const device = createDevice();

    await (await openSettings(device)).toggleNotifications();

    await waitForSettings(device, { notificationsOn: false });
  });

  async function switchNotificationsOn(promptAnswer) {
    const device = createDevice();
    device.services.notifier.promptAnswer = promptAnswer;
    await seedRecords(device, { settings: { notificationsOn: false } });
    const settings = await openSettings(device);
    await settings.toggleNotifications();
    return { ...device.services, settings };
  }

  test('switching them on requests permission', async () => {
    const { notifier } = await switchNotificationsOn('granted');

    await waitFor(() => expect(notifier.permissionRequestCount).toBe(1));
  });

  test('a refused permission offers the system settings', async () => {
    const { settings, urlOpener } = await switchNotificationsOn('denied');

    await settings.press('Open settings');

    expect(urlOpener.settingsOpenCount).toBe(1);
  });
});

describe('Prepared by', () => {
  test('the name and company are stored without stray spaces', async () => {
    const device = createDevice();
    const settings = await openSettings(device);

    await settings.fillAuthor(' Layla  Mansour ', 'Meezan Consulting');
    await settings.press('Save');

    expect(
      await settings.findText('Layla Mansour · Meezan Consulting'),
    ).toBeOnTheScreen();
  });

  test('an over-long name gets a field error', async () => {
    const settings = await openSettings(createDevice());

    await settings.fillAuthor('x'.repeat(201), '');

    expect(
      await settings.findText('Too long: 201 characters. The limit is 200.'),
    ).toBeOnTheScreen();
  });

  test('going back with unsaved changes asks first', async () => {
    const settings = await openSettings(createDevice());
    await settings.fillAuthor('Layla', '');

    await settings.press('Back');

    expect(await settings.findText('Discard your changes?')).toBeOnTheScreen();
  });
});
