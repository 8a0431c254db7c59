import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { PointerEvent, ScrollViewProps, ViewProps } from 'react-native';

/** Long enough for a flick to slow down, and for the finger to come back for the next one. */
const SETTLES_IN = 1000;

interface Held<Value> {
  value: Value;
  isHeld: boolean;
  /** For the view around each row. */
  touchProps: ViewProps;
  /** For the list. A phone cancels a touch once it has become a drag. */
  dragProps: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>;
}

/** Follows `latest`, except while a list is being touched and just after. */
export function useHeldUnderFinger<Value>(latest: Value): Held<Value> {
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);

  function hold(): void {
    clearTimeout(settling.current);
    setHeld((already) => already ?? { value: latest });
  }
  function release(): void {
    clearTimeout(settling.current);
    settling.current = setTimeout(() => setHeld(null), SETTLES_IN);
  }
  /** Unlike a touch, a mouse reports its release to whatever it is over by then. */
  function holdForMouse({ nativeEvent: { pointerType, button } }: PointerEvent): void {
    if (Platform.OS !== 'web' || pointerType !== 'mouse' || button !== 0) return;
    hold();
    window.addEventListener('pointerup', release, { once: true, capture: true });
  }

  return {
    value: held ? held.value : latest,
    isHeld: held !== null,
    touchProps: {
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerDown: holdForMouse,
    },
    dragProps: { onScrollBeginDrag: hold, onScrollEndDrag: release },
  };
}
