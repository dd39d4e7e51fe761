import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NewVisitPage } from '../../../test/pages/NewVisitPage';
import { ProjectDetailPage } from '../../../test/pages/ProjectDetailPage';
import { VisitTypeEditPage } from '../../../test/pages/VisitTypeEditPage';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildChecklistItem,
  buildProject,
  buildVisit,
  buildVisitType,
  buildVisitTypeItems,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import {
  failStatements,
  holdFailingStatements,
} from '../../../test/support/statements';

const project = buildProject();
const safetyWalk = buildVisitType({ name: 'Safety walk' });
const survey = buildVisitType({ name: 'Survey', sortOrder: 1 });
const firstVisit = buildVisit(project, { visitTypeId: safetyWalk.id });
const typeRecords = {
  visitTypes: [safetyWalk, survey],
  visitTypeItems: buildVisitTypeItems(safetyWalk, ['Fencing', 'Lighting']),
};
const issueRecords = {
  ...typeRecords,
  visits: [firstVisit],
  checklistItems: [
    buildChecklistItem(firstVisit, { label: 'Leak', issueId: 'leak' }),
  ],
};

async function openProject(records, languageTag) {
  const device = createDevice({ languageTag });
  await seedRecords(device, { projects: [project], ...records });
  return launchAtRoute(
    device,
    'ProjectDetail',
    { projectId: project.id },
    ProjectDetailPage,
  );
}

async function openSheet(records, languageTag) {
  return (await openProject(records, languageTag)).openNewVisit(NewVisitPage);
}

async function readNewLabels({ device }) {
  const { checklistItems } = await readRecords(device);
  return checklistItems
    .filter(item => item.visitId !== firstVisit.id)
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(item => item.label);
}

test('reads no type until it is opened', async () => {
  const { device } = await openProject(typeRecords);

  expect(
    device.statements.filter(({ sql }) => sql.includes('visit_types.*')),
  ).toEqual([]);
});

test('shows item counts and marks the last used type', async () => {
  const sheet = await openSheet(issueRecords);

  expect(await sheet.findText('2 checklist items · last used')).toBeVisible();
});

test('hides archived types', async () => {
  const sheet = await openSheet({
    visitTypes: [{ ...safetyWalk, archived: true }, survey],
  });

  await sheet.findText('Survey');
  expect(sheet.queryText('Safety walk')).toBeNull();
});

test('offers no carry-over without an open issue', async () => {
  await openSheet(typeRecords);

  expect(screen.queryByRole('switch')).toBeNull();
});

test('carries open issues over by default', async () => {
  const sheet = await openSheet(issueRecords);

  await sheet.startVisit('Safety walk');

  expect(await readNewLabels(sheet)).toEqual(['Fencing', 'Lighting', 'Leak']);
});

test('leaves open issues out when carry-over is switched off', async () => {
  const sheet = await openSheet(issueRecords);

  await sheet.toggleCarryOver(1);
  await sheet.startVisit('Safety walk');

  expect(await readNewLabels(sheet)).toEqual(['Fencing', 'Lighting']);
});

test('starts one visit when two rows are tapped together', async () => {
  const sheet = await openSheet(typeRecords);
  const rows = [
    await sheet.findControl('Safety walk'),
    await sheet.findControl('Survey'),
  ];

  await act(async () => rows.forEach(row => fireEvent.press(row)));
  await waitFor(() => expect(sheet.queryText('Survey')).not.toBeOnTheScreen());

  expect((await readRecords(sheet.device)).visits).toMatchObject([
    { visitTypeName: 'Safety walk' },
  ]);
});

test.each([
  ['en-US', 'Handover', 'All work in scope is complete'],
  ['ar-SA', 'تسليم', 'اكتمال جميع الأعمال ضمن النطاق'],
])(
  'a template creates its type and starts the visit in %s',
  async (languageTag, name, expectedLabel) => {
    const sheet = await openSheet({}, languageTag);

    await sheet.startVisit(name);

    expect((await readRecords(sheet.device)).visitTypes).toMatchObject([
      { name },
    ]);
    expect((await readNewLabels(sheet))[0]).toBe(expectedLabel);
  },
);

test('a retry after a failed visit adds no second copy of the template', async () => {
  const sheet = await openSheet({});
  const endFailure = failStatements(sheet.device, /^INSERT INTO visits/);
  await sheet.chooseType('Handover');
  await sheet.findText(/could not use the phone’s storage/);

  endFailure();
  await sheet.startVisit('Handover');

  const { visitTypes, visits } = await readRecords(sheet.device);
  expect([visitTypes.length, visits.length]).toEqual([1, 1]);
});

test('"New visit type" is ignored while a visit is being started', async () => {
  const sheet = await openSheet(typeRecords);
  const failWrite = holdFailingStatements(sheet.device, /^INSERT INTO visits/);
  await sheet.chooseType('Survey');
  await sheet.press('New visit type');
  failWrite();
  await sheet.findText(/could not use the phone’s storage/);

  await sheet.press('Close');

  expect(await sheet.findControl('Edit project')).toBeVisible();
});

test('explains the limit when carried issues would overfill the checklist', async () => {
  const labels = Array.from({ length: 500 }, (_, index) => `Item ${index}`);
  const sheet = await openSheet({
    ...issueRecords,
    visitTypeItems: buildVisitTypeItems(safetyWalk, labels),
  });

  await sheet.chooseType('Safety walk');

  expect(await sheet.findText(/up to 500 checklist items/)).toBeVisible();
});

test.each([
  [true, ['Ladders', 'Leak']],
  [false, ['Ladders']],
])(
  'saving a new type starts its visit with carry-over %s',
  async (carriesOver, expectedLabels) => {
    const sheet = await openSheet(issueRecords);
    if (!carriesOver) {
      await sheet.toggleCarryOver(1);
    }
    const editor = await sheet.createType(VisitTypeEditPage);

    await editor.fillName('Work at height');
    await editor.addItem('Ladders');
    await editor.save();

    expect(await readNewLabels(sheet)).toEqual(expectedLabels);
  },
);
