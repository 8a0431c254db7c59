import { Banner } from '@/components/feedback/Banner';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';

/** Stands in for what needs the list of sign-ins, until that has been read. */
export function LoginsPending({ error, reread }: { error: unknown; reread: () => void }) {
  if (!error) return <Skeleton heights={[100]} />;
  return (
    <Banner
      icon="cloud-off-outline"
      text={failureOf(error).message}
      actions={[{ label: t('common.retry'), onPress: reread }]}
    />
  );
}
