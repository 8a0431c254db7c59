import type { Alert } from '@qr-tag/core/model';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/context/ToastProvider';
import { useBilling } from '@/hooks/useBilling';
import { localPush } from '@/services/push/local-push';
import { systemNotifications } from '@/services/push/system-notifications';
import type { AlertEvent } from '@/services/push/types';
import { startLiveUpdates } from '@/services/realtime/live-updates';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectToken } from '@/store/session';

const pathOf = ({ sessionId, tagId }: Alert): string =>
  sessionId ? `/chats/${sessionId}` : `/tags/${tagId}`;

/** Draws nothing. While an owner is signed in, it runs the socket and raises the alerts. */
export function LiveUpdates(): null {
  const store = useAppStore();
  const token = useAppSelector(selectToken);
  const billing = useBilling();
  const router = useRouter();
  const pathname = usePathname();
  const toast = useToast();

  const meetAlert = useEffectEvent(({ alert, tapped }: AlertEvent) => {
    const path = pathOf(alert);
    const open = pathname === path ? undefined : () => router.push(path);
    if (tapped) open?.();
    // A message in the open chat speaks for itself.
    else if (open || !alert.sessionId) {
      const icon = alert.sessionId ? 'message-text' : 'qrcode-scan';
      toast({ text: alert.text, icon, onPress: open });
    }
  });

  useEffect(() => (token ? startLiveUpdates(store, token) : undefined), [store, token]);
  useEffect(() => localPush.onAlert((event) => meetAlert(event)), []);
  // A failed read leaves the plan as it was last known.
  useEffect(() => void billing.getPlan().catch(() => {}), [billing]);
  // Notifications name the owner's tags, so they leave with the owner.
  useEffect(
    () => () => {
      if (!selectToken(store.getState())) void systemNotifications.dismissAll();
    },
    [store],
  );
  return null;
}
