import { screen, waitFor } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import { ProjectDetailPage } from '../../../test/pages/ProjectDetailPage';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { createDevice } from '../../../test/support/device';
import { launchApp, launchAtRoute } from '../../../test/support/launchApp';
import {
  buildAttendance,
  buildChecklistItem,
  buildPhoto,
  buildProject,
  buildVisit,
  seedRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';

const project = buildProject({ lat: 24.7136, lng: 46.6753 });

async function openDetail(records = {}, device = createDevice()) {
  await seedRecords(device, { projects: [project], ...records });
  return launchAtRoute(
    device,
    'ProjectDetail',
    { projectId: project.id },
    ProjectDetailPage,
  );
}

const openDetailWith = fields =>
  openDetail({ projects: [{ ...project, ...fields }] });

const buildVisits = count =>
  Array.from({ length: count }, (_, index) =>
    buildVisit(project, { number: index + 1 }),
  );

afterEach(() => jest.restoreAllMocks());

test('a completed project shows its banner', async () => {
  const page = await openDetailWith({ status: 'completed' });

  expect(await page.findText(/You can still edit this project/)).toBeVisible();
});

test('a long description is shown whole after Show more', async () => {
  const page = await openDetailWith({ description: 'One\nTwo\nThree\nFour' });
  expect(page.queryText('Four')).toBeNull();

  await page.press('Show more');

  expect(await page.findText('Four')).toBeVisible();
});

test('the totals count visits and photos, and date the last visit', async () => {
  const visits = buildVisits(2);

  await openDetail({ visits, photos: [buildPhoto(visits[0])] });

  const [visitTotal, photoTotal, lastVisit] =
    screen.getAllByTestId('project-total');
  expect(visitTotal).toHaveTextContent('2Visits');
  expect(photoTotal).toHaveTextContent('1Photos');
  expect(lastVisit).toHaveTextContent('YesterdayLast visit');
});

test('the screen of a deleted project says that it is gone', async () => {
  const page = await launchAtRoute(createDevice(), 'ProjectDetail', {
    projectId: 'deleted',
  });

  expect(await page.findText('This record was deleted')).toBeVisible();
});

describe('Open in Maps', () => {
  test('opens a geo URL with ASCII digits on an Arabic Android phone', async () => {
    const page = await openDetail({}, createDevice({ languageTag: 'ar-SA' }));
    jest.replaceProperty(Platform, 'OS', 'android');

    await page.openInMaps();

    expect(page.device.services.urlOpener.openedUrls).toEqual([
      'geo:24.713600,46.675300?q=24.713600,46.675300',
    ]);
  });

  test('is disabled without coordinates', async () => {
    const page = await openDetailWith({ lat: null, lng: null });

    expect(await page.findMapsButton()).toBeDisabled();
  });

  test('is enabled at latitude and longitude 0', async () => {
    const page = await openDetailWith({ lat: 0, lng: 0 });

    expect(await page.findMapsButton()).toBeEnabled();
  });

  test('says when no app can open the point', async () => {
    const page = await openDetail();
    page.device.services.urlOpener.outcome = 'unavailable';

    await page.openInMaps();

    expect(await page.findText('No maps app available')).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  test('explains what to do while it is empty', async () => {
    const page = await openDetail();

    expect(await page.findText(/Tap New visit when you arrive/)).toBeVisible();
  });

  test('orders visits by date, newest first, whatever their numbers', async () => {
    const redatedVisit = buildVisit(project, {
      number: 3,
      startedAt: '2027-01-01T00:00:00.000Z',
    });
    const page = await openDetail({
      visits: [...buildVisits(2), redatedVisit],
    });

    const titles = (await page.listVisits()).map(name => name.split('.')[0]);

    expect(titles).toEqual(['Visit 2', 'Visit 1', 'Visit 3']);
  });

  test('summarizes a visit, with its time as recorded on site', async () => {
    const visit = buildVisit(project, {
      startedAt: '2027-01-03T02:00:00.000Z',
      utcOffsetMinutes: -300,
    });
    const page = await openDetail({
      visits: [visit],
      checklistItems: [
        buildChecklistItem(visit, { issueId: 'fixed', done: true }),
        buildChecklistItem(visit, { issueId: 'open' }),
        buildChecklistItem(visit),
      ],
      photos: [buildPhoto(visit), buildPhoto(visit)],
      attendances: [buildAttendance(visit)],
    });

    expect(await page.listVisits()).toEqual([
      'Visit 1. Inspection. Jan 2, 2027, 9:00 PM. 1 of 3 done. 2 photos. 1 signature. 1 fixed. 1 issue',
    ]);
  });

  test('shows the first 4 photos of a visit, marked where they are', async () => {
    const visit = buildVisit(project);
    const photos = ['a', 'b', 'c', 'd', 'e'].map(name =>
      buildPhoto(visit, {
        originalPath: `photos/${name}.jpg`,
        markedPath: name === 'b' ? 'photos/marked.jpg' : null,
      }),
    );

    await openDetail({ visits: [visit], photos });

    const listFileNames = () =>
      screen
        .UNSAFE_getAllByType(Image)
        .map(image => image.props.source.uri.split('/').at(-1));
    await waitFor(() =>
      expect(listFileNames()).toEqual([
        'a.jpg',
        'marked.jpg',
        'c.jpg',
        'd.jpg',
      ]),
    );
  });

  test('loads the next 20 visits at its end', async () => {
    const page = await openDetail({ visits: buildVisits(45) });
    await page.listVisits();
    expect(page.countLoadedRows('project-timeline')).toBe(20);

    await page.scrollToEnd('project-timeline');

    await waitFor(() =>
      expect(page.countLoadedRows('project-timeline')).toBe(40),
    );
  });

  test('offers Retry after a failed read, and then shows the visits', async () => {
    const device = createDevice();
    const stopFailing = failStatements(device, /AS attendee_count/);
    const page = await openDetail({ visits: buildVisits(1) }, device);
    await page.findText('This could not be loaded');

    stopFailing();
    await page.press('Retry');

    expect(await page.listVisits()).toHaveLength(1);
  });
});

test('a project with 500 visits opens in at most 6 statements', async () => {
  const device = createDevice();
  await seedRecords(device, { projects: [project], visits: buildVisits(500) });
  const projects = await launchApp(device, ProjectsPage);
  await projects.findCard(project.name);
  device.statements.length = 0;

  await (await projects.openProject(project.name)).listVisits();

  expect(device.statements.length).toBeLessThanOrEqual(6);
});
