import { MAX_LENGTH } from '@qr-tag/core/limits';
import type { Channel } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { TextField } from '@/components/inputs/TextField';
import type { TextFieldProps } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { displayContact } from '@/utils/tag-form';

const NUMBER = { inputMode: 'tel', autoComplete: 'tel', placeholder: '+351 912 345 678' } as const;

const INPUTS: Record<Channel, Partial<TextFieldProps>> = {
  phone: NUMBER,
  whatsapp: NUMBER,
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    placeholder: 'name@example.com',
  },
  address: { autoComplete: 'street-address', multiline: true, limit: MAX_LENGTH.address },
};

interface ContactFieldProps {
  channel: Channel;
  error?: string;
  onDone: () => void;
}

export function ContactField({ channel, error, onDone }: ContactFieldProps) {
  const { values, draft, editing, saving, change, fieldRef } = useOpenForm();
  const value = draft.contact[channel];
  const reading = value && displayContact(channel, value);
  const text = values.contact[channel] ?? reading ?? '';
  const reworded = reading && reading !== text.trim() && channel !== 'address';
  const clearing = text.trim() === '' && editing.base.contact[channel] !== null;
  const usualHelp = t(clearing ? 'editor.contact.clearing' : 'editor.contact.shared');
  return (
    <View style={styles.editor}>
      <View style={styles.field}>
        <RowGroup>
          <TextField
            {...INPUTS[channel]}
            ref={fieldRef(`contact.${channel}`)}
            label={t(`editor.contact.field.${channel}`)}
            value={text}
            help={reworded ? t('editor.contact.reading', { value: reading }) : usualHelp}
            error={error}
            readOnly={saving}
            autoFocus
            autoCorrect={false}
            onChangeText={(typed) =>
              change(({ contact }) => ({ contact: { ...contact, [channel]: typed } }))
            }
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
