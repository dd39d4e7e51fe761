import { createDeviceWith } from '../../test/support/device';
import {
  buildAttendance,
  buildLink,
  buildPerson,
  buildProject,
  buildVisit,
  readRecords,
} from '../../test/support/records';
import { countPeople, deletePerson, listPeople, updatePerson } from './people';
import { findProjectOverview } from './projectSummaries';
import { deleteLink, insertProjectPeople } from './projectPeople';

const FIRST_PAGE = { offset: 0, limit: 20 };
const project = buildProject();
const noura = buildPerson({
  company: 'Eastern Water Co.',
  phone: '+966 50 123 4567',
  email: 'n.salem@example.com',
});
const ahmad = buildPerson({
  name: 'أَحمد 765',
  kind: 'contractor',
  phone: '055-888-9900',
});

async function seedDevice(records = {}) {
  const device = await createDeviceWith({
    projects: [project],
    people: [ahmad, noura],
    ...records,
  });
  return { device, database: device.runtime.database };
}

function searchPeople(database, searchText, filter = 'all') {
  return listPeople(database, { filter, searchText }, FIRST_PAGE);
}

describe('search', () => {
  test.each([
    ['a name in another case', 'NOURA', [noura]],
    ['a name in another spelling', 'احمد', [ahmad]],
    ['digits in a name', '765', [ahmad]],
    ['a company', 'water co', [noura]],
    ['an email', 'salem@example', [noura]],
    ['a phone without spaces', '966501234567', [noura]],
    ['a phone with other spacing', '5012-345', [noura]],
    ['a phone in Arabic-Indic digits', '١٢٣٤٥', [noura]],
    ['the local form of an international phone', '050 123 4567', [noura]],
    ['the international form of a local phone', '00966558889900', [ahmad]],
    ['a spaced number that only a name holds', '7 65', []],
    ['wildcards, as literal text', '%_*', []],
  ])('matches %s', async (_variant, searchText, expectedPeople) => {
    const { database } = await seedDevice();

    expect(await searchPeople(database, searchText)).toEqual(expectedPeople);
  });

  test('follows an edited phone', async () => {
    const { database } = await seedDevice();

    await updatePerson(database, { ...noura, phone: '053 000 1111' });

    expect(await searchPeople(database, '0530001111')).toHaveLength(1);
    expect(await searchPeople(database, '0501234567')).toHaveLength(0);
  });
});

test('counts people under each filter', async () => {
  const { database } = await seedDevice();

  expect(await countPeople(database)).toEqual({
    all: 2,
    client: 1,
    contractor: 1,
    other: 0,
  });
});

test.each(['all', 'client'])(
  'the filter %s reads people in index order, without a sort',
  async filter => {
    const { device, database } = await seedDevice();
    await searchPeople(database, '050', filter);
    const { sql, parameters } = device.statements.at(-1);

    const plan = await database.execute(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );

    expect(plan).toMatchObject([
      { detail: expect.stringContaining('USING INDEX people_by_') },
    ]);
  },
);

test('deleting a person unlinks them and leaves their signature as typed', async () => {
  const visit = buildVisit(project);
  const attendance = buildAttendance(visit, {
    personId: noura.id,
    name: 'Eng. Noura',
    company: 'EWC',
  });
  const { device, database } = await seedDevice({
    visits: [visit],
    attendances: [attendance],
    projectPeople: [buildLink(project, noura), buildLink(project, ahmad)],
  });

  await deletePerson(database, noura.id);

  expect(await readRecords(device)).toMatchObject({
    people: [ahmad],
    projectPeople: [buildLink(project, ahmad)],
    attendances: [{ ...attendance, personId: null }],
  });
});

test('a person cannot be linked to one project twice', async () => {
  const link = buildLink(project, noura);
  const { database } = await seedDevice({ projectPeople: [link] });

  await expect(insertProjectPeople(database, [link])).rejects.toThrow(/UNIQUE/);
});

describe('the client of a project', () => {
  test.each([
    ['a new company', { company: 'Wadi Foods' }, 'Wadi Foods'],
    ['a removed company', { company: null }, 'Noura Salem'],
    ['a new kind', { kind: 'other' }, null],
  ])('follows %s', async (_change, changes, expectedName) => {
    const { database } = await seedDevice({
      projectPeople: [buildLink(project, ahmad), buildLink(project, noura)],
    });

    await updatePerson(database, { ...noura, ...changes });

    const overview = await findProjectOverview(database, project.id);
    expect(overview.clientName).toBe(expectedName);
  });

  test('is the next linked client once the first is unlinked', async () => {
    const sara = buildPerson({ name: 'Sara Odeh' });
    const { database } = await seedDevice({
      people: [noura, sara],
      projectPeople: [buildLink(project, noura), buildLink(project, sara)],
    });

    await deleteLink(database, project.id, noura.id);

    const overview = await findProjectOverview(database, project.id);
    expect(overview.clientName).toBe('Sara Odeh');
  });
});
