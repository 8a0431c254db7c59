import { tokenRequestOf } from '@qr-tag/core/account';
import type { ProviderGrant } from '@qr-tag/core/account';
import { SECOND } from '@qr-tag/core/limits';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { JWTPayload, JWTVerifyGetKey } from 'jose';
import { refusal, unavailable } from '../errors';

/** One sign-in may wait three times, and the app gives up on it after 15 seconds. */
const PATIENCE = 4 * SECOND;

interface Metadata {
  issuer: string;
  authorization_endpoint: string;
  token_endpoint: string;
  jwks_uri: string;
}

export const notVerified = (): Error =>
  refusal('unauthorized', 'The sign-in could not be verified.');

const unreachable = (cause: unknown): Error =>
  unavailable('The sign-in provider cannot be reached.', cause);

/** The log shows the code, which tells the operator what to look at. */
const misconfigured = (code: string): Error =>
  unavailable('The sign-in provider is not set up correctly.', { code });

async function fetchJson<Answer>(url: string, request?: RequestInit): Promise<Answer> {
  try {
    const answer = await fetch(url, { ...request, signal: AbortSignal.timeout(PATIENCE) });
    return (await answer.json()) as Answer;
  } catch (error) {
    throw unreachable(error);
  }
}

/** The operator's OpenID Connect provider. */
export class OpenIdProvider {
  private readonly issuer: string;
  private readonly clientId: string;
  private metadata?: Metadata;
  private keySet?: JWTVerifyGetKey;

  constructor({ issuer, clientId }: { issuer: string; clientId: string }) {
    this.issuer = issuer;
    this.clientId = clientId;
  }

  /** It asks each time, so that nobody is sent to the pages of a provider that is down. */
  async discover(): Promise<Metadata> {
    const metadata = await fetchJson<Metadata>(
      `${this.issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
    );
    if (metadata.issuer !== this.issuer) throw misconfigured('another_issuer');
    return (this.metadata = metadata);
  }

  /** Trades a grant for an ID token. */
  async exchange(grant: ProviderGrant, secret: string): Promise<string> {
    const { token_endpoint: url } = this.metadata ?? (await this.discover());
    const credentials = btoa([this.clientId, secret].map(encodeURIComponent).join(':'));
    const answer = await fetchJson<{ id_token?: string; error?: string }>(url, {
      method: 'POST',
      headers: { authorization: `Basic ${credentials}` },
      body: new URLSearchParams(tokenRequestOf(grant)),
    });
    if (answer.id_token) return answer.id_token;
    throw answer.error?.endsWith('_client') ? misconfigured(answer.error) : notVerified();
  }

  private readonly findKey: JWTVerifyGetKey = async (header, token) => {
    const { jwks_uri: url } = this.metadata ?? (await this.discover());
    try {
      this.keySet ??= createRemoteJWKSet(new URL(url), { timeoutDuration: PATIENCE });
      return await this.keySet(header, token);
    } catch (error) {
      throw error instanceof errors.JWKSNoMatchingKey ? error : unreachable(error);
    }
  };

  async verify(idToken: string, now: number): Promise<JWTPayload> {
    const { payload } = await jwtVerify(idToken, this.findKey, {
      issuer: this.issuer,
      audience: this.clientId,
      algorithms: ['RS256', 'PS256', 'ES256', 'EdDSA'],
      requiredClaims: ['sub', 'exp', 'nonce'],
      currentDate: new Date(now),
    }).catch((error) => Promise.reject(error instanceof errors.JOSEError ? notVerified() : error));
    if ((payload.azp ?? this.clientId) !== this.clientId) throw notVerified();
    return payload;
  }
}
