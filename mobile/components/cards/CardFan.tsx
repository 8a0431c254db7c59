import type { ItemType } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { ON_CARD, SIZE } from '@/constants/theme';
import { CardSurface } from './CardSurface';
import { ItemDisc } from './ItemDisc';

const FAN: { type: ItemType; left: number; top: number; rotate: string }[] = [
  { type: 'pet', left: 8, top: 16, rotate: '-12deg' },
  { type: 'backpack', left: 88, top: 14, rotate: '10deg' },
  { type: 'luggage', left: 48, top: 58, rotate: '-2deg' },
];

/** The picture on Sign in and on the empty list. */
export function CardFan() {
  return (
    <View aria-hidden style={styles.fan}>
      {FAN.map(({ type, rotate, ...place }) => (
        <View key={type} style={[styles.place, place, { transform: [{ rotate }] }]}>
          <CardSurface itemType={type} style={styles.card}>
            <ItemDisc itemType={type} size={28} />
            <View style={styles.qr}>
              <Icon name="qrcode" size={34} tint={ON_CARD.ink} />
            </View>
          </CardSurface>
        </View>
      ))}
    </View>
  );
}

const WIDTH = 156;

const styles = StyleSheet.create({
  fan: { width: 252, height: 168, alignSelf: 'center' },
  place: { position: 'absolute' },
  card: {
    width: WIDTH,
    height: WIDTH / SIZE.cardRatio,
    gap: 0,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  qr: { alignSelf: 'flex-end', padding: 2, borderRadius: 6, backgroundColor: ON_CARD.white },
});
