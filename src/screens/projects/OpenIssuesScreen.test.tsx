import { ProjectDetailPage } from '../../../test/pages/ProjectDetailPage';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildChecklistItem,
  buildProject,
  buildVisit,
  seedRecords,
} from '../../../test/support/records';

const project = buildProject();
const LABEL = 'Flange joints free of leaks';

/** One issue, flagged in visit 11 and carried into visit 12. */
async function createDeviceWithIssue({ isFixed = false } = {}) {
  const device = createDevice();
  const visits = [11, 12].map(number => buildVisit(project, { number }));
  const issue = { issueId: 'leak', label: LABEL };
  await seedRecords(device, {
    projects: [project],
    visits,
    checklistItems: [
      buildChecklistItem(visits[0], { ...issue, note: 'Damp' }),
      buildChecklistItem(visits[1], {
        ...issue,
        note: 'Dripping',
        done: isFixed,
      }),
    ],
  });
  return device;
}

const launchAtIssues = device =>
  launchAtRoute(device, 'OpenIssues', { projectId: project.id });

test('the project’s banner leads to each issue, with its latest note and first visit', async () => {
  const detail = await launchAtRoute(
    await createDeviceWithIssue(),
    'ProjectDetail',
    { projectId: project.id },
    ProjectDetailPage,
  );
  await detail.findText(`${LABEL} · since visit 11`);

  const issues = await detail.openIssues(1);

  expect(await issues.findText('Dripping')).toBeVisible();
  expect(await issues.findText('Open since visit 11')).toBeVisible();
});

test('an issue leads to the latest visit that has it', async () => {
  const issues = await launchAtIssues(await createDeviceWithIssue());

  await issues.press(LABEL);

  expect(await issues.findControl(/Visit 12/, 'heading')).toBeVisible();
});

test('a fixed issue is not listed', async () => {
  const issues = await launchAtIssues(
    await createDeviceWithIssue({ isFixed: true }),
  );

  expect(await issues.findText('No open issues')).toBeVisible();
});
