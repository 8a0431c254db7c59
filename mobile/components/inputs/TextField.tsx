import { textLength } from '@qr-tag/core/text';
import { useId, useState } from 'react';
import type { Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { Text } from '@/components/text/Text';
import { SIZE, TYPE } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';
import { LINE_START } from '@/services/language/platform';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Follows the label, as in "Description · only you see this". */
  aside?: string;
  /** Shown under the text while there is no error. */
  help?: string;
  error?: string;
  /** Shows a counter. Longer text is never cut: the form's error says how long it is. */
  limit?: number;
  ref?: Ref<TextInput>;
}

/** A row of a `RowGroup`. */
export function TextField(props: TextFieldProps) {
  const { label, aside, help, error, limit, ...inputProps } = props;
  const styles = useStyles();
  const palette = usePalette();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const length = textLength(props.value);
  const note = error ?? help;
  const labelColor = focused ? 'accentText' : 'muted';
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <View style={styles.labels}>
        <Text variant="label" color={error ? 'error' : labelColor} style={styles.label}>
          {aside ? `${label} · ${aside}` : label}
        </Text>
        {limit !== undefined && (focused || length > 0) && (
          <Text variant="label" color={length > limit ? 'error' : 'muted'}>
            {t('common.counter', { length, max: limit })}
          </Text>
        )}
      </View>
      <View>
        {/* An unseen copy gives a multiline field the height of its text on every platform. */}
        <Text aria-hidden numberOfLines={props.multiline ? undefined : 1} style={styles.sizer}>
          {props.multiline ? `${props.value || (props.placeholder ?? '')}\u200B` : '\u200B'}
        </Text>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note ?? aside}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accentText}
          {...inputProps}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={styles.input}
        />
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="label"
          color={error ? 'error' : 'muted'}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

// The input reaches up over its label, so the whole row takes the tap.
const LABEL_HEIGHT = 28;
const inset = { paddingHorizontal: SIZE.padding };

const useStyles = paletteStyles((palette) => ({
  field: { paddingTop: 10 },
  focused: { backgroundColor: palette.raised },
  labels: { ...inset, flexDirection: 'row', gap: 8, paddingBottom: 2 },
  label: { flex: 1 },
  sizer: { ...inset, paddingBottom: 10, opacity: 0 },
  input: {
    ...TYPE.body,
    ...inset,
    position: 'absolute',
    top: -LABEL_HEIGHT,
    bottom: 0,
    width: '100%',
    paddingTop: LABEL_HEIGHT,
    paddingBottom: 10,
    color: palette.text,
    textAlign: LINE_START,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  note: { ...inset, marginTop: -4, paddingBottom: 10 },
}));
