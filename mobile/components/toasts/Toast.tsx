import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SHADOW, SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

export interface ToastContent {
  text: string;
  icon?: IconName;
  onPress?: () => void;
}

const ABOVE_MAIN_ACTION = 84;

/** The live region is always there, since screen readers miss one that appears with its text. */
export function Toast({ content, onDone }: { content: ToastContent | null; onDone: () => void }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const message = content && (
    <View style={[styles.toast, !content.onPress && styles.passive]}>
      <Icon name={content.icon ?? 'check-circle'} color="onSelected" />
      <Text variant="small" color="onSelected" style={styles.text}>
        {content.text}
      </Text>
      {content.onPress && <Icon name="chevron-right" color="onSelected" />}
    </View>
  );
  const open = (): void => {
    onDone();
    content?.onPress?.();
  };
  return (
    <View role="status" style={[styles.region, { bottom: bottom + ABOVE_MAIN_ACTION }]}>
      {content?.onPress ? <Touchable onPress={open}>{message}</Touchable> : message}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  region: {
    position: 'absolute',
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SIZE.margin,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SIZE.padding,
    paddingVertical: 12,
    borderRadius: SIZE.radius,
    backgroundColor: palette.selected,
    boxShadow: SHADOW,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1 },
}));
