import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';
import { testJourney } from './support/preview';
import { getSystemNotice } from './support/systemNotice';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

async function getBox(element: Locator) {
  const box = await element.boundingBox();
  assert(box, `element ${element} is not visible`);
  return { ...box, right: box.x + box.width, bottom: box.y + box.height };
}

async function openNewVisitType(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Visit Types/).click();
  await getButton(page, 'New visit type').click();
  await page.getByRole('textbox', { name: 'New item' }).click();
}

testJourney(
  'checklist items are typed one after another, with Enter between them',
  {},
  async ({ page }) => {
    await openNewVisitType(page);

    await page.keyboard.type('Ladders tied\nSigns up\n', { delay: 20 });

    await getButton(page, 'Remove Signs up').waitFor();
  },
);

testJourney('a long unbroken word wraps in its row', {}, async ({ page }) => {
  const label = 'W'.repeat(80);
  await openNewVisitType(page);

  await page.keyboard.insertText(label);
  await page.keyboard.press('Enter');

  const removeBox = await getBox(getButton(page, `Remove ${label}`));
  assert((await getBox(page.getByText(label))).right <= removeBox.x);
});

testJourney(
  'a denied location is explained above the footer',
  { location: 'denied' },
  async ({ page }) => {
    await getButton(page, 'Create project').click();

    await getButton(page, 'Use current location').click();

    const messageBox = await getBox(page.getByText('Location access is off'));
    assert(messageBox.bottom < (await getBox(getButton(page, 'Save'))).y);
  },
);

testJourney(
  'a visit started from far down the timeline is in view afterwards',
  { data: 'demo' },
  async ({ page }) => {
    await getButton(page, /PS-003/).click();
    await getButton(page, /^Visit 8 /).scrollIntoViewIfNeeded();
    await getButton(page, 'New visit').click();
    await page.getByRole('dialog').getByText('Inspection').click();
    await getButton(page, 'Camera').waitFor();

    await getButton(page, 'Back').click();

    await getButton(page, /^Visit 13 /).waitFor();
    await page.waitForFunction(
      'document.querySelector("[data-testid=project-timeline]").scrollTop === 0',
    );
  },
);

testJourney(
  'Back works while a system notice is shown',
  { data: 'demo' },
  async ({ page }) => {
    await getButton(page, /PS-003/).click();
    await getButton(page, 'Open in Maps').click();
    await getSystemNotice(page).waitFor();

    await getButton(page, 'Back').click();

    await getButton(page, 'New project').waitFor();
  },
);

testJourney(
  'a double tap on Back closes one screen',
  { data: 'demo' },
  async ({ page }) => {
    await getButton(page, /PS-003/).click();
    await getButton(page, /^Visit 12 /).click();
    await getButton(page, 'Camera').waitFor();

    await getButton(page, 'Back').dblclick();

    await getButton(page, 'New visit').click({ trial: true });
  },
);
