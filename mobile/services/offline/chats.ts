/** The chats as they were last read, for a desk with no network. `keeper.ts` fills them. */
import type { Chat } from '@qr-tag/core/model';
import type { MessageList } from '@qr-tag/core/wire';
import { serverCopies } from '@/services/storage/shelves';
import type { ChatFilter } from '@/store/chats-api';

export const CHATS_KEY = 'chats';
export const messagesKey = (chatId: string): string => `messages:${chatId}`;

/** Archived chats are not kept. */
export function keptChats({ tagId, archived }: ChatFilter): Chat[] | undefined {
  if (archived) return undefined;
  return serverCopies.read<Chat[]>(CHATS_KEY)?.filter((chat) => !tagId || chat.tagId === tagId);
}

export function keptChat(chatId: string): Chat | undefined {
  return keptChats({ archived: false })?.find(({ id }) => id === chatId);
}

export function keptMessages(chatId: string): MessageList | undefined {
  return serverCopies.read(messagesKey(chatId));
}
