/** Every route, with who may call it and a request that works. */
import { randomUUID } from 'node:crypto';

/**
 * What each kind of route answers to each caller. `owner` and `finder` are the scene's own, and
 * they alone bring the right secret. Strangers who are not named fare as `nobody` does.
 */
export const ANSWERS = {
  open: { nobody: 'ok' },
  /** For any owner, about their own account. */
  account: { nobody: 401, otherOwner: 'ok', owner: 'ok' },
  record: { nobody: 401, otherOwner: 404, owner: 'ok' },
  chat: { nobody: 401, otherOwner: 404, otherFinder: 404, finder: 'ok', owner: 'ok' },
  findersSide: { nobody: 401, otherFinder: 404, finder: 'ok', owner: 401 },
  /** For a finder's browser, about its own chat. */
  cookie: { nobody: 403, otherFinder: 'ok', finder: 'ok' },
  /** For the owner who asked for the code in the body. */
  code: { nobody: 401, otherOwner: 400, owner: 'ok' },
  /** These three are for whoever has the secret that is the body's first field. */
  link: { nobody: 400, finder: 'ok' },
  idToken: { nobody: 401, finder: 'ok' },
  chatLink: { nobody: 401, otherFinder: 'ok', finder: 'ok' },
  /** For whoever has the key in the path. */
  mailKey: { nobody: 404, finder: 'ok' },
};

export interface Route {
  access: keyof typeof ANSWERS;
  body?: (scene) => object;
  query?: string[];
  /** Its body is a form, whose unknown fields are ignored. */
  isForm?: true;
  /** A link in a mail leads here, so it answers with a page and asks nothing of the body. */
  isMailLink?: true;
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
  'GET /app/service-worker.js': { access: 'open' },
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
  'GET /billing/lapse': { access: 'account' },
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
  'POST /tags/mode': {
    access: 'record',
    body: ({ tag: { id, version } }) => ({ tags: [{ id, version }], mode: 'lost' }),
  },
  'POST /tags/:id/recovered': {
    access: 'record',
    body: ({ tag }) => ({ version: tag.version, mode: 'normal' }),
  },
  'POST /tags/:id/seen': { access: 'record' },
  'GET /tags/:id/scans': { access: 'record', query: ['cursor'] },
  'GET /tags/:id/qr.png': { access: 'record', query: ['bare', 'language'] },
  'GET /tags/:id/qr.pdf': { access: 'record', query: ['language'] },
  'GET /labels.pdf?tags=:tagId': { access: 'record' },

  'GET /alerts/unsubscribe/:key': { access: 'open', isMailLink: true },
  'POST /alerts/unsubscribe/:key': { access: 'mailKey', isMailLink: true },

  'GET /chats': { access: 'account', query: ['tagId', 'archived', 'cursor'] },
  'GET /chats/:id': { access: 'record' },
  'PATCH /chats/:id': { access: 'record', body: () => ({ status: 'blocked' }) },
  'GET /chats/:id/messages': { access: 'chat', query: ['after', 'before', 'cursor'] },
  'POST /chats/:id/messages': { access: 'chat', body: someMessage },
  'POST /chats/:id/seen': { access: 'chat', body: () => ({ seq: 1 }) },
  'PUT /chats/:id/reply-email': { access: 'findersSide', body: () => ({ email: contact.email }) },
  'DELETE /chats/:id/reply-email': { access: 'findersSide' },

  'GET /': { access: 'open', query: ['code', 'lang'] },
  'GET /finder/:name': { access: 'open' },
  'GET /t/:shortCode': { access: 'open', query: ['lang'] },
  'GET /t/:shortCode/state': { access: 'open' },
  'GET /t/:shortCode/chat': { access: 'open', query: ['before', 'lang'] },
  'GET /t/:shortCode/seen': { access: 'open', query: ['seq'] },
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
  'POST /t/:shortCode/reply-email': {
    access: 'cookie',
    body: () => ({ email: contact.email }),
    isForm: true,
  },
  'GET /t/:shortCode/reply/:key': { access: 'open', isMailLink: true },
  'POST /t/:shortCode/reply/:key': { access: 'mailKey', isMailLink: true },
  'GET /t/:shortCode/stop/:key': { access: 'open', isMailLink: true },
  'POST /t/:shortCode/stop/:key': { access: 'mailKey', isMailLink: true },
};

/** The method, and the path to the scene's records or with `other` in place of its parameter. */
export function targetOf(name: string, { tag, chat, device, script, keys }, other?: string) {
  const [method, pattern] = name.split(' ');
  const values = {
    ':id': { tags: tag, chats: chat, me: device }[pattern.split('/')[1]]?.id,
    ':tagId': tag.id,
    ':key': keys[pattern.split('/').at(-2)],
    ':shortCode': tag.shortCode,
    ':name': script,
    '*': 'messages',
  };
  return { method, path: pattern.replace(/:\w+|\*/g, (slot) => other ?? values[slot]) };
}
