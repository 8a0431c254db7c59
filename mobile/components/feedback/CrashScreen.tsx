import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';
import { EmptyState } from './EmptyState';

/** Stands in for the whole app when drawing it throws, so it can rely on no provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { background } = usePalette();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: background }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </ScrollView>
  );
}
