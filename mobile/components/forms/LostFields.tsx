import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import type { TextFieldProps } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useOpenForm } from '@/context/TagFormContext';
import type { ChangeForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { TagTextField } from './TagTextField';

interface LostFieldsProps extends Pick<TextFieldProps, 'input'> {
  /** A message that fits the item. It is saved only if the owner takes it. */
  offer: string;
}

export const LostFields = memo(function LostFields({ offer, input }: LostFieldsProps) {
  return (
    <RowGroup>
      <View>
        <TagTextField
          field="lostMessage"
          label={t('editor.lost.message')}
          placeholder={t('editor.lost.messagePlaceholder')}
          input={input}
          multiline
        />
        <OfferWhileEmpty text={offer} />
      </View>
      <TagTextField
        field="reward"
        label={t('editor.lost.reward')}
        placeholder={t('editor.lost.rewardPlaceholder')}
        input={input}
        enterKeyHint="done"
      />
    </RowGroup>
  );
});

function OfferWhileEmpty({ text }: { text: string }) {
  const { values, change } = useOpenForm();
  return values.lostMessage === '' && <Offer text={text} change={change} />;
}

const Offer = memo(function Offer({ text, change }: { text: string; change: ChangeForm }) {
  return (
    <Touchable onPress={() => change({ lostMessage: text })} style={styles.offer}>
      <Text variant="label" color="muted">
        {t('common.quoted', { text })}{' '}
        <Text variant="badge" color="accentText">
          {t('editor.lost.useOffer')}
        </Text>
      </Text>
    </Touchable>
  );
});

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
