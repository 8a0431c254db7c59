import { ActivityIndicator, StyleSheet } from 'react-native';
import { ON_CARD } from '@/constants/theme';
import { t } from '@/locales';

/** This stands on the dimmed screen until a sheet's code has come. */
export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={ON_CARD.white}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'none' } });
