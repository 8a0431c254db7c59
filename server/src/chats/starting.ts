import { DAY } from '@qr-tag/core/limits';
import type { FinderChat } from '@qr-tag/core/wire';
import type { Executor, Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { rateLimited } from '../errors';
import { Allowance } from '../limits/counters';
import { linkScanToChat } from '../scans/history';
import { hashToken, newId, newToken } from '../secrets';
import type { Services } from '../services';
import { lockTag } from '../tags/activity';
import { inactiveTag } from '../tags/pages';
import { ChatEnded } from './messages';
import { findChatByToken } from './participants';

const CHATS_PER_DAY = 20;
/** So that one person cannot use up a tag's chats and lock out its real finder. */
const PER_NETWORK = new Allowance({ max: 5, window: DAY });

export interface Finder {
  network: string;
  /** The random secret of this browser's cookie for the tag. */
  browserSecret: string | null;
  /** The token of the chat it already has. */
  token: string | null;
  scannedAt: number | null;
}

export async function isBlocked(on: Executor, chat: Row<'chats'>): Promise<boolean> {
  const blocked = await on
    .selectFrom('chats')
    .select('id')
    .where('tagId', '=', chat.tagId)
    .where('firstChatId', '=', chat.firstChatId)
    .where('status', '=', 'blocked')
    .limit(1)
    .execute();
  return blocked.length > 0;
}

/** Resumes the browser's open chat, or starts one if it has none or the owner closed it. */
export function startChat(services: Services, tagId: string, finder: Finder): Promise<FinderChat> {
  // Deriving the token makes a double tap or a retry arrive at the same chat.
  const tokenAfter = (previous: string | null): string =>
    finder.browserSecret || previous
      ? hashToken(services.keys.digest(`finder ${tagId} ${previous ?? finder.browserSecret}`))
      : newToken();

  return services.db.write(async (tx) => {
    const tag = await lockTag(tx, tagId);
    if (!tag) throw inactiveTag();
    let finderToken = finder.token ?? tokenAfter(null);
    let earlier: Row<'chats'> | null = null;
    for (let chat; (chat = await findChatByToken(tx, finderToken));) {
      if (chat.status === 'open') return { id: chat.id, finderToken };
      earlier = chat;
      finderToken = tokenAfter(finderToken);
    }
    if (earlier && (await isBlocked(tx, earlier))) throw new ChatEnded(earlier);

    const now = services.now();
    const number = await claimNumber(services, tx, tagId, finder.network, now);
    const id = newId();
    await tx
      .insertInto('chats')
      .values({
        id,
        tagId,
        ownerId: tag.ownerId,
        number,
        tokenHash: hashToken(finderToken),
        firstChatId: earlier?.firstChatId ?? id,
        status: 'open',
        createdAt: now,
        lastMessageAt: now,
      })
      .execute();
    if (finder.scannedAt) await linkScanToChat(tx, tagId, finder.scannedAt, id);
    tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'session:new', sessionId: id, tagId } });
    return { id, finderToken };
  });
}

async function claimNumber(
  { keys }: Services,
  tx: Transaction,
  tagId: string,
  network: string,
  now: number,
): Promise<number> {
  const latest = await tx
    .selectFrom('chats')
    .select(['number', 'createdAt'])
    .where('tagId', '=', tagId)
    .orderBy('number', 'desc')
    .limit(CHATS_PER_DAY)
    .execute();
  const counter = { scope: tagId, key: keys.digest(`chats ${tagId} ${network}`) };
  const until = Math.max(
    (latest[CHATS_PER_DAY - 1]?.createdAt ?? 0) + DAY,
    (await PER_NETWORK.spend(tx, counter, now)) ?? 0,
  );
  if (until > now) throw rateLimited('This tag has had too many new chats today.', until - now);
  return (latest[0]?.number ?? 0) + 1;
}
