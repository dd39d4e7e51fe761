import { SignaturePage } from '../pages/SignaturePage';
import { VisitPage } from '../pages/VisitPage';
import { createDevice } from '../support/device';
import { launchAtRoute } from '../support/launchApp';
import { buildProject, buildVisit, seedRecords } from '../support/records';

test('acceptance check 7: an attendee shows name, time and coordinates, or that the location is not available', async () => {
  const device = createDevice({ now: '2027-01-10T07:52:00.000Z' });
  const { clock, locationSource } = device.services;
  const project = buildProject();
  const visit = buildVisit(project, { startedAt: '2027-01-10T06:40:00.000Z' });
  await seedRecords(device, { projects: [project], visits: [visit] });
  const visitPage = await launchAtRoute(
    device,
    'VisitDetail',
    { visitId: visit.id },
    VisitPage,
  );

  const allowedPage = await visitPage.addAttendee(SignaturePage);
  await allowedPage.signAs('Noura Salem', VisitPage);

  expect(await visitPage.findText('Noura Salem')).toBeVisible();
  expect(
    await visitPage.findText('10:52 AM · 24.713552, 46.675296 ±8 m'),
  ).toBeVisible();

  clock.advanceMs(2 * 60_000);
  Object.assign(locationSource, {
    permission: 'denied',
    promptAnswer: 'denied',
  });
  const deniedPage = await visitPage.addAttendee(SignaturePage);
  await deniedPage.signAs('Omar Haddad', VisitPage);

  expect(await visitPage.findText('Omar Haddad')).toBeVisible();
  expect(
    await visitPage.findText('10:54 AM · Location not available'),
  ).toBeVisible();
});
