import { t } from '@/locales';

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function wordList(words: string[]): string {
  const last = words.at(-1) ?? '';
  return words.length > 1 ? t('common.list', { most: words.slice(0, -1).join(', '), last }) : last;
}
