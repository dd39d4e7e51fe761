import { screen } from '@testing-library/react-native';
import { generateRecordSet } from '../../dev/data/generateRecordSet';
import { invalidateRecords } from '../../src/context/recordQueries';
import { launchAtRoute } from '../support/launchApp';
import { createGeneratedDevice } from './generatedDevice';
import { loadPages } from './lists';
import {
  getQueryClient,
  recordStatements,
  waitUntilIdle,
} from './screenQueries';

/** Its first project has visits 1 to 50, which are three pages. */
const records = generateRecordSet('usual');

async function openTimeline(pageCount) {
  const { device, project } = await createGeneratedDevice(records);
  await launchAtRoute(device, 'ProjectDetail', { projectId: project.id });
  await waitUntilIdle(device);
  await loadPages(device, pageCount - 1);
  return device;
}

function reloadScreen(device) {
  return recordStatements(device, () => invalidateRecords(getQueryClient()));
}

function listVisitNumbers() {
  const { data } = screen.getByTestId('project-timeline').props;
  return data.map(visit => visit.number);
}

function countDownFrom(firstNumber, count) {
  return Array.from({ length: count }, (_number, index) => firstNumber - index);
}

test('reloading three pages runs as many statements as reloading one', async () => {
  const device = await openTimeline(1);
  const onePageStatements = await reloadScreen(device);
  await loadPages(device, 2);

  const statements = await reloadScreen(device);

  expect(statements).toHaveLength(onePageStatements.length);
});

test('a reload keeps the loaded pages, and shows a deletion', async () => {
  const device = await openTimeline(2);
  await device.runtime.database.execute('DELETE FROM visits WHERE number = 50');

  await reloadScreen(device);

  expect(listVisitNumbers()).toEqual(countDownFrom(49, 40));
});

test('the next page after a reload follows the last loaded row', async () => {
  const device = await openTimeline(2);
  await reloadScreen(device);

  await loadPages(device, 2);

  expect(listVisitNumbers()).toEqual(countDownFrom(50, 50));
});
