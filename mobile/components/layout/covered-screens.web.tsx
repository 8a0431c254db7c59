import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

const SHOWN = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
// With `content-visibility: hidden`, each row that a covered list measures would cost a layout.
const HIDDEN = { ...SHOWN, visibility: 'hidden' } as const;

function HiddenWhileCovered({ children }: { children: ReactNode }) {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}

/**
 * The stack gives a covered screen `display: none`, unless a transparent one covers it. A list
 * would then measure every row as empty and lose its place, so this hides it with its sizes kept.
 */
export const COVERED_SCREENS = {
  options: { presentation: 'transparentModal' } as const,
  layout: ({ children }: { children: ReactNode }) => (
    <HiddenWhileCovered>{children}</HiddenWhileCovered>
  ),
};
