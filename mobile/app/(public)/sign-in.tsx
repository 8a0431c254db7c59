import { Redirect } from 'expo-router';
import { EmailSignIn } from '@/components/auth/EmailSignIn';
import { SocialSignIn } from '@/components/auth/SocialSignIn';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

export default function SignInScreen() {
  if (useAppSelector(selectToken)) return <Redirect href="/" />;
  return (
    <EmailSignIn>
      <SocialSignIn />
    </EmailSignIn>
  );
}
