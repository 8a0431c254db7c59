import type { Alert } from '@qr-tag/core/model';

/** `unavailable`: a browser with no notifications, as on any plain-HTTP address. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface AlertEvent {
  alert: Alert;
  /** The owner tapped its notification, as opposed to its arriving while the app is on screen. */
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission to notify. */
  register(): Promise<PushPermission>;
  permissionStatus(): Promise<PushPermission>;
  /** Tells the server that the owner has met the alert, so that it sends no email. */
  acknowledge(alert: Alert): void;
  /** Returns the function that removes the handler. */
  onAlert(handler: (event: AlertEvent) => void): () => void;
}

/** The platform's own notifications. */
export interface SystemNotifications {
  permissionStatus(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  show(alert: Alert): Promise<void>;
  onTap(handler: (alert: Alert) => void): () => void;
  dismissAll(): Promise<void>;
  /** Null in a browser, whose settings no page can open. */
  openSettings: (() => Promise<void>) | null;
}
