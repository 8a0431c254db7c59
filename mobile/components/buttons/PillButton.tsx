import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { DISABLED, SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Touchable } from './Touchable';

const TONES = {
  primary: { fill: 'accent', ink: 'onAccent' },
  quiet: { fill: 'control', ink: 'text' },
  danger: { fill: 'errorSurface', ink: 'error' },
  link: { fill: null, ink: 'accentText' },
} as const;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores taps, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
}

export function PillButton({
  label,
  onPress,
  tone = 'primary',
  icon,
  busy,
  disabled,
}: PillButtonProps) {
  const palette = usePalette();
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.pill, fill && { backgroundColor: palette[fill] }, disabled && DISABLED]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text variant="button" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: SIZE.pill,
  },
  label: { flexShrink: 1 },
});
