import { Redirect } from 'expo-router';
import { ChangeEmail } from '@/components/account/ChangeEmail';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export default function ChangeEmailScreen() {
  const user = useAppSelector(selectUser);
  return user ? <ChangeEmail user={user} /> : <Redirect href="/settings" />;
}
