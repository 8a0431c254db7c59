import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { useGetServerInfoQuery } from '@/store/auth';

/** Shows only on a server that has no mail server. */
export function TerminalNotice() {
  if (useGetServerInfoQuery().data?.mail !== 'terminal') return null;
  return <Banner icon="console" text={t('auth.terminal')} />;
}
