import { MAX_LENGTH } from '@qr-tag/core/limits';
import { textLength } from '@qr-tag/core/text';
import { memo } from 'react';
import { TextField } from '@/components/inputs/TextField';
import type { TextFieldProps } from '@/components/inputs/TextField';
import { useOpenForm } from '@/context/TagFormContext';
import type { ChangeForm, FieldRef } from '@/hooks/useTagForm';

interface Props extends Omit<TextFieldProps, 'value'> {
  field: 'name' | 'description' | 'lostMessage' | 'reward';
}

/** One of a tag's texts, with its counter. Too long a text is an error at once. */
export function TagTextField(props: Props) {
  const form = useOpenForm();
  const value = form.values[props.field];
  const showError = form.tried || textLength(value) > MAX_LENGTH[props.field];
  return (
    <Bound
      {...props}
      value={value}
      error={showError ? form.errors[props.field] : undefined}
      change={form.change}
      fieldRef={form.fieldRef}
    />
  );
}

type BoundProps = Props & { value: string; change: ChangeForm; fieldRef: FieldRef };

// A keystroke redraws only the field that it lands in.
const Bound = memo(function Bound({ field, change, fieldRef, ...props }: BoundProps) {
  return (
    <TextField
      {...props}
      ref={fieldRef(field)}
      limit={MAX_LENGTH[field]}
      autoComplete="off"
      onChangeText={(text) => change({ [field]: text })}
    />
  );
});
