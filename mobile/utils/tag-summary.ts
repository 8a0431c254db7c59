import type { FinderPage, Mode, Tag } from '@qr-tag/core/model';
import { shownDetails } from '@qr-tag/core/visibility';
import { t } from '@/locales';
import { wordList } from './word-list';

const MOST_NAMED = 5;

export function modeList(modes: Mode[]): string {
  return wordList(modes.map((mode) => t(`tags.mode.${mode}`)));
}

/** Names the first few tags and counts the rest. */
export function tagNames(tags: Pick<Tag, 'name'>[], most = MOST_NAMED): string {
  const names = tags.slice(0, most).map(({ name }) => t('common.quoted', { text: name }));
  const count = tags.length - names.length;
  return wordList(count > 0 ? [...names, t('editor.contact.more', { count })] : names);
}

/** What a page offers in a few words, such as "Chat, message and phone". */
export function describeShown(page: FinderPage): string {
  const shown = shownDetails(page).filter((detail) => detail !== 'lost');
  if (shown.length === 0) return t('editor.shown.chatOnly');
  return wordList((['chat', ...shown] as const).map((detail) => t(`editor.shown.${detail}`)));
}
