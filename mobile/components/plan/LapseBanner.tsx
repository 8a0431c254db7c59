import { useRouter } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { useEditProfile } from '@/hooks/useEditProfile';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export function LapseBanner() {
  const router = useRouter();
  const editProfile = useEditProfile();
  if (!useAppSelector((state) => selectUser(state)?.lapseNotice)) return null;
  return (
    <Banner
      tone="warning"
      icon="incognito-off"
      text={t('plan.lapsed')}
      actions={[
        { label: t('plan.see'), onPress: () => router.push('/paywall') },
        { label: t('common.dismiss'), onPress: () => editProfile({ lapseNotice: false }) },
      ]}
    />
  );
}
