import type { AppServices } from '../../services/appServices';

type NotificationPermission = 'granted' | 'denied' | 'notRequested';

/** Android reports a permission that was never requested as denied, so a flag tells them apart. */
export async function getNotificationPermission({
  notifier,
  flagStore,
}: AppServices): Promise<NotificationPermission> {
  if ((await notifier.getPermission()) === 'granted') {
    return 'granted';
  }
  const wasRequested = await flagStore.hasFlag(
    'notificationPermissionRequested',
  );
  return wasRequested ? 'denied' : 'notRequested';
}

export async function requestNotificationPermission({
  notifier,
  flagStore,
}: AppServices): Promise<void> {
  await notifier.requestPermission();
  await flagStore.setFlag('notificationPermissionRequested');
}
