import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

const FADE_FROM = 12;
const GONE_AT = 64;

function scrollFade() {
  const scrolled = new Animated.Value(0);
  let shown = 0;
  function show(offset: number): void {
    shown = offset;
    scrolled.setValue(offset);
  }
  /** A browser renders for each value, so it is given none while there is nothing to fade. */
  function onScrolled(scrolledBy: number): void {
    const offset = Math.min(scrolledBy, GONE_AT);
    if (offset !== shown) show(offset);
  }
  return {
    opacity: scrolled.interpolate({
      inputRange: [FADE_FROM, GONE_AT],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    }),
    onScrolled,
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
      useNativeDriver: Platform.OS !== 'web',
    }),
    reset: () => show(0),
  };
}

/** Fades a title out as its list is scrolled. A list with a new key starts from the top. */
export function useScrollFade(listKey: string) {
  const [{ reset, ...fade }] = useState(scrollFade);
  useEffect(reset, [reset, listKey]);
  return fade;
}
