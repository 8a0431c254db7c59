import { useLayoutEffect, useRef } from 'react';
import { holdTaps } from '@/services/taps/second-taps';

/**
 * Ignores taps for a moment after each change of `scene`. It is for controls that replace others
 * without a tap, such as on the server's answer. Screens, sheets and dialogs need no call.
 */
export function useTapHold(scene: string | number | boolean): void {
  const shown = useRef(scene);
  useLayoutEffect(() => {
    if (shown.current !== scene) holdTaps();
    shown.current = scene;
  }, [scene]);
}
