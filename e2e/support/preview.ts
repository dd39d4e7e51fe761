import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { PreviewQuery } from '../../dev/parameters';
import { launchChromium } from '../../dev/server/launchChromium.mts';
import { createI18n } from '../../src/i18n/createI18n';

const ACTION_TIMEOUT_MS = 30_000;
const START_TIMEOUT_MS = 120_000;
/** Chromium's software WebGL logs this about itself when it shows a canvas. */
const SOFTWARE_GL_NOTICE = /GL Driver Message .*GPU stall due to ReadPixels/;

export interface PreviewOptions extends PreviewQuery {
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce';
}

export interface Preview {
  page: Page;
  /** The app's own text in the preview's language. */
  t: TFunction;
  /** Restarts the app on the same stored data, with `changes` applied to its URL parameters. */
  restartApp(changes?: PreviewQuery): Promise<void>;
  /** Rejects if the page logged a warning or error, threw, or sent a request outside its origin. */
  closePreview(): Promise<void>;
}

/** Opens the app in a new browser with no stored data, in Riyadh's time zone. */
export async function openPreview({
  colorScheme = 'light',
  viewport = { width: 390, height: 844 },
  deviceScaleFactor = 1,
  reducedMotion,
  ...initialQuery
}: PreviewOptions = {}): Promise<Preview> {
  const previewUrl = process.env.PREVIEW_URL;
  assert(previewUrl, 'PREVIEW_URL is not set; use npm run test:e2e');
  const { origin } = new URL(previewUrl);
  const query = { locale: 'en', ...initialQuery };

  const browser = await launchChromium();
  const page = await browser.newPage({
    colorScheme,
    viewport,
    deviceScaleFactor,
    reducedMotion,
    timezoneId: 'Asia/Riyadh',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = await recordProblems(page, origin);

  async function restartApp(changes: PreviewQuery = {}) {
    Object.assign(query, changes);
    const timeout = START_TIMEOUT_MS;
    await page.goto(`${origin}/?${new URLSearchParams(query)}`, { timeout });
    await page.locator('#root > *, #start-error').first().waitFor({ timeout });
  }

  async function closePreview() {
    await browser.close();
    assert.deepEqual(problems, []);
  }

  try {
    await restartApp();
    assert.deepEqual(problems, []);
  } catch (error) {
    await closePreview();
    throw error;
  }
  return { page, t: createI18n(query.locale).t, restartApp, closePreview };
}

/** Declares a test that runs `steps` in a preview of its own, and saves a screenshot if they fail. */
export function testJourney(
  name: string,
  options: PreviewOptions,
  steps: (preview: Preview) => Promise<void>,
): void {
  void test(name, async () => {
    const preview = await openPreview(options);
    try {
      await steps(preview);
    } catch (error) {
      const fileName = name.replace(/[^\p{L}\p{N}]+/gu, '-');
      await preview.page.screenshot({ path: `test-results/${fileName}.png` });
      throw error;
    } finally {
      await preview.closePreview();
    }
  });
}

async function recordProblems(page: Page, origin: string): Promise<string[]> {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !SOFTWARE_GL_NOTICE.test(message.text())) {
      problems.push(`console ${message.type()}: ${message.text()}`);
    }
  });
  await page.context().route(
    url => url.origin !== origin,
    route => {
      problems.push(`request outside the origin: ${route.request().url()}`);
      return route.abort();
    },
  );
  return problems;
}
