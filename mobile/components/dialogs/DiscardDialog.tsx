import { t } from '@/locales';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog(props: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <ConfirmDialog
      danger
      icon="pencil-off"
      title={t('editor.discard.title')}
      body={t('editor.discard.body')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      onConfirm={props.onDiscard}
      onCancel={props.onKeep}
    />
  );
}
