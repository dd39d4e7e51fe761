import fs from 'node:fs';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { VisitPage } from '../../../test/pages/VisitPage';
import { createDevice } from '../../../test/support/device';
import { createJpeg, readImageMetadata } from '../../../test/support/images';
import { launchAtRoute, relaunchApp } from '../../../test/support/launchApp';
import {
  buildPhoto,
  locateMediaFile,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { buildItems, project, visit } from '../../../test/support/visit';
import { openVisit } from '../../../test/support/visitScreen';
import { VISIT_LIMITS } from '../../domain/limits';

const buildPhotos = count =>
  Array.from({ length: count }, () => buildPhoto(visit));

describe('tiles', () => {
  test('a tile shows a thumbnail of the marked image', async () => {
    const photo = buildPhoto(visit, {
      width: 2048,
      height: 1536,
      markedPath: 'photos/marked.jpg',
    });
    const { page } = await openVisit({ photos: [photo] });

    const tile = await page.findPhoto(1, { isMarked: true });

    const { uri } = await waitFor(
      () => within(tile).UNSAFE_getByType(Image).props.source,
    );
    expect(uri).toMatch(/marked\.jpg$/);
    expect(await readImageMetadata(uri.replace('file://', ''))).toMatchObject({
      width: 480,
    });
  });

  test('a missing file shows a labelled placeholder', async () => {
    const device = createDevice();
    const photo = buildPhoto(visit);
    await seedRecords(device, {
      projects: [project],
      visits: [visit],
      photos: [photo],
    });
    fs.rmSync(await locateMediaFile(device, photo.originalPath));

    const page = await launchAtRoute(
      device,
      'VisitDetail',
      { visitId: visit.id },
      VisitPage,
    );

    expect(await page.findText('File missing')).toBeOnTheScreen();
  });

  test('the camera opens again while the previous photo is still saving', async () => {
    const { device, page } = await openVisit();
    device.services.photoPicker.outcome = await createJpeg();
    const releaseResizer = await device.runtime.resizeLock.acquire();

    await page.press('Camera');
    await page.waitForStatus('saving');
    await page.press('Camera');

    // Two tiles and the header.
    await waitFor(() => expect(screen.getAllByText('Saving')).toHaveLength(3));
    releaseResizer();
    await page.waitForStatus('saved');
  });
});

describe('photos that are not saved', () => {
  async function fillStorageAtThirdPhoto() {
    const { device, page } = await openVisit();
    device.services.fileStore.failNextWrite({
      pathPattern: /\/media\/.*\/photos\//,
      skipCount: 2,
    });
    await page.pickPhotos(Array(5).fill(await createJpeg()));
    return { device, page };
  }

  test('one message says that 3 of 5 were not saved because storage is full', async () => {
    const { page } = await fillStorageAtThirdPhoto();

    expect(await page.findText('3 photos were not saved')).toBeOnTheScreen();
    expect(
      page.queryText(page.t('common.errors.storageFull')),
    ).toBeOnTheScreen();
  });

  test("the message's Retry stores them all", async () => {
    const { device, page } = await fillStorageAtThirdPhoto();

    await page.press('Retry');

    await page.waitForStatus('saved');
    expect((await readRecords(device)).photos).toHaveLength(5);
  });

  test("a tile's Retry stores only that photo", async () => {
    const { page } = await fillStorageAtThirdPhoto();

    await page.press('Retry photo 3');

    await page.findPhoto(3);
    expect(page.queryText('2 photos were not saved')).toBeOnTheScreen();
  });

  test('Remove drops an unreadable photo after a confirmation', async () => {
    const { page } = await openVisit();
    await page.pickPhotos([Buffer.from('not an image')]);
    await page.findText(page.t('visits.photos.unreadable'));

    await page.press('Remove photo 1');
    await page.press('Remove');

    expect(
      await page.findText(page.t('visits.photos.empty')),
    ).toBeOnTheScreen();
  });

  test('a pick past the limit says how many were left out', async () => {
    const { page } = await openVisit({
      photos: buildPhotos(VISIT_LIMITS.photos - 1),
    });

    await page.pickPhotos(Array(3).fill(await createJpeg()));

    expect(
      await page.findText(/^2 photos were left out\. A visit holds up to 300/),
    ).toBeOnTheScreen();
  });
});

describe('a picker that does not open', () => {
  test.each(['Camera', 'Gallery'])(
    'denied access to the %s leads to the settings',
    async name => {
      const { device, page } = await openVisit();

      device.services.photoPicker.outcome = 'denied';

      await page.press(name);
      await page.press('Open settings');

      expect(device.services.urlOpener.settingsOpenCount).toBe(1);
    },
  );

  test('an unavailable camera is reported', async () => {
    const { device, page } = await openVisit();
    device.services.photoPicker.outcome = 'unavailable';

    await page.press('Camera');

    expect(
      await page.findText(page.t('visits.photos.camera.unavailable')),
    ).toBeOnTheScreen();
  });
});

describe('process death behind the camera', () => {
  const labels = ['Valves', 'Pumps', 'Cables'];

  async function recordVisitAndOpenCamera() {
    const { device, page } = await openVisit({
      checklistItems: buildItems(labels),
      photos: buildPhotos(4),
    });
    for (const label of labels) {
      await page.toggleItem(label);
    }
    await page.typeNotes('Level 2');
    const cameraOpened = new Promise(resolve => {
      device.services.photoPicker.takePhoto = () =>
        new Promise(() => resolve());
    });
    await page.press('Camera');
    await act(() => cameraOpened);
    return device;
  }

  test('the visit reopens with its ticks, notes and photos, and the captured one', async () => {
    const device = await recordVisitAndOpenCamera();
    device.services.photoPicker.leaveCapture(await createJpeg());

    const page = await relaunchApp(device, VisitPage);

    expect(await page.findPhoto(5)).toBeOnTheScreen();
    expect(page.listItems()).toEqual(
      labels.map(label => ({ label, done: true })),
    );
    expect(await page.findNotes()).toHaveDisplayValue('Level 2');
    await page.waitForStatus('saved');
  });

  test('the user is told to retake a photo that was lost', async () => {
    const device = await recordVisitAndOpenCamera();

    const page = await relaunchApp(device, VisitPage);

    expect(
      await page.findText(page.t('common.capture.lost')),
    ).toBeOnTheScreen();
  });
});
