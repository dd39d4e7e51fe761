import { exportArchive, importArchive } from '../../../test/support/backups';
import { createDevice, createDeviceWith } from '../../../test/support/device';
import {
  buildChecklistItem,
  buildPhoto,
  buildProject,
  buildVisit,
} from '../../../test/support/records';
import { recordServiceCalls } from '../../../test/support/serviceCalls';

async function createDeviceWithRows({ photoCount, visitCount = 1 }) {
  const project = buildProject();
  const visits = Array.from({ length: visitCount }, (_, index) =>
    buildVisit(project, { number: index + 1 }),
  );
  return createDeviceWith({
    projects: [project],
    visits,
    checklistItems: visits.flatMap(visit =>
      Array.from({ length: 15 }, () => buildChecklistItem(visit)),
    ),
    photos: Array.from({ length: photoCount }, () => buildPhoto(visits[0])),
  });
}

/** The asynchronous calls that `work` makes to the file store and the archiver, and its statement count. */
async function recordCalls(device, work) {
  const { fileStore, archiver } = device.services;
  const calls = recordServiceCalls([fileStore, archiver]);
  device.statements.length = 0;
  await work();
  return { calls, statementCount: device.statements.length };
}

async function countCalls(photoCount, work) {
  const device = await createDeviceWithRows({ photoCount });
  const archive = await exportArchive(device);
  const { calls, statementCount } = await recordCalls(device, () =>
    work(device, archive),
  );
  return { callCount: calls.length, statementCount };
}

test.each([
  ['export', exportArchive],
  ['import', importArchive],
])('%s makes the same calls for 40 photos as for 1', async (_name, work) => {
  expect(await countCalls(40, work)).toEqual(await countCalls(1, work));
});

test('no media file is read, written or moved by export', async () => {
  const device = await createDeviceWithRows({ photoCount: 2 });

  const { calls } = await recordCalls(device, () => exportArchive(device));

  expect(calls.filter(({ name }) => /read|write|move/i.test(name))).toEqual([
    { name: 'writeFile', path: expect.stringMatching(/data\.json$/) },
  ]);
});

test('import inserts at least 80 rows per statement', async () => {
  const visitCount = 400;
  const source = await createDeviceWithRows({ photoCount: 0, visitCount });
  const archive = await exportArchive(source);
  const device = createDevice();

  await importArchive(device, archive);

  const inserts = device.statements.filter(({ sql }) => /^INSERT/.test(sql));
  expect((visitCount * 16) / inserts.length).toBeGreaterThanOrEqual(80);
});
