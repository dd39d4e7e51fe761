import { ProjectEditPage } from '../../../test/pages/ProjectEditPage';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { createDevice } from '../../../test/support/device';
import { launchApp, launchAtRoute } from '../../../test/support/launchApp';
import {
  buildAttendance,
  buildPhoto,
  buildProject,
  buildVisit,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';
import { StorageFullError } from '../../domain/errors';

const project = buildProject();

function openNewForm() {
  return launchAtRoute(createDevice(), 'ProjectEdit', {}, ProjectEditPage);
}

async function openStoredForm(records = {}) {
  const device = createDevice();
  await seedRecords(device, { projects: [project], ...records });
  const projects = await launchApp(device, ProjectsPage);
  return (await projects.openProject(project.name)).edit();
}

test('Save stores every field, trimmed', async () => {
  const form = await openNewForm();
  await form.fillFields({
    name: '  North  Ring School ',
    code: 'NRS-21',
    description: 'Two floors.\nOne hall. ',
    status: 'on_hold',
    address: 'Al Olaya',
    lat: '-24.71360051',
    lng: '0',
  });

  await form.save();

  expect((await readRecords(form.device)).projects).toMatchObject([
    {
      name: 'North Ring School',
      code: 'NRS-21',
      description: 'Two floors.\nOne hall.',
      status: 'on_hold',
      addressText: 'Al Olaya',
      lat: -24.713601,
      lng: 0,
    },
  ]);
});

test('an edit keeps the creation time and the last visit', async () => {
  const visit = buildVisit(project);
  const form = await openStoredForm({ visits: [visit] });
  await form.fillFields({ name: 'Pump Station 4' });

  await form.save();

  expect((await readRecords(form.device)).projects).toMatchObject([
    {
      name: 'Pump Station 4',
      createdAt: project.createdAt,
      lastVisitAt: visit.startedAt,
      updatedAt: form.device.services.clock.getNow().toISOString(),
    },
  ]);
});

test('Save without a name asks for one', async () => {
  const form = await openNewForm();

  await form.pressSave();

  expect(await form.findText('Fill in this field.')).toBeVisible();
  expect(await form.findSaveButton()).toBeDisabled();
});

test('a name over the limit is kept whole, with the limit beside it', async () => {
  const form = await openNewForm();

  await form.fillFields({ name: 'x'.repeat(121) });

  expect(
    await form.findText('Too long: 121 characters. The limit is 120.'),
  ).toBeVisible();
  expect(await form.findFormField('name')).toHaveDisplayValue('x'.repeat(121));
});

test('a failed save shows its cause, and Save then works with the same text', async () => {
  const form = await openNewForm();
  await form.fillFields({ name: 'Clinic' });
  const stopFailing = failStatements(
    form.device,
    /^INSERT INTO projects/,
    new StorageFullError(),
  );
  await form.pressSave();
  await form.findText(/storage is full/);

  stopFailing();
  await form.save();

  expect((await readRecords(form.device)).projects).toMatchObject([
    { name: 'Clinic' },
  ]);
});

test('leaving an edited form asks first, and Keep editing keeps the text', async () => {
  const form = await openNewForm();
  await form.fillFields({ name: 'Clinic' });

  await form.press('Back');
  await form.press('Keep editing');

  expect(await form.findFormField('name')).toHaveDisplayValue('Clinic');
});

test('Discard leaves without saving', async () => {
  const form = await openNewForm();
  await form.fillFields({ name: 'Clinic' });

  await form.press('Back');
  await form.press('Discard');

  expect(await form.findText('No projects yet')).toBeVisible();
});

test('the delete confirmation counts the visits, photos and signatures', async () => {
  const visits = [1, 2].map(number => buildVisit(project, { number }));
  const form = await openStoredForm({
    visits,
    photos: [visits[0], ...visits].map(visit => buildPhoto(visit)),
    attendances: [buildAttendance(visits[1])],
  });

  await form.pressDelete();

  expect(
    await form.findText(/deletes 2 visits, 3 photos and 1 signature\./),
  ).toBeVisible();
});

test('deleting returns to the list, also from an edited form', async () => {
  const form = await openStoredForm();
  await form.fillFields({ code: 'PS-003' });

  const projects = await form.deleteProject();

  expect(await projects.findText('No projects yet')).toBeVisible();
});

test('a failed delete shows its cause and keeps the project', async () => {
  const form = await openStoredForm();
  failStatements(form.device, /^DELETE FROM projects/, new StorageFullError());

  await form.pressDelete();
  await form.press('Delete');

  expect(await form.findText(/storage is full/)).toBeVisible();
  expect((await readRecords(form.device)).projects).toHaveLength(1);
});

test('a reopened delete confirmation no longer shows the last failure', async () => {
  const form = await openStoredForm();
  failStatements(form.device, /^DELETE FROM projects/, new StorageFullError());
  await form.pressDelete();
  await form.press('Delete');
  await form.findText(/storage is full/);
  await form.press('Cancel');

  await form.pressDelete();

  expect(form.queryText(/storage is full/)).toBeNull();
});

test('the form of a deleted project says that it is gone', async () => {
  const page = await launchAtRoute(createDevice(), 'ProjectEdit', {
    projectId: 'deleted',
  });

  expect(await page.findText('This record was deleted')).toBeVisible();
});
