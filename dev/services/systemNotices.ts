import type { Notifier } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permission';
import type { UrlOpener } from '../../src/services/urlOpener';

export function createNotifier(permission: PermissionStatus): Notifier {
  const pressListeners = new Set<() => void>();
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async showNotification({ title, body }) {
      if (permission === 'granted') {
        showNotice(title, body, () =>
          pressListeners.forEach(listener => listener()),
        );
      }
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

/** Shows what a phone would open, and never leaves the page. */
export function createUrlOpener(hasMapsApp: boolean): UrlOpener {
  return {
    async openUrl(url) {
      if (!hasMapsApp && /^(geo:|https:\/\/maps\.)/.test(url)) {
        return 'unavailable';
      }
      showNotice('A phone would open', url);
      return 'opened';
    },
    async openAppSettings() {
      showNotice('A phone would open', 'The system settings of Jawla');
    },
  };
}

/** Replaces the previous notice, and stays until it is pressed or dismissed. */
function showNotice(title: string, body: string, onPress?: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const content = document.createElement('button');
  content.dir = 'auto';
  content.append(heading, body);
  content.addEventListener('click', () => onPress?.());

  const dismissButton = document.createElement('button');
  dismissButton.ariaLabel = 'Dismiss';
  dismissButton.textContent = '×';

  const notice = document.createElement('aside');
  notice.className = 'system-notice';
  notice.role = 'status';
  notice.ariaLabel = 'System notice';
  notice.append(content, dismissButton);
  notice.addEventListener('click', () => notice.remove());

  document.querySelector('.system-notice')?.remove();
  document.body.append(notice);
}
