import type { Event } from '@notifee/react-native';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import type { Notifier } from '../notifier';
import type { PermissionStatus } from '../permission';

const CHANNEL_ID = 'visit-reminders';
const NOTIFICATION_ID = 'visit-reminder';

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID))
    ? 'granted'
    : 'denied';
}

/** Call it while the entry point loads: Android delivers background events with no React tree. */
export function createNativeNotifier(): Notifier {
  const listeners = new Set<() => void>();
  let hasUnreportedPress = false;
  let hasReadInitialNotification = false;

  function reportPress() {
    hasUnreportedPress = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  async function handleEvent({ type }: Event) {
    if (type === EventType.PRESS) {
      reportPress();
    }
  }

  async function reportEarlierPress() {
    // Android repeats the initial notification for as long as its Activity lives.
    const shouldRead = !hasReadInitialNotification;
    hasReadInitialNotification = true;
    const initialNotification = await (shouldRead
      ? notifee.getInitialNotification()
      : null);
    if (initialNotification || hasUnreportedPress) {
      reportPress();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      return getPermission();
    },

    async showNotification({ title, body, channelName }) {
      // Creating an existing channel renames it, so it follows the app's language.
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          // Without a press action, a tap does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    subscribeToPress(listener) {
      listeners.add(listener);
      reportEarlierPress().catch(console.warn);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
