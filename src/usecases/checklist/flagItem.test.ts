import { createDeviceWith } from '../../../test/support/device';
import {
  buildChecklistItem,
  buildProject,
  buildVisit,
  readRecords,
} from '../../../test/support/records';
import { flagItem, unflagItem } from './flagItem';

const project = buildProject();
const otherProject = buildProject();
const firstVisit = buildVisit(project);
const secondVisit = buildVisit(project, { number: 2 });
const otherProjectVisit = buildVisit(otherProject);
const leak = { label: 'Flange 2', issueId: 'leak' };

function createDeviceWithItems(checklistItems) {
  return createDeviceWith({
    projects: [project, otherProject],
    visits: [firstVisit, secondVisit, otherProjectVisit],
    checklistItems,
  });
}

/** Flags a ticked item of the second visit, beside `otherItems`, and resolves to it as stored. */
async function flagItemAmong(otherItems, label = leak.label) {
  const item = buildChecklistItem(secondVisit, {
    label,
    done: true,
    doneAt: secondVisit.startedAt,
  });
  const device = await createDeviceWithItems([...otherItems, item]);
  await flagItem(device.runtime, item);
  return (await readRecords(device)).checklistItems.find(
    ({ id }) => id === item.id,
  );
}

test('flagging gives an item an issue and unticks it', async () => {
  expect(await flagItemAmong([])).toMatchObject({
    issueId: expect.any(String),
    done: false,
    doneAt: null,
  });
});

test('a flagged item joins an open issue whose label differs only in case, spaces and digit script', async () => {
  const item = await flagItemAmong(
    [buildChecklistItem(firstVisit, leak)],
    'FLANGE  ٢',
  );

  expect(item.issueId).toBe('leak');
});

test.each([
  ['is fixed', buildChecklistItem(firstVisit, { ...leak, done: true })],
  ['is already in this visit', buildChecklistItem(secondVisit, leak)],
  ['belongs to another project', buildChecklistItem(otherProjectVisit, leak)],
])(
  'a flagged item does not join an issue that %s',
  async (_case, otherItem) => {
    const item = await flagItemAmong([otherItem]);

    expect(item.issueId).toEqual(expect.not.stringMatching('leak'));
  },
);

test('an issue with two items cannot be unflagged', async () => {
  const item = buildChecklistItem(secondVisit, leak);
  const device = await createDeviceWithItems([
    buildChecklistItem(firstVisit, leak),
    item,
  ]);

  await expect(unflagItem(device.runtime, item)).rejects.toThrow(
    'issueItemCount',
  );
});
