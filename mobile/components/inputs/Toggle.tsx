import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { DISABLED, ON_CARD, SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { feelSelection } from '@/services/display/haptics';

interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Disabled, with a padlock. */
  locked?: boolean;
  /** Disabled for a moment, as while its form is saved. */
  disabled?: boolean;
  hint?: string;
}

export function Toggle({ label, value, onChange, locked, disabled, hint }: ToggleProps) {
  const styles = useStyles();
  const flip = (): void => {
    feelSelection();
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={locked || disabled}
      onPress={flip}
      style={[styles.target, disabled && DISABLED]}
    >
      <View style={[styles.track, value && styles.on, locked && styles.locked]}>
        <View style={[styles.thumb, locked && styles.lockedThumb]} />
        {locked && <Icon name="lock" size={14} color="muted" />}
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  target: { width: SIZE.touch, height: SIZE.touch, justifyContent: 'center', borderRadius: 12 },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: 3,
    borderRadius: SIZE.pill,
    backgroundColor: palette.switchOff,
  },
  on: { justifyContent: 'flex-end', backgroundColor: palette.accentText },
  locked: { backgroundColor: palette.border },
  thumb: { width: 20, height: 20, borderRadius: SIZE.pill, backgroundColor: ON_CARD.white },
  lockedThumb: { backgroundColor: palette.surface },
}));
