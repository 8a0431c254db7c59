import { listeners } from '@qr-tag/core/chat/listeners';
import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import type { TextStyle } from 'react-native';
import { PALETTES } from '@/constants/theme';
import type { ColorName, Palette } from '@/constants/theme';

const changes = listeners<void>();
let scheme = Appearance.getColorScheme();

// On the web, useColorScheme asks the browser at each render, and Chromium can then skip the
// event for a change that came during one. The screen would keep its old colours.
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  changes.tell();
});

function useScheme(): 'light' | 'dark' {
  return useSyncExternalStore(changes.add, () => scheme) === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each palette once, and returns the hook that picks between them. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** Each colour of the palette as a text style. */
export const useInks = paletteStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
