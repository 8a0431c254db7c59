import { listeners } from '@qr-tag/core/chat/listeners';
import { MINUTE } from '@qr-tag/core/limits';

const uses = listeners<void>();
let lastUsedAt = Date.now();

function noteUse(): void {
  lastUsedAt = Date.now();
  uses.tell();
}

for (const type of [
  'pointerdown',
  'pointermove',
  'keydown',
  'wheel',
  'focus',
  'visibilitychange',
]) {
  window.addEventListener(type, noteUse, { capture: true, passive: true });
}

/** A tab can stay visible on a desk that nobody sits at, so it must have been touched lately. */
export function isAppInUse(): boolean {
  return (
    document.visibilityState === 'visible' &&
    document.hasFocus() &&
    Date.now() - lastUsedAt < MINUTE
  );
}

export const onAppUse = uses.add;
