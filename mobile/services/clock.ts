import { MINUTE } from '@qr-tag/core/limits';
import { onForeground } from '@/services/realtime/foreground';

interface Reading {
  now: number;
  timeZone: string;
}

const watchers = new Set<() => void>();
let reading: Reading | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let stopListening: (() => void) | undefined;

/** The time to the minute and the device's zone, as all screens share them. */
export function readClock(): Reading {
  reading ??= { now: Date.now(), timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  return reading;
}

function tick(): void {
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  reading = undefined;
  watchers.forEach((watcher) => watcher());
}

/** Calls back as each minute begins, and when the app returns, since timers sleep with it. */
export function watchClock(watcher: () => void): () => void {
  watchers.add(watcher);
  if (watchers.size === 1) {
    stopListening = onForeground(tick);
    tick();
  }
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    clearTimeout(timer);
    stopListening?.();
  };
}
