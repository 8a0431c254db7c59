import type { FinderPage } from '@qr-tag/core/model';
import { readShortCode } from '@qr-tag/core/short-code';
import { authenticateOwner } from '../auth/logins';
import { authenticateFinder } from '../chats/participants';
import type { Participant } from '../chats/participants';
import { signedOut } from '../errors';
import { findTagByCode } from '../finder/lookup';
import type { Services } from '../services';
import { findPage } from '../tags/pages';
import type { Topic } from './events';

export interface Admission {
  /** Null for a page that only watches. */
  participant: Participant | null;
  topics: Topic[];
  loginId: string | null;
  expiresAt: number;
  /** Checks again once the topics are joined, since an event may have passed before that. */
  confirm(): Promise<FinderPage | undefined>;
}

/** Decides from a socket's first frame who is on it. */
export async function admit(
  services: Services,
  { type, token, finderToken, shortCode }: Record<string, unknown>,
  network: string,
): Promise<Admission> {
  if (type === 'auth' && typeof token === 'string') {
    const { ownerId, loginId, expiresAt } = await authenticateOwner(services, token);
    return {
      participant: { side: 'owner', ownerId },
      topics: [`owner:${ownerId}`],
      loginId,
      expiresAt,
      confirm: async () => void (await authenticateOwner(services, token)),
    };
  }
  const finderOf = (tagId: string, participant: Participant | null, ...topics: Topic[]) => ({
    participant,
    topics: [`page:${tagId}` as const, ...topics],
    loginId: null,
    expiresAt: Infinity,
    confirm: () => findPage(services.db, tagId),
  });
  if (type === 'auth' && typeof finderToken === 'string') {
    const { id, tagId } = await authenticateFinder(services.db, finderToken);
    return finderOf(tagId, { side: 'finder', chatId: id, tagId }, `chat:${id}`);
  }
  if (type === 'watch' && typeof shortCode === 'string') {
    const tag = await findTagByCode(services, readShortCode(shortCode), network);
    return finderOf(tag.id, null);
  }
  throw signedOut();
}
