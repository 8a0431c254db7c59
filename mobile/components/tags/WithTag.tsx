import type { Tag } from '@qr-tag/core/model';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTag } from '@/store/tags';
import { useSyncTagsQuery } from '@/store/tags-api';
import { PendingScreen } from './PendingScreen';

/** Draws its child for the tag that the route names, or says why it cannot. */
export function WithTag({ children }: { children: (tag: Tag) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tag = useAppSelector((state) => selectTag(state, id));
  return tag ? children(tag) : <MissingTag />;
}

function MissingTag() {
  const { isSuccess, isFetching, error, refetch } = useSyncTagsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  if (!isSuccess || isFetching) return <PendingScreen error={error} onRetry={refetch} />;
  return (
    <Screen title={t('tags.detail.title')}>
      <EmptyState
        icon="tag-off"
        title={t('tags.detail.goneTitle')}
        body={t('tags.detail.goneBody')}
        action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
