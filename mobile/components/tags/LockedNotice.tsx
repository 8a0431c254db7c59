import { MODES } from '@qr-tag/core/model';
import type { Tag } from '@qr-tag/core/model';
import { nothingVisible } from '@qr-tag/core/visibility';
import { router } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/context/ToastProvider';
import { useTapHold } from '@/hooks/useTapHold';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { useAppDispatch } from '@/store/hooks';
import { refreshTag, useEditTagMutation } from '@/store/tags-api';

const openPaywall = (): void => router.navigate('/paywall');

export function LockedNotice({
  tag,
  onUpgrade = openPaywall,
}: {
  tag: Tag;
  onUpgrade?: () => void;
}) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [editTag] = useEditTagMutation();
  const task = useTask<'hide'>();
  const hasDetails = tag.mode === 'lost' || MODES.some((mode) => tag.visibility[mode].length > 0);
  useTapHold(hasDetails);

  const hide = async (): Promise<void> => {
    // Hiding is right whatever else has changed, so it is based on the newest version.
    const { id, version } = await dispatch(refreshTag(tag.id)).unwrap();
    await editTag({ id, version, visibility: nothingVisible(), mode: 'normal' }).unwrap();
    showToast({ text: t('tags.locked.hidden') });
  };

  const actions = [
    { label: t('tags.locked.upgrade'), onPress: onUpgrade },
    ...(hasDetails
      ? [{ label: t('tags.locked.hide'), onPress: () => task.run('hide', hide) }]
      : []),
  ];
  return (
    <>
      <Banner tone="warning" icon="lock" text={t('tags.locked.text')} actions={actions} />
      {task.error ? <Banner tone="error" text={task.error} /> : null}
    </>
  );
}
