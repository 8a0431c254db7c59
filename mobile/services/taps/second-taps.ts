import { listeners } from '@qr-tag/core/chat/listeners';
import type { GestureResponderEvent } from 'react-native';

/** The longest gap that systems take for a double tap, and about the time it takes to aim anew. */
const HELD_FOR = 500;
/** How far a second tap strays from the first. The middle of the next control is further away. */
export const REACH = 30;

export interface Spot {
  x: number;
  y: number;
}

/** Where taps are ignored for the moment: around a spot, or with none in the whole window. */
interface Hold {
  id: number;
  spot?: Spot;
}

const changes = listeners<void>();
let holds: Hold[] = [];
let lastId = 0;

export const currentHolds = (): Hold[] => holds;
export const watchHolds = changes.add;

function setHolds(next: Hold[]): void {
  holds = next;
  changes.tell();
}

function hold(spot?: Spot): void {
  const id = ++lastId;
  setHolds([...holds, { id, spot }]);
  setTimeout(() => setHolds(holds.filter((other) => other.id !== id)), HELD_FOR);
}

/** Ignores all taps for a moment. Before the owner's first tap, none can be a second one. */
export function holdTaps(): void {
  if (lastId > 0) hold();
}

const isHeld = ({ x, y }: Spot): boolean =>
  holds.some(({ spot }) => spot && Math.abs(spot.x - x) < REACH && Math.abs(spot.y - y) < REACH);

/** Makes a double tap count once, whatever stands under the finger by the time it lands again. */
export function singleTap(onPress: (event: GestureResponderEvent) => void) {
  return (event: GestureResponderEvent): void => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press that comes from a key has no place.
    if (x || y) {
      // A busy phone can report the second tap before it has drawn the shield.
      if (isHeld({ x, y })) return;
      hold({ x, y });
    }
    onPress(event);
  };
}
