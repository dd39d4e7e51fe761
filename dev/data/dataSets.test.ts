import { listOpenIssues } from '../../src/repositories/issues';
import {
  readRecordSet,
  replaceRecordSet,
} from '../../src/repositories/recordSet';
import { createFakeClock } from '../../test/fakes/clock';
import { createDevice } from '../../test/support/device';
import { createDemoSet } from './createDemoSet';
import { createLongTextSet } from './createLongTextSet';
import { generateRecordSet } from './generateRecordSet';

async function storeRecords(records) {
  const { database } = createDevice().runtime;
  await database.runTransaction(transaction =>
    replaceRecordSet(transaction, records),
  );
  return database;
}

test.each([
  ['English demo', () => createDemoSet('en', createFakeClock()).records],
  ['Arabic demo', () => createDemoSet('ar', createFakeClock()).records],
  ['long text', () => createLongTextSet('ar', createFakeClock()).records],
  ['usual', () => generateRecordSet('usual')],
])(
  'the %s records satisfy the database and entity schemas',
  async (_name, createRecords) => {
    const records = createRecords();

    const database = await storeRecords(records);

    expect(await database.runTransaction(readRecordSet)).toEqual(records);
  },
);

describe('createDemoSet', () => {
  test('leaves one issue open at Pump Station 3, since visit 11', async () => {
    const database = await storeRecords(
      createDemoSet('en', createFakeClock()).records,
    );

    expect(await listOpenIssues(database, 'PS-003')).toMatchObject([
      { label: 'Flange joints free of leaks', firstVisitNumber: 11 },
    ]);
  });

  describe.each(['00:05', '09:45', '11:15', '23:55'])('at %s', time => {
    const clock = createFakeClock(`2027-01-10T${time}:00+03:00`);
    const { visits, attendances } = createDemoSet('en', clock).records;

    test('dates no signature in the future', () => {
      expect(
        attendances.filter(
          ({ signedAt }) => new Date(signedAt) > clock.getNow(),
        ),
      ).toEqual([]);
    });

    test('gives the start and signatures of the newest visit different times', () => {
      const { id, startedAt } = visits.find(
        visit => visit.id === 'PS-003-visit-12',
      );
      const signatureTimes = attendances
        .filter(({ visitId }) => visitId === id)
        .map(({ signedAt }) => signedAt);

      expect(new Set([startedAt, ...signatureTimes]).size).toBe(3);
    });
  });
});

describe('generateRecordSet', () => {
  test.each([
    ['usual', 1],
    ['large', 10],
  ])('gives the %s row counts', (size, scale) => {
    const records = generateRecordSet(size);

    expect(records.projects).toHaveLength(20 * scale);
    expect(records.people).toHaveLength(200 * scale);
    expect(records.visits).toHaveLength(200 * scale);
    expect(records.checklistItems).toHaveLength(3_000 * scale);
    expect(records.photos).toHaveLength(3_000 * scale);
    expect(records.attendances).toHaveLength(600 * scale);
    expect(records.projects[0].lastVisitNumber).toBe(50 * scale);
  });

  test('gives equal records for equal seeds', () => {
    expect(generateRecordSet('usual', { seed: 7 })).toEqual(
      generateRecordSet('usual', { seed: 7 }),
    );
  });

  test('gives each row its own media path', () => {
    const { photos, attendances } = generateRecordSet('usual');
    const paths = [
      ...photos.flatMap(photo => [photo.originalPath, photo.markedPath]),
      ...attendances.map(attendance => attendance.signaturePath),
    ].filter(Boolean);

    expect(new Set(paths).size).toBe(paths.length);
  });
});
