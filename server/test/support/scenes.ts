import { randomUUID } from 'node:crypto';
import { unsubscribeUrl } from '../../src/alerts/unsubscribing';
import { mailCode } from '../../src/auth/mailed-codes';
import { issueOneTimeToken } from '../../src/auth/one-time-tokens';
import { readManifest } from '../../src/finder/assets';
import { keyFor } from '../../src/reply-emails/links';
import { ownerClient } from './clients';
import { useProvider } from './provider';
import { useTestServer } from './test-server';

/** No caller but their owner may ever receive these. */
export const PRIVATE = {
  description: 'Hidden description',
  lostMessage: 'Hidden lost message',
  contact: { phone: '+351912345678', email: 'hidden@example.com', address: 'Hidden street 1' },
};
export const FINDERS_EMAIL = 'hidden-finder@example.com';
export const FIRST_MESSAGE = 'Hidden first message';

/** A server, and a way to set up on it all that the requests of `ROUTES` refer to. */
export async function useScenes() {
  const provider = await useProvider();
  const server = useTestServer({ ...provider.settings, OIDC_CLIENT_SECRET: 'secret' });
  const [script] = Object.values(readManifest().scripts);
  const linkFor = (email: string) => issueOneTimeToken(server.services, randomUUID(), email);

  /** Skips the mail, which would take most of the time. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const { body } = await server.stranger().post('/auth/verify', { token: await linkFor(email) });
    return { ...ownerClient(server.url, body.token), user: body.user };
  }

  async function finderAt(tag) {
    const browser = server.finder(tag);
    await browser.scan();
    const chat = await browser.startChat();
    const cookie = [...browser.cookies].map((pair) => pair.join('=')).join('; ');
    return { ...chat, credentials: { authorization: chat.headers.authorization, cookie } };
  }

  /** The code that would give the owner a new address, again without the mail. */
  async function codeFor(owner) {
    const request = { email: `${randomUUID()}@example.com`, requestId: randomUUID() };
    const typed = { requestId: request.requestId, code: '' };
    const asker = { network: randomUUID(), userId: owner.user.id };
    await mailCode(server.services, request, asker, async ({ code }) => {
      typed.code = code;
      return 'sent';
    });
    return typed;
  }

  /** The keys in the links of mails, by the word before them in the path. */
  async function mailKeysOf({ user }, chat) {
    await chat.call('PUT', `/chats/${chat.id}/reply-email`, { email: FINDERS_EMAIL });
    const address = await server.services.db
      .selectFrom('replyEmails')
      .selectAll()
      .where('chatId', '=', chat.id)
      .executeTakeFirstOrThrow();
    return {
      reply: keyFor(server.services, 'reply', address),
      stop: keyFor(server.services, 'stop', address),
      unsubscribe: unsubscribeUrl(server.services, user.id, user.email).split('/').pop(),
    };
  }

  async function newScene() {
    const owner = await signIn();
    await owner.buy('monthly');
    const tag = await owner.createTag(PRIVATE);
    const chat = await finderAt(tag);
    await chat.say(FIRST_MESSAGE);
    const [device] = (await owner.get('/me/logins')).body.logins;
    const [keys, link, typedCode, idToken, grant] = await Promise.all([
      mailKeysOf(owner, chat),
      linkFor(`${randomUUID()}@example.com`),
      codeFor(owner),
      provider.claimsFor(server).then(provider.sign),
      provider.grantFor(server),
    ]);
    return { owner, tag, chat, device, script, keys, link, typedCode, idToken, grant };
  }

  return { server, signIn, finderAt, newScene };
}
