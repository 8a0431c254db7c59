import { listeners } from '@qr-tag/core/chat/listeners';
import { AppState } from 'react-native';
import { onForeground } from '@/services/realtime/foreground';

const uncoverings = listeners<void>();
let systemSheets = 0;

/** A phone locks itself when it is left alone, so an app on its screen is in use. */
export function isAppInUse(): boolean {
  return AppState.currentState === 'active' && systemSheets === 0;
}

/** Calls back on each sign that the owner is here. */
export function onAppUse(listener: () => void): () => void {
  const stops = [onForeground(listener), uncoverings.add(listener)];
  return () => stops.forEach((stop) => stop());
}

/** iOS calls an app active while its print or share sheet hides it. */
export async function underSystemSheet(closed: Promise<unknown>): Promise<void> {
  systemSheets++;
  try {
    await closed;
  } finally {
    systemSheets--;
    uncoverings.tell();
  }
}
