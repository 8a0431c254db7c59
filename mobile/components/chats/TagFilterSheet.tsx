import { useState } from 'react';
import { TextField } from '@/components/inputs/TextField';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { ITEM_ICONS } from '@/constants/items';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags';
import { matchingTags } from '@/utils/find-tags';

const MOST_ROWS = 12;

interface TagFilterSheetProps {
  tagId: string | undefined;
  onChoose: (tagId: string | undefined) => void;
  onClose: () => void;
}

export function TagFilterSheet({ tagId, onChoose, onClose }: TagFilterSheetProps) {
  const tags = useAppSelector(selectTags);
  const [search, setSearch] = useState('');
  const matches = [...matchingTags(tags, search)].sort((a, b) =>
    (b.lastScan?.at ?? '').localeCompare(a.lastScan?.at ?? ''),
  );
  const more = matches.length - MOST_ROWS;
  return (
    <Sheet title={t('chats.filter.title')} onClose={onClose}>
      {tags.length > MOST_ROWS && (
        <RowGroup>
          <TextField
            label={t('chats.filter.search')}
            help={matches.length === 0 ? t('chats.filter.noMatch') : undefined}
            value={search}
            onChangeText={setSearch}
          />
        </RowGroup>
      )}
      <Section note={more > 0 ? t('chats.filter.more', { count: more }) : undefined}>
        <RowGroup role="radiogroup" aria-label={t('chats.filter.title')}>
          <Row
            icon="tag-multiple"
            label={t('chats.filter.allTags')}
            selected={!tagId}
            onPress={() => onChoose(undefined)}
          />
          {matches.slice(0, MOST_ROWS).map(({ id, name, itemType }) => (
            <Row
              key={id}
              icon={ITEM_ICONS[itemType]}
              label={name}
              selected={id === tagId}
              onPress={() => onChoose(id)}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
