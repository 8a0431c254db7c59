import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { DISABLED, SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** Spoken in place of the icon. */
  label: string;
  onPress: () => void;
  accent?: boolean;
  /** Marks that something new waits behind the button. */
  dot?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, accent, dot, ...press }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...press}
      style={[styles.button, accent && styles.accent, press.disabled && DISABLED]}
    >
      <Icon name={icon} size={22} color={accent ? 'onAccent' : 'text'} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  accent: { backgroundColor: palette.accent, borderColor: palette.accent },
  dot: {
    position: 'absolute',
    top: -2,
    end: -2,
    width: 14,
    height: 14,
    borderRadius: SIZE.pill,
    borderWidth: 2,
    borderColor: palette.background,
    backgroundColor: palette.accentText,
  },
}));
