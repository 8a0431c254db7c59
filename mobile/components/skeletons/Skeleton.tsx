import { View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';
import { Pulse } from './Pulse';

/** One pulsing block for each height, in the shape of what is loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { control } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse style={{ gap: SIZE.gap }}>
        {heights.map((height, index) => (
          <View
            key={index}
            style={{ height, borderRadius: SIZE.radius, backgroundColor: control }}
          />
        ))}
      </Pulse>
    </View>
  );
}
