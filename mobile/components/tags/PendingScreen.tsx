import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { t } from '@/locales';

export function PendingScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Screen title={t('tags.detail.title')}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton heights={[300, 190]} />}
    </Screen>
  );
}
