import type { Tag } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { ON_CARD, SIZE } from '@/constants/theme';
import { t } from '@/locales';
import { timeAgo } from '@/utils/time-ago';
import { CardBadge } from './CardBadge';
import { CardHeading } from './CardHeading';
import { CardSurface } from './CardSurface';
import { DrawnQr } from './DrawnQr';

interface TagCardProps {
  tag: Tag;
  now: number;
  minHeight: number;
  /** Without it, the card has no menu. */
  onMenu?: (tagId: string) => void;
}

export const TagCard = memo(function TagCard({ tag, now, minHeight, onMenu }: TagCardProps) {
  const { name, itemType, mode, lastScan, unreadChats: count } = tag;
  return (
    <View>
      <Touchable
        testID="tag-card"
        onPress={() => router.navigate(`/tags/${tag.id}`)}
        style={styles.target}
      >
        <CardSurface itemType={itemType} style={{ minHeight }}>
          <View style={onMenu && styles.besideMenu}>
            <CardHeading name={name} itemType={itemType} mode={mode} lines={2} />
          </View>
          <View style={styles.foot}>
            <View style={styles.status}>
              <View style={styles.badges}>
                {count > 0 && (
                  <CardBadge
                    tone="bright"
                    icon="message-text"
                    label={t('tags.card.unread', { count })}
                  />
                )}
                {tag.privateMode && <CardBadge icon="eye-off" label={t('tags.card.private')} />}
                {tag.locked && <CardBadge icon="lock" label={t('tags.card.locked')} />}
              </View>
              <Text variant="label" style={styles.scan}>
                {lastScan
                  ? t(lastScan.city ? 'tags.card.scannedNear' : 'tags.card.scanned', {
                      when: timeAgo(lastScan.at, now),
                      city: lastScan.city ?? '',
                    })
                  : t('tags.card.neverScanned')}
              </Text>
            </View>
            <View style={styles.qr}>
              <DrawnQr url={tag.url} size={70} />
            </View>
          </View>
        </CardSurface>
      </Touchable>
      {/* It lies over the card, because a screen reader cannot reach a button inside another. */}
      {onMenu && (
        <Touchable
          aria-label={t('tags.card.menu', { name })}
          onPress={() => onMenu(tag.id)}
          style={styles.menu}
        >
          <Icon name="dots-vertical" size={22} tint={ON_CARD.white} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  target: { marginBottom: SIZE.gap, borderRadius: SIZE.radius },
  besideMenu: { paddingEnd: SIZE.touch - SIZE.padding - 4 },
  menu: {
    position: 'absolute',
    top: 11,
    end: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  status: { flex: 1, gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  scan: { color: ON_CARD.white },
  qr: { padding: 7, borderRadius: 8, backgroundColor: ON_CARD.white },
});
