import { View } from 'react-native';
import type { ViewProps } from 'react-native';

/** The class is the splash's, from index.html, so a browser needs no animation library for it. */
export function Pulse(props: ViewProps) {
  return (
    <div className="pulse">
      <View {...props} />
    </div>
  );
}
