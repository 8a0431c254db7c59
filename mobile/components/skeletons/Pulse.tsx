import { MotiView } from 'moti';
import type { ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function Pulse(props: ViewProps) {
  const still = useReducedMotion();
  return (
    <MotiView
      {...props}
      from={{ opacity: 1 }}
      animate={{ opacity: still ? 1 : 0.5 }}
      transition={{ type: 'timing', duration: 800, loop: !still }}
    />
  );
}
