import { ChecklistEditPage } from '../pages/ChecklistEditPage';
import { countRenderedViews } from '../support/countRenderedViews';
import { buildItems } from '../support/visit';
import { openVisit } from '../support/visitScreen';
import { startRowDrag } from './drag';
import { waitUntilIdle } from './screenQueries';

test('dragging a row renders nothing and runs no statement until the drop', async () => {
  const { device, page: visitPage } = await openVisit({
    checklistItems: buildItems(['Valves', 'Pumps', 'Flanges']),
  });
  const page = await visitPage.editChecklist(ChecklistEditPage);
  await waitUntilIdle(device);
  const drag = await startRowDrag(page, 'Valves');
  device.statements.length = 0;

  const renderCount = await countRenderedViews(() => drag.moveDown(12));

  expect(renderCount).toBe(0);
  expect(device.statements).toEqual([]);
  await drag.drop();
  await page.waitForLabels(['Pumps', 'Flanges', 'Valves']);
});
