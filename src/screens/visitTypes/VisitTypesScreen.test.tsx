import { screen, waitFor } from '@testing-library/react-native';
import { VisitTypesPage } from '../../../test/pages/VisitTypesPage';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildProject,
  buildVisit,
  buildVisitType,
  buildVisitTypeItems,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';

const survey = buildVisitType({ name: 'Survey' });
const project = buildProject();
const unusedRecords = {
  visitTypes: [survey],
  visitTypeItems: buildVisitTypeItems(survey, ['Levels', 'Grid', 'Datum']),
};
const usedRecords = {
  ...unusedRecords,
  projects: [project],
  visits: [buildVisit(project, { visitTypeId: survey.id })],
};

async function openList(records = {}) {
  const device = createDevice();
  await seedRecords(device, records);
  return launchAtRoute(device, 'VisitTypes', undefined, VisitTypesPage);
}

async function openEditor(records = unusedRecords) {
  return (await openList(records)).openType('Survey');
}

async function readLabels({ device }) {
  const { visitTypeItems } = await readRecords(device);
  return visitTypeItems
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(item => item.label);
}

describe('templates', () => {
  test('the other two stay on offer after one is added', async () => {
    const list = await openList();
    await list.findText('No visit types yet');

    await list.addTemplate('Inspection');

    await waitFor(() => expect(screen.getAllByText('Add').length).toBe(2));
    expect(await readLabels(list)).toHaveLength(8);
  });

  test('a failed write is shown', async () => {
    const list = await openList();
    failStatements(list.device, /^INSERT/);

    await list.addTemplate('Inspection');

    expect(
      await list.findText(/could not use the phone’s storage/),
    ).toBeOnTheScreen();
  });
});

describe('removing a type', () => {
  test('an unused type is deleted with its items', async () => {
    const editor = await openEditor();

    const list = await editor.deleteType(VisitTypesPage);

    await list.findText('No visit types yet');
    expect(await readLabels(list)).toEqual([]);
  });

  test('a type in use offers no Delete', async () => {
    const editor = await openEditor(usedRecords);

    await editor.findText(/1 visit uses this type/);
    expect(editor.queryText('Delete visit type')).toBeNull();
  });

  test('an archived type moves to the Archived section', async () => {
    const editor = await openEditor(usedRecords);

    const list = await editor.archiveType(VisitTypesPage);

    expect(await list.findControl('Restore Survey')).toBeVisible();
  });

  test('Restore makes an archived type usable again', async () => {
    const list = await openList({
      visitTypes: [{ ...survey, archived: true }],
    });

    await list.restoreType('Survey');

    await waitFor(() =>
      expect(list.queryText('Archived')).not.toBeOnTheScreen(),
    );
    expect((await readRecords(list.device)).visitTypes).toEqual([survey]);
  });
});

describe('the editor', () => {
  test('stores a new order', async () => {
    const editor = await openEditor();

    await editor.moveItem('Datum', 'moveUp');
    await editor.save();

    expect(await readLabels(editor)).toEqual(['Levels', 'Datum', 'Grid']);
  });

  test('Undo puts a removed item back at its index', async () => {
    const editor = await openEditor();
    await editor.removeItem('Grid');
    await editor.waitForLabels(['Levels', 'Datum']);

    await editor.undoRemoval();

    expect(editor.listLabels()).toEqual(['Levels', 'Grid', 'Datum']);
  });

  test('Undo is withdrawn when the editor closes', async () => {
    const editor = await openEditor();
    await editor.removeItem('Grid');

    await editor.save();

    expect(editor.queryText('Undo')).toBeNull();
  });

  test('Save includes an item that was typed but not added', async () => {
    const editor = await openEditor();

    await editor.typeNewItem('  Bench   marks ');
    await editor.save();

    expect((await readLabels(editor)).at(-1)).toBe('Bench marks');
  });

  test.each([
    ['a blank name', editor => editor.fillName(' '), /Fill in this field/],
    ['a long name', editor => editor.fillName('x'.repeat(61)), /limit is 60/],
    [
      'a blank item',
      editor => editor.renameItem('Grid', ' '),
      /Correct the items/,
    ],
    [
      'a long new item',
      editor => editor.typeNewItem('x'.repeat(201)),
      /limit is 200/,
    ],
  ])(
    '%s shows an error and stores nothing',
    async (_name, edit, expectedError) => {
      const editor = await openEditor();

      await edit(editor);
      await editor.pressSave();

      expect(await editor.findText(expectedError)).toBeVisible();
      expect(await readRecords(editor.device)).toMatchObject(unusedRecords);
    },
  );

  test('a failed save keeps the stored type and the edits', async () => {
    const editor = await openEditor();
    await editor.addItem('Drainage');
    failStatements(editor.device, /^INSERT/);

    await editor.pressSave();

    await editor.findText(/could not use the phone’s storage/);
    expect(editor.listLabels()).toContain('Drainage');
    expect(await readLabels(editor)).toEqual(['Levels', 'Grid', 'Datum']);
  });

  test('Back asks before discarding a changed checklist', async () => {
    const editor = await openEditor();
    await editor.moveItem('Levels', 'moveDown');

    await editor.press('Back');

    expect(await editor.findText('Discard your changes?')).toBeVisible();
  });
});
