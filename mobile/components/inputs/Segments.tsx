import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

interface SegmentsProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>(props: SegmentsProps<Value>) {
  const { label, value, options, nameOf, onChange } = props;
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text variant="small" color={option === value ? 'onSelected' : 'text'} centered>
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => {
  const pill = { borderRadius: SIZE.touch / 2 };
  return {
    track: { ...pill, flexDirection: 'row', flexWrap: 'wrap', backgroundColor: palette.control },
    segment: {
      ...pill,
      flexGrow: 1,
      minWidth: '33%',
      minHeight: SIZE.touch,
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderWidth: 3,
      borderColor: palette.control,
    },
    selected: { backgroundColor: palette.selected },
  };
});
