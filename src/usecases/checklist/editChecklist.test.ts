import { buildChecklistItem, readRecords } from '../../../test/support/records';
import { createDeviceWithVisit, visit } from '../../../test/support/visit';
import { VisitLimitError } from '../../domain/errors';
import { listChecklistEntries } from '../../repositories/checklistItems';
import {
  appendItem,
  moveChecklistItem,
  removeChecklistItem,
  restoreChecklistItem,
} from './editChecklist';
import { renameChecklistItem } from './editItem';

async function createChecklist(itemCount) {
  const items = Array.from({ length: itemCount }, (_, sortOrder) =>
    buildChecklistItem(visit, { sortOrder }),
  );
  const device = await createDeviceWithVisit({ checklistItems: items });
  return { device, runtime: device.runtime, items };
}

test.each([
  ['a rename', (runtime, item) => renameChecklistItem(runtime, item, 'Grid')],
  ['a move', (runtime, item) => moveChecklistItem(runtime, item, 1)],
  ['a removal', removeChecklistItem],
])('%s marks the visit edited', async (_name, edit) => {
  const { device, runtime, items } = await createChecklist(2);

  await edit(runtime, items[0]);

  const { visits } = await readRecords(device);
  expect(Date.parse(visits[0].updatedAt)).toBeGreaterThan(
    Date.parse(visit.updatedAt),
  );
});

test('a rename to the same label is not an edit', async () => {
  const { device, runtime, items } = await createChecklist(1);

  await renameChecklistItem(runtime, items[0], items[0].label);

  expect((await readRecords(device)).visits).toEqual([visit]);
});

test('a rename of a removed item does nothing', async () => {
  const { device, runtime, items } = await createChecklist(1);
  await removeChecklistItem(runtime, items[0]);

  await renameChecklistItem(runtime, items[0], 'Grid');

  expect((await readRecords(device)).checklistItems).toEqual([]);
});

test('the last of 500 items moves to the top', async () => {
  const { runtime, items } = await createChecklist(500);

  await moveChecklistItem(runtime, items[499], 0);

  const entries = await listChecklistEntries(runtime.database, visit.id);
  const expectedItems = [items[499], ...items.slice(0, 499)];
  expect(entries.map(({ id }) => id)).toEqual(
    expectedItems.map(({ id }) => id),
  );
});

test('a restore into a full checklist is rejected', async () => {
  const { runtime } = await createChecklist(500);

  await expect(
    restoreChecklistItem(runtime, {
      item: buildChecklistItem(visit),
      index: 0,
    }),
  ).rejects.toThrow(VisitLimitError);
});

test('an item appended to a full checklist is rejected', async () => {
  const { runtime } = await createChecklist(500);

  await expect(appendItem(runtime, visit.id, 'Pumps')).rejects.toThrow(
    VisitLimitError,
  );
});
