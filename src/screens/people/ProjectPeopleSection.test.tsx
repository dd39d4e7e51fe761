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

const STORAGE_ERROR = /could not use the phone’s storage/;
const project = buildProject();
const noura = buildPerson({
  company: 'Eastern Water Co.',
  phone: '+966 50 123 4567',
  email: 'noura@example.com',
});
const omar = buildPerson({ name: 'Omar Haddad', kind: 'contractor' });

async function openProject(linkedPeople, otherPeople = []) {
  const device = createDevice();
  await seedRecords(device, {
    projects: [project],
    people: [...linkedPeople, ...otherPeople],
    projectPeople: linkedPeople.map(person =>
      buildLink(project, person, 'Engineer'),
    ),
  });
  device.statements.length = 0;
  const page = await launchAtRoute(
    device,
    'ProjectDetail',
    { projectId: project.id },
    ProjectPeoplePage,
  );
  return { device, page };
}

function buildCrew(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPerson({ name: `Crew ${index + 1}`, kind: 'other' }),
  );
}

describe('the section', () => {
  test('says when nobody is linked', async () => {
    const { page } = await openProject([]);

    expect(await page.findText('No people linked yet')).toBeVisible();
  });

  test('reads any number of people in one statement', async () => {
    const { device, page } = await openProject(buildCrew(40));

    await page.findText('Crew 1');

    const statements = device.statements.filter(({ sql }) =>
      /^SELECT (people\.\*|\* FROM people)/.test(sql),
    );
    expect(statements).toHaveLength(1);
  });

  test('shows people beyond the first five on request', async () => {
    const { page } = await openProject(buildCrew(7));

    await page.press('Show more (2)');

    expect(await page.findText('Crew 7')).toBeVisible();
  });
});

describe('a linked person', () => {
  test('is called from their row', async () => {
    const { device, page } = await openProject([noura]);

    await page.call(noura.name);

    expect(device.services.urlOpener.openedUrls).toEqual(['tel:+966501234567']);
  });

  test('is emailed from their sheet', async () => {
    const { device, page } = await openProject([noura]);

    await page.chooseAction(noura.name, 'people.contact.email.action');

    expect(device.services.urlOpener.openedUrls).toEqual([
      'mailto:noura@example.com',
    ]);
  });

  test('cannot be called without a phone app, and a message says so', async () => {
    const { device, page } = await openProject([noura]);
    device.services.urlOpener.outcome = 'unavailable';

    await page.call(noura.name);

    expect(await page.findText(/^No phone app available/)).toBeVisible();
  });

  test('cannot be called when their phone holds no number, and a message says so', async () => {
    const { page } = await openProject([{ ...noura, phone: 'Ask Omar' }]);

    await page.call(noura.name);

    expect(await page.findText(/^This is not a number/)).toBeVisible();
  });

  test('shows an edited role', async () => {
    const { page } = await openProject([noura]);

    await page.chooseAction(noura.name, 'people.role.edit');
    await page.fill('Role', 'Owner');
    await page.press('Save');

    expect(await page.findText('Owner · +966 50 123 4567')).toBeVisible();
  });

  test('stays in the directory when unlinked', async () => {
    const { device, page } = await openProject([noura]);

    await page.chooseAction(noura.name, 'people.unlink.action');
    await page.press('Unlink');

    await page.findText('No people linked yet');
    expect((await readRecords(device)).people).toEqual([noura]);
  });

  test('stays linked, with a message, when unlinking fails', async () => {
    const { device, page } = await openProject([noura]);
    failStatements(device, /DELETE FROM project_people/);

    await page.chooseAction(noura.name, 'people.unlink.action');
    await page.press('Unlink');

    expect(await page.findText(STORAGE_ERROR)).toBeVisible();
  });
});

describe('Link person', () => {
  test('links a person with a role', async () => {
    const { page } = await openProject([], [noura]);
    const picker = await page.openLinkPerson();

    await picker.linkPerson(noura.name, 'Client engineer');

    expect(await page.findText(/^Client engineer · /)).toBeVisible();
  });

  test('does not offer a person who is already linked', async () => {
    const { page } = await openProject([noura], [omar]);

    const picker = await page.openLinkPerson();

    expect(await picker.findPerson(noura.name)).toBeDisabled();
    expect(await picker.findPerson(omar.name)).toBeEnabled();
  });

  test('keeps the typed role when linking fails', async () => {
    const { device, page } = await openProject([], [omar]);
    const picker = await page.openLinkPerson();
    failStatements(device, /INSERT INTO project_people/);

    await picker.submitLink(omar.name, 'Foreman');

    expect(await picker.findText(STORAGE_ERROR)).toBeVisible();
    expect(await picker.findField('Role')).toHaveDisplayValue('Foreman');
  });

  test('Add new links a person named after the search, and returns to the project', async () => {
    const { page } = await openProject([]);
    const picker = await page.openLinkPerson();
    await picker.search('Khalid Nasser');
    const form = await picker.addNew();

    await form.fillFields({ kind: 'other', role: 'Surveyor' });
    await form.save(ProjectPeoplePage);

    expect(await page.findControl('Khalid Nasser')).toHaveTextContent(
      /Surveyor/,
    );
  });

  test('Add new saves no person when their link fails', async () => {
    const { device, page } = await openProject([]);
    const form = await (await page.openLinkPerson()).addNew();
    failStatements(device, /INSERT INTO project_people/);

    await form.fillFields({ name: 'Khalid Nasser' });
    await form.pressSave();

    await form.findText(STORAGE_ERROR);
    expect((await readRecords(device)).people).toEqual([]);
  });
});

test('the project card shows the edited company of its client', async () => {
  const { page } = await openProject([noura]);
  await page.chooseAction(noura.name, 'people.form.editTitle');
  await page.fill('Company', 'Wadi Foods');
  await page.press('Save');
  await page.waitUntilShown();

  await page.press('Back');

  expect(await page.findControl(/Wadi Foods/)).toHaveTextContent(
    /Pump Station 3/,
  );
});
