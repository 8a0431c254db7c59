import { suggestedMessage } from '@qr-tag/core/suggestions';
import type { Suggestion } from '@qr-tag/core/suggestions';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useOpenForm } from '@/context/TagFormContext';
import { currentLanguage, t } from '@/locales';
import { TagTextField } from './TagTextField';

/** An empty message comes with an offer that fits `item`, saved only if the owner takes it. */
export function LostFields({ item }: { item: Suggestion | 'other' }) {
  const { values, change } = useOpenForm();
  const offer = suggestedMessage(item, currentLanguage());
  return (
    <RowGroup>
      <View>
        <TagTextField
          field="lostMessage"
          label={t('editor.lost.message')}
          placeholder={t('editor.lost.messagePlaceholder')}
          multiline
        />
        {values.lostMessage === '' && (
          <Touchable onPress={() => change(() => ({ lostMessage: offer }))} style={styles.offer}>
            <Text variant="label" color="muted">
              {t('common.quoted', { text: offer })}{' '}
              <Text variant="badge" color="accentText">
                {t('editor.lost.useOffer')}
              </Text>
            </Text>
          </Touchable>
        )}
      </View>
      <TagTextField
        field="reward"
        label={t('editor.lost.reward')}
        placeholder={t('editor.lost.rewardPlaceholder')}
        enterKeyHint="done"
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  offer: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SIZE.padding,
    paddingTop: 2,
    paddingBottom: 10,
    outlineOffset: -2,
  },
});
