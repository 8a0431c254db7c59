import { LANGUAGES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { createTranslator } from '@qr-tag/core/locales/translator';
import type { Paths, PhraseOf, Values } from '@qr-tag/core/locales/translator';
import { en } from './en';
import { fillInOrder } from './mixed-directions';

export type StringKey = Paths<typeof en>;

/** On the web each of these is a file of its own, fetched only by those who read it. */
const TABLES: Record<Language, () => Promise<Pick<typeof en, 'conversation'>>> = {
  en: async () => en,
  es: async () => (await import('./es')).es,
  pt: async () => (await import('./pt')).pt,
  fr: async () => (await import('./fr')).fr,
  de: async () => (await import('./de')).de,
  it: async () => (await import('./it')).it,
  ru: async () => (await import('./ru')).ru,
  vi: async () => (await import('./vi')).vi,
  ja: async () => (await import('./ja')).ja,
  zh: async () => (await import('./zh')).zh,
  ko: async () => (await import('./ko')).ko,
  ar: async () => (await import('./ar')).ar,
};

const translator = createTranslator<StringKey>({ en }, fillInOrder);
let language: Language = 'en';
let { conversation } = en;

// Most strings take no values, and a screen asks for dozens when it opens.
let plainStrings: Partial<Record<StringKey, string>> = {};

export const currentLanguage = (): Language => language;

/** For the code that words messages, which the app shares with the finder's page. */
export const conversationTexts = (): typeof conversation => conversation;

export const currentDirection = (): 'ltr' | 'rtl' => LANGUAGES[language].direction;

/** What is drawn already keeps its words, so the app waits for this before it draws. */
export async function loadLanguage(wanted: Language): Promise<void> {
  const table = await TABLES[wanted]();
  translator.add(wanted, table);
  conversation = table.conversation;
  language = wanted;
  plainStrings = {};
}

/** A server that is newer than this app may name a text that the app lacks. */
export const isStringKey = translator.knows;

export function t(text: StringKey | PhraseOf<StringKey>, values?: Values<StringKey>): string {
  if (values || typeof text !== 'string') return translator.say(language, text, values);
  return (plainStrings[text] ??= translator.say(language, text));
}
