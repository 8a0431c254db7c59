import type { ServerFrame } from '@qr-tag/core/wire';
import type { AppStore } from '@/store';
import { api } from '@/store/api';
import { tagOfChat } from '@/store/chats-api';
import { selectTags, tagRemoved } from '@/store/tags';
import { refreshTag } from '@/store/tags-api';

/** Events that come closer together than this share one read of what they changed. */
const BURST = 250;
/** Past this many changed tags, reading the list is cheaper than reading each. */
const MOST_READ_SINGLY = 10;

type Stale = 'Account' | 'Tag' | 'Scan' | 'Chat';

export interface CacheUpdates {
  apply(frame: ServerFrame): void;
  /** For when events may have been missed. */
  rereadAll(): void;
  stop(): void;
}

/**
 * An event names what changed, and the server says how: counts are never worked out here.
 * It costs one tag, not the whole list, and lists that no screen shows are only dropped.
 */
export function cacheUpdates({ dispatch, getState }: AppStore): CacheUpdates {
  const kinds = new Set<Stale>();
  const tagIds = new Set<string>();
  const scannedTagIds = new Set<string>();
  let burst: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    burst = undefined;
    if (kinds.size + tagIds.size + scannedTagIds.size === 0) return;
    if (tagIds.size > MOST_READ_SINGLY) {
      kinds.add('Tag');
      tagIds.clear();
    }
    const scans = [...scannedTagIds].map((id) => ({ type: 'Scan' as const, id }));
    dispatch(api.util.invalidateTags([...kinds, ...scans]));
    for (const id of tagIds) void dispatch(refreshTag(id));
    for (const set of [kinds, tagIds, scannedTagIds]) set.clear();
    burst = setTimeout(flush, BURST);
  }

  function markAll(): void {
    kinds.add('Account').add('Tag').add('Scan').add('Chat');
  }

  /** Some events name only the chat. Unless it is open here, any unread count may have fallen. */
  function markChat(sessionId: string, tagId = tagOfChat(getState(), sessionId)): void {
    kinds.add('Chat');
    if (tagId) tagIds.add(tagId);
    else tagsWithUnread().forEach((id) => tagIds.add(id));
  }

  function tagsWithUnread(): string[] {
    return selectTags(getState()).flatMap((tag) => (tag.unreadChats > 0 ? [tag.id] : []));
  }

  function mark(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        return markAll();
      case 'account:changed':
        kinds.add('Account').add('Tag');
        return;
      case 'tag:changed':
        kinds.add('Chat');
        tagIds.add(frame.tagId);
        return;
      case 'tag:deleted':
        dispatch(tagRemoved(frame.tagId));
        kinds.add('Chat');
        return;
      case 'scan:new':
        tagIds.add(frame.scan.tagId);
        scannedTagIds.add(frame.scan.tagId);
        return;
      case 'session:new':
        kinds.add('Chat');
        scannedTagIds.add(frame.tagId);
        return;
      case 'message:new':
        if (frame.tagId && frame.message.seq === 1) scannedTagIds.add(frame.tagId);
        return markChat(frame.message.sessionId, frame.tagId);
      case 'message:seen':
        if (frame.by === 'owner') markChat(frame.sessionId);
        return;
      case 'session:changed':
        kinds.add('Chat');
        return;
      case 'session:status':
        return markChat(frame.sessionId);
    }
  }

  return {
    apply(frame) {
      mark(frame);
      if (!burst) flush();
    },
    rereadAll() {
      markAll();
      if (!burst) flush();
    },
    stop: () => clearTimeout(burst),
  };
}
