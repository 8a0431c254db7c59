import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { holdTaps } from '@/services/taps/second-taps';

export function ScreenStack({ children }: { children?: ReactNode }) {
  const { background } = usePalette();
  return (
    <Stack
      screenListeners={{ focus: holdTaps }}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}
    >
      {children}
    </Stack>
  );
}
