import { perLanguage } from '@qr-tag/core/languages';
import { SHARED_TEXTS } from '@qr-tag/core/locales/all';
import { PAGE_WORDS } from '@qr-tag/core/page-words';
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

const OWN_WORDS = { ar, de, en, es, fr, it, ja, ko, pt, ru, vi, zh };

/** The finder's own words, with those that the owner's app shows too. */
export const WORDS = perLanguage((language) => ({
  language,
  ...PAGE_WORDS[language],
  ...SHARED_TEXTS[language].conversation,
  ...OWN_WORDS[language],
}));

export type ServedWords = typeof WORDS.en;

/** The words of the screens that the script draws too. */
export type Words = Omit<ServedWords, 'served' | 'ownerAlerted' | 'noWait' | 'byEmail'>;

export function scriptWords({
  served,
  ownerAlerted,
  noWait,
  byEmail,
  ...words
}: ServedWords): Words {
  return words;
}
