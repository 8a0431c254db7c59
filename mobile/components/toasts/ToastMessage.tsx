import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

export interface ToastContent {
  text: string;
  /** Small print under the text. */
  note?: string;
  icon?: IconName;
}

export function ToastMessage({ text, note, icon = 'check-circle' }: ToastContent) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon name={icon} color="onSelected" />
      <View style={styles.text}>
        <Text variant="small" color="onSelected">
          {text}
        </Text>
        {note ? (
          <Text variant="label" color="onSelected">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 12,
    borderRadius: SIZE.radius,
    backgroundColor: palette.selected,
  },
  text: { flex: 1, gap: 2 },
}));
