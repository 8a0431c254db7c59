import type { Language } from '@qr-tag/core/languages';
import { say } from '@qr-tag/core/locales/all';
import type { SharedKey } from '@qr-tag/core/locales/phrase';
import type { Letter } from '../mail/layout';
import { alertPhrase } from './alerts';
import type { Cause } from './alerts';
import type { News } from './news';

const MOST_CITIES = 5;

interface Occasion {
  tag: { id: string; name: string };
  language: Language;
  publicUrl: string;
  /** The next email about this tag will wait for an hour. */
  slowsDown: boolean;
}

export function alertLetter({ chats, scans }: News, occasion: Occasion): Letter {
  const { tag, language, publicUrl, slowsDown } = occasion;
  const [chat] = chats;
  const causes: Cause[] = chat ? [{ chatId: chat.id, city: null, again: 0 }, ...scans] : scans;
  const [subject = '', ...others] = new Set(
    causes.map((cause) => say(language, alertPhrase(tag.name, cause))),
  );
  const sayIf = (applies: boolean, key: SharedKey): string[] =>
    applies ? [say(language, key)] : [];
  const screen = chat ? `chats/${chat.id}` : `tags/${tag.id}`;
  const hasCity = scans.some(({ city }) => city);
  return {
    language,
    subject,
    paragraphs: [
      ...sayIf(chats.length > 1, 'notices.alert.severalFinders'),
      ...others.slice(0, MOST_CITIES),
      ...sayIf(scans[0]?.again === 1, 'notices.alert.sameBrowser'),
      ...sayIf(hasCity, 'notices.cityIsAGuess'),
    ],
    button: {
      label: say(language, chat ? 'notices.alert.openChat' : 'notices.alert.openTag'),
      url: `${publicUrl}/app/${screen}`,
    },
    notes: [...sayIf(slowsDown, 'notices.alert.slowsDown'), say(language, 'notices.alert.turnOff')],
  };
}
