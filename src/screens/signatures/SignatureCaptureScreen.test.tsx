import { act, screen } from '@testing-library/react-native';
import {
  SIGNATURE_GESTURE_ID,
  SignaturePage,
} from '../../../test/pages/SignaturePage';
import { watchAppState } from '../../../test/support/appState';
import { countRenderedViews } from '../../../test/support/countRenderedViews';
import { createDevice } from '../../../test/support/device';
import { readImageMetadata } from '../../../test/support/images';
import { launchApp, launchAtRoute } from '../../../test/support/launchApp';
import { expectWithin, findInk } from '../../../test/support/pixels';
import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildProject,
  buildVisit,
  locateMediaFile,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { moveFinger, sendTouches } from '../../../test/support/touches';
import { insertPendingPhotos } from '../../repositories/pendingPhotos';

const project = buildProject();
const visit = buildVisit(project, { number: 12 });
const noura = buildPerson({ company: 'Eastern Water Co.' });
const omar = buildPerson({ name: 'Omar Haddad', company: 'Rukn Contracting' });

async function createVisitDevice({ location, ...tables } = {}) {
  const device = createDevice();
  Object.assign(
    device.services.locationSource,
    { permission: 'granted' },
    location,
  );
  await seedRecords(device, {
    projects: [project],
    visits: [visit],
    people: [noura, omar],
    projectPeople: [buildLink(project, noura, 'Client engineer')],
    ...tables,
  });
  return device;
}

async function openCapture(device) {
  return launchAtRoute(
    device ?? (await createVisitDevice()),
    'SignatureCapture',
    { visitId: visit.id },
    SignaturePage,
  );
}

async function readAttendance({ device }) {
  return (await readRecords(device)).attendances[0];
}

async function locateSignature(page) {
  return locateMediaFile(
    page.device,
    (await readAttendance(page)).signaturePath,
  );
}

test('the signer sees the project, the visit and what it records, queued photos included', async () => {
  const device = await createVisitDevice({
    checklistItems: [
      buildChecklistItem(visit, { done: true }),
      buildChecklistItem(visit, { issueId: 'issue-1' }),
    ],
    photos: [buildPhoto(visit)],
  });
  await launchApp(device);
  await insertPendingPhotos(device.runtime.database, [
    {
      id: 'queued',
      visitId: visit.id,
      checklistItemId: null,
      sourcePath: '/queued.jpg',
      createdAt: visit.startedAt,
    },
  ]);
  screen.unmount();

  const page = await openCapture(device);

  expect(await page.findText('Pump Station 3')).toBeVisible();
  expect(await page.findText('· Visit 12 · Jan 9, 2027')).toBeVisible();
  expect(await page.findText('1 of 2 done · 1 issue · 2 photos')).toBeVisible();
});

test('Confirm is disabled without a stroke', async () => {
  const page = await openCapture();

  await page.fillField('name', 'Omar');

  expect(await page.findConfirmButton()).toBeDisabled();
});

test('Confirm is disabled with a blank name', async () => {
  const page = await openCapture();

  await page.fillField('name', '  ');
  await page.draw();

  expect(await page.findConfirmButton()).toBeDisabled();
});

test('Clear removes the ink and keeps the name', async () => {
  const page = await openCapture();
  await page.fillField('name', 'Omar');
  await page.draw();

  await page.press('Clear');

  expect(await page.findConfirmButton()).toBeDisabled();
  expect(await page.readField('name')).toBe('Omar');
});

test('a linked person signs with their role and company filled in', async () => {
  const page = await openCapture();

  await page.choosePerson('Noura Salem');
  await page.draw();
  await page.confirm();

  expect(await readAttendance(page)).toMatchObject({
    personId: noura.id,
    name: 'Noura Salem',
    role: 'Client engineer',
    company: 'Eastern Water Co.',
  });
});

test('a person from the directory replaces the one chosen before', async () => {
  const page = await openCapture();
  await page.choosePerson('Noura Salem');

  await page.press('Directory');
  await page.press(/Omar Haddad/);
  await page.draw();
  await page.confirm();

  expect(await readAttendance(page)).toMatchObject({
    personId: omar.id,
    role: null,
    company: 'Rukn Contracting',
  });
});

test('typing another name drops the link to the chosen person', async () => {
  const page = await openCapture();
  await page.choosePerson('Noura Salem');

  await page.signAs('Sara Salem');

  expect(await readAttendance(page)).toMatchObject({
    personId: null,
    name: 'Sara Salem',
  });
});

test.each([
  ['grows', { width: 700, height: 260 }],
  ['shrinks', { width: 180, height: 150 }],
])(
  'both strokes are saved undistorted and uncropped when the pad %s',
  async (_change, padSize) => {
    const page = await openCapture();
    await page.fillField('name', 'Omar');
    await page.draw([
      [30, 40],
      [330, 40],
    ]);
    await page.draw([
      [30, 190],
      [200, 190],
    ]);

    await page.resizePad(padSize);
    await page.confirm();

    const file = await locateSignature(page);
    const ink = await findInk(file);
    expectWithin(ink.width / ink.height, 303 / 153, 0.02);
    expect(ink.left + ink.width).toBeLessThan(
      (await readImageMetadata(file)).width,
    );
    expect(Math.min(ink.left, ink.top)).toBeGreaterThan(0);
  },
);

test('a palm that lands during a stroke neither draws nor ends it', async () => {
  const page = await openCapture();
  await page.fillField('name', 'Omar');
  const palm = [300, 180];

  await sendTouches(SIGNATURE_GESTURE_ID, 'Down', [[20, 50]]);
  await sendTouches(SIGNATURE_GESTURE_ID, 'Down', [[20, 50], palm], 1);
  await sendTouches(SIGNATURE_GESTURE_ID, 'Up', [[20, 50], palm], 1);
  await sendTouches(SIGNATURE_GESTURE_ID, 'Move', [[120, 50]]);
  await sendTouches(SIGNATURE_GESTURE_ID, 'Up', [[120, 50]]);
  await page.confirm();

  const ink = await findInk(await locateSignature(page));
  expect(ink.width).toBeGreaterThan(ink.height * 20);
});

test('a pointer move renders nothing and runs no statement', async () => {
  const page = await openCapture();
  await page.findText(/24\.713552/);
  await sendTouches(SIGNATURE_GESTURE_ID, 'Down', [[20, 50]]);
  page.device.statements.length = 0;

  const renderCount = await countRenderedViews(() =>
    moveFinger(SIGNATURE_GESTURE_ID, [20, 50], [300, 50]),
  );

  expect(renderCount).toBe(0);
  expect(page.device.statements).toEqual([]);
});

test('the location line follows each new fix', async () => {
  const page = await openCapture();
  await page.findText('24.713552, 46.675296 ±8 m');

  await act(async () =>
    page.device.services.locationSource.emitFix({ accuracyM: 3 }),
  );

  expect(await page.findText('24.713552, 46.675296 ±3 m')).toBeVisible();
});

test('with no fix in airplane mode, the signature is saved without a location', async () => {
  const page = await openCapture(
    await createVisitDevice({ location: { outcome: 'hang' } }),
  );

  await page.signAs('Omar');

  expect(await readAttendance(page)).toMatchObject({
    lat: null,
    lng: null,
    accuracyM: null,
  });
});

test('permission granted in the system settings starts the location on return', async () => {
  const device = await createVisitDevice({
    location: { permission: 'denied', promptAnswer: 'denied' },
  });
  const changeAppState = watchAppState();
  const page = await openCapture(device);
  await page.press('Open settings');

  device.services.locationSource.permission = 'granted';
  await changeAppState('active');

  expect(await page.findText(/24\.713552/)).toBeVisible();
});

test('leaving the screen stops the location watch', async () => {
  const page = await openCapture();

  await page.signAs('Omar');

  expect(page.device.services.locationSource.getWatchCount()).toBe(0);
});

test('a failed save says why and keeps the ink for another try', async () => {
  const page = await openCapture();
  await page.fillField('name', 'Omar');
  await page.draw();
  page.device.services.fileStore.failNextWrite();

  await page.pressConfirm();
  await page.findText(/not saved yet.*storage is full/);
  await page.confirm();

  expect((await findInk(await locateSignature(page))).count).toBeGreaterThan(
    1000,
  );
});

test('Back asks before it discards ink', async () => {
  const page = await openCapture();
  await page.draw();

  await page.press('Back');

  expect(await page.findText('Discard your changes?')).toBeVisible();
});

test('a full visit says so before anyone signs', async () => {
  const device = await createVisitDevice({
    attendances: Array.from({ length: 100 }, () => buildAttendance(visit)),
  });

  const page = await launchAtRoute(device, 'SignatureCapture', {
    visitId: visit.id,
  });

  expect(await page.findText(/up to 100 attendees/)).toBeVisible();
});
