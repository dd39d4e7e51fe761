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

const ARABIC_TEXT = /[\u0621-\u064A]/;

describe.each(PLATFORMS)('index.js on %s', platform => {
  test("registers the app, which appears in the device's language", async () => {
    const phone = startEntryPoint(platform, { languageTag: 'ar-SA' });

    const { screen } = await phone.mountApp();

    expect(await screen.findAllByText(ARABIC_TEXT)).not.toEqual([]);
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
    expect(
      await readImageMetadata(
        await locateMediaFile(phone, photos[0].originalPath),
      ),
    ).toMatchObject({ width: 300, height: 400 });
  });
});
