import type { Language } from '@qr-tag/core/languages';
import type { Row } from '../db/tables';
import type { Services } from '../services';

/** Records the language of the finder's page. It never fails, since the page matters more. */
export async function noteLanguage(
  { db, log }: Services,
  chat: Row<'chats'>,
  language: Language,
): Promise<void> {
  if (chat.language === language || chat.status !== 'open') return;
  await db
    .write(async (tx) => {
      await tx.updateTable('chats').set({ language }).where('id', '=', chat.id).execute();
      tx.tell({
        to: `owner:${chat.ownerId}`,
        frame: { type: 'session:changed', sessionId: chat.id },
      });
    })
    .catch((error: unknown) => log.failure("Noting a finder's language", error));
}
