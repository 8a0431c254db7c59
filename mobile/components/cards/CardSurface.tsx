import type { ItemType } from '@qr-tag/core/model';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { GRADIENTS, ON_CARD, SHADOW, SIZE } from '@/constants/theme';

interface CardSurfaceProps {
  itemType: ItemType;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CardSurface({ itemType, style, children }: CardSurfaceProps) {
  return (
    <View style={[styles.card, { backgroundColor: GRADIENTS[itemType][1] }, style]}>
      <Backdrop itemType={itemType} />
      {children}
    </View>
  );
}

function Backdrop({ itemType }: { itemType: ItemType }) {
  return (
    <>
      <LinearGradient
        colors={GRADIENTS[itemType]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.layer}
      />
      <View style={[styles.layer, styles.rim]} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: SIZE.padding,
    paddingVertical: 16,
    borderRadius: SIZE.radius,
    boxShadow: SHADOW,
  },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: SIZE.radius },
  rim: { borderWidth: 1, borderColor: ON_CARD.rim },
});
