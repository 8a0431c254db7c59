import type { Language } from '@qr-tag/core/languages';
import { say } from '@qr-tag/core/locales/all';
import type { Letter } from '../mail/layout';

/** The warning comes before the code, to keep that out of the preview on a lost phone's lock screen. */
export function signInLetter(
  language: Language,
  publicUrl: string,
  { code, token }: { code: string; token: string },
): Letter {
  const query = language === 'en' ? '' : `?lang=${language}`;
  return {
    language,
    subject: say(language, 'account.mail.subject'),
    paragraphs: [say(language, 'account.mail.body'), say(language, 'account.codeNote')],
    code,
    button: {
      label: say(language, 'account.mail.button'),
      url: `${publicUrl}/app/verify${query}#token=${token}`,
    },
  };
}

export function newAddressLetter(language: Language, code: string): Letter {
  return {
    language,
    subject: say(language, 'account.newAddress.subject'),
    paragraphs: [say(language, 'account.newAddress.body'), say(language, 'account.codeNote')],
    code,
  };
}

export function oldAddressLetter(language: Language, publicUrl: string, email: string): Letter {
  return {
    language,
    subject: say(language, 'account.oldAddress.subject'),
    paragraphs: [
      say(language, 'account.oldAddress.body', { email }),
      say(language, 'account.oldAddress.advice', { server: new URL(publicUrl).host }),
    ],
  };
}
