import type { TextStyle, ViewProps } from 'react-native';
import { currentDirection, currentLanguage } from '@/locales';

export const LINE_START = 'start' as TextStyle['textAlign'];

/** A mail names the language that it was asked for in, since it may open in another browser. */
export const linkedLanguage = (): string | null => new URLSearchParams(location.search).get('lang');

export function tellPlatform(): void {
  document.documentElement.lang = currentLanguage();
  document.documentElement.dir = currentDirection();
}

/** React Native for Web turns `start` and `end` into sides by the nearest view with a `dir`. */
export const rootViewProps = (): ViewProps & { dir: string } => ({
  dir: currentDirection(),
  style: { flex: 1 },
});
