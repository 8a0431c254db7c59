import type { User } from '@qr-tag/core/model';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { t } from '@/locales';

/** Says which account is about to change. */
export function SignedInAs({ user: { email } }: { user: User }) {
  if (!email) return null;
  return (
    <RowGroup>
      <Row caption={t('settings.signedInAs')} label={email} />
    </RowGroup>
  );
}
