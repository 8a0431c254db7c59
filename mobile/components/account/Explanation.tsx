import { StyleSheet } from 'react-native';
import { Text } from '@/components/text/Text';

/** A paragraph between rows and buttons, in line with the titles of sections. */
export function Explanation({ text }: { text: string }) {
  return (
    <Text color="muted" style={styles.paragraph}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ paragraph: { paddingHorizontal: 6, paddingBottom: 4 } });
