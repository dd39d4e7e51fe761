import type { PermissionStatus } from './permission';

export interface NotificationContent {
  title: string;
  body: string;
  /** The name of the Android channel in the system settings. */
  channelName: string;
}

/** The app has one notification; showing it again replaces it. */
export interface Notifier {
  /** 'denied' also when permission was never requested or the channel is blocked. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves without showing anything when permission is denied. */
  showNotification(content: NotificationContent): Promise<void>;
  /**
   * Also reports a press that happened with no subscriber, such as the one that
   * launched the app, possibly twice. Returns the function that unsubscribes.
   */
  subscribeToPress(listener: () => void): () => void;
}
