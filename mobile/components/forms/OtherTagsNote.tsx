import type { Channel } from '@qr-tag/core/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags';
import { isEverTicked } from '@/utils/tag-changes';
import { wordList } from '@/utils/word-list';

interface OtherTagsNoteProps {
  channel: Channel;
  tagId?: string;
}

const MOST_NAMED = 5;

/** Contact details belong to the account, so a change reaches every tag that shows them. */
export const OtherTagsNote = memo(function OtherTagsNote({ channel, tagId }: OtherTagsNoteProps) {
  const others = useAppSelector(selectTags).filter(
    (tag) => tag.id !== tagId && isEverTicked(tag.visibility, channel),
  );
  if (others.length === 0) return null;
  const names = others.slice(0, MOST_NAMED).map((tag) => t('common.quoted', { text: tag.name }));
  const count = others.length - names.length;
  if (count > 0) names.push(t('editor.contact.more', { count }));
  return (
    <View style={styles.note}>
      <Banner icon="tag-multiple" text={t('editor.contact.alsoOn', { names: wordList(names) })} />
    </View>
  );
});

const styles = StyleSheet.create({ note: { padding: 10, paddingTop: 0 } });
