import { subscribe } from 'node:diagnostics_channel';
import { readdirSync, readFileSync } from 'node:fs';
import { MINUTE } from '@qr-tag/core/limits';
import { CLOSE_REFUSED } from '@qr-tag/core/wire';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { packagePath } from '../src/paths';
import { openSocket } from './support/clients';
import { ANSWERS, ROUTES, someMessage, targetOf } from './support/route-table';
import { FINDERS_EMAIL, FIRST_MESSAGE, PRIVATE, useScenes } from './support/scenes';

const registered = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) registered.add(`${verb.replace('HEAD', 'GET')} ${url}`);
  }),
);
const { server, signIn, finderAt, newScene } = await useScenes();

/** Everyone who must be kept out of the scene's account, tag and chat. */
async function strangersTo({ owner, tag }) {
  const [revoked, otherOwner, otherFinder] = await Promise.all([
    signIn(owner.user.email),
    signIn(),
    finderAt(tag),
  ]);
  await revoked.post('/auth/sign-out');
  await otherFinder.say('Hello');
  const claims = decodeJwt(owner.token);
  const signed = (payload, key) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'HS256' }).sign(key);
  const tokens = {
    nobody: '',
    revoked: revoked.token,
    expired: await signed({ ...claims, exp: claims.iat - 1 }, server.services.keys.signing),
    forged: await signed(claims, new Uint8Array(32)),
    unsigned: new UnsecuredJWT(claims).encode(),
    otherOwner: otherOwner.token,
    otherFinder: otherFinder.finderToken,
  };
  return Object.entries(tokens).map(([who, token]) => {
    const credentials = token && { authorization: `Bearer ${token}`, cookie: `chat=${token}` };
    return {
      who,
      token,
      credentials: who === 'otherFinder' ? otherFinder.credentials : credentials,
    };
  });
}

/** What the owner sees of the scene, less what any scan or second chat changes. */
async function stateOf({ owner, tag, chat }) {
  const paths = ['/me', '/me/contact', '/tags', `/chats/${chat.id}`, `/chats/${chat.id}/messages`];
  const bodies = await Promise.all(paths.map(async (path) => (await owner.get(path)).body));
  const stable = (key, value) => (['lastScan', 'unreadChats'].includes(key) ? undefined : value);
  expect(bodies[2].tags).toMatchObject([{ id: tag.id }]);
  return JSON.stringify(bodies, stable);
}

const secretsOf = ({ owner, tag, chat }) => [
  ...[
    owner.token,
    owner.user.id,
    owner.user.email,
    tag.id,
    chat.id,
    chat.finderToken,
    FINDERS_EMAIL,
  ],
  ...[PRIVATE.description, PRIVATE.lostMessage, ...Object.values(PRIVATE.contact), FIRST_MESSAGE],
];

// These tests do not build the owner app. Without its files, its routes let everyone in to a 404.
const outcomeOf = ({ status, headers }) =>
  status < 400 || (status === 404 && headers['x-frame-options']) ? 'ok' : status;

test('the table lists every route', () => {
  expect(
    Object.keys(ROUTES)
      .map((name) => name.split('?')[0])
      .sort(),
  ).toEqual([...registered].sort());
});

test.each(Object.keys(ROUTES))('%s lets in only those it is for', async (name) => {
  const { access, body } = ROUTES[name];
  const scene = await newScene();
  const { method, path: rightPath } = targetOf(name, scene);
  const path = access === 'mailKey' ? `${rightPath.slice(0, -5)}wrong` : rightPath;
  const answerTo = (who) => ANSWERS[access][who] ?? ANSWERS[access].nobody;
  const before = await stateOf(scene);
  const needsSecret = ['link', 'idToken', 'chatLink'].includes(access);

  for (const { who, token, credentials } of await strangersTo(scene)) {
    let sent = body?.(scene);
    if (needsSecret) sent = { ...sent, [Object.keys(sent)[0]]: token };
    const stranger = server.stranger(credentials || {});
    const answers = [await stranger.call(method, path, sent)];
    if (method === 'GET') answers.push(await stranger.call('HEAD', path));
    expect(new Set(answers.map(outcomeOf)), who).toEqual(new Set([answerTo(who)]));

    if (path.startsWith('/t/')) {
      answers.push(await stranger.call(method, path, sent, { accept: 'text/html' }));
    }
    const received = JSON.stringify(answers.map(({ headers, text }) => [headers, text]));
    expect(
      secretsOf(scene).filter((secret) => received.includes(secret) && !path.includes(secret)),
      who,
    ).toEqual([]);
  }
  expect(await stateOf(scene)).toBe(before);

  // The same request works for those it is for, so the refusals were no slip of the test's.
  const asFinder = await server
    .stranger(scene.chat.credentials)
    .call(method, rightPath, body?.(scene));
  expect(outcomeOf(asFinder)).toBe(answerTo('finder'));
  if ('owner' in ANSWERS[access]) {
    expect(outcomeOf(await scene.owner.call(method, rightPath, body?.(scene)))).toBe(
      answerTo('owner'),
    );
  }
});

/** The first frame back, as its error code or its type, for each kind of admitted socket. */
const TO_SERVER = {
  auth: { otherOwner: 'bad_input', otherFinder: 'bad_input', watcher: 'bad_input' },
  watch: { otherOwner: 'bad_input', otherFinder: 'bad_input', watcher: 'bad_input' },
  ping: { otherOwner: 'pong', otherFinder: 'pong', watcher: 'pong' },
  'message:send': { otherOwner: 'not_found', otherFinder: 'not_found', watcher: 'bad_input' },
  // No answer, so the next frame is the pong that follows.
  'alert:ack': { otherOwner: 'pong', otherFinder: 'bad_input', watcher: 'bad_input' },
};
const REPLIES = ['ready', 'pong', 'error'];
const AUDIENCES = {
  'message:new': ['owner', 'finder'],
  'message:seen': ['owner', 'finder'],
  'session:status': ['owner', 'finder'],
  'page:changed': ['finder', 'otherFinder', 'watcher'],
  'session:new': ['owner'],
  'session:changed': ['owner'],
  'scan:new': ['owner'],
  'alert:new': ['owner'],
  'tag:changed': ['owner'],
  'tag:deleted': ['owner'],
  'account:changed': ['owner'],
};

test('the tables list every socket event', () => {
  const handlers = readdirSync(packagePath('server/src/realtime')).map((file) =>
    packagePath('server/src/realtime', file),
  );
  const source = [packagePath('core/src/wire.ts'), ...handlers]
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const named = [...source.matchAll(/(?:type:|(?<!typeof \S+)type ===|case) ((?:'.+?'[ |]*)+)/g)];
  const types = named.flatMap(([, names]) => names.match(/[\w:-]+/g));
  expect(new Set(types.filter((type) => type !== 'string'))).toEqual(
    new Set([...Object.keys(TO_SERVER), ...REPLIES, ...Object.keys(AUDIENCES)]),
  );
});

test.each(Object.entries(TO_SERVER))('a stranger’s %s frame gains nothing', async (type, table) => {
  const scene = await newScene();
  const { tag, chat } = scene;
  const strangers = await strangersTo(scene);
  const alertsOfTag = async () =>
    (await server.dump()).outbox.filter((row) => row.tagId === tag.id);
  const [alert] = await alertsOfTag();
  const before = await stateOf(scene);
  const frame = { type, sessionId: chat.id, id: alert.id, ...someMessage() };

  const hellos = { watcher: { type: 'watch', shortCode: tag.shortCode } };
  for (const { who, token } of strangers) {
    const field = who === 'otherFinder' ? 'finderToken' : 'token';
    if (who in table) hellos[who] = { type: 'auth', [field]: token };
    // As a hello, the frame is refused even with the token in both of its places.
    const { closed, frames } = await openSocket(
      server.url,
      who in table && type === 'auth'
        ? { type, [field === 'token' ? 'finderToken' : 'token']: token }
        : { ...frame, token, finderToken: token },
    );
    expect([await closed, frames], who).toEqual([CLOSE_REFUSED, []]);
  }
  for (const [who, hello] of Object.entries(hellos)) {
    const { send, take, frames } = await openSocket(server.url, hello);
    // Not even a valid token changes who is on an admitted socket.
    send({ ...frame, token: scene.owner.token, shortCode: tag.shortCode });
    send({ type: 'ping' });
    await take('pong');
    expect(frames[1].code ?? frames[1].type, who).toBe(table[who]);
  }
  expect(await stateOf(scene)).toBe(before);
  expect(await alertsOfTag()).toEqual([alert]);
});

test('each event reaches only its audience', async () => {
  const { owner, tag, chat } = await newScene();
  const revoked = await signIn(owner.user.email);
  const sockets = {
    otherFinder: await (await finderAt(tag)).connect(),
    owner: await owner.connect(),
    finder: await chat.connect(),
    watcher: await server.finder(tag).watch(),
    otherOwner: await (await signIn()).connect(),
    revoked: await revoked.connect(),
    nobody: await openSocket(server.url),
  };
  await revoked.post('/auth/sign-out');

  await finderAt(tag);
  await chat.say('Hello');
  await chat.delete(`/chats/${chat.id}/reply-email`);
  await owner.post(`/chats/${chat.id}/seen`, { seq: 2 });
  await owner.patch(`/chats/${chat.id}`, { status: 'closed' });
  await owner.editTag(tag.id, { name: 'Red suitcase' });
  await owner.patch('/me', { alias: 'Ana' });
  await server.advance(MINUTE);
  await owner.delete(`/tags/${tag.id}`);
  await sockets.owner.take('tag:deleted');
  sockets.otherOwner.send({ type: 'ping' });
  await sockets.otherOwner.take('pong');
  const { otherOwner: _, owner: __, ...ending } = sockets;
  await Promise.all(Object.values(ending).map(({ closed }) => closed));

  const heard = {};
  for (const [who, { frames }] of Object.entries(sockets)) {
    for (const { type } of frames)
      if (!REPLIES.includes(type)) (heard[type] ??= new Set()).add(who);
  }
  expect(heard).toEqual(
    Object.fromEntries(Object.entries(AUDIENCES).map(([type, who]) => [type, new Set(who)])),
  );
});
