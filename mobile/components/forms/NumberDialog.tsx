import { displayPhone } from '@qr-tag/core/phone';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';

/** Asks before a save stores a number that looks like a slip. */
export function NumberDialog() {
  const { numberInDoubt: number, keepEditingNumber, save } = useOpenForm();
  if (!number) return null;
  return (
    <ConfirmDialog
      key={number}
      icon="phone-alert"
      title={t('editor.number.title')}
      body={t('editor.number.body', { number: displayPhone(number) })}
      confirmLabel={t('editor.number.confirm')}
      cancelLabel={t('editor.number.cancel')}
      onCancel={keepEditingNumber}
      onConfirm={() => void save(number)}
    />
  );
}
