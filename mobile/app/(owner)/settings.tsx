import { LanguageSection } from '@/components/language/LanguageSection';
import { Screen } from '@/components/layout/Screen';
import { AccountSection } from '@/components/settings/AccountSection';
import { AlertsSection } from '@/components/settings/AlertsSection';
import { CreditsSection } from '@/components/settings/CreditsSection';
import { DevicesSection } from '@/components/settings/DevicesSection';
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
          <AccountSection user={user} />
          <AlertsSection user={user} />
          <PlanSection user={user} />
        </>
      ) : (
        <Skeleton heights={[120, 120, 100]} />
      )}
      <LanguageSection />
      <DevicesSection />
      <CreditsSection />
      <LeaveSection />
    </Screen>
  );
}
