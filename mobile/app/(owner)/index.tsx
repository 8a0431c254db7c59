import { AddEmailBanner } from '@/components/account/AddEmailBanner';
import { MailFailingBanner } from '@/components/alerts/MailFailingBanner';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { Screen } from '@/components/layout/Screen';
import { LapseBanner } from '@/components/plan/LapseBanner';
import { TagList } from '@/components/tags/TagList';

export default function TagListScreen() {
  return (
    <Screen back={false} scroll={false}>
      <TagList>
        <AddEmailBanner />
        <MailFailingBanner />
        <LapseBanner />
        <PermissionBanner />
      </TagList>
    </Screen>
  );
}
