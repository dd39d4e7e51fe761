import type { Locator, Page } from 'playwright-core';

/** The preview's stand-in for a notification or an opened URL. */
export function getSystemNotice(page: Page): Locator {
  return page.getByRole('status', { name: 'System notice' });
}

export async function dismissSystemNotice(page: Page): Promise<void> {
  await getSystemNotice(page).getByRole('button', { name: 'Dismiss' }).click();
}
