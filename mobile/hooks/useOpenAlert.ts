import type { Alert } from '@qr-tag/core/model';
import { router, usePathname } from 'expo-router';
import { alertQueue } from '@/services/push/alert-queue';
import { pathOfAlert } from '@/utils/alerts';

/** Returns the function that leads from an alert to its chat or tag. */
export function useOpenAlert(): (alert: Alert) => void {
  const pathname = usePathname();
  return (alert) => {
    alertQueue.remove(alert);
    if (pathname !== pathOfAlert(alert)) router.push(pathOfAlert(alert));
  };
}
