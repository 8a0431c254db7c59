import type { Mode, Tag } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { t } from '@/locales';
import type { TagFilter } from '@/utils/find-tags';
import { TagListSearch } from './TagListSearch';

const MOST_URGENT_FIRST: Mode[] = ['lost', 'traveling', 'normal'];
const SEARCH_FROM = 10;

interface TagListFiltersProps {
  tags: Tag[];
  filter: TagFilter;
  onChange: (filter: TagFilter) => void;
}

/** A filter in use stays on screen however few tags are left, so that it can be taken off. */
export function TagListFilters({ tags, filter, onChange }: TagListFiltersProps) {
  const chips = [undefined, ...MOST_URGENT_FIRST]
    .map((mode) => ({ mode, count: tags.filter((tag) => !mode || tag.mode === mode).length }))
    .filter(({ mode, count }) => count > 0 || mode === filter.mode);
  return (
    <>
      {(tags.length >= SEARCH_FROM || Boolean(filter.search)) && (
        <TagListSearch
          value={filter.search ?? ''}
          onChange={(search) => onChange({ ...filter, search })}
        />
      )}
      {(tags.length > 1 || filter.mode) && (
        <View role="radiogroup" aria-label={t('tags.list.filter')} style={styles.chips}>
          {chips.map(({ mode, count }) => (
            <Chip
              key={mode ?? 'all'}
              label={`${t(mode ? `tags.mode.${mode}` : 'tags.list.all')} ${count}`}
              selected={mode === filter.mode}
              onPress={() => onChange({ ...filter, mode })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
