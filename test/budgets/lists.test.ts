import { generateRecordSet } from '../../dev/data/generateRecordSet';
import { launchApp } from '../support/launchApp';
import { createGeneratedDevice, selectSubjects } from './generatedDevice';
import { countListRows, growVisit, listShownPhotos, loadPages } from './lists';
import { ROUTES } from './routes';
import { openRoute, waitUntilIdle } from './screenQueries';

const usualRecords = generateRecordSet('usual');
const records = growVisit(usualRecords, selectSubjects(usualRecords).visit, {
  itemCount: 15,
  photoCount: 300,
});

async function launchGeneratedApp() {
  const { device, ...subjects } = await createGeneratedDevice(records);
  await launchApp(device);
  await waitUntilIdle(device);
  return { device, subjects };
}

async function launchAtScreen(label) {
  const { device, subjects } = await launchGeneratedApp();
  const { name, getParams } = ROUTES.find(route => route.label === label);
  await openRoute(device, name, getParams(subjects));
  return device;
}

function expectUnmountedRows() {
  const { loadedCount, mountedCount } = countListRows();
  expect(mountedCount).toBeGreaterThan(0);
  expect(mountedCount).toBeLessThan(loadedCount);
}

test('the project list mounts only some of its rows', async () => {
  await launchGeneratedApp();

  expectUnmountedRows();
});

test.each(['Project Detail', 'Visit Detail', 'People', 'Link person'])(
  '%s mounts only some of its rows',
  async label => {
    const device = await launchAtScreen(label);

    await loadPages(device, 1);

    expectUnmountedRows();
  },
);

test.each(['Project Detail', 'Visit Detail'])(
  '%s decodes only thumbnails',
  async label => {
    const device = await launchAtScreen(label);

    const { thumbnailUris, storedUris } = listShownPhotos(device);

    expect(thumbnailUris).not.toEqual([]);
    expect(storedUris).toEqual([]);
  },
);
