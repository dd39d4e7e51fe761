import { act, screen, waitFor } from '@testing-library/react-native';
import { Page } from '../../../test/pages/Page';
import {
  buildChecklistItem,
  buildVisit,
  readRecords,
} from '../../../test/support/records';
import {
  failStatements,
  holdFailingStatements,
  holdStatements,
} from '../../../test/support/statements';
import { buildItems, project, visit } from '../../../test/support/visit';
import { openVisit } from '../../../test/support/visitScreen';
import { VISIT_LIMITS } from '../../domain/limits';

const ITEM_UPDATE = /UPDATE checklist_items/;

const openChecklist = (...items) =>
  openVisit({ checklistItems: buildItems(items) });
const readItems = async device => (await readRecords(device)).checklistItems;

describe('ticking', () => {
  test('a tick shows before its write returns', async () => {
    const { device, page } = await openChecklist('Valves', 'Pumps');
    const release = holdStatements(device, ITEM_UPDATE);

    await page.toggleItem('Pumps');

    expect(screen.getByRole('checkbox', { name: 'Pumps' })).toBeChecked();
    expect(page.queryText('1 of 2 done')).toBeOnTheScreen();
    expect(page.getSaveStatus()).toBe('Saving');
    release();
    await page.waitForStatus('saved');
  });

  test('a tick is stored with its time', async () => {
    const { device, page } = await openChecklist('Valves');

    await page.toggleItem('Valves');

    await page.waitForStatus('saved');
    expect(await readItems(device)).toMatchObject([
      { done: true, doneAt: device.services.clock.getNow().toISOString() },
    ]);
  });

  test('the last of several rapid ticks is stored', async () => {
    const { device, page } = await openChecklist({
      label: 'Valves',
      done: true,
    });
    const release = holdStatements(device, ITEM_UPDATE);

    await page.toggleItem('Valves');
    await page.toggleItem('Valves');
    await page.toggleItem('Valves');
    release();

    await page.waitForStatus('saved');
    expect(page.listItems()).toEqual([{ label: 'Valves', done: false }]);
    expect(await readItems(device)).toMatchObject([
      { done: false, doneAt: null },
    ]);
  });

  test('a reload that read the item before its tick does not undo the tick', async () => {
    const { device, page } = await openChecklist('Valves');
    const release = holdStatements(device, /SELECT \* FROM photos/);
    await page.submitNewItem('Pumps');

    await page.toggleItem('Valves');
    release();

    await page.findControl('Pumps', 'checkbox');
    await page.waitForStatus('saved');
    expect(screen.getByRole('checkbox', { name: 'Valves' })).toBeChecked();
  });

  test('a failed tick is reverted and reported', async () => {
    const { device, page } = await openChecklist('Valves');
    failStatements(device, ITEM_UPDATE);

    await page.toggleItem('Valves');

    await page.findText('Your last change was not saved');
    expect(page.getSaveStatus()).toBe('Not saved');
    expect(page.listItems()).toEqual([{ label: 'Valves', done: false }]);
  });

  test('Retry stores a failed tick', async () => {
    const { device, page } = await openChecklist('Valves');
    const stopFailing = failStatements(device, ITEM_UPDATE);
    await page.toggleItem('Valves');
    await page.waitForStatus('failed');

    stopFailing();
    await page.press('Retry');

    await page.waitForStatus('saved');
    expect(await readItems(device)).toMatchObject([{ done: true }]);
  });

  test('a tick that fails after Back is reported on the next screen', async () => {
    const { device, page } = await openChecklist('Valves');
    const failWrite = holdFailingStatements(device, ITEM_UPDATE);
    await page.toggleItem('Valves');

    await page.goBack(Page);
    await act(async () => failWrite());

    expect(
      await page.findText(/Your change to “Valves” was not saved/),
    ).toBeOnTheScreen();
  });
});

describe('adding items', () => {
  test('items are appended in order', async () => {
    const { page } = await openChecklist('Valves');

    await page.addItem('Pumps');
    await page.addItem('Cables');

    expect(page.listItems().map(item => item.label)).toEqual([
      'Valves',
      'Pumps',
      'Cables',
    ]);
  });

  test('the field stays open and empty for the next item', async () => {
    const { page } = await openChecklist();

    await page.addItem('Pumps');

    expect(await page.findField('New item')).toHaveDisplayValue('');
  });

  test('an over-limit label gets an error and stays in the field', async () => {
    const { page } = await openChecklist();
    const label = 'x'.repeat(201);

    await page.submitNewItem(label);

    await page.findText('Too long: 201 characters. The limit is 200.');
    expect(await page.findField('New item')).toHaveDisplayValue(label);
  });

  test('a label whose write fails returns to the field', async () => {
    const { device, page } = await openChecklist();
    failStatements(device, /INSERT INTO checklist_items/);

    await page.submitNewItem('Pumps');

    await page.findText(page.t('common.errors.unknown'));
    expect(await page.findField('New item')).toHaveDisplayValue('Pumps');
  });

  test('an add that fails after Back is reported on the next screen', async () => {
    const { device, page } = await openChecklist();
    const failWrite = holdFailingStatements(
      device,
      /INSERT INTO checklist_items/,
    );
    await page.submitNewItem('Pumps');
    await page.goBack(Page);

    failWrite();

    expect(
      await page.findText(/Your change to “Pumps” was not saved/),
    ).toBeOnTheScreen();
  });

  test('Back asks before dropping a label that was not added', async () => {
    const { page } = await openChecklist();
    await page.press('Add item');
    await page.fill('New item', 'Pumps');

    await page.press('Back');

    expect(
      await page.findText(page.t('visits.unstoredText.newItem')),
    ).toBeOnTheScreen();
  });

  test('a full checklist mounts only its first rows', async () => {
    const labels = Array.from(
      { length: VISIT_LIMITS.checklistItems },
      (_, index) => `Item ${index}`,
    );

    const { page } = await openChecklist(...labels);

    expect(page.queryText('0 of 500 done')).toBeOnTheScreen();
    expect(page.listItems().length).toBeLessThan(50);
  });
});

describe('issues', () => {
  function openSharedIssue(otherVisitNumber, otherItemFields = {}) {
    const otherVisit = buildVisit(project, { number: otherVisitNumber });
    const issue = { label: 'Valves', issueId: 'leak' };
    return openVisit({
      visits: [{ ...visit, number: 2 }, otherVisit],
      checklistItems: [
        ...buildItems([issue]),
        buildChecklistItem(otherVisit, { ...issue, ...otherItemFields }),
      ],
    });
  }

  test('flagging unticks the item and opens an issue', async () => {
    const { page } = await openChecklist('Valves');
    await page.toggleItem('Valves');

    await page.flagItem('Valves');

    expect(page.listItems()).toEqual([{ label: 'Valves', done: false }]);
    expect(page.queryText('Open since visit 1')).toBeOnTheScreen();
  });

  test('unflagging keeps the note, on screen and stored', async () => {
    const { device, page } = await openChecklist({
      label: 'Valves',
      issueId: 'leak',
    });
    await page.typeItemNote('Valves', 'Drips');

    await page.unflagItem('Valves');

    await page.waitForStatus('saved');
    expect(await page.findItemNote('Valves')).toHaveDisplayValue('Drips');
    expect(await readItems(device)).toMatchObject([
      { issueId: null, note: 'Drips' },
    ]);
  });

  test('a photo taken from a row belongs to its item', async () => {
    const { device, page } = await openChecklist({
      label: 'Valves',
      issueId: 'leak',
    });

    await page.takeItemPhoto('Valves');

    const { photos, checklistItems } = await readRecords(device);
    expect(photos).toMatchObject([{ checklistItemId: checklistItems[0].id }]);
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: 'Photo 1' })).toHaveLength(
        2,
      ),
    );
  });

  test('a carried issue names its first visit and cannot be unflagged', async () => {
    const { page } = await openSharedIssue(1);

    expect(page.queryText('Open since visit 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /flag/i })).toBeNull();
  });

  test('ticking a carried issue fixes it in this visit', async () => {
    const { page } = await openSharedIssue(1);

    await page.toggleItem('Valves');

    expect(page.queryText('Fixed in visit 2')).toBeOnTheScreen();
    await page.waitForStatus('saved');
  });

  test('an earlier visit stays unticked and names the visit that fixed its issue', async () => {
    const { page } = await openSharedIssue(3, { done: true });

    expect(page.queryText('Fixed in visit 3')).toBeOnTheScreen();
    expect(page.listItems()).toEqual([{ label: 'Valves', done: false }]);
  });
});
