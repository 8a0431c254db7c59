import type { Chat, Tag } from '@qr-tag/core/model';
import { messagesKey } from './chats';
import { scansKey } from './scans';

/** A browser has about 5 MB, which the drafts must never be crowded out of. */
const MOST_CHATS = 20;
const MOST_TAGS = 50;

export interface WantedCopy {
  key: string;
  url: string;
  /** It changes whenever the answer would, so an unchanged copy is not read again. */
  stamp: string;
}

/** The messages of the latest open chats, and the scans of the tags that were scanned last. */
export function wantedCopies(chats: Chat[], tags: Tag[]): WantedCopy[] {
  const messages = chats
    .filter(({ status }) => status === 'open')
    .slice(0, MOST_CHATS)
    .map(({ id, lastMessageAt }) => ({
      key: messagesKey(id),
      url: `/chats/${id}/messages?before=latest`,
      stamp: lastMessageAt,
    }));
  const scans = tags
    .map(({ id, lastScan }) => ({ id, at: lastScan ? Date.parse(lastScan.at) : 0 }))
    .sort((a, b) => b.at - a.at)
    .slice(0, MOST_TAGS)
    .map(({ id, at }) => ({
      key: scansKey(id),
      url: `/tags/${id}/scans`,
      // A scan also says whether a chat came of it.
      stamp: `${at} ${chats.filter(({ tagId }) => tagId === id).length}`,
    }));
  return [...messages, ...scans];
}
