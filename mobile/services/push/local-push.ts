import type { Alert } from '@qr-tag/core/model';
import { ownerSocket } from '@/services/realtime/owner-socket';
import { isAppInUse } from './presence';
import { systemNotifications } from './system-notifications';
import type { PushService } from './types';

function acknowledge({ id }: Alert): void {
  ownerSocket.send({ type: 'alert:ack', id });
}

async function notify(alert: Alert): Promise<void> {
  if ((await systemNotifications.permissionStatus()) !== 'granted') return;
  // Where the platform refuses to notify, the email still goes out.
  await systemNotifications.show(alert).catch(() => {});
}

/**
 * Raises alerts from the owner's socket, with no push vendor. The server emails an alert that
 * no app acknowledges, so one is acknowledged only when the owner is known to have met it.
 */
export const localPush: PushService = {
  register: systemNotifications.requestPermission,
  permissionStatus: systemNotifications.permissionStatus,

  onAlert(handler) {
    let lastTapped: Alert | null = null;
    const stopFrames = ownerSocket.onFrame((frame) => {
      if ('alert' in frame && frame.alert) {
        if (isAppInUse()) acknowledge(frame.alert);
        else void notify(frame.alert);
        handler({ alert: frame.alert, tapped: false });
      } else if (frame.type === 'ready' && lastTapped) {
        // A tap also resumes the app, which replaces the socket that the first answer went to.
        acknowledge(lastTapped);
        lastTapped = null;
      }
    });
    const stopTaps = systemNotifications.onTap((alert) => {
      lastTapped = alert;
      acknowledge(alert);
      handler({ alert, tapped: true });
    });
    return () => {
      stopFrames();
      stopTaps();
    };
  },
};
