import assert from 'node:assert/strict';
import { checkAccessibility } from './support/accessibility';
import { testJourney } from './support/preview';

for (const [locale, expectedDirection] of [
  ['en', 'ltr'],
  ['ar', 'rtl'],
]) {
  testJourney(
    `starts on the demo data, ${expectedDirection}, in ${locale}`,
    { data: 'demo', locale },
    async ({ page }) => {
      await page.locator('#root').getByText(/\p{L}/u).first().waitFor();

      assert.equal(
        await page.locator('html').getAttribute('dir'),
        expectedDirection,
      );
      await checkAccessibility(page);
    },
  );
}
