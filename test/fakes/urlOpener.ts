import type { UrlOpener } from '../../src/services/urlOpener';
import type { Outcome } from './outcome';
import { settleOutcome } from './outcome';

export function createFakeUrlOpener() {
  const urlOpener = {
    outcome: 'opened' as Outcome<'opened' | 'unavailable'>,
    /** Only the URLs that an app handled. */
    openedUrls: [] as string[],
    settingsOpenCount: 0,

    async openUrl(url: string): Promise<'opened' | 'unavailable'> {
      if (urlOpener.outcome === 'opened') {
        urlOpener.openedUrls.push(url);
      }
      return settleOutcome(urlOpener.outcome);
    },
    async openAppSettings() {
      urlOpener.settingsOpenCount += 1;
    },
  };
  return urlOpener satisfies UrlOpener;
}
