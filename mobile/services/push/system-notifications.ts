import type { Alert } from '@qr-tag/core/model';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from '@/locales';
import { wordsOfAlert } from '@/utils/alerts';
import type { PushPermission, SystemNotifications } from './types';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports "denied" before it has ever asked, so go by whether it may still ask.
function permissionOf(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs the channel before it prompts or notifies. On iOS this does nothing. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export const systemNotifications: SystemNotifications = {
  permissionStatus: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show(alert) {
    const { text, note } = wordsOfAlert(alert);
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: { body: note ? `${text}\n${note}` : text, data: { alert }, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(handler) {
    const handle = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data?.alert as Alert);
    };
    // The tap that launched the app came before anything could listen.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) handle(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  openSettings: () => Linking.openSettings(),
};
