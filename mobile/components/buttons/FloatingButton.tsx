import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { Icon } from '@/components/text/Icon';
import { SIZE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { singleTap } from '@/services/taps/second-taps';

/** How much of a list's end it would cover. */
export const FLOATING_BUTTON_ROOM = 84;

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const palette = usePalette();
  return (
    <FAB
      icon={({ size }) => <Icon name="plus" size={size} color="onAccent" />}
      label={label}
      color={palette.onAccent}
      theme={{ roundness: SIZE.pill, fonts: { labelLarge: TYPE.button } }}
      onPress={singleTap(onPress)}
      style={[styles.button, { backgroundColor: palette.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: SIZE.margin, bottom: 20 },
});
