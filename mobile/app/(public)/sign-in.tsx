import { Redirect } from 'expo-router';
import { SignIn } from '@/components/auth/SignIn';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

export default function SignInScreen() {
  return useAppSelector(selectToken) ? <Redirect href="/" /> : <SignIn />;
}
