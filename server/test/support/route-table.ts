/** Every route, with who may call it and a request that works. */
import { randomUUID } from 'node:crypto';
import { mailCode } from '../../src/auth/mailed-codes';
import { issueOneTimeToken } from '../../src/auth/one-time-tokens';
import { readManifest } from '../../src/finder/assets';
import { ownerClient } from './clients';
import { useProvider } from './provider';
import { useTestServer } from './test-server';

/** No caller but their owner may ever receive these. */
export const PRIVATE = {
  description: 'Hidden description',
  lostMessage: 'Hidden lost message',
  contact: { phone: '+351912345678', email: 'hidden@example.com', address: 'Hidden street 1' },
};
export const FIRST_MESSAGE = 'Hidden first message';

export interface Route {
  /**
   * `open`: anyone. `account`: any owner, for their own account. `record`: its owner alone.
   * `chat`: its two sides. `cookie`: a finder's browser, for its own chat.
   * `link`, `idToken`, `chatLink`: whoever has the secret that is the body's first field.
   * `code`: the owner who asked for the code in the body.
   */
  access:
    'open' | 'account' | 'record' | 'chat' | 'cookie' | 'link' | 'idToken' | 'chatLink' | 'code';
  body?: (scene) => object;
  query?: string[];
  /** Its body is a form, whose unknown fields are ignored. */
  isForm?: true;
}

const contact = {
  phone: '+1 415 555 2671',
  email: 'new@example.com',
  whatsapp: null,
  address: 'Elsewhere',
};
const tagFields = {
  name: 'Keys',
  itemType: 'keys',
  description: 'Three',
  mode: 'lost',
  privateMode: false,
  lostMessage: 'Please write',
  reward: '€5',
  visibility: { normal: [], traveling: ['email'], lost: ['phone'] },
  contact,
};
const codeRequest = () => ({
  email: `${randomUUID()}@example.com`,
  requestId: randomUUID(),
  language: 'pt',
});
export const someMessage = () => ({ clientId: randomUUID(), body: 'Hello', quickReply: null });

export const ROUTES: Record<string, Route> = {
  'GET /health': { access: 'open' },
  'GET /info': { access: 'open' },
  'GET /app': { access: 'open' },
  'GET /app/*': { access: 'open' },

  'POST /auth/email-link': { access: 'open', body: codeRequest },
  'POST /auth/nonce': { access: 'open' },
  'POST /auth/verify': { access: 'link', body: ({ link }) => ({ token: link }) },
  'POST /auth/social': { access: 'idToken', body: ({ idToken }) => ({ idToken }) },
  'POST /auth/social/start': { access: 'open' },
  'GET /auth/social/phone': { access: 'open', query: ['code', 'state'] },
  'POST /auth/social/code': { access: 'idToken', body: ({ grant }) => grant },
  // The id that an owner's other devices can see must end nothing.
  'POST /auth/revoke': { access: 'open', body: ({ device }) => ({ sid: device.id }) },
  'POST /auth/refresh': { access: 'account' },
  'POST /auth/sign-out': { access: 'account' },

  'GET /me': { access: 'account' },
  'PATCH /me': {
    access: 'account',
    body: () => ({
      alias: 'Ana',
      language: 'pt',
      pushEnabled: false,
      emailAlerts: false,
      lapseNotice: false,
    }),
  },
  'DELETE /me': { access: 'account' },
  'GET /me/logins': { access: 'account' },
  'DELETE /me/logins': { access: 'account' },
  'DELETE /me/logins/:id': { access: 'record' },
  'POST /me/email': { access: 'account', body: codeRequest },
  'POST /me/email/verify': { access: 'code', body: ({ typedCode }) => typedCode },
  'GET /me/contact': { access: 'account' },
  'PATCH /me/contact': { access: 'account', body: () => contact },
  'GET /billing/plan': { access: 'account' },
  'POST /billing/restore': { access: 'account' },
  'POST /billing/purchase': { access: 'account', body: () => ({ product: 'yearly' }) },
  'POST /billing/cancel': { access: 'account', body: () => ({ immediately: true }) },

  'GET /tags': { access: 'account', query: ['cursor'] },
  'POST /tags': { access: 'account', body: () => ({ ...tagFields, clientId: randomUUID() }) },
  'GET /tags/:id': { access: 'record' },
  'PATCH /tags/:id': {
    access: 'record',
    body: ({ tag }) => ({ ...tagFields, version: tag.version }),
  },
  'DELETE /tags/:id': { access: 'record' },
  'GET /tags/:id/scans': { access: 'record', query: ['cursor'] },
  'GET /tags/:id/qr.png': { access: 'record', query: ['bare'] },
  'GET /tags/:id/qr.pdf': { access: 'record' },

  'GET /chats': { access: 'account', query: ['tagId', 'archived', 'cursor'] },
  'GET /chats/:id': { access: 'record' },
  'PATCH /chats/:id': { access: 'record', body: () => ({ status: 'blocked' }) },
  'GET /chats/:id/messages': { access: 'chat', query: ['after', 'before', 'cursor'] },
  'POST /chats/:id/messages': { access: 'chat', body: someMessage },
  'POST /chats/:id/seen': { access: 'chat', body: () => ({ seq: 1 }) },

  'GET /': { access: 'open', query: ['code', 'lang'] },
  'GET /finder/:name': { access: 'open' },
  'GET /t/:shortCode': { access: 'open', query: ['lang'] },
  'GET /t/:shortCode/*': { access: 'open', query: ['lang'] },
  'GET /t/:shortCode/state': { access: 'open' },
  'GET /t/:shortCode/chat': { access: 'open', query: ['before', 'lang'] },
  'POST /t/:shortCode/chat': { access: 'open' },
  'POST /t/:shortCode/resume': {
    access: 'chatLink',
    body: ({ chat }) => ({ finderToken: chat.finderToken }),
  },
  'POST /t/:shortCode/messages': {
    access: 'cookie',
    body: () => ({ body: 'Hello' }),
    isForm: true,
  },
};

/** The method, and the path to the scene's records or with `other` in place of its parameter. */
export function targetOf(name: string, { tag, chat, device, script }, other?: string) {
  const [method, pattern] = name.split(' ');
  const values = {
    ':id': { tags: tag, chats: chat, me: device }[pattern.split('/')[1]]?.id,
    ':shortCode': tag.shortCode,
    ':name': script,
    '*': 'messages',
  };
  return { method, path: pattern.replace(/:\w+|\*/g, (slot) => other ?? values[slot]) };
}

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
    const request = codeRequest();
    const typed = { requestId: request.requestId, code: '' };
    const asker = { network: randomUUID(), userId: owner.user.id };
    await mailCode(server.services, request, asker, async ({ code }) => {
      typed.code = code;
      return 'sent';
    });
    return typed;
  }

  async function newScene() {
    const owner = await signIn();
    await owner.buy('monthly');
    const tag = await owner.createTag(PRIVATE);
    const chat = await finderAt(tag);
    await chat.say(FIRST_MESSAGE);
    const [device] = (await owner.get('/me/logins')).body.logins;
    const [link, typedCode, idToken, grant] = await Promise.all([
      linkFor(`${randomUUID()}@example.com`),
      codeFor(owner),
      provider.claimsFor(server).then(provider.sign),
      provider.grantFor(server),
    ]);
    return { owner, tag, chat, device, script, link, typedCode, idToken, grant };
  }

  return { server, signIn, finderAt, newScene };
}
