import type { Tag } from '@qr-tag/core/model';
import { finderPage, nothingVisible } from '@qr-tag/core/visibility';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { MODE_ICONS } from '@/constants/items';
import { useToast } from '@/context/ToastProvider';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { selectContact } from '@/store/account';
import { useRecoverTagMutation } from '@/store/chats-api';
import { useAppSelector } from '@/store/hooks';
import { describeShown } from '@/utils/tag-summary';
import { Note } from './Note';

export function RecoveredDialog({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const contact = useAppSelector(selectContact);
  const showToast = useToast();
  const [recover] = useRecoverTagMutation();
  const task = useTask<'recover'>();
  const mode = tag.locked ? 'normal' : tag.modeBeforeLost;
  const visibility = tag.locked ? nothingVisible() : tag.visibility;

  const confirm = (): void =>
    task.run('recover', async () => {
      await recover({ id: tag.id, version: tag.version, mode }).unwrap();
      onClose();
      showToast({ text: t('chats.recovered.done') });
    });

  return (
    <ConfirmDialog
      icon="party-popper"
      title={t('chats.recovered.title')}
      body={t('chats.recovered.body')}
      confirmLabel={t('chats.recovered.confirm')}
      busy={task.running !== null}
      error={task.error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <RowGroup>
        <Row
          icon={MODE_ICONS[mode]}
          label={t(`chats.recovered.mode.${mode}`)}
          detail={
            contact
              ? t('chats.recovered.shows', {
                  shown: describeShown(finderPage({ ...tag, mode, visibility }, contact)),
                })
              : undefined
          }
        />
      </RowGroup>
      {tag.locked && <Note icon="lock" text={t('chats.recovered.locked')} />}
    </ConfirmDialog>
  );
}
