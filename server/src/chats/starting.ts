import type { Language } from '@qr-tag/core/languages';
import type { FinderChat } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { linkScanToChat } from '../scans/history';
import { hashToken, newId, newToken } from '../secrets';
import type { Services } from '../services';
import { lockTag } from '../tags/activity';
import { inactiveTag } from '../tags/pages';
import { ChatEnded } from './messages';
import { currentChat } from './participants';
import { lackOfPlace } from './places';

export interface ChatRequest {
  /** An IPv4 address or an IPv6 /48. */
  network: string;
  /** The random secret of this browser's cookie for the tag. */
  browserSecret: string | null;
  /** The token of the chat it already has. */
  token: string | null;
  scannedAt: number | null;
  language?: Language;
}

/** Resumes the browser's open chat, or starts one if it has none or the owner closed it. */
export function startChat(
  services: Services,
  tagId: string,
  request: ChatRequest,
): Promise<FinderChat> {
  // Deriving the token makes a double tap or a retry arrive at the same chat.
  const tokenAfter = (previous: string | null): string =>
    request.browserSecret || previous
      ? hashToken(services.keys.digest(`finder ${tagId} ${previous ?? request.browserSecret}`))
      : newToken();

  return services.db.write(async (tx) => {
    const tag = await lockTag(tx, tagId);
    if (!tag) throw inactiveTag();
    let finderToken = request.token ?? tokenAfter(null);
    let earlier: Row<'chats'> | null = null;
    for (let chat; (chat = await currentChat(tx, finderToken));) {
      if (chat.status === 'open') return { id: chat.id, finderToken };
      if (chat.status === 'blocked') throw new ChatEnded(chat);
      earlier = chat;
      finderToken = tokenAfter(finderToken);
    }

    const now = services.now();
    const networkKey = services.keys.digest(`chats ${tagId} ${request.network}`);
    const noPlace = await lackOfPlace(tx, { tagId, networkKey }, now);
    if (noPlace) throw noPlace;
    const id = newId();
    const city = request.scannedAt ? await claimScan(tx, tagId, request.scannedAt, id) : null;
    await tx
      .insertInto('chats')
      .values({
        id,
        tagId,
        ownerId: tag.ownerId,
        number: sql`(select coalesce(max(number), 0) + 1 from chats where "tagId" = ${tagId})`,
        tokenHash: hashToken(finderToken),
        firstChatId: earlier?.firstChatId ?? id,
        status: 'open',
        language: request.language,
        city: city ?? earlier?.city,
        networkKey,
        placedAt: now,
        createdAt: now,
        lastMessageAt: now,
      })
      .execute();
    tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'session:new', sessionId: id, tagId } });
    return { id, finderToken };
  });
}

/** Marks the browser's scan as the start of this chat, and answers with its city. */
async function claimScan(
  tx: Transaction,
  tagId: string,
  at: number,
  chatId: string,
): Promise<string | null> {
  await linkScanToChat(tx, tagId, at, chatId);
  const scan = await tx
    .selectFrom('scans')
    .select('city')
    .where((eb) => eb.and({ tagId, at, chatId }))
    .executeTakeFirst();
  return scan?.city ?? null;
}
