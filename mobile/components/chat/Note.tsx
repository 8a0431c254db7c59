import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';

/** A quiet line that must not compete with the messages. */
export function Note({
  icon,
  text,
  centered,
}: {
  icon: IconName;
  text: string;
  centered?: boolean;
}) {
  return (
    <View style={[styles.note, centered && styles.centered]}>
      <Icon name={icon} size={14} color="muted" />
      <Text variant="label" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  centered: { justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 4 },
  text: { flexShrink: 1 },
});
