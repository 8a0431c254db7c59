import { useLocalSearchParams } from 'expo-router';
import { LinkSignIn } from '@/components/auth/LinkSignIn';

export default function VerifyScreen() {
  // The emailed link has its token in the fragment, which no server sees; the app's, in the query.
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = new URLSearchParams(params['#']).get('token') ?? params.token ?? null;
  return <LinkSignIn key={token} token={token} />;
}
