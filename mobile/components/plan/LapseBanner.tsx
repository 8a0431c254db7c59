import { finderPage, shownDetails } from '@qr-tag/core/visibility';
import { router } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { useEditProfile } from '@/hooks/useEditProfile';
import { t } from '@/locales';
import { selectContact, selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags';
import { tagNames } from '@/utils/tag-summary';

export function LapseBanner() {
  const editProfile = useEditProfile();
  const user = useAppSelector(selectUser);
  const contact = useAppSelector(selectContact);
  const tags = useAppSelector(selectTags);
  if (!user?.lapseNotice || !contact) return null;

  // What finders see is read from the tags as they are now, so that it stays true after any edit.
  const showing = tags.filter((tag) => shownDetails(finderPage(tag, contact)).length > 0);
  const lines = [
    t('plan.lapsed.ended'),
    tags.some((tag) => tag.locked) && t('plan.lapsed.locked'),
    showing.length > 0 && t('plan.lapsed.showing', { names: tagNames(showing) }),
  ];
  const see = { label: t('plan.see'), onPress: () => router.push('/paywall') };
  // In some languages "Dismiss" is "Hide", which here would seem to hide the details.
  const dismiss = {
    label: t('common.close'),
    onPress: () => editProfile({ lapseNotice: false }),
  };
  return (
    <Banner
      tone="warning"
      icon="crown-outline"
      text={lines.filter(Boolean).join('\n')}
      actions={user.plan === 'free' ? [see, dismiss] : [dismiss]}
    />
  );
}
