import type { Language } from '@qr-tag/core/languages';
import { createTranslator } from '@qr-tag/core/locales/translator';
import type { Paths, PhraseOf, Values } from '@qr-tag/core/locales/translator';
import { en } from './en';

export type StringKey = Paths<typeof en>;

const translator = createTranslator<StringKey>({ en });
const language: Language = 'en';

// Most strings take no values, and a screen asks for dozens on each keystroke.
const plainStrings: Partial<Record<StringKey, string>> = {};

export const currentLanguage = (): Language => language;

/** A server that is newer than this app may name a text that the app lacks. */
export const isStringKey = translator.knows;

export function t(text: StringKey | PhraseOf<StringKey>, values?: Values<StringKey>): string {
  if (values || typeof text !== 'string') return translator.say(language, text, values);
  return (plainStrings[text] ??= translator.say(language, text));
}
