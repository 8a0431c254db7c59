import { router } from 'expo-router';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/locales';

export default function NotFoundScreen() {
  return (
    <Screen title={t('common.appName')} back={false}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.notFound.title')}
        body={t('common.notFound.body')}
        action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
