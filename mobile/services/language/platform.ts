import { I18nManager } from 'react-native';
import type { TextStyle, ViewProps } from 'react-native';
import { currentDirection } from '@/locales';

/** A phone reads `left` as the side on which a line starts. */
export const LINE_START: TextStyle['textAlign'] = 'left';

/** Only a browser is opened by a link that names a language. */
export const linkedLanguage = (): string | null => null;

/** The phone's own parts follow this from the next start. */
export function tellPlatform(): void {
  const isRightToLeft = currentDirection() === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
}

export const rootViewProps = (): ViewProps => ({
  style: { flex: 1, direction: currentDirection() },
});
