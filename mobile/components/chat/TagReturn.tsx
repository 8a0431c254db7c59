import type { Tag } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { FullTagBanner } from '@/components/chats/FullTagBanner';
import { useChatList } from '@/hooks/useChatList';
import { useTapHold } from '@/hooks/useTapHold';
import { t } from '@/locales';
import { ReturnPanel } from './ReturnPanel';

/** What Tag detail shows of a return under way. */
export function TagReturn({ tag }: { tag: Tag }) {
  const { chats = [], fullTags } = useChatList({ tagId: tag.id, archived: false });
  const open = chats.filter(({ status, lastMessage }) => status === 'open' && lastMessage);
  const [latest] = open.sort((a, b) =>
    (b.whereaboutsAt ?? '').localeCompare(a.whereaboutsAt ?? ''),
  );
  // The panel can arrive from the server and push the rows below it under a finger.
  useTapHold(`${latest?.id} ${latest?.whereaboutsAt}`);
  const source = latest && (
    <View style={styles.source}>
      <Chip
        icon="message-text-outline"
        label={t('chats.openChat', { number: latest.number })}
        onPress={() => router.navigate(`/chats/${latest.id}`)}
      />
    </View>
  );
  return (
    <>
      {fullTags.map((full) => (
        <FullTagBanner key={full.tagId} {...full} />
      ))}
      {(latest || tag.mode === 'lost') && <ReturnPanel tag={tag} chat={latest} source={source} />}
    </>
  );
}

const styles = StyleSheet.create({ source: { alignItems: 'flex-start' } });
