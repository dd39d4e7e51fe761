import { listMediaFiles } from '../../../test/support/device';
import { buildAttendance, readRecords } from '../../../test/support/records';
import { createDeviceWithVisit, visit } from '../../../test/support/visit';
import { VisitLimitError } from '../../domain/errors';
import { isEditedAfterSignature } from '../../domain/visitRules';
import { markVisitEdited } from '../../repositories/visits';
import { addSignature } from './addSignature';

function signVisit(device, waitForFix = async () => null) {
  return addSignature(device.runtime, {
    visitId: visit.id,
    attendee: { personId: null, name: 'Omar', role: null, company: null },
    strokes: [
      [
        { x: 10, y: 10 },
        { x: 90, y: 40 },
      ],
    ],
    waitForFix,
  });
}

test('signedAt is the time of the request, however long the fix takes', async () => {
  const device = await createDeviceWithVisit();
  const { clock } = device.services;
  const expectedSignedAt = clock.getNow().toISOString();

  await signVisit(device, async () => {
    clock.advanceMs(3_000);
    return null;
  });

  const [attendance] = (await readRecords(device)).attendances;
  expect(attendance.signedAt).toBe(expectedSignedAt);
});

test('a note typed just before signing is not a later edit', async () => {
  const device = await createDeviceWithVisit();
  const { clock } = device.services;
  const { autosave, database } = device.runtime;
  autosave.setDraft('notes', {
    text: 'Crack at grid B4',
    write() {
      clock.advanceMs(5);
      return markVisitEdited(database, visit.id, clock.getNow());
    },
  });

  await signVisit(device);
  await autosave.flushDrafts();

  const { visits, attendances } = await readRecords(device);
  expect(
    isEditedAfterSignature(visits[0].updatedAt, attendances[0].signedAt),
  ).toBe(false);
});

test('signing does not mark the visit edited', async () => {
  const device = await createDeviceWithVisit();

  await signVisit(device);

  expect((await readRecords(device)).visits[0].updatedAt).toBe(visit.updatedAt);
});

test('the 101st attendee is refused and leaves no file', async () => {
  const device = await createDeviceWithVisit({
    attendances: Array.from({ length: 100 }, () => buildAttendance(visit)),
  });

  await expect(signVisit(device)).rejects.toThrow(VisitLimitError);

  expect(listMediaFiles(device)).toHaveLength(100);
});
