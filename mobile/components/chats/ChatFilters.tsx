import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { SIZE } from '@/constants/theme';
import { t } from '@/locales';
import type { ChatFilter } from '@/store/chats-api';
import { useAppSelector } from '@/store/hooks';
import { selectTag, selectTags } from '@/store/tags';
import { TagFilterSheet } from './TagFilterSheet';

interface ChatFiltersProps {
  filter: ChatFilter;
  onChange: (filter: ChatFilter) => void;
}

export function ChatFilters({ filter, onChange }: ChatFiltersProps) {
  const { tagId, archived } = filter;
  const [choosing, setChoosing] = useState(false);
  const tagName = useAppSelector((state) => tagId && selectTag(state, tagId)?.name);
  const hasSeveralTags = useAppSelector((state) => selectTags(state).length > 1);
  return (
    <View style={styles.filters}>
      <View role="radiogroup" aria-label={t('chats.filter.show')} style={styles.choices}>
        <Chip
          label={t('chats.filter.recent')}
          selected={!archived}
          onPress={() => onChange({ tagId, archived: false })}
        />
        <Chip
          label={t('chats.filter.archived')}
          selected={archived}
          onPress={() => onChange({ tagId, archived: true })}
        />
      </View>
      {(hasSeveralTags || tagId) && (
        <Chip
          icon="filter-variant"
          label={tagId ? tagName || t('chats.filter.deletedTag') : t('chats.filter.allTags')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <TagFilterSheet
          tagId={tagId}
          onClose={() => setChoosing(false)}
          onChoose={(chosen) => {
            setChoosing(false);
            onChange({ tagId: chosen, archived });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: SIZE.margin,
    paddingBottom: 6,
  },
  choices: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
