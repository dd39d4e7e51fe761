import type {
  NotificationContent,
  Notifier,
} from '../../src/services/notifier';
import { createFakePermission } from './permission';

export function createFakeNotifier() {
  const listeners = new Set<() => void>();
  let hasUnreportedPress = false;

  const notifier = {
    ...createFakePermission(),
    outcome: 'shown' as 'shown' | Error,
    shownNotifications: [] as NotificationContent[],

    /** With no subscriber, this is the press that launches the app. */
    pressNotification() {
      hasUnreportedPress = listeners.size === 0;
      listeners.forEach(listener => listener());
    },

    async showNotification(content: NotificationContent) {
      if (notifier.outcome instanceof Error) {
        throw notifier.outcome;
      }
      if (notifier.permission === 'granted') {
        notifier.shownNotifications.push(content);
      }
    },
    subscribeToPress(listener: () => void) {
      listeners.add(listener);
      void Promise.resolve().then(() => {
        if (hasUnreportedPress) {
          notifier.pressNotification();
        }
      });
      return () => {
        listeners.delete(listener);
      };
    },
  };
  return notifier satisfies Notifier;
}
