import { buildAttendance, buildPhoto } from '../../../test/support/records';
import { buildItems, openVisit, visit } from '../../../test/support/visitScreen';
import * as addItemRow from '../../components/checklist/AddItemRow';
import * as checklistRow from '../../components/checklist/ChecklistRow';
import * as photoTile from '../../components/media/PhotoTile';
import * as sectionHeader from '../../components/ui/SectionHeader';
import * as stackHeader from '../../components/ui/StackHeader';
import * as textField from '../../components/ui/TextField';
import * as dateCard from '../../components/visit/VisitDateCard';
import * as notesCard from '../../components/visit/VisitNotesCard';

const VIEW_MODULES = {
  AddItemRow: addItemRow,
  ChecklistRow: checklistRow,
  PhotoTile: photoTile,
  SectionHeader: sectionHeader,
  StackHeader: stackHeader,
  TextField: textField,
  VisitDateCard: dateCard,
  VisitNotesCard: notesCard,
};

afterEach(() => jest.restoreAllMocks());

/** Opens a visit, and records the statements and the view renders that follow. */
async function openRecordedVisit() {
  const spies = Object.entries(VIEW_MODULES).map(
    ([name, viewModule]) => [name, jest.spyOn(viewModule, name)],
  );
  const { device, page } = await openVisit({
    checklistItems: buildItems(['Valves', 'Pumps', { label: 'Flanges', issueId: 'leak' }]),
    photos: [buildPhoto(visit)],
  });
  await page.findText(page.t('signatures.empty'));
  device.statements.length = 0;
  jest.clearAllMocks();

  const listRenders = () =>
    spies.flatMap(([name, spy]) =>
      spy.mock.calls.map(([{ label, title }]) => [name, label ?? title].join(' ').trim()),
    );
  const listVerbs = () => device.statements.map(({ sql }) => sql.split(' ')[0]);
  return { page, listRenders, listVerbs };
}

test('opening a visit runs at most 6 statements', async () => {
  const { device, page } = await openVisit({
    checklistItems: buildItems(Array.from({ length: 40 }, (_, index) => `Item ${index}`)),
    photos: Array.from({ length: 9 }, () => buildPhoto(visit)),
    attendances: [buildAttendance(visit)],
  });
  await page.findText('Omar Haddad');

  const firstIndex = device.statements.findIndex(
    ({ sql, parameters }) => sql.startsWith('SELECT') && parameters?.includes(visit.id),
  );
  expect(device.statements.slice(firstIndex).length).toBeLessThanOrEqual(6);
});

test('a tick renders only its row and the section header, once each', async () => {
  const { page, listRenders } = await openRecordedVisit();

  await page.toggleItem('Pumps');

  await page.waitForStatus('saved');
  expect(listRenders()).toEqual(['ChecklistRow Pumps', 'SectionHeader Checklist']);
});

test('a tick is one transaction, with no reload', async () => {
  const { page, listVerbs } = await openRecordedVisit();

  await page.toggleItem('Pumps');

  await page.waitForStatus('saved');
  expect(listVerbs()).toEqual(['BEGIN', 'UPDATE', 'UPDATE', 'COMMIT']);
});

test('typing notes renders only their field, once for each keystroke', async () => {
  const { page, listRenders } = await openRecordedVisit();

  await page.typeNotes('C');
  await page.typeNotes('Cr');

  await page.waitForStatus('saved');
  expect(listRenders()).toEqual(['VisitNotesCard', 'VisitNotesCard']);
});

test("typing an item's note renders only that row", async () => {
  const { page, listRenders } = await openRecordedVisit();

  await page.typeItemNote('Flanges', 'D');

  await page.waitForStatus('saved');
  expect(listRenders()).toEqual(['ChecklistRow Flanges', 'TextField Note: Flanges']);
});

test('typed notes are one transaction, with no reload', async () => {
  const { page, listVerbs } = await openRecordedVisit();

  await page.typeNotes('Crack');

  await page.waitForStatus('saved');
  expect(listVerbs()).toEqual(['BEGIN', 'UPDATE', 'UPDATE', 'COMMIT']);
});
