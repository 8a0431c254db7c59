import { listeners } from '@qr-tag/core/chat/listeners';
import type { Alert } from '@qr-tag/core/model';
import { wordsOfAlert } from '@/utils/alerts';
import type { PushPermission, SystemNotifications } from './types';

const taps = listeners<Alert>();
const shown = new Set<Notification>();

async function permissionStatus(): Promise<PushPermission> {
  if (!window.isSecureContext || !('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const systemNotifications: SystemNotifications = {
  permissionStatus,

  async requestPermission() {
    if ((await permissionStatus()) === 'undetermined') await Notification.requestPermission();
    return permissionStatus();
  },

  async show(alert) {
    const { text, note } = wordsOfAlert(alert);
    // The shared tag makes one notification of an alert that reaches several tabs.
    const notification = new Notification(text, { body: note, tag: alert.id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.tell(alert);
    };
  },

  onTap: taps.add,
  dismissAll: async () => shown.forEach((notification) => notification.close()),
  openSettings: null,
};
