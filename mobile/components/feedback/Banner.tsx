import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SIZE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const TONES = {
  info: { fill: 'control', ink: 'text', icon: 'information-outline' },
  warning: { fill: 'notice', ink: 'onNotice', icon: 'alert-outline' },
  error: { fill: 'errorSurface', ink: 'error', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({ text, tone = 'info', icon, actions }: BannerProps) {
  const palette = usePalette();
  const { fill, ink, icon: toneIcon } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: palette[fill] }]}>
      <View style={styles.message}>
        <Icon name={icon ?? toneIcon} color={ink} />
        <Text
          role={tone === 'error' ? 'alert' : 'status'}
          accessibilityLiveRegion="polite"
          variant="small"
          color={ink}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Text variant="strong" color={ink} style={styles.actionLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SIZE.margin, borderRadius: SIZE.radius },
  message: { flexDirection: 'row', gap: 10, paddingVertical: 12 },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 24,
    marginTop: -12,
    marginStart: 30,
  },
  action: { minHeight: SIZE.touch, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { fontSize: TYPE.small.fontSize, textDecorationLine: 'underline' },
});
