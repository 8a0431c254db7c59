import { ar } from './languages/ar';
import { de } from './languages/de';
import { en } from './languages/en';
import { es } from './languages/es';
import { fr } from './languages/fr';
import { it } from './languages/it';
import { ja } from './languages/ja';
import { ko } from './languages/ko';
import { pt } from './languages/pt';
import { ru } from './languages/ru';
import { vi } from './languages/vi';
import { zh } from './languages/zh';

/** English comes first, so it answers a browser that accepts any language. */
export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr', words: en },
  es: { name: 'Español', direction: 'ltr', words: es },
  pt: { name: 'Português', direction: 'ltr', words: pt },
  fr: { name: 'Français', direction: 'ltr', words: fr },
  de: { name: 'Deutsch', direction: 'ltr', words: de },
  it: { name: 'Italiano', direction: 'ltr', words: it },
  ru: { name: 'Русский', direction: 'ltr', words: ru },
  vi: { name: 'Tiếng Việt', direction: 'ltr', words: vi },
  ja: { name: '日本語', direction: 'ltr', words: ja },
  zh: { name: '中文', direction: 'ltr', words: zh },
  ko: { name: '한국어', direction: 'ltr', words: ko },
  ar: { name: 'العربية', direction: 'rtl', words: ar },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function isLanguage(value: unknown): value is Language {
  return typeof value === 'string' && Object.hasOwn(LANGUAGES, value);
}

export function perLanguage<Value>(make: (language: Language) => Value): Record<Language, Value> {
  const entries = LANGUAGE_CODES.map((language) => [language, make(language)]);
  return Object.fromEntries(entries) as Record<Language, Value>;
}
