import type { Channel } from '@qr-tag/core/model';
import { tickedModes } from '@qr-tag/core/visibility';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags';
import { tagNames } from '@/utils/tag-summary';

/** Contact details belong to the account, so a change reaches every tag that shows them. */
export function OtherTagsNote({ channel, tagId }: { channel: Channel; tagId: string | null }) {
  const others = useAppSelector(selectTags).filter(
    (tag) => tag.id !== tagId && tickedModes(tag.visibility, channel).length > 0,
  );
  if (others.length === 0) return null;
  return (
    <View style={styles.note}>
      <Banner icon="tag-multiple" text={t('editor.contact.alsoOn', { names: tagNames(others) })} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { padding: 10, paddingTop: 0 } });
