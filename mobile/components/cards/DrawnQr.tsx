import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTurn } from '@/hooks/useTurn';

/** Encoding takes a few milliseconds, so it waits until the card around it has been painted. */
export function DrawnQr({ url, size }: { url: string; size: number }) {
  const hasTurn = useTurn();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {hasTurn && <QRCode value={url} size={size} ecl="H" />}
    </View>
  );
}
