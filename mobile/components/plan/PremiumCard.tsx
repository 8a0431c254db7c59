import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/text/IconDisc';
import { Text } from '@/components/text/Text';
import { GRADIENTS, ON_CARD, SIZE } from '@/constants/theme';
import { t } from '@/locales';

const BENEFITS = [
  { key: 'tags', icon: 'tag-multiple' },
  { key: 'privateMode', icon: 'incognito' },
] as const;

export function PremiumCard() {
  const colors = GRADIENTS.camera;
  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={styles.card}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.benefit}>
          <IconDisc name={icon} fill={ON_CARD.white} tint={colors[0]} />
          <View style={styles.words}>
            <Text variant="strong" style={styles.ink}>
              {t(`plan.benefits.${key}.title`)}
            </Text>
            <Text variant="small" style={styles.ink}>
              {t(`plan.benefits.${key}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZE.padding, padding: SIZE.padding, borderRadius: SIZE.radius },
  benefit: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
  ink: { color: ON_CARD.white },
});
