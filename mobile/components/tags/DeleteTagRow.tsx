import type { Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToast } from '@/context/ToastProvider';
import { useScreenRouter } from '@/hooks/useScreenRouter';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { useAppDispatch } from '@/store/hooks';
import { tagRemoved } from '@/store/tags';
import { useDeleteTagMutation } from '@/store/tags-api';

interface DeleteTagRowProps {
  tag: Tag;
  /** Runs before the screen is left. */
  onDeleted?: () => void;
}

export function DeleteTagRow({ tag, onDeleted }: DeleteTagRowProps) {
  const dispatch = useAppDispatch();
  const router = useScreenRouter();
  const showToast = useToast();
  const [deleteTag, { error, isLoading, reset }] = useDeleteTagMutation();
  const [asking, setAsking] = useState(false);
  const problem = error && failureOf(error).message;

  const confirm = async (): Promise<void> => {
    const answer = await deleteTag(tag.id);
    if (answer.error && failureOf(answer.error).code !== 'not_found') return;
    setAsking(false);
    onDeleted?.();
    router.dismissTo('/');
    dispatch(tagRemoved(tag.id));
    showToast({ text: t('tags.remove.done') });
  };
  const ask = (): void => {
    reset();
    setAsking(true);
  };

  return (
    <>
      {problem && !asking ? <Banner tone="error" text={problem} /> : null}
      <RowGroup>
        <Row danger icon="trash-can" label={t('tags.remove.action')} onPress={ask} />
      </RowGroup>
      {asking && (
        <ConfirmDialog
          danger
          icon="trash-can"
          title={t('tags.remove.title', { name: tag.name })}
          body={t('tags.remove.body')}
          confirmLabel={t('tags.remove.confirm')}
          busy={isLoading}
          error={problem}
          onConfirm={() => void confirm()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
