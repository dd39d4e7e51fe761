import { createDeviceWith } from '../../../test/support/device';
import {
  buildProject,
  buildVisit,
  readRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';
import { createVisit } from './createVisit';
import { deleteVisit } from './deleteVisit';
import { changeVisitDate } from './editVisit';

const project = buildProject();
const firstVisit = buildVisit(project, {
  startedAt: '2027-01-03T06:00:00.000Z',
});
const lastVisit = buildVisit(project, {
  number: 2,
  startedAt: '2027-01-08T06:00:00.000Z',
});

function createDeviceWithVisits() {
  return createDeviceWith({
    projects: [project],
    visits: [firstVisit, lastVisit],
  });
}

const readLastVisitAt = async device =>
  (await readRecords(device)).projects[0].lastVisitAt;

test('moving the last visit before another makes that one the last', async () => {
  const device = await createDeviceWithVisits();

  await changeVisitDate(device.runtime, lastVisit.id, new Date('2027-01-01'));

  expect(await readLastVisitAt(device)).toBe(firstVisit.startedAt);
});

test('a date change is rolled back when lastVisitAt cannot be stored', async () => {
  const device = await createDeviceWithVisits();
  failStatements(device, /^UPDATE projects/);

  const change = changeVisitDate(
    device.runtime,
    lastVisit.id,
    new Date('2027-01-01'),
  );

  await expect(change).rejects.toThrow('disk I/O error');
  expect((await readRecords(device)).visits).toContainEqual(lastVisit);
});

test('a date in the future is rejected', async () => {
  const device = await createDeviceWithVisits();
  const futureDate = new Date(device.services.clock.getNow().getTime() + 1);

  await expect(
    changeVisitDate(device.runtime, lastVisit.id, futureDate),
  ).rejects.toThrow(RangeError);
});

test('deleting the last visit makes the one before it the last', async () => {
  const device = await createDeviceWithVisits();

  await deleteVisit(device.runtime, lastVisit.id);

  expect(await readLastVisitAt(device)).toBe(firstVisit.startedAt);
});

test('deleting every visit clears lastVisitAt', async () => {
  const device = await createDeviceWithVisits();

  await deleteVisit(device.runtime, lastVisit.id);
  await deleteVisit(device.runtime, firstVisit.id);

  expect(await readLastVisitAt(device)).toBeNull();
});

test("a deleted visit's number is not reused", async () => {
  const device = await createDeviceWithVisits();
  await deleteVisit(device.runtime, lastVisit.id);

  await createVisit(device.runtime, {
    projectId: project.id,
    visitTypeId: lastVisit.visitTypeId,
    carriesOverIssues: false,
  });

  const { visits } = await readRecords(device);
  expect(visits.map(visit => visit.number).sort()).toEqual([1, 3]);
});
