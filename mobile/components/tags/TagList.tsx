import { mayAddTag } from '@qr-tag/core/plans';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FLOATING_BUTTON_ROOM, FloatingButton } from '@/components/buttons/FloatingButton';
import { CardFan } from '@/components/cards/CardFan';
import { CardMenu } from '@/components/cards/CardMenu';
import { TagCard } from '@/components/cards/TagCard';
import { ReconnectingBanner } from '@/components/chats/ReconnectingBanner';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { List } from '@/components/lists/List';
import { CityCredit } from '@/components/scans/CityCredit';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { SIZE } from '@/constants/theme';
import { useHeldUnderFinger } from '@/hooks/useHeldUnderFinger';
import { useNow } from '@/hooks/useNow';
import { useScrollFade } from '@/hooks/useScrollFade';
import { useTapHold } from '@/hooks/useTapHold';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { selectTags, selectTagsComplete } from '@/store/tags';
import { useSyncTagsQuery } from '@/store/tags-api';
import { filteredTags, urgentFirst } from '@/utils/find-tags';
import type { TagFilter } from '@/utils/find-tags';
import { TagListFilters } from './TagListFilters';
import { TagListHeader } from './TagListHeader';

// A wider card stays as tall as this one.
const PHONE_CARD_WIDTH = 380;
// Cards move to and from the top. The pages that join a long list at its end move nothing.
const WATCHED_CARDS = 50;

/** `children` are banners about the tags. The empty list keeps to its one button. */
export function TagList({ children }: { children?: ReactNode }) {
  const latestTags = useAppSelector(selectTags);
  const { value: tags, isHeld, touchProps, dragProps } = useHeldUnderFinger(latestTags);
  const [filter, setFilter] = useState<TagFilter>({});
  const [menuTagId, setMenuTagId] = useState<string>();
  const sorted = urgentFirst(tags);
  const shown = filteredTags(sorted, filter);
  // A finger may already be on its way down when the cards change places.
  const leaders = sorted.slice(0, WATCHED_CARDS).map(({ id }) => id);
  useTapHold(useIsFocused() && leaders.join());
  const hasSeveral = tags.length > 1;
  const complete = useAppSelector(selectTagsComplete);
  const plan = useAppSelector(selectUser)?.plan;
  const online = useAppSelector((state) => state.api.config.online);
  const { error, refetch } = useSyncTagsQuery();
  const now = useNow();
  const [pulled, setPulled] = useState(false);
  const hasTags = tags.length > 0;
  // Mounted anew with its first cards, for the same reason as PagedList.
  const listKey = hasTags ? 'cards' : 'none';
  const { opacity, onScroll, onScrolled } = useScrollFade(listKey);
  const { width } = useWindowDimensions();
  const cardHeight = Math.min(width - 2 * SIZE.margin, PHONE_CARD_WIDTH) / SIZE.cardRatio;

  const retry = (): void => void refetch();
  const onRefresh = (): void => {
    setPulled(true);
    void refetch().then(() => setPulled(false));
  };
  const addTag = (): void =>
    router.navigate(!plan || mayAddTag(plan, latestTags.length) ? '/tags/new' : '/paywall');
  const failure = error && failureOf(error);
  const offline = !online || failure?.code === 'offline';
  const warning = offline ? t('tags.list.offline') : failure?.message;

  const whileUnread = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Skeleton heights={[cardHeight, cardHeight]} />
  );
  const firstTag = (
    <EmptyState
      art={<CardFan />}
      title={t('tags.list.emptyTitle')}
      body={t('tags.list.emptyBody')}
      action={{ label: t('tags.list.add'), icon: 'plus', onPress: addTag }}
    />
  );
  const noMatch = (
    <EmptyState
      icon="magnify"
      title={t('tags.list.noMatch')}
      action={{ label: t('tags.list.showAll'), onPress: () => setFilter({}) }}
    />
  );
  const noTags = complete ? firstTag : whileUnread;
  const select = (): void => router.navigate({ pathname: '/tags/select', params: { ...filter } });
  return (
    <View style={styles.fill}>
      <List
        key={listKey}
        items={shown}
        rowHeight={cardHeight + SIZE.gap}
        renderRow={(item) => (
          <View {...touchProps}>
            <TagCard
              tag={item}
              now={now}
              minHeight={cardHeight}
              onMenu={hasSeveral ? setMenuTagId : undefined}
            />
          </View>
        )}
        onPhone={{ ...dragProps, refreshing: pulled, onRefresh, onScroll }}
        onScrolled={onScrolled}
        roomBelow={hasTags ? FLOATING_BUTTON_ROOM : 0}
        empty={hasTags ? noMatch : noTags}
        footer={shown.some(({ lastScan }) => lastScan?.city) ? <CityCredit /> : null}
        header={
          <TagListHeader
            opacity={opacity}
            keepsHeight={isHeld}
            onSelect={hasSeveral ? select : undefined}
          >
            {warning && (complete || hasTags) ? (
              <Banner
                icon="cloud-off-outline"
                text={warning}
                actions={[{ label: t('common.retry'), onPress: retry }]}
              />
            ) : (
              <ReconnectingBanner />
            )}
            {hasTags && children}
            {hasTags && <TagListFilters tags={tags} filter={filter} onChange={setFilter} />}
          </TagListHeader>
        }
      />
      {hasTags && <FloatingButton label={t('tags.list.add')} onPress={addTag} />}
      {menuTagId && (
        <CardMenu key={menuTagId} tagId={menuTagId} onClose={() => setMenuTagId(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
