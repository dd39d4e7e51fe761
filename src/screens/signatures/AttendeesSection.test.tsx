import { screen } from '@testing-library/react-native';
import { createDevice, listMediaFiles } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildAttendance,
  buildProject,
  buildVisit,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';

const project = buildProject();
const visit = buildVisit(project);
const attendance = buildAttendance(visit, {
  signedAt: '2027-01-09T07:52:00.000Z',
  utcOffsetMinutes: 240,
  lat: 24.7136,
  lng: 46.6753,
  accuracyM: 6,
});

async function openVisit(attendances = [attendance]) {
  const device = createDevice();
  await seedRecords(device, {
    projects: [project],
    visits: [visit],
    attendances,
  });
  return launchAtRoute(device, 'VisitDetail', { visitId: visit.id });
}

async function askToDelete(page) {
  await page.press(/Omar Haddad/);
  await page.press('Delete signature');
  await page.findText('Delete this signature?');
}

test('a visit without attendees says how to add one', async () => {
  const page = await openVisit([]);

  expect(await page.findText(/No one has signed yet/)).toBeVisible();
});

test('a signature from a later day shows its date', async () => {
  const page = await openVisit([
    buildAttendance(visit, { signedAt: '2027-01-10T05:00:00.000Z' }),
  ]);

  expect(
    await page.findText('Jan 10, 2027, 8:00 AM · Location not available'),
  ).toBeVisible();
});

test('tapping an attendee shows the signature with its own offset and coordinates', async () => {
  const page = await openVisit();

  await page.press(/Omar Haddad/);

  expect(
    await screen.findByLabelText('Signature of Omar Haddad'),
  ).toBeVisible();
  expect(
    await page.findText('Sat, Jan 9, 2027, 11:52 AM · UTC+4'),
  ).toBeVisible();
  expect(await page.findText('24.713600, 46.675300 ±6 m')).toBeVisible();
});

test('a confirmed delete removes the attendee and the signature file', async () => {
  const page = await openVisit();
  await askToDelete(page);

  await page.press('Delete');

  await page.findText(/No one has signed yet/);
  expect(listMediaFiles(page.device)).toEqual([]);
});

test('a failed delete says why and keeps the signature', async () => {
  const page = await openVisit();
  await askToDelete(page);
  failStatements(page.device, /^DELETE FROM attendances/);

  await page.press('Delete');

  await page.findText(page.t('common.errors.unknown'));
  expect((await readRecords(page.device)).attendances).toEqual([attendance]);
  expect(listMediaFiles(page.device)).toHaveLength(1);
});
