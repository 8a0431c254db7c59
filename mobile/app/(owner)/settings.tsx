import { LanguageSection } from '@/components/language/LanguageSection';
import { Screen } from '@/components/layout/Screen';
import { AlertsSection } from '@/components/settings/AlertsSection';
import { AliasSection } from '@/components/settings/AliasSection';
import { CreditsSection } from '@/components/settings/CreditsSection';
import { LeaveSection } from '@/components/settings/LeaveSection';
import { PlanSection } from '@/components/settings/PlanSection';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export default function SettingsScreen() {
  const user = useAppSelector(selectUser);
  return (
    <Screen title={t('settings.title')}>
      {user ? (
        <>
          <AliasSection user={user} />
          <AlertsSection user={user} />
          <PlanSection user={user} />
        </>
      ) : (
        <Skeleton heights={[120, 120, 100]} />
      )}
      <LanguageSection />
      <CreditsSection />
      <LeaveSection />
    </Screen>
  );
}
