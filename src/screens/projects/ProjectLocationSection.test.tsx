import { act, fireEvent } from '@testing-library/react-native';
import { ProjectEditPage } from '../../../test/pages/ProjectEditPage';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import { readRecords } from '../../../test/support/records';

const RIYADH = { lat: '24.713600', lng: '46.675300' };

async function openForm(locationBehaviour = {}) {
  const device = createDevice();
  Object.assign(device.services.locationSource, locationBehaviour);
  return launchAtRoute(device, 'ProjectEdit', {}, ProjectEditPage);
}

async function typeLatitude(form, text) {
  for (let length = 1; length <= text.length; length += 1) {
    await form.fillFields({ lat: text.slice(0, length) });
  }
}

describe('typed coordinates', () => {
  test('in Arabic-Indic and Persian digits survive save, reopen and save', async () => {
    const form = await openForm();
    const expectedProjects = [{ lat: 24.7136, lng: 46.6753 }];
    await form.fillFields({ name: 'Clinic', lat: '٢٤٫٧١٣٦', lng: '۴۶.۶۷۵۳' });

    const detail = await form.save();
    expect((await readRecords(form.device)).projects).toMatchObject(
      expectedProjects,
    );

    await (await detail.edit()).save();
    expect((await readRecords(form.device)).projects).toMatchObject(
      expectedProjects,
    );
  });

  test.each([
    [{ lat: '24.7' }, 'Enter both latitude and longitude, or neither.'],
    [{ lng: '46.6' }, 'Enter both latitude and longitude, or neither.'],
    [{ lat: '24.7', lng: '-180.1' }, 'Longitude must be between -180 and 180.'],
    [{ lat: 'Riyadh' }, 'Enter decimal degrees, such as 24.7136.'],
    [{ lat: '46.6 E' }, 'Give latitude one direction: N, S or a minus sign.'],
  ])('%j disable Save with the message "%s"', async (fields, message) => {
    const form = await openForm();

    await form.fillFields(fields);

    expect(await form.findText(message)).toBeVisible();
    expect(await form.findSaveButton()).toBeDisabled();
  });

  test('clearing the only coordinate enables Save again', async () => {
    const form = await openForm();
    await form.fillFields({ lat: '24.7' });

    await form.fillFields({ lat: '' });

    expect(await form.findSaveButton()).toBeEnabled();
  });

  test.each(['lat', 'lng'])(
    'a pair pasted into %s fills both fields',
    async axis => {
      const form = await openForm();

      await form.fillFields({ [axis]: '24.7136, 46.6753' });

      expect(await form.readCoordinates()).toEqual(RIYADH);
    },
  );

  test('a pasted pair clears the error that it corrects', async () => {
    const form = await openForm();
    await form.fillFields({ lat: '95' });

    await form.fillFields({ lng: '24.7136, 46.6753' });

    expect(await form.findSaveButton()).toBeEnabled();
  });

  test('a pair is left alone while it is typed', async () => {
    const form = await openForm();

    await typeLatitude(form, '24.7, 4');

    expect(await form.readCoordinates()).toEqual({ lat: '24.7, 4', lng: '' });
  });

  test('a typed pair fills both fields on blur', async () => {
    const form = await openForm();
    await typeLatitude(form, '24.7136,46.6753');
    const field = await form.findFormField('lat');

    await act(async () => fireEvent(field, 'blur'));

    expect(await form.readCoordinates()).toEqual(RIYADH);
  });
});

describe('Use current location', () => {
  test('does not ask for permission before it is pressed', async () => {
    const form = await openForm();

    expect(form.device.services.locationSource.permissionRequestCount).toBe(0);
  });

  test('fills both fields with the fix', async () => {
    const form = await openForm();

    await form.pressCurrentLocation();
    await form.findText('Location found, accurate to 8 m');

    expect(await form.readCoordinates()).toEqual({
      lat: '24.713552',
      lng: '46.675296',
    });
  });

  test('is busy while it waits for a fix', async () => {
    const form = await openForm({
      getCurrentLocation: () => new Promise(() => {}),
    });

    await form.pressCurrentLocation();

    expect(await form.findControl('Finding your location')).toBeBusy();
  });

  test('does not overwrite coordinates that were typed while it waited', async () => {
    let resolveLocation;
    const form = await openForm({
      getCurrentLocation: () =>
        new Promise(resolve => (resolveLocation = resolve)),
    });
    await form.pressCurrentLocation();
    await form.findControl('Finding your location');
    await form.fillFields(RIYADH);

    await act(async () =>
      resolveLocation({
        status: 'located',
        fix: { lat: 1, lng: 2, accuracyM: 5 },
      }),
    );

    expect(await form.readCoordinates()).toEqual(RIYADH);
  });

  test('offers the system settings when permission is denied', async () => {
    const form = await openForm({ promptAnswer: 'denied' });

    await form.pressCurrentLocation();
    await form.press('Open settings');

    expect(form.device.services.urlOpener.settingsOpenCount).toBe(1);
  });

  test.each([
    ['timeout', 'No GPS signal yet'],
    ['unavailable', 'Location not available'],
  ])(
    'explains the result %s and keeps the typed coordinates',
    async (outcome, message) => {
      const form = await openForm({ outcome });
      await form.fillFields(RIYADH);

      await form.pressCurrentLocation();

      expect(await form.findText(message)).toBeVisible();
      expect(await form.readCoordinates()).toEqual(RIYADH);
    },
  );
});
