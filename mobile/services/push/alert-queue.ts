/** The alerts that wait for their turn on the screen, oldest first. */
import { listeners } from '@qr-tag/core/chat/listeners';
import type { Alert } from '@qr-tag/core/model';
import { pathOfAlert } from '@/utils/alerts';

const changes = listeners<void>();
let waiting: Alert[] = [];

function replaceWith(alerts: Alert[]): void {
  waiting = alerts;
  changes.tell();
}

const othersThan = (alert: Alert): Alert[] =>
  waiting.filter((other) => pathOfAlert(other) !== pathOfAlert(alert));

/** It holds one alert for each chat or tag, so a tab left open for days gathers no pile. */
export const alertQueue = {
  read: (): Alert[] => waiting,
  onChange: changes.add,
  add: (alert: Alert): void => replaceWith([...othersThan(alert), alert]),
  remove: (alert: Alert): void => replaceWith(othersThan(alert)),
  clear: (): void => replaceWith([]),
};
