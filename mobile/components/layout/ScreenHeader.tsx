import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/locales';

export interface ScreenHeaderProps {
  title?: string;
  /** A second line, which makes the title smaller. */
  subtitle?: string;
  /** Where Back leads when there is no history. `false` leaves the button out. */
  back?: Href | false;
  /** Round buttons at the end. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, back = '/', actions }: ScreenHeaderProps) {
  const goBack = useGoBack(back || '/');
  return (
    <View style={styles.header}>
      {back && <RoundButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
      <View style={styles.titles}>
        {title ? (
          <Text variant={subtitle ? 'heading' : 'title'} level={1} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SIZE.margin,
    paddingTop: 16,
    paddingBottom: 12,
  },
  titles: { flex: 1 },
});
