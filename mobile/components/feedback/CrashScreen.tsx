import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';
import { serverCopies } from '@/services/storage/shelves';
import { EmptyState } from './EmptyState';

let tries = 0;

/** A damaged copy would crash every start. The first try keeps them, as the owner may be offline. */
function prepareRetry(): void {
  if (++tries > 1) serverCopies.clear();
}

/** Stands in for the whole app when drawing it throws, so it can rely on no provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { background } = usePalette();
  const tryAgain = (): void => {
    prepareRetry();
    void retry();
  };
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
        action={{ label: t('common.retry'), onPress: tryAgain }}
      />
    </ScrollView>
  );
}
