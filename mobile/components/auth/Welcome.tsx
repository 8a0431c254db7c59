import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardFan } from '@/components/cards/CardFan';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';

interface WelcomeProps {
  title: string;
  body: string;
  children: ReactNode;
}

/** The frame of every step of signing in. */
export function Welcome({ title, body, children }: WelcomeProps) {
  return (
    <Screen back={false}>
      <View style={styles.welcome}>
        <CardFan />
        <Text variant="title" level={1} centered>
          {title}
        </Text>
        <Text color="muted" centered style={styles.body}>
          {body}
        </Text>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SIZE.gap,
    paddingVertical: 24,
  },
  body: { marginTop: -6, marginBottom: 10, paddingHorizontal: 8 },
});
