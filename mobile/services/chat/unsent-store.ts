/** What the owner wrote in a chat and the server does not have. Signing out wipes it. */
import type { MessageDraft } from '@qr-tag/core/wire';
import { readCache, removeCache, writeCache } from '@/services/storage/cache';

function keep(key: string, value: string | MessageDraft[]): void {
  if (value.length > 0) writeCache(key, value);
  else removeCache(key);
}

export const readDraft = (chatId: string): string => readCache(`draft:${chatId}`) ?? '';
export const writeDraft = (chatId: string, text: string): void => keep(`draft:${chatId}`, text);

export const readUnsent = (chatId: string): MessageDraft[] => readCache(`unsent:${chatId}`) ?? [];
export const writeUnsent = (chatId: string, drafts: MessageDraft[]): void =>
  keep(`unsent:${chatId}`, drafts);
