import { isLanguage } from '@qr-tag/core/languages';
import type { FinderPage } from '@qr-tag/core/model';
import { readShortCode } from '@qr-tag/core/short-code';
import { authenticateOwner } from '../auth/logins';
import { authenticateFinder, finderOf } from '../chats/participants';
import type { Participant } from '../chats/participants';
import { signedOut } from '../errors';
import { findTagByCode } from '../tags/lookup';
import type { Services } from '../services';
import type { Topic } from '../events/events';
import { OpenPage } from './open-page';

export interface Admission {
  /** Null for a page that only watches. */
  participant: Participant | null;
  /** Null for an owner. */
  page: OpenPage | null;
  topics: Topic[];
  loginId: string | null;
  expiresAt: number;
  /** Checks again once the topics are joined, since an event may have passed before that. */
  confirm(): Promise<FinderPage | undefined>;
}

function watchPage({ db }: Services, tagId: string, ownerId: string, language: unknown): Admission {
  const page = new OpenPage(tagId, isLanguage(language) ? language : null);
  return {
    participant: null,
    page,
    topics: [`page:${tagId}`, `pages:${ownerId}`],
    loginId: null,
    expiresAt: Infinity,
    confirm: () => page.readIfChanged(db),
  };
}

/** Decides from a socket's first frame who is on it. */
export async function admit(
  services: Services,
  { type, token, finderToken, shortCode, language }: Record<string, unknown>,
  network: string,
): Promise<Admission> {
  if (type === 'auth' && typeof token === 'string') {
    const { ownerId, loginId, expiresAt } = await authenticateOwner(services, token);
    return {
      participant: { side: 'owner', ownerId },
      page: null,
      topics: [`owner:${ownerId}`],
      loginId,
      expiresAt,
      confirm: async () => void (await authenticateOwner(services, token)),
    };
  }
  if (type === 'auth' && typeof finderToken === 'string') {
    const chat = await authenticateFinder(services.db, finderToken);
    const watching = watchPage(services, chat.tagId, chat.ownerId, language);
    return {
      ...watching,
      participant: finderOf(chat),
      topics: watching.topics.concat(`chat:${chat.firstChatId}`),
    };
  }
  if (type === 'watch' && typeof shortCode === 'string') {
    const tag = await findTagByCode(services, readShortCode(shortCode), network);
    return watchPage(services, tag.id, tag.ownerId, language);
  }
  throw signedOut();
}
