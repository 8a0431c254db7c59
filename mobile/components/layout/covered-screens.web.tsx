import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

const SHOWN = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
const HIDDEN = { ...SHOWN, visibility: 'hidden' } as const;

function HiddenWhileCovered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // A link opens its screen over the tag list, which can wait until the owner goes back to it.
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return <div style={isFocused ? SHOWN : HIDDEN}>{wasFocused && children}</div>;
}

/**
 * The stack gives a covered screen `display: none`, unless a transparent one covers it. A list
 * needs its sizes to keep its place and follow new rows, so this hides it with its layout kept.
 */
export const COVERED_SCREENS = {
  options: { presentation: 'transparentModal' } as const,
  layout: ({ children }: { children: ReactNode }) => (
    <HiddenWhileCovered>{children}</HiddenWhileCovered>
  ),
};
