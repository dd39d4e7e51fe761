import assert from 'node:assert/strict';
import { testJourney } from './support/preview';

const SCROLL_DISTANCE_PX = 1_000;
const SCROLL_INTERVAL_MS = 100;
const MAX_SCROLL_COUNT = 300;
/** About seven screens of rows, and the first five, which stay mounted. */
const MAX_MOUNTED_ROW_COUNT = 50;

testJourney(
  'a timeline of 500 visits mounts only nearby rows as it scrolls',
  { data: 'large' },
  async ({ page }) => {
    const rows = page.getByTestId('timeline-visit');
    const distantRow = rows.filter({ hasText: /^400/ });
    await page.getByTestId('project-card').first().click();
    await rows.first().hover();

    for (let count = 0; (await distantRow.count()) === 0; count++) {
      assert(count < MAX_SCROLL_COUNT, 'visit 400 was never mounted');
      await page.mouse.wheel(0, SCROLL_DISTANCE_PX);
      await page.waitForTimeout(SCROLL_INTERVAL_MS);
    }

    assert((await rows.count()) <= MAX_MOUNTED_ROW_COUNT);
  },
);
