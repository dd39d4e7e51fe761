import type { ParseKeys, TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { DemoText } from '../../dev/data/demoDirectory';
import type { PreviewQuery } from '../../dev/parameters';
import type { SceneSetup } from '../../dev/sceneControls';
import type { Language } from '../../src/i18n/language';
import { openPreview } from '../support/preview';

/** A catalog key, a text of the demo data, a pattern, or a text with values. */
export type Label = ParseKeys | DemoText | RegExp | ((t: TFunction) => string);

export interface SceneContext {
  page: Page;
  resolveLabel(label: Label): string | RegExp;
}

export type Step = (context: SceneContext) => Promise<unknown>;

/** One state of a screen, sheet or dialog, and how to reach it from the launch. */
export interface Scene extends Partial<Omit<SceneSetup, 'queryString'>> {
  /** Without `data`, the scene uses the demo data or its long-text form. */
  query?: PreviewQuery;
  steps: Step[];
  /** The text to bring to the top of the view, at each viewport size. */
  scrollTo?: Label;
}

export type Scenes = Record<string, Scene>;

/** Late morning, after the demo's visit of that day. */
const NOW = '2027-01-10T11:30:00+03:00';
/** The time without a DOM change after which a page counts as rendered. */
const IDLE_MS = 50;
const STEP_TIMEOUT_MS = 20_000;
/** The duration of the shortest snackbar. */
const LONG_TIMER_MS = 5_000;

/** Opens one browser in which scenes follow each other without a reload. */
export async function openScenePlayer(
  locale: Language,
  deviceScaleFactor?: number,
) {
  const { page, t, closePreview } = await openPreview({
    locale,
    deviceScaleFactor,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await disableLongTimers(page);

  function resolveLabel(label: Label): string | RegExp {
    if (typeof label === 'function') {
      return label(t);
    }
    if (Array.isArray(label)) {
      return label[locale === 'ar' ? 1 : 0];
    }
    return label instanceof RegExp ? label : t(label);
  }

  async function playScene(
    { query, statements = [], faults = [], steps }: Scene,
    data: 'demo' | 'long' = 'demo',
  ) {
    const parameters = new URLSearchParams({
      data,
      locale,
      now: NOW,
      ...query,
    });
    await page.evaluate(setup => window.sceneControls.startScene(setup), {
      queryString: parameters.toString(),
      statements,
      faults,
    });
    for (const step of steps) {
      await step({ page, resolveLabel });
    }
    await page.mouse.move(0, 0);
  }

  /** Waits first: Chromium sends no change event if a render reads the new scheme before the next frame. */
  async function setColorScheme(colorScheme: 'light' | 'dark') {
    await waitUntilRendered(page);
    await page.emulateMedia({ colorScheme });
  }

  /** Call it after a change of viewport or colour scheme too. */
  async function frameScene({ scrollTo }: Scene) {
    await waitUntilRendered(page);
    if (scrollTo) {
      await page
        .getByText(resolveLabel(scrollTo), { exact: true })
        .filter({ visible: true })
        .last()
        .evaluate(element => {
          element.style.scrollMarginTop = '24px';
          element.scrollIntoView();
        });
    } else {
      // A smaller viewport can leave the field being typed in out of view.
      await page.evaluate(() =>
        document
          .querySelector('input:focus, textarea:focus')
          ?.scrollIntoView({ block: 'nearest' }),
      );
    }
    await waitUntilRendered(page);
  }

  return { page, playScene, setColorScheme, frameScene, closePreview };
}

/** Keeps snackbars and location requests from timing out before a scene's last variant. */
function disableLongTimers(page: Page): Promise<void> {
  return page.evaluate(longTimerMs => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, _this, [handler, delayMs, ...handlerArguments]) {
        return delayMs >= longTimerMs
          ? 0
          : setTimer(handler, delayMs, ...handlerArguments);
      },
    });
  }, LONG_TIMER_MS);
}

function waitUntilRendered(page: Page): Promise<void> {
  return page.evaluate(async idleMs => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { childList: true, subtree: true });
    while (hasChanged) {
      hasChanged = false;
      await window.sceneControls.waitForThumbnails();
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve, idleMs));
    }
    observer.disconnect();
  }, IDLE_MS);
}
