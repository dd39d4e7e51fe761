import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ChecklistEditPage } from '../../../test/pages/ChecklistEditPage';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildChecklistItem,
  buildPhoto,
  buildProject,
  buildVisit,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import {
  failStatements,
  holdFailingStatements,
} from '../../../test/support/statements';

const project = buildProject();
const earlierVisit = buildVisit(project);
const visit = buildVisit(project, { number: 2 });
const [levels, grid, datum] = ['Levels', 'Grid', 'Datum'].map(
  (label, sortOrder) => buildChecklistItem(visit, { label, sortOrder }),
);
const TICK = { done: true, doneAt: '2027-01-09T07:00:00.000Z' };

async function openEditor(records = {}) {
  const device = createDevice();
  await seedRecords(device, {
    projects: [project],
    visits: [earlierVisit, visit],
    checklistItems: [levels, grid, datum],
    ...records,
  });
  return launchAtRoute(
    device,
    'ChecklistEdit',
    { visitId: visit.id },
    ChecklistEditPage,
  );
}

async function readItems({ device }) {
  const { checklistItems } = await readRecords(device);
  return checklistItems.sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
}

async function readLabels(editor) {
  return (await readItems(editor)).map(item => item.label);
}

test('stores an added item at the end', async () => {
  const editor = await openEditor();

  await editor.addItem('Drainage');

  await editor.waitForLabels(['Levels', 'Grid', 'Datum', 'Drainage']);
  expect(await readLabels(editor)).toEqual(editor.listLabels());
});

test('Done stores an item that was typed but not added', async () => {
  const editor = await openEditor();

  await editor.typeNewItem('Drainage');
  await editor.finish();

  expect(await readLabels(editor)).toContain('Drainage');
});

test('a failed add keeps the typed text', async () => {
  const editor = await openEditor();
  failStatements(editor.device, /^INSERT/);

  await editor.addItem('Drainage');

  await editor.findText(/could not use the phone’s storage/);
  expect(await editor.findNewItemField()).toHaveDisplayValue('Drainage');
});

test('a failed add keeps the text that was typed during its write', async () => {
  const editor = await openEditor();
  const failWrite = holdFailingStatements(editor.device, /^INSERT/);
  await editor.addItem('Drainage');
  await editor.typeNewItem('Kerbs');

  failWrite();

  await editor.findText(/could not use the phone’s storage/);
  expect(await editor.findNewItemField()).toHaveDisplayValue('Drainage Kerbs');
});

test('an add that fails after Done is reported on the next screen', async () => {
  const editor = await openEditor();
  const failWrite = holdFailingStatements(editor.device, /^INSERT/);
  await editor.addItem('Drainage');
  await editor.press('Done');

  failWrite();

  expect(
    await editor.findText(/Your change to “Drainage” was not saved/),
  ).toBeOnTheScreen();
});

test('stores a rename that is followed at once by leaving', async () => {
  const editor = await openEditor();

  await editor.renameItem('Grid', 'Grid lines');
  await editor.finish();

  await waitFor(async () =>
    expect(await readLabels(editor)).toContain('Grid lines'),
  );
});

test('erasing a label letter by letter shows an error and keeps the whole label', async () => {
  const editor = await openEditor();

  await editor.renameItem('Grid', 'G');
  await editor.typeLabel('');
  await editor.findText('Fill in this field.');
  await editor.finish();
  await editor.device.runtime.autosave.flushDrafts();

  expect(await readLabels(editor)).toContain('Grid');
});

test('an over-long label shows an error and keeps the stored one', async () => {
  const editor = await openEditor();

  await editor.renameItem('Grid', 'x'.repeat(201));
  await editor.findText(/limit is 200/);
  await editor.finish();
  await editor.device.runtime.autosave.flushDrafts();

  expect(await readLabels(editor)).toContain('Grid');
});

test('a screen reader move is stored', async () => {
  const editor = await openEditor();

  await editor.moveItem('Levels', 'moveDown');

  await waitFor(async () =>
    expect(await readLabels(editor)).toEqual(['Grid', 'Levels', 'Datum']),
  );
});

test('a screen reader move is announced', async () => {
  const editor = await openEditor();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await editor.moveItem('Levels', 'moveDown');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Moved to position 2 of 3',
  );
});

test('the first item cannot move up', async () => {
  const editor = await openEditor();

  const handle = await editor.findHandle('Levels');

  expect(handle.props.accessibilityActions).toMatchObject([
    { name: 'moveDown' },
  ]);
});

test('a failed move is shown and puts the row back', async () => {
  const editor = await openEditor();
  failStatements(editor.device, /^UPDATE checklist_items/);

  await editor.moveItem('Levels', 'moveDown');

  await editor.findText(/not saved.*could not use the phone’s storage/);
  await editor.waitForLabels(['Levels', 'Grid', 'Datum']);
});

test('Undo restores a removed item with its tick, time and position', async () => {
  const checklistItems = [levels, { ...grid, ...TICK }, datum];
  const editor = await openEditor({ checklistItems });
  await editor.removeItem('Grid');
  await editor.waitForLabels(['Levels', 'Datum']);

  await editor.undoRemoval();

  await editor.waitForLabels(['Levels', 'Grid', 'Datum']);
  expect(await readItems(editor)).toEqual(checklistItems);
});

test.each([
  ['its only issue item', [{ ...grid, issueId: 'issue' }], /will disappear/],
  [
    'the item that fixed an issue',
    [
      buildChecklistItem(earlierVisit, { issueId: 'issue' }),
      { ...grid, ...TICK, issueId: 'issue' },
    ],
    /will be open again/,
  ],
  [
    'a carried issue',
    [
      buildChecklistItem(earlierVisit, { issueId: 'issue' }),
      { ...grid, issueId: 'issue' },
    ],
    /stays in the other visits/,
  ],
  [
    'an item with a note',
    [{ ...grid, note: '5 mm out' }],
    /note will be deleted/,
  ],
])(
  'removing %s first says what happens',
  async (_name, checklistItems, expectedMessage) => {
    const editor = await openEditor({ checklistItems });

    await editor.removeItem('Grid');

    expect(await editor.findText(expectedMessage)).toBeVisible();
    expect(await readLabels(editor)).toContain('Grid');
  },
);

test('the photos of a removed item stay in the visit', async () => {
  const photo = buildPhoto(visit, { checklistItemId: grid.id });
  const editor = await openEditor({ photos: [photo] });

  await editor.removeItem('Grid');
  await editor.confirmRemoval();

  await editor.waitForLabels(['Levels', 'Datum']);
  expect((await readRecords(editor.device)).photos).toEqual([
    { ...photo, checklistItemId: null },
  ]);
});
