import { getStaleCutoff } from '../../domain/staleness';
import { applyDeviceLanguage } from '../../i18n/createI18n';
import { listStaleProjectIds } from '../../repositories/projectSummaries';
import { getSettings, updateSettings } from '../../repositories/settings';
import type { AppRuntime } from '../../runtime';

/** Resolves to false when permission is denied, in which case the system would drop it silently. */
async function showReminder(
  { i18n, services }: AppRuntime,
  staleCount: number,
  staleDays: number,
): Promise<boolean> {
  if ((await services.notifier.getPermission()) !== 'granted') {
    return false;
  }
  // The background task runs with no React tree to follow a language change.
  applyDeviceLanguage(i18n, services.localeSource.getLanguageTag());
  await services.notifier.showNotification({
    title: i18n.t('projects.list.staleBanner', { count: staleCount }),
    body: i18n.t('reminders.body', { count: staleDays }),
    channelName: i18n.t('reminders.channelName'),
  });
  return true;
}

async function checkStaleProjects(runtime: AppRuntime): Promise<void> {
  const { database, services } = runtime;
  const now = services.clock.getNow();
  const { staleDays, notificationsOn, notifiedProjectIds } =
    await getSettings(database);
  const staleCutoff = getStaleCutoff(now, staleDays);
  const staleIds = await listStaleProjectIds(database, staleCutoff);

  const notifiedIds = new Set(notifiedProjectIds);
  const isShown =
    notificationsOn &&
    staleIds.some(id => !notifiedIds.has(id)) &&
    (await showReminder(runtime, staleIds.length, staleDays));

  const lastStaleCheckAt = now.toISOString();
  const stillNotifiedIds = staleIds.filter(id => notifiedIds.has(id));
  if (!isShown && stillNotifiedIds.length === notifiedIds.size) {
    await updateSettings(database, { lastStaleCheckAt });
    return;
  }

  // Both lists are read again, because a visit or an import may have changed them meanwhile.
  await database.runTransaction(async transaction => {
    const settings = await getSettings(transaction);
    const listedIds = new Set(isShown ? staleIds : settings.notifiedProjectIds);
    const stillStaleIds = await listStaleProjectIds(transaction, staleCutoff);
    await updateSettings(transaction, {
      lastStaleCheckAt,
      notifiedProjectIds: stillStaleIds.filter(id => listedIds.has(id)),
    });
  });
}

/** Sends one notification when a stale project has not had one in its current stale period. */
export function runStaleCheck(runtime: AppRuntime): Promise<void> {
  return runtime.staleCheckLock.runExclusive(() => checkStaleProjects(runtime));
}
