import { useSyncExternalStore } from 'react';
import type { MouseEvent } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { currentHolds, REACH, watchHolds } from '@/services/taps/second-taps';
import type { Spot } from '@/services/taps/second-taps';

// A browser would take the focus out of a field, and select text on a double click.
const keepsFocus = Platform.OS === 'web' && {
  onMouseDown: (event: MouseEvent): void => event.preventDefault(),
};

/** Unseen views that catch second taps, so that links and fields are spared as well as buttons. */
export function TapShield() {
  const holds = useSyncExternalStore(watchHolds, currentHolds);
  const { width } = useWindowDimensions();
  // It is moved from the middle, because right-to-left swaps the edges but not a tap's place.
  const over = ({ x, y }: Spot) => [
    styles.spot,
    { transform: [{ translateX: x - width / 2 }, { translateY: y }] },
  ];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {holds.map(({ id, spot }) => (
        <View
          key={id}
          testID="tap-shield"
          onStartShouldSetResponder={() => true}
          {...keepsFocus}
          style={spot ? over(spot) : StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  spot: {
    position: 'absolute',
    top: -REACH,
    width: 2 * REACH,
    height: 2 * REACH,
    alignSelf: 'center',
  },
});
