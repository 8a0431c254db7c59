import { MotiView } from 'moti';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';

/** One pulsing block for each height, in the shape of what is loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { control } = usePalette();
  const still = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <MotiView
        from={{ opacity: 1 }}
        animate={{ opacity: still ? 1 : 0.5 }}
        transition={{ type: 'timing', duration: 800, loop: !still }}
        style={{ gap: SIZE.gap }}
      >
        {heights.map((height, index) => (
          <View
            key={index}
            style={{ height, borderRadius: SIZE.radius, backgroundColor: control }}
          />
        ))}
      </MotiView>
    </View>
  );
}
