/** What the owner wrote in a chat and the server does not have. Signing out wipes it. */
import { listeners } from '@qr-tag/core/chat/listeners';
import type { MessageDraft } from '@qr-tag/core/wire';
import { drafts } from '@/services/storage/shelves';

const changes = listeners<void>();

function keep(key: string, value: string | MessageDraft[]): void {
  if (value.length > 0) drafts.write(key, value);
  else drafts.remove(key);
  changes.tell();
}

export const onUnsentChange = changes.add;

export const readDraft = (chatId: string): string => drafts.read(`draft:${chatId}`) ?? '';
export const writeDraft = (chatId: string, text: string): void => keep(`draft:${chatId}`, text);

export const readUnsent = (chatId: string): MessageDraft[] => drafts.read(`unsent:${chatId}`) ?? [];
export const writeUnsent = (chatId: string, unsent: MessageDraft[]): void =>
  keep(`unsent:${chatId}`, unsent);
