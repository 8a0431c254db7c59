import { I18n } from 'i18n-js';
import { ar, de, en, es, fr, it, ja, ko, pt, ru, vi, zh } from 'make-plural/cardinals';
import { LANGUAGE_CODES } from '../languages';
import type { Language } from '../languages';
import { fill } from './fill';

/** The dotted paths of a table. `{one, other}` is one text, chosen by `count`. */
export type Paths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${Paths<Table[Key]>}`;
}[keyof Table & string];

/** A text as data, which each reader words in their own language. */
export type PhraseOf<Key extends string> = {
  key: Key;
  values?: Values<Key>;
};

export type Values<Key extends string> = Record<string, string | number | PhraseOf<Key>>;

/** These come from a library because Hermes has no `Intl.PluralRules`. */
export const PLURAL_RULES = { ar, de, en, es, fr, it, ja, ko, pt, ru, vi, zh };

interface Translator<Key extends string> {
  add(language: Language, table: object): void;
  knows(key: string): key is Key;
  say(language: Language, text: Key | PhraseOf<Key>, values?: Values<Key>): string;
}

export function createTranslator<Key extends string>(
  tables: Partial<Record<Language, object>>,
  fillText = fill,
): Translator<Key> {
  const i18n = new I18n(tables, { enableFallback: true });
  i18n.interpolate = (_i18n, text, values) => fillText(text, values);
  for (const language of LANGUAGE_CODES) {
    i18n.pluralization.register(language, (_i18n, count) => [
      PLURAL_RULES[language](count),
      'other',
    ]);
  }

  const say: Translator<Key>['say'] = (language, text, values = {}) => {
    if (typeof text !== 'string') return say(language, text.key, text.values);
    const worded = Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'object' ? say(language, value) : value,
    ]);
    return i18n.t(text, { ...Object.fromEntries(worded), locale: language });
  };

  return {
    add: (language, table) => i18n.store({ [language]: table }),
    knows: (key): key is Key => i18n.get(key) !== undefined,
    say,
  };
}
