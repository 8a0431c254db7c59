import { MAX_LENGTH } from '@qr-tag/core/limits';
import { textLength } from '@qr-tag/core/text';
import { TextField } from '@/components/inputs/TextField';
import type { TextFieldProps } from '@/components/inputs/TextField';
import { useOpenForm } from '@/context/TagFormContext';

interface TagTextFieldProps extends Omit<TextFieldProps, 'value'> {
  field: 'name' | 'description' | 'lostMessage' | 'reward';
}

/** One of a tag's texts, with its counter. Too long a text is an error at once. */
export function TagTextField({ field, ...props }: TagTextFieldProps) {
  const { values, errors, tried, saving, change, fieldRef } = useOpenForm();
  const value = values[field];
  const showError = tried || textLength(value) > MAX_LENGTH[field];
  return (
    <TextField
      {...props}
      ref={fieldRef(field)}
      value={value}
      error={showError ? errors[field] : undefined}
      limit={MAX_LENGTH[field]}
      readOnly={saving}
      autoComplete="off"
      onChangeText={(text) => change(() => ({ [field]: text }))}
    />
  );
}
