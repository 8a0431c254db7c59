import { check } from '@qr-tag/core/fields';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import type { MessageContent } from '@qr-tag/core/model';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import { messageSchema } from '@qr-tag/core/message-schema';
import { cleanText, textLength } from '@qr-tag/core/text';
import { useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import type { TextInputKeyPressEvent } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Text } from '@/components/text/Text';
import { SIZE, TYPE } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';
import { readDraft, writeDraft } from '@/services/chat/unsent-store';
import { fieldErrors } from '@/utils/field-errors';
import { QuickReplies } from './QuickReplies';

const COUNT_FROM = MAX_LENGTH.body * 0.9;

interface ComposerProps {
  chatId: string;
  replies: QuickReply[];
  onSend: (content: Partial<MessageContent>) => void;
}

/** Enter sends from a real keyboard, unless it is confirming a word in an input method. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== 'web' || !matchMedia('(pointer: fine)').matches) return false;
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
}

export function Composer({ chatId, replies, onSend }: ComposerProps) {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState(() => readDraft(chatId));
  const [error, setError] = useState<string>();
  const [focused, setFocused] = useState(false);
  const length = textLength(draft);

  function change(text: string): void {
    setDraft(text);
    setError(undefined);
    writeDraft(chatId, text);
  }

  function send(): void {
    if (length === 0) return;
    const { body: fault } = fieldErrors(check(messageSchema, { body: draft }));
    if (fault) {
      setError(fault);
    } else {
      onSend({ body: cleanText(draft) });
      change('');
    }
    input.current?.focus();
  }

  const counter = length > COUNT_FROM && t('common.counter', { length, max: MAX_LENGTH.body });
  return (
    <View style={styles.composer}>
      {error || counter ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="label"
          color={error || length > MAX_LENGTH.body ? 'error' : 'muted'}
          style={styles.note}
        >
          {error ?? counter}
        </Text>
      ) : (
        <QuickReplies replies={replies} onSend={onSend} />
      )}
      <View style={styles.row}>
        <View style={[styles.field, focused && styles.focused]}>
          {/* An unseen copy makes the field grow with its text on every platform. */}
          <Text aria-hidden numberOfLines={5} style={styles.sizer}>
            {`${draft}\u200B`}
          </Text>
          <TextInput
            ref={input}
            multiline
            aria-label={t('chats.message')}
            aria-invalid={Boolean(error)}
            placeholder={t('chats.message')}
            placeholderTextColor={palette.muted}
            cursorColor={palette.accentText}
            value={draft}
            onChangeText={change}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onKeyPress={(event) => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              send();
            }}
            style={styles.input}
          />
        </View>
        <RoundButton accent icon="send" label={t('chats.send')} disabled={!length} onPress={send} />
      </View>
    </View>
  );
}

const PADDING = { horizontal: 16, vertical: 10 };

const useStyles = paletteStyles((palette) => ({
  composer: { gap: 4, paddingTop: 2, paddingBottom: 12 },
  note: { paddingHorizontal: SIZE.margin + PADDING.horizontal, paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: SIZE.margin },
  field: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: SIZE.touch / 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accentText },
  sizer: { marginHorizontal: PADDING.horizontal, marginVertical: PADDING.vertical, opacity: 0 },
  input: {
    ...TYPE.body,
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: PADDING.horizontal,
    paddingTop: PADDING.vertical,
    paddingBottom: PADDING.vertical,
    color: palette.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
