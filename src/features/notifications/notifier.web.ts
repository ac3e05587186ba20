import { showToast } from '@/components/toast';

import type { NotificationAccess, Notifier } from './notifier-types';

const ACCESS_BY_PERMISSION: Record<NotificationPermission, NotificationAccess> = {
  granted: 'granted',
  default: 'requestable',
  denied: 'blocked',
};

const shownNotifications: Notification[] = [];
const tapListeners = new Set<(activityId: string) => void>();

function isSupported(): boolean {
  return 'Notification' in window;
}

export const notifier: Notifier = {
  async getAccess() {
    return isSupported() ? ACCESS_BY_PERMISSION[Notification.permission] : 'unsupported';
  },

  async requestAccess() {
    return isSupported()
      ? ACCESS_BY_PERMISSION[await Notification.requestPermission()]
      : 'unsupported';
  },

  async showNotification({ activityId, title, body }) {
    try {
      // The tag merges the copies that several open tabs create.
      const notification = new Notification(title, { body, tag: activityId });
      notification.onclick = () => {
        window.focus();
        notification.close();
        for (const onTap of tapListeners) onTap(activityId);
      };
      shownNotifications.push(notification);
    } catch {
      // Mobile browsers grant the permission, but let only a service worker use it.
      showToast(`${title}: ${body}`);
    }
  },

  async dismissNotifications() {
    for (const notification of shownNotifications.splice(0)) notification.close();
  },

  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
