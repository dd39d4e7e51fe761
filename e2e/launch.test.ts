import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { testJourney } from './support/preview';
import { getSystemNotice } from './support/systemNotice';

const DEMO = { data: 'demo', now: '2027-01-10T11:30:00+03:00' } as const;

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).first().waitFor();
}

async function locateNewProject(page: Page) {
  await tapButton(page, 'Create project');
  await tapButton(page, 'Use current location');
}

testJourney('the first launch has no projects', {}, ({ page }) =>
  waitForText(page, 'No projects yet'),
);

testJourney(
  'each data set keeps its own changes across a reload',
  {},
  async ({ page, restartApp }) => {
    await tapButton(page, 'Create project');
    await page.getByRole('textbox', { name: 'Name' }).fill('Tower B');
    await tapButton(page, 'Save');
    await waitForText(page, 'No visits yet');

    await restartApp(DEMO);
    await waitForText(page, 'Pump Station 3');
    assert.equal(await page.getByText('Tower B').count(), 0);

    await restartApp({ data: 'empty' });
    await waitForText(page, 'Tower B');
  },
);

testJourney('data=large has 200 projects', { data: 'large' }, ({ page }) =>
  page.getByRole('radio', { name: 'All 200' }).waitFor(),
);

testJourney(
  'an Arabic locale gives Arabic demo data, laid out from the right',
  { ...DEMO, locale: 'ar-SA' },
  async ({ page }) => {
    await waitForText(page, 'محطة الضخ 3');

    const firstTab = await page.getByRole('tab').first().boundingBox();
    const lastTab = await page.getByRole('tab').last().boundingBox();
    assert(firstTab && lastTab && firstTab.x > lastTab.x);
  },
);

testJourney('any other locale gives English', { locale: 'he-IL' }, ({ page }) =>
  waitForText(page, 'No projects yet'),
);

testJourney('location is granted by default', {}, async ({ page }) => {
  await locateNewProject(page);
  await waitForText(page, 'Location found');
});

testJourney(
  'location=denied refuses the location',
  { location: 'denied' },
  async ({ page }) => {
    await locateNewProject(page);
    await waitForText(page, 'Location access is off');
  },
);

testJourney(
  'location=timeout never gives a fix',
  { location: 'timeout' },
  async ({ page }) => {
    await page.clock.install();
    await locateNewProject(page);
    await waitForText(page, 'Finding your location');
    await page.clock.fastForward('01:00');
    await waitForText(page, 'No GPS signal yet');
  },
);

testJourney(
  'camera=denied refuses the camera',
  { ...DEMO, camera: 'denied' },
  async ({ page }) => {
    await tapButton(page, 'Pump Station 3');
    await tapButton(page, 'Visit 12');
    await tapButton(page, 'Camera');
    await waitForText(page, 'Camera access is off');
  },
);

testJourney(
  'notifications=denied refuses the permission',
  { notifications: 'denied' },
  async ({ page, t }) => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await tapButton(page, t('settings.permission.allow'));
    await waitForText(page, t('settings.permission.denied'));
  },
);

testJourney('a maps app is available by default', DEMO, async ({ page }) => {
  await tapButton(page, 'Pump Station 3');
  await tapButton(page, 'Open in Maps');
  await getSystemNotice(page).getByText('24.7136').waitFor();
});

testJourney(
  'maps=missing has no maps app',
  { ...DEMO, maps: 'missing' },
  async ({ page }) => {
    await tapButton(page, 'Pump Station 3');
    await tapButton(page, 'Open in Maps');
    await waitForText(page, 'No maps app available');
  },
);

testJourney(
  'a later now makes more projects stale, and notifies',
  DEMO,
  async ({ page, restartApp }) => {
    await waitForText(page, '2 projects need a visit');

    await restartApp({ now: '2027-02-10T11:30:00+03:00' });

    await page
      .getByRole('button', { name: '6 projects need a visit' })
      .first()
      .waitFor();
    await getSystemNotice(page).waitFor();
  },
);
