import assert from 'node:assert/strict';
import { listVisitTypeTemplates } from '../src/i18n/visitTypeTemplates';
import { checkAccessibility } from './support/accessibility';
import { testJourney } from './support/preview';

/** The list starts a drag on a timer after the press, and cancels it if the pointer moves first. */
const DRAG_START_MS = 300;

for (const locale of ['en', 'ar']) {
  testJourney(
    `drags a checklist item to a new position, in ${locale}`,
    { locale },
    async ({ page, t, restartApp }) => {
      const [template] = listVisitTypeTemplates(t);
      assert(template);
      const { name, labels } = template;
      const getButton = (buttonName: string | RegExp) =>
        page.getByRole('button', { name: buttonName });
      const handlePrefix = t('visitTypes.items.reorder', { label: '' });
      const handles = getButton(handlePrefix);
      async function openVisitTypes() {
        await page
          .getByRole('tab', { name: t('common.tabs.settings') })
          .click();
        await getButton(t('visitTypes.title')).click();
      }
      await openVisitTypes();
      await getButton(name).click();
      await page.getByText(t('visitTypes.list.intro')).waitFor();
      await getButton(new RegExp(`^${name}`)).click();

      // The list accepts drags once it has measured its rows and positioned them absolutely.
      await page
        .locator('[style*="position: absolute"]')
        .filter({ has: handles })
        .nth(2)
        .waitFor();
      await handles.nth(0).hover();
      const target = await handles.nth(2).boundingBox();
      assert(target);
      await page.mouse.down();
      await page.waitForTimeout(DRAG_START_MS);
      await page.mouse.move(
        target.x + target.width / 2,
        target.y + target.height / 2,
        { steps: 30 },
      );
      await page.mouse.up();
      await handles
        .nth(2)
        .and(getButton(`${handlePrefix}${labels[0]}`))
        .waitFor();
      await checkAccessibility(page);
      await getButton(t('common.actions.save')).click();
      await getButton(t('visitTypes.newType')).waitFor();

      await restartApp();
      await openVisitTypes();
      await getButton(new RegExp(`^${name}`)).click();
      assert.equal(
        await handles.nth(2).getAttribute('aria-label'),
        `${handlePrefix}${labels[0]}`,
      );
    },
  );
}
