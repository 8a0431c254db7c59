import type { Mode, Tag } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import { t } from '@/locales';
import type { TagFilter } from '@/utils/find-tags';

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
        <RowGroup>
          <TextField
            label={t('tags.list.search')}
            value={filter.search ?? ''}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            onChangeText={(search) => onChange({ ...filter, search })}
          />
        </RowGroup>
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
