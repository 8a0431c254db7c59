import { LanguageSection } from '@/components/language/LanguageSection';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { CreditsSection } from './CreditsSection';
import { DevicesSection } from './DevicesSection';
import { LeaveSection } from './LeaveSection';
import { PlanSection } from './PlanSection';

export function SettingsScreen() {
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
