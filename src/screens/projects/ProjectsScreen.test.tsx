import { screen, waitFor } from '@testing-library/react-native';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { createDevice } from '../../../test/support/device';
import { launchApp } from '../../../test/support/launchApp';
import {
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildProject,
  buildVisit,
  seedRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';

async function launchWith(records, device = createDevice()) {
  await seedRecords(device, records);
  return launchApp(device, ProjectsPage);
}

const expectNames = (page, expectedNames) =>
  waitFor(() => expect(page.listProjectNames()).toEqual(expectedNames));

test('a card shows the code, client, last visit and open issues', async () => {
  const project = buildProject({ code: 'PS-003' });
  const client = buildPerson({ company: 'Eastern Water Co.' });
  const visit = buildVisit(project);

  const page = await launchWith({
    projects: [project],
    people: [client],
    projectPeople: [buildLink(project, client)],
    visits: [visit],
    checklistItems: [buildChecklistItem(visit, { issueId: 'leak' })],
  });

  expect(await page.findText('PS-003 · Eastern Water Co.')).toBeVisible();
  expect(await page.findText('Visited yesterday')).toBeVisible();
  expect(await page.findText('1 open issue')).toBeVisible();
});

test('the last visit date is the date on site, wherever the phone is now', async () => {
  const project = buildProject();
  const visit = buildVisit(project, {
    startedAt: '2027-01-03T02:00:00.000Z',
    utcOffsetMinutes: -300,
  });

  const page = await launchWith({ projects: [project], visits: [visit] });

  expect(await page.findText('Visited Jan 2, 2027')).toBeVisible();
});

test('a project that was never visited says so', async () => {
  const page = await launchWith({ projects: [buildProject()] });

  expect(await page.findText('No visits yet')).toBeVisible();
});

test('projects are ordered by last visit, else by creation, newest first', async () => {
  const visited = buildProject({
    name: 'Visited',
    createdAt: '2026-01-01T00:00:00.000Z',
  });

  const page = await launchWith({
    projects: [
      buildProject({ name: 'Older', createdAt: '2027-01-01T00:00:00.000Z' }),
      visited,
      buildProject({ name: 'Newer', createdAt: '2027-01-08T00:00:00.000Z' }),
    ],
    visits: [buildVisit(visited, { startedAt: '2027-01-05T00:00:00.000Z' })],
  });

  await expectNames(page, ['Newer', 'Visited', 'Older']);
});

describe('status chips', () => {
  const projects = [
    buildProject({ name: 'School' }),
    buildProject({ name: 'Clinic' }),
    buildProject({ name: 'Cold Store', status: 'on_hold' }),
  ];

  test('count their projects', async () => {
    await launchWith({ projects });

    const labels = screen
      .getAllByRole('radio')
      .map(chip => chip.props.accessibilityLabel);
    expect(labels).toEqual(['All 3', 'Active 2', 'On-hold 1', 'Completed 0']);
  });

  test('filter the list', async () => {
    const page = await launchWith({ projects });

    await page.selectStatus('on_hold');

    await expectNames(page, ['Cold Store']);
  });

  test('explain a status that has no projects', async () => {
    const page = await launchWith({ projects });

    await page.selectStatus('completed');

    expect(await page.findText('No project has this status.')).toBeVisible();
  });
});

describe('search', () => {
  const projects = [
    buildProject({ name: 'Pump Station', code: 'PS-003' }),
    buildProject({ name: 'مَحَطَّة الإسكان' }),
    buildProject({ name: 'Slab 50% pour' }),
    buildProject({ name: 'Block_C' }),
  ];

  test.each([
    ['ignores letter case and outer spaces', ' pUMP ', 'Pump Station'],
    ['matches the code in any digit script', 'ps-٠٠٣', 'Pump Station'],
    [
      'ignores Arabic diacritics and spelling variants',
      'محطه الاسكان',
      'مَحَطَّة الإسكان',
    ],
    ['treats % as text', '%', 'Slab 50% pour'],
    ['treats _ as text', '_', 'Block_C'],
  ])('%s', async (_behaviour, searchText, expectedName) => {
    const page = await launchWith({ projects });

    await page.search(searchText);

    await expectNames(page, [expectedName]);
  });

  test('with no results offers to show all projects', async () => {
    const page = await launchWith({ projects });
    await page.search('bridge');
    await page.findText('No matching projects');

    await page.press('Show all projects');

    await waitFor(() => expect(page.listProjectNames()).toHaveLength(4));
  });
});

test('a new project is listed although a filter was selected before', async () => {
  const page = await launchWith({ projects: [buildProject()] });
  await page.selectStatus('completed');

  const detail = await page.createProject({ name: 'Clinic' });
  await detail.goBack(ProjectsPage);

  await expectNames(page, ['Clinic', 'Pump Station 3']);
});

test('reaching the end of the list loads the next 20 projects', async () => {
  const page = await launchWith({
    projects: Array.from({ length: 45 }, () => buildProject()),
  });
  await page.findCard('Pump Station 3');
  expect(page.countLoadedRows('project-list')).toBe(20);

  await page.scrollToEnd('project-list');

  await waitFor(() => expect(page.countLoadedRows('project-list')).toBe(40));
});

test('the list reads the settings, the counts and one page, once each', async () => {
  const device = createDevice();
  const page = await launchWith({ projects: [buildProject()] }, device);
  const detail = await page.openProject('Pump Station 3');
  const form = await detail.edit();
  await form.fillFields({ name: 'Renamed' });
  await form.save();
  await detail.findControl('Renamed', 'heading');
  device.statements.length = 0;

  await detail.goBack(ProjectsPage);
  await page.findCard('Renamed');

  expect(device.statements).toHaveLength(3);
});

test('a failed read shows its cause, and Retry loads the list', async () => {
  const device = createDevice();
  await seedRecords(device, { projects: [buildProject()] });
  const stopFailing = failStatements(device, /AS client_name/);
  const page = new ProjectsPage(device);
  await launchApp(device);
  await page.findText(/could not use the phone’s storage/);

  stopFailing();
  await page.press('Retry');

  await expectNames(page, ['Pump Station 3']);
});
