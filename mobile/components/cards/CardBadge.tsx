import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { ON_CARD, SIZE } from '@/constants/theme';

const TONES = {
  plain: { fill: ON_CARD.badge, ink: ON_CARD.white },
  lost: { fill: ON_CARD.lostBadge, ink: ON_CARD.lostText },
  bright: { fill: ON_CARD.white, ink: ON_CARD.ink },
};

interface CardBadgeProps {
  icon: IconName;
  label: string;
  tone?: keyof typeof TONES;
}

export function CardBadge({ icon, label, tone = 'plain' }: CardBadgeProps) {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} tint={ink} />
      <Text variant="badge" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: SIZE.pill,
  },
});
