import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { holdTaps } from '@/services/taps/second-taps';
import { COVERED_SCREENS } from './covered-screens';

export function ScreenStack({ children }: { children?: ReactNode }) {
  const { background } = usePalette();
  return (
    <Stack
      screenListeners={{ focus: holdTaps }}
      screenLayout={COVERED_SCREENS.layout}
      screenOptions={{
        ...COVERED_SCREENS.options,
        headerShown: false,
        contentStyle: { backgroundColor: background },
      }}
    >
      {children}
    </Stack>
  );
}
