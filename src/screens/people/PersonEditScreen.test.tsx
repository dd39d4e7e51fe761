import { act, fireEvent } from '@testing-library/react-native';
import { PersonEditPage } from '../../../test/pages/PersonEditPage';
import { ProjectPeoplePage } from '../../../test/pages/ProjectPeoplePage';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildLink,
  buildPerson,
  buildProject,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';

const EMAIL_ERROR = /^Enter one email address/;
const STORAGE_ERROR = /could not use the phone’s storage/;
const noura = buildPerson({ phone: '050 123 4567' });

async function openForm(params, projectNames = []) {
  const device = createDevice();
  const projects = projectNames.map(name => buildProject({ name }));
  await seedRecords(device, {
    projects,
    people: [noura],
    projectPeople: projects.map(project => buildLink(project, noura)),
  });
  const form = await launchAtRoute(
    device,
    'PersonEdit',
    params,
    PersonEditPage,
  );
  return { device, form };
}

const openNoura = projectNames =>
  openForm({ personId: noura.id }, projectNames);
const readPeople = async device => (await readRecords(device)).people;

describe('saving', () => {
  test('stores a pasted phone and email in their clean form', async () => {
    const { device, form } = await openNoura();

    await form.fillFields({
      phone: 'tel:٠٠٩٦٦ ٥٠ ٧٦٥ ٤٣٢١',
      email: 'Noura <Noura@Example.com>',
    });
    await form.save();

    expect(await readPeople(device)).toEqual([
      { ...noura, phone: '+966 50 765 4321', email: 'noura@example.com' },
    ]);
  });

  test.each([
    [{ name: ' ' }, 'Fill in this field.'],
    [{ name: 'x'.repeat(101) }, /^Too long: 101 characters/],
    [{ phone: 'ask Omar' }, /^Enter one phone number/],
    [{ email: 'noura@' }, EMAIL_ERROR],
  ])('refuses %j beside its field', async (fields, expectedMessage) => {
    const { device, form } = await openNoura();

    await form.fillFields(fields);
    await form.pressSave();

    expect(await form.findText(expectedMessage)).toBeVisible();
    expect(await readPeople(device)).toEqual([noura]);
  });

  test('Arabic-Indic digits in the phone become ASCII as they are typed', async () => {
    const { form } = await openForm({});

    await form.fillFields({ phone: '٠٥٠ ١٢٣' });

    expect(await form.findPersonField('phone')).toHaveDisplayValue('050 123');
  });

  test('a half-typed email shows its error only once the field is left', async () => {
    const { form } = await openForm({});
    await form.fillFields({ email: 'noura@' });
    expect(form.queryText(EMAIL_ERROR)).toBeNull();

    const field = await form.findPersonField('email');
    await act(async () => fireEvent(field, 'blur'));

    expect(await form.findText(EMAIL_ERROR)).toBeVisible();
  });

  test('a failed save is shown and keeps the typed text', async () => {
    const { device, form } = await openForm({});
    failStatements(device, /INSERT INTO people/);

    await form.fillFields({ name: 'Huda Karim' });
    await form.pressSave();

    expect(await form.findText(STORAGE_ERROR)).toBeVisible();
    expect(await form.findPersonField('name')).toHaveDisplayValue('Huda Karim');
  });

  test('leaving an edited form asks first', async () => {
    const { form } = await openNoura();

    await form.fillFields({ company: 'Wadi Foods' });
    await form.press('Back');

    expect(await form.findText('Discard your changes?')).toBeVisible();
  });
});

describe('projects', () => {
  test('a listed project opens', async () => {
    const { form } = await openNoura(['Cold Store']);

    await form.press('Cold Store');

    expect(await form.findControl('Link person')).toBeVisible();
  });

  test('deleting a listed project returns to the form, with its edits', async () => {
    const { form } = await openNoura(['Cold Store']);
    await form.fillFields({ company: 'Wadi Foods' });
    await form.press('Cold Store');
    await form.press('Edit project');

    await form.press('Delete project');
    await form.press('Delete');

    await form.findText(/^Not linked to a project/);
    expect(await form.findPersonField('company')).toHaveDisplayValue(
      'Wadi Foods',
    );
  });

  test('a change made from a project is merged into the form under it', async () => {
    const { device, form } = await openNoura(['Cold Store']);
    await form.fillFields({ company: 'Wadi Foods' });
    await form.press('Cold Store');
    const project = await form.open(ProjectPeoplePage);
    await project.chooseAction(noura.name, 'people.form.editTitle');
    await form.fillFields({ phone: '055 765 4321' });
    await form.save();

    await project.goBack(PersonEditPage);
    await form.save();

    expect(await readPeople(device)).toMatchObject([
      { company: 'Wadi Foods', phone: '055 765 4321' },
    ]);
  });
});

describe('deleting', () => {
  test.each([
    ['AB', '“A” and “B”'],
    ['ABCDEFG', '“A”, “B”, “C”, “D” and 3 other projects'],
  ])('names the projects %s', async (projectNames, expectedList) => {
    const { form } = await openNoura([...projectNames]);

    await form.pressDelete();

    expect(
      await form.findText(new RegExp(`unlinked from ${expectedList}\\.`)),
    ).toBeVisible();
  });

  test('closes an edited form without asking about its changes', async () => {
    const { device, form } = await openNoura(['Cold Store']);
    await form.fillFields({ company: 'Wadi Foods' });

    await form.pressDelete();
    await form.confirmDelete();

    expect(await readPeople(device)).toEqual([]);
  });

  test('shows a failure in the confirmation', async () => {
    const { device, form } = await openNoura();
    failStatements(device, /DELETE FROM people/);

    await form.pressDelete();
    await form.press('Delete');

    expect(await form.findText(STORAGE_ERROR)).toBeVisible();
  });

  test('the form of a deleted person says so', async () => {
    const params = { personId: 'deleted-person' };

    const page = await launchAtRoute(createDevice(), 'PersonEdit', params);

    expect(await page.findText('This record was deleted')).toBeVisible();
  });
});
