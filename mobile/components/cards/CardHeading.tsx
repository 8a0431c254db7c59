import type { TagDetails } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text/Text';
import { MODE_ICONS } from '@/constants/items';
import { ON_CARD } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { t } from '@/locales';
import { itemTypeName } from '@/utils/item-type';
import { CardBadge } from './CardBadge';
import { ItemDisc } from './ItemDisc';

interface CardHeadingProps extends Pick<TagDetails, 'name' | 'itemType' | 'mode'> {
  /** Cuts a long name. Left out, the name is whole and is the screen's title. */
  lines?: number;
}

export function CardHeading({ name, itemType, mode, lines }: CardHeadingProps) {
  const largeText = useLargeText();
  const type = itemTypeName(itemType);
  return (
    <View style={styles.heading}>
      <ItemDisc itemType={itemType} />
      <View style={largeText ? styles.namesBelow : styles.names}>
        <Text
          variant="strong"
          level={lines ? undefined : 1}
          numberOfLines={lines}
          style={styles.white}
        >
          {name}
        </Text>
        {type.toLowerCase() !== name.toLowerCase() && (
          <Text variant="label" style={styles.white}>
            {type}
          </Text>
        )}
      </View>
      <CardBadge
        icon={MODE_ICONS[mode]}
        label={t(`tags.mode.${mode}`)}
        tone={mode === 'lost' ? 'lost' : 'plain'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  // On a narrow card a long badge goes below, rather than squeeze the name.
  names: { flexGrow: 1, flexBasis: 106 },
  namesBelow: { flexGrow: 1, flexBasis: '70%' },
  white: { color: ON_CARD.white },
});
