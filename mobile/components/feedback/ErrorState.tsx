import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { code, message } = failureOf(error);
  return (
    <EmptyState
      icon={code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      body={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
