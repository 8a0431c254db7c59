import type { Contact, Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Touchable } from '@/components/buttons/Touchable';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { Row } from '@/components/rows/Row';
import { Text } from '@/components/text/Text';
import { ITEM_ICONS } from '@/constants/items';
import { SIZE } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTags, selectTagsComplete } from '@/store/tags';
import { useSyncTagsQuery } from '@/store/tags-api';
import { filteredTags, urgentFirst } from '@/utils/find-tags';
import type { TagFilter } from '@/utils/find-tags';
import { PrintSelection } from './PrintSelection';
import { isPassedOver, isSelected, toggled, withAll } from './selection';
import type { Selection } from './selection';
import { SwitchModesSheet } from './SwitchModesSheet';

/** Rows keep the places they had when the screen opened, and new tags join at the end. */
function useSteadyOrder(tags: Tag[]): Tag[] {
  const [places] = useState(() => new Map(urgentFirst(tags).map(({ id }, place) => [id, place])));
  const placeOf = ({ id }: Tag): number => places.get(id) ?? places.size;
  return [...tags].sort((a, b) => placeOf(a) - placeOf(b));
}

function detailOf(tag: Tag, selected: boolean): string {
  const mode = t(`tags.mode.${tag.mode}`);
  if (tag.locked) return t('tags.select.locked', { mode });
  return tag.mode === 'lost' && !selected ? t('tags.select.keepsMode', { mode }) : mode;
}

/** Offers the tags that the list showed under `filter`. */
export function TagSelection({ filter, contact }: { filter: TagFilter; contact: Contact }) {
  const tags = useSteadyOrder(filteredTags(useAppSelector(selectTags), filter));
  const complete = useAppSelector(selectTagsComplete);
  const { error, refetch } = useSyncTagsQuery();
  const goBack = useGoBack();
  const [selection, setSelection] = useState<Selection>({});
  const [opened, setOpened] = useState<'print' | 'mode'>();
  const close = (): void => setOpened(undefined);
  const selected = tags.filter((tag) => isSelected(selection, tag));
  const count = selected.length;
  const hasAll = count > 0 && tags.every((tag) => tag.mode === 'lost' || selection[tag.id]);

  const selectAll = (
    <Touchable
      onPress={() => setSelection(hasAll ? {} : withAll(selection, tags))}
      style={styles.all}
    >
      <Text variant="button" color="accentText" centered>
        {t(hasAll ? 'tags.select.none' : 'tags.select.all')}
      </Text>
    </Touchable>
  );
  const footer = (
    <View style={styles.actions}>
      <View style={styles.action}>
        <PillButton
          tone="quiet"
          icon="printer"
          label={t('labels.print')}
          disabled={count === 0}
          onPress={() => setOpened('print')}
        />
      </View>
      <View style={styles.action}>
        <PillButton
          icon="swap-horizontal"
          label={t('tags.select.setMode')}
          disabled={count === 0}
          onPress={() => setOpened('mode')}
        />
      </View>
    </View>
  );
  return (
    <Screen
      title={count > 0 ? t('tags.select.count', { count }) : t('tags.select.title')}
      subtitle={t('tags.select.total', { count: tags.length })}
      actions={complete && selectAll}
      scroll={false}
      footer={footer}
    >
      <PagedList
        label={t('tags.select.title')}
        items={complete ? tags : undefined}
        query={{
          error,
          refetch,
          isFetchingNextPage: false,
          hasNextPage: false,
          fetchNextPage: refetch,
        }}
        empty={<EmptyState icon="magnify" title={t('tags.list.noMatch')} />}
        renderRow={(tag) => (
          <Row
            multiple
            icon={tag.locked ? 'lock' : ITEM_ICONS[tag.itemType]}
            label={tag.name}
            detail={detailOf(tag, isSelected(selection, tag))}
            selected={isSelected(selection, tag)}
            onPress={() => setSelection(toggled(selection, tag))}
          />
        )}
      />
      {opened === 'mode' && (
        <SwitchModesSheet tags={selected} contact={contact} onClose={close} onDone={goBack} />
      )}
      {opened === 'print' && (
        <PrintSelection
          tags={selected}
          passedOver={tags.filter((tag) => isPassedOver(selection, tag))}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  all: { minHeight: SIZE.touch, maxWidth: '36%', justifyContent: 'center', paddingHorizontal: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
