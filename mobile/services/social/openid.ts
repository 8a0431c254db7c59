import { APP_SCHEME, tokenRequestOf } from '@qr-tag/core/account';
import type { ProviderGrant, SocialStart } from '@qr-tag/core/account';
import type { SignedIn } from '@qr-tag/core/wire';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { currentLanguage } from '@/locales';
import { http } from '@/services/api/http';

// In a browser the provider sends its pop-up back to Sign in, which hands the answer over here.
maybeCompleteAuthSession();

/** Signs in at the provider with a code and PKCE. Null when the owner backs out. */
export async function askProvider(
  clientId: string,
  { nonce, authorizationEndpoint, phoneRedirectUri }: SocialStart,
): Promise<ProviderGrant | null> {
  const returnUri = makeRedirectUri({
    scheme: APP_SCHEME,
    path: `${process.env.EXPO_BASE_URL ?? ''}/sign-in`.slice(1),
  });
  const redirectUri = returnUri.startsWith(APP_SCHEME) ? phoneRedirectUri : returnUri;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });

  const page = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const visit = await openAuthSessionAsync(page, returnUri);
  const answer = visit.type === 'success' ? request.parseReturnUrl(visit.url) : null;
  if (answer?.type === 'error' && answer.error?.code !== 'access_denied') throw answer.error;
  if (answer?.type !== 'success') return null;
  const { code = '' } = answer.params;
  return { code, codeVerifier: request.codeVerifier ?? '', redirectUri, nonce };
}

/** For a client with no secret. Some providers take its code only from the app itself. */
async function exchangeOnDevice(
  clientId: string,
  tokenEndpoint: string,
  grant: ProviderGrant,
): Promise<string> {
  const form = new URLSearchParams({ ...tokenRequestOf(grant), client_id: clientId });
  // A provider that does not answer is no sign that the device is offline.
  const answer = await http
    .post<{ id_token?: string }>(tokenEndpoint, form.toString())
    .catch(() => null);
  if (!answer?.data.id_token) throw new Error('The provider gave no ID token.');
  return answer.data.id_token;
}

/** These requests carry no token, so a refusal never signs out an owner who is signed in. */
async function present(route: string, proof: object): Promise<SignedIn> {
  return (await http.post<SignedIn>(route, { ...proof, language: currentLanguage() })).data;
}

/** Null when the owner backs out. */
export async function signInAtProvider(clientId: string): Promise<SignedIn | null> {
  const { data: start } = await http.post<SocialStart>('/auth/social/start');
  const grant = await askProvider(clientId, start);
  if (!grant) return null;
  if (!start.tokenEndpoint) return present('/auth/social/code', grant);
  const idToken = await exchangeOnDevice(clientId, start.tokenEndpoint, grant);
  return present('/auth/social', { idToken });
}
