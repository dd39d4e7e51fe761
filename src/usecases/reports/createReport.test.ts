import fs from 'node:fs';
import { createJpeg } from '../../../test/support/images';
import { buildPhoto, buildVisit } from '../../../test/support/records';
import {
  buildMany,
  printReport,
  seedVisit,
} from '../../../test/support/reports';
import { RecordNotFoundError, StorageFullError } from '../../domain/errors';
import {
  PdfConversionError,
  ReportCancelledError,
  UnsavedPhotosError,
  UnsavedTextError,
} from '../../domain/reportErrors';
import { cleanUpAtLaunch } from '../launch/cleanUpAtLaunch';
import { pickPhotos } from '../photos/addPhotos';
import { createReport } from './createReport';

const buildThreePhotos = visit => ({
  photos: buildMany(3, () => buildPhoto(visit)),
});

function listCachedFiles({ services: { fileStore } }) {
  return fs
    .readdirSync(fileStore.cacheDirectory, {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

function queuePhoto(device, visit, image) {
  device.services.photoPicker.outcome = [image];
  return pickPhotos(device.runtime, {
    visitId: visit.id,
    checklistItemId: null,
  });
}

test.each([
  [false, true],
  [true, false],
])(
  'when appliesPageMargin is %s, declaring a page margin is %s',
  async (appliesPageMargin, isDeclared) => {
    const { device, subject } = await seedVisit();
    device.services.pdfRenderer.appliesPageMargin = appliesPageMargin;

    const { html } = await printReport(device, subject);

    expect(html.includes('@page')).toBe(isDeclared);
  },
);

describe('temporary files', () => {
  test('only the PDF remains after a report', async () => {
    const { device, subject } = await seedVisit({
      buildTables: buildThreePhotos,
    });

    await createReport(device.runtime, subject);

    expect(listCachedFiles(device)).toEqual([
      'Pump Station 3 - Visit 1 - 2027-01-09.pdf',
    ]);
  });

  test('the next launch removes the PDF', async () => {
    const { device, subject } = await seedVisit();
    await createReport(device.runtime, subject);

    await device.relaunch();
    await cleanUpAtLaunch(device.runtime);

    expect(listCachedFiles(device)).toEqual([]);
  });
});

describe('pending work', () => {
  test('a photo that is still being saved is included', async () => {
    const { device, visit, subject } = await seedVisit();
    await queuePhoto(device, visit, await createJpeg());

    expect((await printReport(device, subject)).images).toHaveLength(1);
  });

  test('a photo whose save failed is saved again and included', async () => {
    const { device, visit, subject } = await seedVisit();
    device.services.fileStore.failNextWrite();
    await queuePhoto(device, visit, await createJpeg());
    await device.runtime.photoQueue.waitUntilIdle();

    expect((await printReport(device, subject)).images).toHaveLength(1);
  });

  test.each(['visitId', 'projectId'])(
    'a photo that cannot be saved stops the report for its %s',
    async idName => {
      const { device, visit, project } = await seedVisit();
      await queuePhoto(device, visit, Buffer.from('not an image'));
      const ids = { visitId: visit.id, projectId: project.id };

      await expect(
        createReport(device.runtime, { [idName]: ids[idName] }),
      ).rejects.toThrow(UnsavedPhotosError);
    },
  );

  test('a failed photo of another visit does not stop the report', async () => {
    const { device, visits, subject } = await seedVisit({
      buildTables: (visit, project) => ({
        visits: [visit, buildVisit(project, { number: 2 })],
      }),
    });
    await queuePhoto(device, visits[1], Buffer.from('not an image'));

    await expect(createReport(device.runtime, subject)).resolves.toMatch(
      /\.pdf$/,
    );
  });

  test('text that cannot be saved stops the report', async () => {
    const { device, subject } = await seedVisit();
    device.runtime.autosave.setDraft('notes', {
      text: 'Crack at grid B4',
      write: () => Promise.reject(new StorageFullError()),
    });

    await expect(createReport(device.runtime, subject)).rejects.toThrow(
      UnsavedTextError,
    );
  });
});

test('a cancelled report stops before the next photo', async () => {
  const { device, subject } = await seedVisit({
    buildTables: buildThreePhotos,
  });
  const controller = new AbortController();

  const report = createReport(device.runtime, subject, {
    signal: controller.signal,
    onProgress: ({ step }) => step === 'images' && controller.abort(),
  });

  await expect(report).rejects.toThrow(ReportCancelledError);
  expect(device.services.imageResizer.calls).toHaveLength(1);
});

test('a second report starts only when the first has been converted', async () => {
  const { device, subject } = await seedVisit();
  const steps = [];
  const job = { onProgress: ({ step }) => steps.push(step) };

  await Promise.all([
    createReport(device.runtime, subject, job).then(() => steps.push('done')),
    createReport(device.runtime, subject, job),
  ]);

  expect(steps.indexOf('done')).toBeLessThan(steps.lastIndexOf('converting'));
});

test.each(['empty', 'missing'])(
  'a converted file that is %s is an error',
  async outcome => {
    const { device, subject } = await seedVisit();
    device.services.pdfRenderer.outcome = outcome;

    await expect(createReport(device.runtime, subject)).rejects.toThrow(
      PdfConversionError,
    );
    expect(listCachedFiles(device)).toEqual([]);
  },
);

test('a deleted visit has no report', async () => {
  const { device } = await seedVisit();

  await expect(
    createReport(device.runtime, { visitId: 'deleted' }),
  ).rejects.toThrow(RecordNotFoundError);
});
