import { MAX_LENGTH } from '@qr-tag/core/limits';
import type { Channel } from '@qr-tag/core/model';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { TextField } from '@/components/inputs/TextField';
import type { TextFieldProps } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import { t } from '@/locales';

const NUMBER = {
  inputMode: 'tel',
  autoComplete: 'tel',
  placeholder: t('editor.contact.numberPlaceholder'),
} as const;

const INPUTS: Record<Channel, Partial<TextFieldProps>> = {
  phone: NUMBER,
  whatsapp: NUMBER,
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    placeholder: t('auth.emailPlaceholder'),
  },
  address: { autoComplete: 'street-address', multiline: true, limit: MAX_LENGTH.address },
};

interface ContactFieldProps {
  channel: Channel;
  text: string;
  /** How the text was understood, if it was. */
  reading: string | null;
  clearing: boolean;
  error?: string;
  onChangeText: (text: string) => void;
  onDone: () => void;
  ref: Ref<TextInput>;
}

export function ContactField(props: ContactFieldProps) {
  const { channel, text, reading, clearing, onDone, ...field } = props;
  const reworded = reading && reading !== text.trim() && channel !== 'address';
  const usualHelp = t(clearing ? 'editor.contact.clearing' : 'editor.contact.shared');
  return (
    <View style={styles.editor}>
      <View style={styles.field}>
        <RowGroup>
          <TextField
            {...INPUTS[channel]}
            {...field}
            label={t(`editor.contact.field.${channel}`)}
            value={text}
            help={reworded ? t('editor.contact.reading', { value: reading }) : usualHelp}
            autoFocus
            autoCorrect={false}
            onSubmitEditing={onDone}
          />
        </RowGroup>
      </View>
      <RoundButton accent icon="check" label={t('common.done')} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10, paddingTop: 0 },
  field: { flex: 1 },
});
