import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { cleanText, plainCharacters } from '@qr-tag/core/text';
import { CLOSE_REFUSED } from '@qr-tag/core/wire';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import * as bad from './support/bad-input';
import { openSocket, someAddress } from './support/clients';
import { inParallel } from './support/counting';
import { ROUTES, someMessage, targetOf } from './support/route-table';
import { useScenes } from './support/scenes';

const { server, newScene } = await useScenes();
const sample = (arbitrary, numRuns: number) => fc.sample(arbitrary, { seed: 2027, numRuns });
const routesWhere = (holds) =>
  fc.constantFrom(...Object.keys(ROUTES).filter((name) => holds(ROUTES[name], name)));
const draw = fc.nat(999);
const pick = (list, drawn: number) => list[drawn % list.length];

const isProblem = ({ code, message } = {}) =>
  typeof code === 'string' && code !== 'internal' && typeof message === 'string' && message !== '';
const isRefusal = ({ status, body }) => status >= 400 && status < 500 && isProblem(body?.error);

/** A route, and the one thing that is wrong with the request to it. */
const flaw = (routes, parts, toChange) =>
  fc.tuple(routes, ...parts).map(([name, ...drawn]) => ({
    name,
    drawn,
    change: (valid) => toChange(valid, ...drawn),
  }));

const withBody = routesWhere(({ body }) => body);
const badRequest = fc.oneof(
  {
    weight: 5,
    arbitrary: flaw(withBody, [draw, bad.badValue], ({ body }, drawn, value) => ({
      body: bad.withField(body, drawn, value),
    })),
  },
  flaw(
    routesWhere(({ body, isForm }) => body && !isForm),
    [bad.unknownKey, bad.badValue],
    ({ body }, key, value) => ({
      body: Buffer.from(`{${key}:${value},${JSON.stringify(body).slice(1)}`),
    }),
  ),
  flaw(withBody, [fc.oneof(bad.badValue, fc.constant('null'))], (_, value) => ({
    body: Buffer.from(value),
  })),
  flaw(
    routesWhere(({ isMailLink }, name) => !name.startsWith('GET') && !isMailLink),
    [bad.unreadable, fc.constantFrom('application/json', 'application/json', 'text/plain', ';')],
    (_, body, type) => ({ body, headers: { 'content-type': type } }),
  ),
  flaw(
    routesWhere(({ isMailLink }, name) => name.includes(':') && !isMailLink),
    [bad.badSegment],
    (_, segment) => ({ segment }),
  ),
  flaw(
    routesWhere(({ query, access }) => query && access !== 'open'),
    [draw, bad.badSegment],
    ({ query }, drawn, value) => ({ search: `?${pick(query, drawn)}=${value}` }),
  ),
  flaw(
    routesWhere(({ access }) => ['account', 'record', 'chat'].includes(access)),
    [bad.oddHeader, fc.constantFrom('Bearer ', 'Bearer e30.e30.', '')],
    (_, token, start) => ({ headers: { authorization: start + token } }),
  ),
);

const HEADERS = [
  ...['cookie', 'accept', 'accept-language', 'accept-encoding', 'x-forwarded-for', 'user-agent'],
  ...['origin', 'host', 'range', 'if-match', 'content-type', 'sec-purpose'],
];
const quick = (_, name) => !/\.(?:png|pdf)/.test(name);
const asPage = { accept: 'text/html' };
const oddRequest = fc.oneof(
  flaw(withBody, [draw, bad.oddText], ({ body }, drawn, value) => ({
    body: bad.withField(body, drawn, JSON.stringify(value)),
  })),
  flaw(routesWhere(quick), [draw, bad.oddHeader], (_, drawn, value) => ({
    headers: { [pick(HEADERS, drawn)]: value },
  })),
  flaw(
    routesWhere((_, name) => /^GET \/(?:t\/|$)/.test(name)),
    [draw, bad.oddHeader],
    (_, drawn, value) => ({ headers: { ...asPage, [pick(HEADERS.slice(0, 6), drawn)]: value } }),
  ),
  flaw(
    routesWhere(({ query }, name) => query && quick(null, name)),
    [draw, bad.oddText.map(encodeURIComponent), fc.constantFrom('', '&__proto__=1', '&lang&code')],
    ({ query }, drawn, value, more) => ({
      search: `?${pick(query, drawn)}=${value}${more}`,
      headers: asPage,
    }),
  ),
  flaw(
    routesWhere(({ isMailLink }) => isMailLink),
    [bad.badSegment],
    (_, key) => ({ keys: { reply: key, stop: key, unsubscribe: key } }),
  ),
  flaw(fc.constant('GET /app/*'), [bad.badSegment], (_, name) => ({ segment: `${name}.js` })),
  flaw(
    routesWhere(({ isForm }) => isForm),
    [fc.constantFrom('body', 'quickReply', 'body=a&formId', 'body=a&body'), bad.badSegment],
    (_, field, value) => ({
      body: Buffer.from(`${field}=${value}`),
      headers: { ...asPage, 'content-type': 'application/x-www-form-urlencoded' },
    }),
  ),
);

/** Sends each case with credentials that would otherwise let it in. Returns those that fail. */
async function failuresAmong(cases, isFine) {
  const failures = [];
  await inParallel(4, async () => {
    let scene = await newScene();
    for (let next; (next = cases.pop());) {
      const route = ROUTES[next.name];
      const valid = { body: route.body?.(scene), query: route.query };
      const {
        body = valid.body,
        keys = scene.keys,
        segment,
        search = '',
        headers,
      } = next.change(valid);
      const { method, path } = targetOf(next.name, { ...scene, keys }, segment);
      const { cookie } = scene.chat.credentials;
      const sent = { cookie, 'x-forwarded-for': someAddress(), ...headers };
      const caller = route.access === 'findersSide' ? scene.chat : scene.owner;
      const answer = await caller.call(method, path + search, body, sent);
      if (!isFine(answer)) {
        const drawn = JSON.stringify(next.drawn).slice(0, 200);
        failures.push(`${next.name} ${drawn}: ${answer.status} ${answer.text.slice(0, 100)}`);
      }
      const spoilsScene = method === 'DELETE' || /sign-out|PATCH \/(?:tags|chats)/.test(next.name);
      if ((spoilsScene && answer.status < 400) || answer.status === 429) scene = await newScene();
    }
  });
  return failures.slice(0, 20);
}

afterEach(() => {
  expect(server.printed).toEqual([]);
  expect({}).not.toHaveProperty('admin');
});

test('8,000 bad requests are each refused with the error shape', async () => {
  expect(await failuresAmong(sample(badRequest, 8000), isRefusal)).toEqual([]);
}, 240_000);

test('1,500 odd requests are each served, or refused with the error shape or a page', async () => {
  const isFine = (answer) =>
    answer.status < 400 ||
    isRefusal(answer) ||
    (answer.status < 500 && /^text\/html/.test(answer.headers['content-type']));
  expect(await failuresAmong(sample(oddRequest, 1500), isFine)).toEqual([]);
}, 240_000);

test('1,700 frames with a bad field each get an error frame, and store nothing', async () => {
  const { owner, tag, chat } = await newScene();
  const sockets = [await owner.connect(), await chat.connect(), await server.finder(tag).watch()];
  const frames = fc.tuple(draw, draw, bad.badValue, bad.oddText);
  for (const [kind, drawn, value, type] of sample(frames, 1700)) {
    const [known, fields] = pick(
      [
        ...Array(3).fill(['message:send', { sessionId: chat.id, ...someMessage() }]),
        ['alert:ack', { id: 'any' }],
        [type, { token: owner.token }],
      ],
      kind,
    );
    const frame = `{"type":${JSON.stringify(known)},${bad.withField(fields, drawn, value).subarray(1)}`;
    const { socket, closed } = pick(sockets, kind);
    socket.send(frame);
    let answer;
    // An event of the scene's own making may still be on its way.
    do {
      answer = await new Promise((resolve) => {
        socket.once('message', (data) => resolve(JSON.parse(data)));
        void closed.then((code) => resolve({ type: 'error', closed: code }));
      });
    } while (answer.type !== 'error');
    if (!isProblem(answer)) expect.fail(`${frame.slice(0, 200)}: ${JSON.stringify(answer)}`);
  }
  expect(await chat.messages()).toHaveLength(1);
}, 240_000);

test('300 bad hellos and unreadable frames each close their own socket alone', async () => {
  const { owner, chat } = await newScene();
  const bystander = await owner.connect();
  const hellos = fc
    .tuple(fc.constantFrom('auth","token', 'auth","finderToken', 'watch","shortCode'), bad.badValue)
    .map(([start, value]) => [`{"type":"${start}":${value}}`, [CLOSE_REFUSED]]);
  // Policy, invalid UTF-8 and too large.
  const garbage = fc.oneof(bad.unreadable, bad.badValue).map((data) => [data, [1008, 1007, 1009]]);

  for (const [data, codes] of sample(fc.oneof(hellos, garbage), 300)) {
    const { socket, closed } = await openSocket(server.url, null, {
      'x-forwarded-for': someAddress(),
    });
    socket.send(data, { binary: false });
    expect(codes, String(data).slice(0, 200)).toContain(await closed);
  }
  await chat.say('Still here');
  await bystander.take('message:new', ({ message }) => message.body === 'Still here');
}, 240_000);

test.each([
  ['no HTTP at all', 'Hello', 400],
  ['a space in the address', 'GET /t/a b HTTP/1.1\r\nHost: a', 400],
  ['two lengths', 'POST /tags HTTP/1.1\r\nHost: a\r\nContent-Length: 1\r\nContent-Length: 2', 400],
  ['huge headers', `GET /health HTTP/1.1\r\nHost: a\r\nCookie: ${'a'.repeat(17_000)}`, 431],
  ['an unknown method', 'PROPFIND /tags HTTP/1.1\r\nHost: a\r\nConnection: close', 404],
  [
    'half a handshake',
    'GET /ws HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket',
    400,
  ],
])('a request with %s gets the error shape', async (_what, head, status) => {
  const socket = connect(server.services.settings.port, '127.0.0.1');
  await once(socket, 'connect');
  socket.write(`${head}\r\n\r\n`);
  const answer = await text(socket);
  expect(answer).toMatch(`HTTP/1.1 ${status} `);
  expect(isProblem(JSON.parse(answer.split('\r\n\r\n')[1]).error)).toBe(true);
});

test('text far past every limit is left unnormalised, which could take a sixth of a second', () => {
  const accents = `a${'\u0301'.repeat(8000)}${'\u0316'.repeat(8000)}`;
  expect([cleanText(accents), plainCharacters(accents)]).toEqual([accents, accents]);
  expect(cleanText('ᾂ'.normalize('NFD').repeat(1000))).toBe('ᾂ'.repeat(1000));
});
