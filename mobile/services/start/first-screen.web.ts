import { SECOND } from '@qr-tag/core/limits';
import { keepForOffline } from './offline.web';

/** The first screen's own requests get a slow line to themselves for this long. */
const HEAD_START = 2 * SECOND;

let settle: () => void;

/** What the app needs only later is fetched after this. */
export const firstScreenSettled = new Promise<void>((resolve) => (settle = resolve));

export function firstScreenDrawn(): void {
  document.getElementById('splash')?.remove();
  setTimeout(settle, HEAD_START);
  void firstScreenSettled.then(keepForOffline);
}
