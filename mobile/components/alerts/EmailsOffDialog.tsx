import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { t } from '@/locales';
import { useEditProfileMutation } from '@/store/profile-api';

export function EmailsOffDialog({ onClose }: { onClose: () => void }) {
  const [save, { error, isLoading }] = useEditProfileMutation();
  const turnOff = async (): Promise<void> => {
    const { data } = await save({ emailAlerts: false });
    if (data) onClose();
  };
  return (
    <ConfirmDialog
      danger
      icon="email-alert-outline"
      title={t('alerts.email.offTitle')}
      body={t('alerts.noteWithoutEmail')}
      confirmLabel={t('alerts.email.turnOff')}
      busy={isLoading}
      error={error?.message}
      onConfirm={() => void turnOff()}
      onCancel={onClose}
    />
  );
}
