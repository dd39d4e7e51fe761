import { waitFor } from '@testing-library/react-native';
import { PeoplePage } from '../../../test/pages/PeoplePage';
import { PersonEditPage } from '../../../test/pages/PersonEditPage';
import { createDevice } from '../../../test/support/device';
import { launchApp } from '../../../test/support/launchApp';
import { buildPerson, seedRecords } from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';
import { PAGE_SIZE } from '../../domain/paging';

const noura = buildPerson({ phone: '+966 50 123 4567' });
const omar = buildPerson({ name: 'Omar Haddad', kind: 'contractor' });

function buildPeople(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPerson({ name: `Person ${1000 + index}` }),
  );
}

async function openPeople(people, device = createDevice()) {
  await seedRecords(device, { people });
  const app = await launchApp(device);
  return app.openTab('people', PeoplePage);
}

function expectNames(page, expectedNames) {
  return waitFor(() => expect(page.listNames()).toEqual(expectedNames));
}

test('an empty directory says so', async () => {
  const page = await openPeople([]);

  expect(await page.findText('No people yet')).toBeVisible();
});

test('an added person is listed and counted', async () => {
  const page = await openPeople([omar]);
  const form = await page.addPerson();

  await form.fillFields({ name: 'Huda Karim', kind: 'other' });
  await form.save(PeoplePage);

  await expectNames(page, ['Huda Karim', 'Omar Haddad']);
  expect(await page.findControl('Other 1', 'radio')).toBeVisible();
});

test('a kind chip lists only that kind', async () => {
  const page = await openPeople([noura, omar]);

  await page.selectFilter('contractor');

  await expectNames(page, ['Omar Haddad']);
});

test('a search narrows the list', async () => {
  const page = await openPeople([noura, omar]);

  await page.search('٠٥٠١٢٣');

  await expectNames(page, ['Noura Salem']);
});

test('a search with no results offers to add that name', async () => {
  const page = await openPeople([noura]);

  await page.search('Khalid');
  await page.press('Add as a new person');

  const form = await page.open(PersonEditPage);
  expect(await form.findPersonField('name')).toHaveDisplayValue('Khalid');
});

test('a kind with no results offers all people', async () => {
  const page = await openPeople([noura]);

  await page.selectFilter('other');
  await page.press('Show all people');

  await expectNames(page, ['Noura Salem']);
});

test('scrolling to the end loads the next page', async () => {
  const people = buildPeople(PAGE_SIZE + 5);
  const names = people.map(person => person.name);
  const page = await openPeople(people);
  await expectNames(page, names.slice(0, PAGE_SIZE));

  await page.scrollToEnd('person-list');

  await expectNames(page, names);
});

test('opening the tab with 2,000 people runs two statements', async () => {
  const device = createDevice();
  await seedRecords(device, { people: buildPeople(2000) });
  const app = await launchApp(device);
  await app.findText('No projects yet');
  device.statements.length = 0;

  const page = await app.openTab('people', PeoplePage);
  await page.findControl('All 2000', 'radio');

  expect(device.statements).toHaveLength(2);
});

test('Retry loads the list and its counts after a failed read', async () => {
  const device = createDevice();
  await seedRecords(device, { people: [noura] });
  const app = await launchApp(device);
  const stopFailing = failStatements(device, /FROM people/);
  const page = await app.openTab('people', PeoplePage);
  await page.findText('This could not be loaded');

  stopFailing();
  await page.press('Retry');

  await expectNames(page, ['Noura Salem']);
  expect(await page.findControl('All 1', 'radio')).toBeVisible();
});

test('a phone number in Arabic-Indic digits keeps its order in Arabic', async () => {
  const person = { ...noura, phone: '+٩٦٦ ٥٠ ١٢٣ ٤٥٦٧' };
  const page = await openPeople([person], createDevice({ languageTag: 'ar' }));

  const phoneText = await page.findText(noura.phone);

  expect(phoneText).toHaveTextContent(`\u2066${noura.phone}\u2069`);
});
