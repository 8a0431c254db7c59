import type { Alert } from '@qr-tag/core/model';
import { ownerSocket } from '@/services/realtime/owner-socket';
import { isAppInUse } from './presence';
import { systemNotifications } from './system-notifications';
import type { PushService } from './types';

let lastAcknowledged: Alert | null = null;

function acknowledge(alert: Alert): void {
  lastAcknowledged = alert;
  ownerSocket.send({ type: 'alert:ack', id: alert.id });
}

async function notify(alert: Alert): Promise<void> {
  if ((await systemNotifications.permissionStatus()) !== 'granted') return;
  // Where the platform refuses to notify, the email still goes out.
  await systemNotifications.show(alert).catch(() => {});
}

/** Raises alerts from the owner's socket, with no push vendor. */
export const localPush: PushService = {
  register: systemNotifications.requestPermission,
  permissionStatus: systemNotifications.permissionStatus,
  acknowledge,

  onAlert(handler) {
    const stopFrames = ownerSocket.onFrame((frame) => {
      if ('alert' in frame && frame.alert) {
        if (!isAppInUse()) void notify(frame.alert);
        handler({ alert: frame.alert, tapped: false });
      } else if (frame.type === 'ready' && lastAcknowledged) {
        // Coming back to the app replaces the socket that the first answer went to.
        acknowledge(lastAcknowledged);
        lastAcknowledged = null;
      }
    });
    const stopTaps = systemNotifications.onTap((alert) => {
      acknowledge(alert);
      handler({ alert, tapped: true });
    });
    return () => {
      stopFrames();
      stopTaps();
      lastAcknowledged = null;
    };
  },
};
