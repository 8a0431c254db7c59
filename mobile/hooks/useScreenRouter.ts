import { router, useNavigation } from 'expo-router';
import type { Href } from 'expo-router';

type Move = (href: Href) => void;

export interface ScreenRouter extends Record<'push' | 'navigate' | 'replace' | 'dismissTo', Move> {
  /** A screen opened by a link or a reload has nothing behind it, so it goes to `fallback`. */
  back(fallback: Href): void;
}

/**
 * The router for use after an `await`. It moves only while the calling screen is in front, so slow
 * work that ends after the owner has left does not pull them away from where they are.
 */
export function useScreenRouter(): ScreenRouter {
  const navigation = useNavigation();
  const whileInFront =
    (move: Move): Move =>
    (href) => {
      if (navigation.isFocused()) move(href);
    };
  return {
    push: whileInFront(router.push),
    navigate: whileInFront(router.navigate),
    replace: whileInFront(router.replace),
    dismissTo: whileInFront(router.dismissTo),
    back: whileInFront((fallback) =>
      router.canGoBack() ? router.back() : router.replace(fallback),
    ),
  };
}
