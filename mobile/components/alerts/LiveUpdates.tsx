import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useIsFrontWindow } from '@/context/WindowContext';
import { useBilling } from '@/hooks/useBilling';
import { useOpenAlert } from '@/hooks/useOpenAlert';
import { alertQueue } from '@/services/push/alert-queue';
import { localPush } from '@/services/push/local-push';
import { systemNotifications } from '@/services/push/system-notifications';
import type { AlertEvent } from '@/services/push/types';
import { startLiveUpdates } from '@/services/realtime/live-updates';
import { selectUser } from '@/store/account';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectToken } from '@/store/session';
import { pathOfAlert } from '@/utils/alerts';

/** Draws nothing. While an owner is signed in, it runs the socket and raises the alerts. */
export function LiveUpdates(): null {
  const store = useAppStore();
  const token = useAppSelector(selectToken);
  const ownerId = useAppSelector(selectUser)?.id;
  const billing = useBilling();
  const pathname = usePathname();
  const isUncovered = useIsFrontWindow();
  const open = useOpenAlert();

  const meetAlert = useEffectEvent(({ alert, tapped }: AlertEvent) => {
    // A message in the open chat speaks for itself, and reading it is what stops its email.
    const isInOpenChat = alert.sessionId && isUncovered && pathname === pathOfAlert(alert);
    if (tapped) open(alert);
    else if (!isInOpenChat) alertQueue.add(alert);
  });

  useEffect(() => (token ? startLiveUpdates(store, token) : undefined), [store, token]);
  useEffect(() => localPush.onAlert((event) => meetAlert(event)), []);
  // A failed read leaves the plan as it was last known.
  useEffect(() => void billing.getPlan().catch(() => {}), [billing]);
  // Alerts name the owner's tags, so they leave with the owner.
  useEffect(() => (ownerId ? alertQueue.clear : undefined), [ownerId]);
  useEffect(
    () => () => {
      if (!selectToken(store.getState())) void systemNotifications.dismissAll();
    },
    [store],
  );
  return null;
}
