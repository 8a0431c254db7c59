import { t } from '@/locales';

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function wordList(words: string[]): string {
  const last = words.at(-1) ?? '';
  const most = words.slice(0, -1).join(t('common.listSeparator'));
  return words.length > 1 ? t('common.list', { most, last }) : last;
}
