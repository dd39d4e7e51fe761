import { ar } from '../../src/i18n/ar';
import { createJpeg, readImageMetadata } from '../support/images';
import {
  buildProject,
  buildVisitType,
  locateMediaFile,
  readRecords,
  seedRecords,
} from '../support/records';
import { startEntryPoint } from './startEntryPoint';
import { PLATFORMS } from './startPhone';

const STALE_PROJECT = buildProject({ createdAt: '2020-01-01T00:00:00.000Z' });

async function startWithStaleProject(platform) {
  const phone = startEntryPoint(platform);
  phone.device.notifier.permission = 'granted';
  await seedRecords(phone, { projects: [STALE_PROJECT] });
  return phone;
}

async function readStoredImage(phone, mediaPath) {
  return readImageMetadata(await locateMediaFile(phone, mediaPath));
}

describe.each(PLATFORMS)('index.js on %s', platform => {
  test("registers the app, which appears in the device's language", async () => {
    const phone = startEntryPoint(platform, { languageTag: 'ar-SA' });

    const projectsPage = await phone.mountApp();

    expect(
      await projectsPage.findText(ar.projects.list.create),
    ).toBeOnTheScreen();
  });

  test('lets a new user record a visit with a tick, a photo and a signature', async () => {
    const phone = startEntryPoint(platform);
    const { NewVisitPage } = require('../pages/NewVisitPage');
    const { SignaturePage } = require('../pages/SignaturePage');
    const { VisitPage } = require('../pages/VisitPage');
    const projectsPage = await phone.mountApp();
    const projectPage = await projectsPage.createProject({
      name: 'Pump Station 3',
    });
    const newVisitPage = await projectPage.openNewVisit(NewVisitPage);
    const visitPage = await newVisitPage.startVisit('Inspection', VisitPage);
    const [{ label }] = visitPage.listItems();

    await visitPage.toggleItem(label);
    await visitPage.takePhoto();
    const signaturePage = await visitPage.addAttendee(SignaturePage);
    await signaturePage.signAs('Noura Salem', VisitPage);

    const records = await readRecords(phone);
    const { lat, lng } = phone.device.locationSource.position;
    expect(records).toMatchObject({
      projects: [{ name: 'Pump Station 3' }],
      visits: [{ number: 1, visitTypeName: 'Inspection' }],
      attendances: [{ name: 'Noura Salem', lat, lng }],
    });
    expect(records.checklistItems.filter(item => item.done)).toMatchObject([
      { label },
    ]);
    expect(
      await readStoredImage(phone, records.photos[0].originalPath),
    ).toMatchObject({ format: 'jpeg' });
    expect(
      await readStoredImage(phone, records.attendances[0].signaturePath),
    ).toMatchObject({ format: 'png' });
  });

  test('schedules a periodic task that notifies about a stale project', async () => {
    const { modules, device } = await startWithStaleProject(platform);

    await new Promise(resolve => {
      modules.RNBackgroundFetch.finish = resolve;
      modules.RNBackgroundFetch.sendFetchEvent();
    });

    expect(device.notifier.shownNotifications).toMatchObject([
      { title: '1 project needs a visit' },
    ]);
  });

  test('builds a runtime that stores a visit and its camera photo', async () => {
    const phone = startEntryPoint(platform);
    const { createVisit } = require('../../src/usecases/visits/createVisit');
    const { takePhoto } = require('../../src/usecases/photos/addPhotos');
    const project = buildProject();
    const visitType = buildVisitType();
    await seedRecords(phone, { projects: [project], visitTypes: [visitType] });
    phone.device.photoPicker.outcome = await createJpeg({
      width: 400,
      height: 300,
      orientation: 6,
    });

    const visitId = await createVisit(phone.runtime, {
      projectId: project.id,
      visitTypeId: visitType.id,
      carriesOverIssues: false,
    });
    await takePhoto(phone.runtime, { visitId, checklistItemId: null });
    await phone.runtime.photoQueue.waitUntilIdle();

    const { photos } = await readRecords(phone);
    expect(photos).toMatchObject([{ visitId }]);
    expect(await readStoredImage(phone, photos[0].originalPath)).toMatchObject({
      width: 300,
      height: 400,
    });
  });
});

test("Android's headless task notifies about a stale project with no app mounted", async () => {
  const { modules, device } = await startWithStaleProject('android');

  await modules.RNBackgroundFetch.invokeHeadlessTask();

  expect(device.notifier.shownNotifications).toMatchObject([
    { title: '1 project needs a visit' },
  ]);
  expect(modules.RNBackgroundFetch.finishedTaskIds).toHaveLength(1);
});
