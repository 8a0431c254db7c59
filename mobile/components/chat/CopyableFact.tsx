import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { SIZE } from '@/constants/theme';
import { useToast } from '@/context/ToastProvider';
import { t } from '@/locales';

export function CopyableFact({ text, children }: { text: string; children: ReactNode }) {
  const showToast = useToast();
  async function copy(): Promise<void> {
    const copied = await setStringAsync(text);
    showToast(
      copied ? { text: t('chats.copied') } : { text: t('chats.copyFailed'), icon: 'alert-circle' },
    );
  }
  return (
    <Touchable aria-label={t('chats.copy', { text })} onPress={copy} style={styles.target}>
      <View style={styles.fact}>{children}</View>
      <Icon name="content-copy" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  fact: { flexShrink: 1 },
});
