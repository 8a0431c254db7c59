import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  size?: number;
  fill?: string;
  tint?: string;
}

export function IconDisc({ name, size = 38, fill, tint }: IconDiscProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: fill ?? palette.notice,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color="accentText" tint={tint} />
    </View>
  );
}
