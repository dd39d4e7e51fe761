import { act, waitFor } from '@testing-library/react-native';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { createDevice } from '../../../test/support/device';
import { launchApp, navigateToRoute } from '../../../test/support/launchApp';
import { buildProject, seedRecords } from '../../../test/support/records';

const NOW = '2027-01-31T00:00:00.000Z';
const STALE_ROUTE = { screen: 'Projects', params: { filter: 'stale' } };

async function launchWithStaleProjects() {
  const device = createDevice({ now: NOW });
  await seedRecords(device, {
    projects: [
      buildProject({ name: 'Recent', createdAt: '2027-01-17T00:00:00.001Z' }),
      buildProject({
        name: 'At the limit',
        createdAt: '2027-01-17T00:00:00.000Z',
      }),
      buildProject({ name: 'Overdue', createdAt: '2027-01-01T00:00:00.000Z' }),
      buildProject({
        name: 'Paused',
        status: 'on_hold',
        createdAt: '2026-01-01T00:00:00.000Z',
      }),
    ],
  });
  return launchApp(device, ProjectsPage);
}

const expectStaleList = page =>
  waitFor(() =>
    expect(page.listProjectNames()).toEqual(['Overdue', 'At the limit']),
  );

afterEach(() => jest.useRealTimers());

test('only the cards of stale projects show a day count', async () => {
  const page = await launchWithStaleProjects();

  expect(await page.findCard('Overdue')).toHaveTextContent(/30 days/);
  expect(await page.findCard('At the limit')).toHaveTextContent(/14 days/);
  expect(await page.findCard('Recent')).not.toHaveTextContent(/days/);
  expect(await page.findCard('Paused')).not.toHaveTextContent(/days/);
});

test('the banner leads to the stale projects, longest unvisited first', async () => {
  const page = await launchWithStaleProjects();

  await page.pressStaleBanner(2);

  await expectStaleList(page);
});

test('removing the "Needs a visit" chip shows all projects again', async () => {
  const page = await launchWithStaleProjects();
  await page.pressStaleBanner(2);
  await expectStaleList(page);

  await page.removeStaleChip();

  await waitFor(() => expect(page.listProjectNames()).toHaveLength(4));
});

test('the route parameter selects the filter and clears the search', async () => {
  const page = await launchWithStaleProjects();
  await page.search('Recent');

  await navigateToRoute('Tabs', STALE_ROUTE);

  await expectStaleList(page);
});

test('the route parameter selects the filter each time it is sent', async () => {
  const page = await launchWithStaleProjects();
  await navigateToRoute('Tabs', { ...STALE_ROUTE });
  await page.removeStaleChip();
  await page.findCard('Paused');

  await navigateToRoute('Tabs', { ...STALE_ROUTE });

  await expectStaleList(page);
});

test('a project that becomes stale while the list is open joins the banner', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick'],
  });
  const page = await launchWithStaleProjects();
  await page.findStaleBanner(2);

  page.device.services.clock.advanceMs(60_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await page.findStaleBanner(3)).toBeVisible();
});
