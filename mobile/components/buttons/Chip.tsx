import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given for a chip that is one of a set of choices. */
  selected?: boolean;
}

/** Its touch target is taller than the pill, so rows of chips need no gap between them. */
export function Chip({ label, onPress, icon, selected }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onSelected' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="small" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  target: { maxWidth: '100%', paddingVertical: 4, borderRadius: SIZE.pill },
  pill: {
    minHeight: SIZE.touch - 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: SIZE.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  selected: { backgroundColor: palette.selected, borderColor: palette.selected },
  label: { flexShrink: 1 },
}));
