import type { Mode } from '@qr-tag/core/model';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { withCell } from '@/utils/tag-form';

/** The only way to tick the address, so that it is confirmed for each mode. */
export function AddressDialog({ mode, onClose }: { mode: Mode; onClose: () => void }) {
  const { change } = useOpenForm();
  return (
    <ConfirmDialog
      icon="home-alert"
      title={t('editor.address.title')}
      body={t('editor.address.body', { mode: t(`tags.mode.${mode}`) })}
      confirmLabel={t('editor.address.confirm')}
      cancelLabel={t('editor.address.cancel')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        // The dialog hands the focus back first, so that an empty address can then take it.
        setTimeout(() => change(withCell({ mode, channel: 'address' }, true)));
      }}
    />
  );
}
