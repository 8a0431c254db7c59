import { ChangeEmail } from '@/components/later';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export default function ChangeEmailScreen() {
  const user = useAppSelector(selectUser);
  if (user) return <ChangeEmail user={user} />;
  return (
    <Screen back="/settings">
      <Skeleton heights={[64, 120]} />
    </Screen>
  );
}
