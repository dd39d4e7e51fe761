import { createDevice } from '../support/device';
import {
  buildLink,
  buildPerson,
  buildProject,
  buildVisitType,
  buildVisitTypeItems,
  seedRecords,
} from '../support/records';
import { MAX_TAP_COUNTS } from './limits';
import { countVisitTaps } from './taps';

test('each step of a visit takes its budgeted number of taps', async () => {
  const device = createDevice();
  const project = buildProject();
  const person = buildPerson();
  const visitType = buildVisitType();
  await seedRecords(device, {
    projects: [project],
    people: [person],
    projectPeople: [buildLink(project, person)],
    visitTypes: [visitType],
    visitTypeItems: buildVisitTypeItems(visitType, ['Valves']),
  });

  const tapCounts = await countVisitTaps({
    device,
    project,
    visitType,
    person,
  });

  expect(tapCounts).toEqual(MAX_TAP_COUNTS);
});
