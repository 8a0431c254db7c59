import type { ServerInfo } from '@qr-tag/core/wire';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

export type SocialProvider = NonNullable<ServerInfo['social']>;

// In a browser the provider sends its pop-up back to Sign in, which hands the answer over here.
maybeCompleteAuthSession();

/** Signs in at the provider with a code and PKCE. Null when the owner backs out. */
export async function askProviderForIdToken(
  { issuer, clientId }: SocialProvider,
  nonce: string,
): Promise<string | null> {
  const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
  const redirectUri = makeRedirectUri({
    scheme: 'qrluggagetag',
    path: `${process.env.EXPO_BASE_URL ?? ''}/sign-in`.slice(1),
  });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });

  const answer = await request.promptAsync(discovery);
  if (answer.type === 'error' && answer.error?.code !== 'access_denied') throw answer.error;
  if (answer.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: answer.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error('The provider answered with no ID token.');
  return idToken;
}
