import fc from 'fast-check';
import { createDevice } from '../../../test/support/device';
import {
  buildProject,
  buildVisitType,
  buildVisitTypeItems,
  seedRecords,
} from '../../../test/support/records';
import { canUnflag, getIssueRemovalEffects } from '../../domain/issues';
import { listChecklistEntries } from '../../repositories/checklistItems';
import { listOpenIssues } from '../../repositories/issues';
import { createVisit } from '../visits/createVisit';
import { deleteVisit } from '../visits/deleteVisit';
import { appendItem, removeChecklistItem } from './editChecklist';
import { setItemDone, setItemNote } from './editItem';
import { flagItem, unflagItem } from './flagItem';

const TYPE_LABELS = ['Valves', 'valves', 'Pumps'];
const project = buildProject();
const visitType = buildVisitType();

/** The model is an array of visits `{ id, number, items }`. An issue is an object that its items share. */
const listItems = visits =>
  visits.flatMap(visit => visit.items.map(item => ({ ...item, visit })));
const hasLabel = (item, label) =>
  item.label.toLowerCase() === label.toLowerCase();
const createItem = label => ({ label, done: false, note: null, issue: null });

function listModelIssues(visits) {
  const items = listItems(visits).filter(item => item.issue);
  return [...new Set(items.map(item => item.issue))].map(issue => {
    const copies = items.filter(item => item.issue === issue);
    return {
      issue,
      isOpen: copies.every(item => !item.done),
      itemCount: copies.length,
      firstVisitNumber: copies[0].visit.number,
      label: copies.at(-1).label,
      note: copies.at(-1).note,
    };
  });
}

const listOpenModelIssues = visits =>
  listModelIssues(visits).filter(({ isOpen }) => isOpen);

/** Removes `entries` through `remove`, and checks the warning that the user would have seen. */
function checkRemovalEffects(visits, entries, remove) {
  const before = listModelIssues(visits);
  remove();
  const after = listModelIssues(visits);
  const wasOpen = issue => before.find(other => other.issue === issue).isOpen;
  expect(getIssueRemovalEffects(entries)).toEqual({
    reopenedCount: after.filter(
      ({ issue, isOpen }) => isOpen && !wasOpen(issue),
    ).length,
    removedCount: before.length - after.length,
  });
}

/** Each action applies one step to the database and to the model. */
const ACTIONS = {
  async createVisit({ runtime, model }, { isOn }) {
    const items = TYPE_LABELS.map(createItem);
    for (const { issue, label, note } of isOn
      ? listOpenModelIssues(model.visits)
      : []) {
      const match = items.find(item => !item.issue && hasLabel(item, label));
      if (match) {
        Object.assign(match, { issue, note });
      } else {
        items.push({ ...createItem(label), issue, note });
      }
    }
    const id = await createVisit(runtime, {
      projectId: project.id,
      visitTypeId: visitType.id,
      carriesOverIssues: isOn,
    });
    model.visits.push({ id, number: ++model.lastNumber, items });
  },
  async appendItem({ runtime, visit }) {
    await appendItem(runtime, visit.id, 'Cables');
    visit.items.push(createItem('Cables'));
  },
  async tick({ runtime, item, entry }, { isOn }) {
    await setItemDone(runtime, entry, isOn);
    item.done = isOn;
  },
  async writeNote({ runtime, visit, item, entry }) {
    item.note = `Seen in visit ${visit.number}`;
    await setItemNote(runtime, entry, item.note);
  },
  async flag({ runtime, model, visit, item, entry }) {
    await flagItem(runtime, entry);
    const joinedIssue = listOpenModelIssues(model.visits).find(
      ({ issue, label }) =>
        hasLabel(item, label) &&
        visit.items.every(other => other.issue !== issue),
    );
    item.issue ??= joinedIssue?.issue ?? {};
    item.done = false;
  },
  async unflag({ runtime, model, item, entry }) {
    const modelIssue = listModelIssues(model.visits).find(
      ({ issue }) => issue === item.issue,
    );
    expect(canUnflag(entry)).toBe(modelIssue?.itemCount === 1);
    if (canUnflag(entry)) {
      await unflagItem(runtime, entry);
      item.issue = null;
    }
  },
  async deleteItem({ runtime, model, visit, item, entry }) {
    await removeChecklistItem(runtime, entry);
    checkRemovalEffects(model.visits, [entry], () =>
      visit.items.splice(visit.items.indexOf(item), 1),
    );
  },
  async deleteVisit({ runtime, model, visit, entries }) {
    await deleteVisit(runtime, visit.id);
    checkRemovalEffects(model.visits, entries, () =>
      model.visits.splice(model.visits.indexOf(visit), 1),
    );
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    'flag',
    'flag',
    'tick',
    'createVisit',
    ...Object.keys(ACTIONS),
  ),
  visitIndex: fc.nat(5),
  itemIndex: fc.nat(5),
  isOn: fc.constantFrom(true, true, false),
});

async function runStep(runtime, model, step) {
  const visit = model.visits[step.visitIndex % model.visits.length];
  if (!visit?.items.length) {
    return ACTIONS.createVisit({ runtime, model }, step);
  }
  const entries = await listChecklistEntries(runtime.database, visit.id);
  const index = step.itemIndex % entries.length;
  const target = {
    visit,
    entries,
    item: visit.items[index],
    entry: entries[index],
  };
  return ACTIONS[step.name]({ runtime, model, ...target }, step);
}

async function expectDatabaseToMatch({ database }, { visits }) {
  const issues = listModelIssues(visits);
  for (const visit of visits) {
    expect(await listChecklistEntries(database, visit.id)).toMatchObject(
      visit.items.map(({ issue, ...fields }) => ({
        ...fields,
        issueItemCount:
          issues.find(other => other.issue === issue)?.itemCount ?? 0,
      })),
    );
  }
  expect(await listOpenIssues(database, project.id)).toMatchObject(
    listOpenModelIssues(visits).map(({ label, note, firstVisitNumber }) => ({
      label,
      note,
      firstVisitNumber,
    })),
  );
}

test('after any sequence of actions, checklists and open issues match the model', async () => {
  const device = createDevice();

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
      async steps => {
        await seedRecords(device, {
          projects: [project],
          visitTypes: [visitType],
          visitTypeItems: buildVisitTypeItems(visitType, TYPE_LABELS),
          visits: [],
          checklistItems: [],
        });
        const model = { visits: [], lastNumber: 0 };
        for (const step of steps) {
          await runStep(device.runtime, model, step);
          await expectDatabaseToMatch(device.runtime, model);
        }
      },
    ),
    { seed: 20270110, numRuns: 40, endOnFailure: true },
  );
});
