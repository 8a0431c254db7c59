import { CHANNELS } from '@qr-tag/core/model';
import type { Tag } from '@qr-tag/core/model';
import { nothingVisible } from '@qr-tag/core/visibility';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/context/ToastProvider';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { useAppDispatch } from '@/store/hooks';
import { refreshTag, useEditTagMutation } from '@/store/tags-api';
import { isEverTicked } from '@/utils/tag-changes';

export function LockedNotice({ tag: { id, visibility } }: { tag: Tag }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [editTag] = useEditTagMutation();
  const [error, setError] = useState<string | null>(null);

  const hide = async (): Promise<void> => {
    setError(null);
    try {
      // Hiding is right whatever else has changed, so it is based on the newest version.
      const { version } = await dispatch(refreshTag(id)).unwrap();
      await editTag({ id, version, visibility: nothingVisible() }).unwrap();
      showToast({ text: t('tags.locked.hidden') });
    } catch (failure) {
      setError(failureOf(failure).message);
    }
  };

  const actions = [{ label: t('tags.locked.upgrade'), onPress: () => router.navigate('/paywall') }];
  if (CHANNELS.some((channel) => isEverTicked(visibility, channel))) {
    actions.push({ label: t('tags.locked.hide'), onPress: () => void hide() });
  }
  return (
    <>
      <Banner tone="warning" icon="lock" text={t('tags.locked.text')} actions={actions} />
      {error ? <Banner tone="error" text={error} /> : null}
    </>
  );
}
