import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '@/constants/theme';

const GAP = 8;

/**
 * Takes room of its own at an edge of the window, so that it covers nothing. The live region is
 * there even when empty, since screen readers miss one that appears with its text.
 */
export function EdgeStrip({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  // The screen beside it still leaves room for the system's bar, which the margin takes back.
  const clearOfBar =
    edge === 'top'
      ? { paddingTop: top + GAP, marginBottom: -top }
      : { paddingBottom: bottom + GAP, marginTop: -bottom };
  return (
    <View role="status" style={children ? [styles.strip, clearOfBar] : undefined}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    zIndex: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    gap: GAP,
    paddingHorizontal: SIZE.margin,
    paddingTop: GAP,
  },
});
