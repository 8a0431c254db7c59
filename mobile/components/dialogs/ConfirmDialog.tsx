import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { Overlay } from '@/components/layout/Overlay';
import type { IconName } from '@/components/text/Icon';
import { IconDisc } from '@/components/text/IconDisc';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { useTapHold } from '@/hooks/useTapHold';
import { t } from '@/locales';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { icon, title, body, danger, error, onCancel } = props;
  const styles = useStyles();
  const palette = usePalette();
  // An error moves the buttons, so that Confirm can come to stand where Cancel was.
  useTapHold(Boolean(error));
  const alarm = danger && { fill: palette.errorSurface, tint: palette.error };
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <View style={styles.words}>
          <IconDisc name={icon} size={56} {...alarm} />
          <Text variant="heading" level={2} centered style={styles.line}>
            {title}
          </Text>
          <Text color="muted" centered style={styles.line}>
            {body}
          </Text>
        </View>
        {props.children}
        {error ? <Banner tone="error" text={error} /> : null}
        {/* Cancel comes first, so the focus that a dialog takes lands on the harmless button. */}
        <View style={styles.buttons}>
          <PillButton
            tone="quiet"
            // What has been sent cannot be called back.
            label={props.busy ? t('common.close') : (props.cancelLabel ?? t('common.cancel'))}
            onPress={onCancel}
          />
          <PillButton
            tone={danger ? 'danger' : 'primary'}
            label={props.confirmLabel}
            busy={props.busy}
            onPress={props.onConfirm}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 380,
    maxHeight: '86%',
    alignSelf: 'center',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  content: { gap: SIZE.padding, padding: SIZE.padding, paddingTop: 24 },
  words: { alignItems: 'center', gap: 10 },
  line: { maxWidth: '100%' },
  buttons: { flexDirection: 'column-reverse', gap: 8 },
}));
