import { createFakeClock } from '../../../test/fakes/clock';
import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildProject,
  buildVisit,
  buildVisitType,
  buildVisitTypeItems,
} from '../../../test/support/records';
import { VISIT_LIMITS } from '../../domain/limits';
import { parseBackupData } from './parseBackupData';

const EXPORTED_AT = '2027-01-10T06:40:00.000Z';

function buildData() {
  const project = buildProject();
  const visitType = buildVisitType();
  const person = buildPerson();
  const visits = [1, 2].map(number =>
    buildVisit(project, { number, visitTypeId: visitType.id }),
  );
  return {
    schemaVersion: 1,
    exportedAt: EXPORTED_AT,
    projects: [project],
    visitTypes: [visitType],
    visitTypeItems: buildVisitTypeItems(visitType, ['Guards fitted']),
    visits,
    checklistItems: visits.map(visit => buildChecklistItem(visit)),
    photos: visits.map(visit => buildPhoto(visit)),
    people: [person],
    projectPeople: [buildLink(project, person)],
    attendances: [buildAttendance(visits[0])],
    settings: [{ staleDays: 14, notificationsOn: true }],
  };
}

async function parseEdited(edit) {
  const data = buildData();
  edit(data);
  return (await parseBackupData(data, createFakeClock())).records;
}

const expectRefusal = edit =>
  expect(parseEdited(edit)).rejects.toMatchObject({ reason: 'invalidRecords' });

describe('absent fields', () => {
  test('an optional field becomes null', async () => {
    const { photos } = await parseEdited(data => delete data.photos[0].caption);

    expect(photos[0].caption).toBeNull();
  });

  test('visit numbers follow startedAt, whatever its offset', async () => {
    const { visits, projects } = await parseEdited(data => {
      data.visits.forEach(visit => delete visit.number);
      delete data.projects[0].lastVisitNumber;
      data.visits[0].startedAt = '2026-12-20T08:00:00Z';
      data.visits[1].startedAt = '2026-12-20T10:00:00+03:00';
    });

    expect(visits.map(visit => visit.number)).toEqual([2, 1]);
    expect(projects[0].lastVisitNumber).toBe(2);
  });

  test('a visit without a number follows the numbered ones', async () => {
    const { visits } = await parseEdited(data => delete data.visits[0].number);

    expect(visits.map(visit => visit.number)).toEqual([3, 2]);
  });

  test('offsets are the device’s', async () => {
    const { visits, attendances } = await parseEdited(data => {
      delete data.visits[0].utcOffsetMinutes;
      delete data.attendances[0].utcOffsetMinutes;
      data.visits[1].utcOffsetMinutes = 0;
    });

    expect(
      [...visits, ...attendances].map(row => row.utcOffsetMinutes),
    ).toEqual([180, 0, 180]);
  });

  test('lastBackupAt is the export time', async () => {
    const { settings } = await parseEdited(() => {});

    expect(settings.lastBackupAt).toBe(EXPORTED_AT);
  });
});

test('a datetime with an offset is stored in UTC', async () => {
  const { photos } = await parseEdited(data => {
    data.photos[0].takenAt = '2026-12-20T10:00:00+03:00';
  });

  expect(photos[0].takenAt).toBe('2026-12-20T07:00:00.000Z');
});

test('lastVisitAt is recomputed', async () => {
  const { projects, visits } = await parseEdited(data => {
    data.projects[0].lastVisitAt = 'yesterday';
  });

  expect(projects[0].lastVisitAt).toBe(visits[0].startedAt);
});

test('the number of a deleted last visit stays used', async () => {
  const { projects } = await parseEdited(data => {
    data.projects[0].lastVisitNumber = 7;
  });

  expect(projects[0].lastVisitNumber).toBe(7);
});

test('notifiedProjectIds is emptied', async () => {
  const { settings } = await parseEdited(data => {
    data.settings[0].notifiedProjectIds = [data.projects[0].id];
  });

  expect(settings.notifiedProjectIds).toEqual([]);
});

test('other tasks run while rows are validated', async () => {
  const data = buildData();
  data.people = [...Array.from({ length: 1_500 }, () => buildPerson()), null];
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);

  await expect(parseBackupData(data, createFakeClock())).rejects.toThrow(
    'people[1500]',
  );
  expect(otherTask).toHaveBeenCalled();
});

describe('the records are refused', () => {
  test.each([
    'projects',
    'visitTypes',
    'visitTypeItems',
    'visits',
    'checklistItems',
    'photos',
    'people',
    'projectPeople',
    'attendances',
    'settings',
  ])('when %s repeats a row', tableName =>
    expectRefusal(data => data[tableName].push(data[tableName][0])),
  );

  test.each([
    ['visitTypeItems', 'visitTypeId', 'unknown'],
    ['visits', 'projectId', 'unknown'],
    ['visits', 'visitTypeId', 'unknown'],
    ['checklistItems', 'visitId', 'unknown'],
    ['photos', 'visitId', 'unknown'],
    ['photos', 'checklistItemId', 'unknown'],
    ['projectPeople', 'projectId', 'unknown'],
    ['projectPeople', 'personId', 'unknown'],
    ['attendances', 'visitId', 'unknown'],
    ['attendances', 'personId', 'unknown'],
    ['visits', 'number', 2],
    ['projects', 'lat', 24.7],
    ['visits', 'lng', 46.6],
    ['attendances', 'lat', 24.7],
    ['projects', 'name', undefined],
    ['projects', 'status', 'paused'],
    ['projects', 'createdAt', '2026-02-30T07:00:00Z'],
    ['projects', 'createdAt', '2026-02-01T07:00:00'],
    ['photos', 'originalPath', 'photos/../../jawla.db'],
    ['settings', 'staleDays', 366],
  ])('when %s has the %s %p', (tableName, field, value) =>
    expectRefusal(data => (data[tableName][0][field] = value)),
  );

  test('when a table is absent', () =>
    expectRefusal(data => delete data.attendances));

  test('when a name is over its limit', () =>
    expectRefusal(data => (data.projects[0].name = 'a'.repeat(121))));

  test('when two paths differ only by case', () =>
    expectRefusal(({ photos }) => {
      photos[0].originalPath = 'photos/a.jpg';
      photos[1].markedPath = 'photos/A.jpg';
    }));

  test('when a photo documents an item of another visit', () =>
    expectRefusal(({ photos, checklistItems }) => {
      photos[0].checklistItemId = checklistItems[1].id;
    }));
});

describe.each([
  ['checklistItems', buildChecklistItem],
  ['photos', buildPhoto],
  ['attendances', buildAttendance],
])('the %s of one visit', (tableName, buildRow) => {
  const limit = VISIT_LIMITS[tableName];
  const fillVisit = length => data => {
    data[tableName] = Array.from({ length }, () => buildRow(data.visits[0]));
  };

  test('are accepted at the limit', async () => {
    const records = await parseEdited(fillVisit(limit));

    expect(records[tableName]).toHaveLength(limit);
  });

  test('are refused past the limit', () => expectRefusal(fillVisit(limit + 1)));
});
