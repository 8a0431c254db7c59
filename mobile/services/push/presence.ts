import { AppState } from 'react-native';
import { onForeground } from '@/services/realtime/foreground';

/** A phone locks itself when it is left alone, so an app on its screen is in use. */
export function isAppInUse(): boolean {
  return AppState.currentState === 'active';
}

/** Calls back on each sign that the owner is here. */
export const onAppUse = onForeground;
