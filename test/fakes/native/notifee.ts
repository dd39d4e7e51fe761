import type { Phone } from './phone';
import { createNativeError, EVENT_EMITTER_METHODS } from './phone';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const EVENT_TYPES = { dismissed: 0, press: 1, delivered: 3 };

interface Notification {
  id: string;
  title: string;
  body: string;
  android?: { channelId: string; smallIcon: string; pressAction?: object };
}

/** The native half of @notifee/react-native. */
export function createNotifeeModule(phone: Phone) {
  const { notifier } = phone.device;
  const isAndroid = phone.platform === 'android';
  const channelNames = new Map<string, string>();

  const toSettings = (permission: string) => ({
    authorizationStatus: permission === 'granted' ? 1 : 0,
  });

  const notifeeModule = {
    ...EVENT_EMITTER_METHODS,
    ANDROID_API_LEVEL: 36,
    channelNames,
    isChannelBlockedByUser: false,
    wasLaunchedByPress: false,
    /** The notification tray, by notification id. */
    visibleNotifications: new Map<string, Notification>(),

    async sendEvent(
      typeName: keyof typeof EVENT_TYPES,
      appState: 'active' | 'background',
    ) {
      const event = { type: EVENT_TYPES[typeName], detail: {} };
      if (appState === 'active') {
        phone.emitEvent(EVENT_NAME, event);
      } else if (isAndroid) {
        await phone.invokeHeadlessTask(EVENT_NAME, event);
      } else {
        phone.emitEvent(IOS_BACKGROUND_EVENT_NAME, event);
      }
    },

    getNotificationSettings: () => notifier.getPermission().then(toSettings),
    requestPermission: () => notifier.requestPermission().then(toSettings),
    isChannelBlocked: async (): Promise<boolean> =>
      notifeeModule.isChannelBlockedByUser,
    getInitialNotification: async (): Promise<object | null> =>
      notifeeModule.wasLaunchedByPress ? { notification: {} } : null,

    async createChannel({ id, name }: { id: string; name: string }) {
      channelNames.set(id, name);
    },
    async displayNotification(notification: Notification) {
      const { id, title, body, android } = notification;
      const channelName = channelNames.get(android?.channelId ?? '') ?? '';
      if (isAndroid && !channelName) {
        throw createNativeError(null, `No channel ${android?.channelId}`);
      }
      await notifier.showNotification({ title, body, channelName });
      if (notifier.permission === 'granted') {
        notifeeModule.visibleNotifications.set(id, notification);
      }
    },
  };
  return notifeeModule;
}
