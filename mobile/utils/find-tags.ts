import type { Mode, Tag } from '@qr-tag/core/model';
import { readShortCode, SHORT_CODE_LENGTH } from '@qr-tag/core/short-code';

export interface TagFilter {
  mode?: Mode;
  search?: string;
}

/** Fewer characters than this would match codes by chance while a name is being typed. */
const SHORTEST_CODE_START = 3;

/** Case, accents, width, spacing and punctuation are set aside. Đ has no accent to take off. */
const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{P}\p{Cf}\s]/gu, '')
    .replaceAll('đ', 'd');

function codeStartIn(wanted: string): string | undefined {
  if (wanted.length < SHORTEST_CODE_START) return undefined;
  return readShortCode(wanted.padEnd(SHORT_CODE_LENGTH, '0'))?.slice(0, wanted.length);
}

/** The tags whose name holds every typed word, or whose code starts with what was typed. */
export function matchingTags(tags: Tag[], typed: string): Tag[] {
  const words = typed.split(/\s+/).map(folded).filter(Boolean);
  if (words.length === 0) return tags;
  const codeStart = codeStartIn(words.join(''));
  return tags.filter((tag) => {
    const name = folded(tag.name);
    return (
      words.every((word) => name.includes(word)) ||
      (codeStart && tag.shortCode.startsWith(codeStart))
    );
  });
}

export function filteredTags(tags: Tag[], { mode, search = '' }: TagFilter): Tag[] {
  return matchingTags(mode ? tags.filter((tag) => tag.mode === mode) : tags, search);
}

const urgency = (tag: Tag): number => (tag.unreadChats > 0 ? 2 : 0) + (tag.mode === 'lost' ? 1 : 0);

/** Tags with unread chats come first, then Lost ones. The rest keep their order. */
export function urgentFirst(tags: Tag[]): Tag[] {
  return [...tags].sort((a, b) => urgency(b) - urgency(a));
}
