import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';

export function ScreenStack({ children }: { children?: ReactNode }) {
  const { background } = usePalette();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
      {children}
    </Stack>
  );
}
