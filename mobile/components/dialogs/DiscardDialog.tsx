import { t } from '@/locales';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  /** A save is under way or got no answer, so discarding may not undo it. */
  mayBeSaved?: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ mayBeSaved, onDiscard, onKeep }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      danger
      icon="pencil-off"
      title={t(mayBeSaved ? 'editor.discard.unsureTitle' : 'editor.discard.title')}
      body={t(mayBeSaved ? 'editor.discard.unsureBody' : 'editor.discard.body')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
