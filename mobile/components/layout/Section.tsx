import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text/Text';

interface SectionProps {
  title?: string;
  /** Small print under the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title ? (
        <Text variant="strong" level={2} style={styles.inset}>
          {title}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text variant="label" color="muted" style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  inset: { paddingHorizontal: 6 },
});
