import { Redirect } from 'expo-router';
import { SignIn } from '@/components/auth/SignIn';
import { selectLacksEmail } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

export default function SignInScreen() {
  const lacksEmail = useAppSelector(selectLacksEmail);
  if (!useAppSelector(selectToken)) return <SignIn />;
  return lacksEmail ? <Redirect href="/change-email" withAnchor /> : <Redirect href="/" />;
}
