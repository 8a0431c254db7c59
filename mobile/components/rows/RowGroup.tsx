import { Children, isValidElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

/** A rounded surface with a line between its children. */
export function RowGroup({ children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: {
    overflow: 'hidden',
    borderRadius: SIZE.radius,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
}));
