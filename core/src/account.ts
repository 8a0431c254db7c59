/** The inputs and answers of signing in and of looking after an account. */
import type { InferType } from 'yup';
import { choice, email, flag, rawText, record, REQUIRED, text, uuid } from './fields';
import { LANGUAGE_CODES } from './languages';
import { MAX_LENGTH, MINUTE } from './limits';
import { phrase } from './locales/phrase';
import { asciiDigits, plainCharacters } from './text';

export const APP_SCHEME = 'qrluggagetag';
export const CODE_DIGITS = 8;
/** How long a mailed link or code works. */
export const CODE_LIFE = 10 * MINUTE;

const language = choice(LANGUAGE_CODES);
const secret = rawText().defined(REQUIRED);

export const profileSchema = record({
  alias: text(MAX_LENGTH.alias, { oneLine: true }),
  language,
  pushEnabled: flag(),
  emailAlerts: flag(),
  lapseNotice: flag(),
});

export const codeRequestSchema = record({
  email: email()
    .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
    .defined(phrase('validation.emailMissing')),
  /** A device that repeats its id can type the code of any of those mails. */
  requestId: uuid(),
  language,
});

export const typedCodeSchema = record({
  requestId: uuid().defined(REQUIRED),
  code: rawText((typed) => asciiDigits(plainCharacters(typed)).replace(/[\s\p{Pd}]/gu, ''))
    .defined(REQUIRED)
    .test({
      message: phrase('account.codeLength'),
      test: (code) => code == null || (code.length === CODE_DIGITS && /^\d+$/.test(code)),
    }),
  language,
});

export const linkSchema = record({ token: secret, language });
export const idTokenSchema = record({ idToken: secret, language });
export const revocationSchema = record({ sid: secret });

/** What an OpenID provider sent the app back with, and the app's proof that it was the one to ask. */
export const grantSchema = record({
  code: secret,
  codeVerifier: secret,
  redirectUri: secret,
  nonce: secret,
  language,
});

export type ProfileEdit = InferType<typeof profileSchema>;
export type CodeRequest = InferType<typeof codeRequestSchema>;
export type TypedCode = InferType<typeof typedCodeSchema>;
export type ProviderGrant = InferType<typeof grantSchema>;

/** The form that trades a grant for an ID token at the provider. */
export function tokenRequestOf(grant: ProviderGrant): Record<string, string> {
  return {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  };
}

export interface CodeRequested {
  requestId: string;
  /** The mail server has not answered yet. The mail may still arrive, and then works. */
  delayed?: true;
}

export interface SocialStart {
  nonce: string;
  authorizationEndpoint: string;
  /** Null when the server holds a client secret, and so makes the exchange itself. */
  tokenEndpoint: string | null;
  phoneRedirectUri: string;
}

export interface Device {
  kind: 'app' | 'browser' | 'unknown';
  /** A name such as iOS or Windows. */
  system: string | null;
  browser: string | null;
}

export interface SignedInDevice extends Device {
  id: string;
  /** It is the device that is asking. */
  current: boolean;
  /** It signed in recently enough to delete the account or change its email. */
  fresh: boolean;
  lastUsedAt: string;
}

export interface LoginList {
  logins: SignedInDevice[];
}
