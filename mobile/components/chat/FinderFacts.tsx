import type { Chat } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { t } from '@/locales';
import { Note } from './Note';

/** These have a line of their own, since a long name would push them out of the header. */
export function FinderFacts({ chat: { city, language } }: { chat: Chat }) {
  if (!city && !language) return null;
  return (
    <View style={styles.facts}>
      {city ? <Note icon="map-marker-radius-outline" text={t('chats.near', { city })} /> : null}
      {language && <Note icon="translate" text={t(`chats.reads.${language}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    marginTop: -10,
    paddingStart: SIZE.margin + SIZE.touch + 10,
    paddingEnd: SIZE.margin,
    paddingBottom: 8,
  },
});
