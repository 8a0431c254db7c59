import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';

interface RowProps {
  label: string;
  /** Small text above the label. */
  caption?: string;
  /** Small text under the label. */
  detail?: string;
  /** Small text under the detail, not to be missed. */
  emphasis?: string;
  /** Small text on the right. */
  value?: string;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` gets. */
  trailing?: ReactNode;
  danger?: boolean;
  /** Given for a row that is one of a set of choices. */
  selected?: boolean;
  /** Several of the choices can be selected together. */
  multiple?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps) {
  const { label, caption, detail, value, icon, leading, trailing, selected, onPress } = props;
  const color = props.danger ? 'error' : 'text';
  const isChoice = selected !== undefined;
  const choiceRole = props.multiple ? 'checkbox' : 'radio';
  const mark = isChoice ? (
    <Icon
      name={selected ? 'check-circle' : 'circle-outline'}
      size={22}
      color={selected ? 'accentText' : 'switchOff'}
    />
  ) : (
    onPress && <Icon name="chevron-right" color={color} />
  );
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View style={styles.texts}>
        <View style={styles.main}>
          <SmallText text={caption} />
          <Text color={color}>{label}</Text>
          <SmallText text={detail} />
          {props.emphasis ? <Text variant="badge">{props.emphasis}</Text> : null}
        </View>
        <SmallText text={value} />
      </View>
      {trailing ?? mark}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? choiceRole : 'button'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function SmallText({ text }: { text?: string }) {
  return text ? (
    <Text variant="label" color="muted" style={styles.small}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZE.padding,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  main: { maxWidth: '100%', gap: 2 },
  small: { maxWidth: '100%' },
});
