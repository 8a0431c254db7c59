import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect } from '@qr-tag/core/chat/connection';
import { openThread } from '@qr-tag/core/chat/thread';
import { MINUTE } from '@qr-tag/core/limits';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { inParallel } from './support/counting';
import { startLossyProxy } from './support/lossy-proxy';
import { openChat } from './support/open-chat';
import { freePort } from './support/ports';
import { useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const server = useTestServer();
const timing = { quiet: 300, answer: 500, firstRetry: 20, longestRetry: 200, poll: 100 };

/** The client that the app and the finder's page share, for one side of one chat. */
function join(side, token, sessionId, { url = server.url, socketUrl = url, ...stored } = {}) {
  const hello = () => ({ type: 'auth', [side === 'owner' ? 'token' : 'finderToken']: token });
  const connection = connect({ serverUrl: socketUrl, hello, WebSocket, timing });
  async function http(method, path, body) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const answer = await fetch(url + path, {
      method,
      headers,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(1000),
    });
    return { status: answer.status, data: JSON.parse((await answer.text()) || 'null') };
  }
  const thread = openThread({
    sessionId,
    side,
    connection,
    http,
    newId: randomUUID,
    timing,
    ...stored,
  });
  onTestFinished(() => [thread, connection].forEach((part) => part.close()));
  return { ...thread, connection, bodies: () => thread.state().messages.map(({ body }) => body) };
}

test('1,000 messages through cuts, stalls and silences arrive once and in order on both sides', async () => {
  const draws = fc.sample(fc.noBias(fc.integer({ min: 0, max: 9999 })), {
    seed: 4,
    numRuns: 20_000,
  });
  let drawn = 0;
  const proxy = await startLossyProxy(server.url, () => draws[drawn++ % draws.length] / 10_000);
  onTestFinished(proxy.close);
  const chats = await inParallel(25, async () => {
    const { owner, chat } = await openChat(server);
    const sides = {
      owner: join('owner', owner.token, chat.id, { url: proxy.url }),
      finder: join('finder', chat.finderToken, chat.id, { url: proxy.url }),
    };
    return { chat, sides };
  });

  const disorders = [];
  for (const thread of chats.flatMap(({ sides }) => Object.values(sides))) {
    thread.subscribe(({ messages, unsent }) => {
      const shown = [...messages, ...unsent].map(({ body }) => body);
      const inOrder = messages.every(
        ({ seq }, index) => index === 0 || seq > messages[index - 1].seq,
      );
      if (!inOrder || new Set(shown).size !== shown.length) disorders.push(shown);
    });
  }

  // A hurried writer does not wait for one message before writing the next.
  async function writeFive(side, thread, minute) {
    for (let n = 0; n < 5; n++) {
      void thread.send({ body: `${side} ${minute * 5 + n}` });
      await sleep(30);
    }
    while (thread.state().unsent.length > 0) {
      await sleep(20);
      if (thread.state().unsent.some(({ failure }) => failure)) {
        retries++;
        await thread.retry();
      }
    }
  }
  let retries = 0;
  for (let minute = 0; minute < 4; minute++) {
    const writers = chats.flatMap(({ sides }) => Object.entries(sides));
    // The silence outlasts the patience of one message on both transports, but not of two.
    if (minute % 2) proxy.goSilent(1800);
    await Promise.all(writers.map(([side, thread]) => writeFive(side, thread, minute)));
    await server.advance(MINUTE);
  }
  proxy.calm();

  for (const { chat, sides } of chats) {
    const stored = await chat.messages();
    for (const [side, thread] of Object.entries(sides)) {
      expect(stored.filter(({ sender }) => sender === side).map(({ body }) => body)).toEqual(
        Array.from({ length: 20 }, (_, n) => `${side} ${n}`),
      );
      await eventually(() => thread.state().messages.length === 40, 'the catch-up');
      expect(thread.state()).toMatchObject({ messages: stored, unsent: [] });
    }
  }
  expect(disorders).toEqual([]);
  expect(Math.min(retries, ...Object.values(proxy.faults))).toBeGreaterThan(10);
}, 180_000);

test.each([
  ['Retry', (thread) => thread.retry(), []],
  ['a third message', (thread) => thread.send({ body: 'Boarding' }), ['Boarding']],
])('after a silence fails two messages together, %s sends them in order', async (_, act, more) => {
  const proxy = await startLossyProxy(server.url, () => 1);
  onTestFinished(proxy.close);
  const { chat } = await openChat(server);
  const finder = join('finder', chat.finderToken, chat.id, {
    url: proxy.url,
    socketUrl: `http://127.0.0.1:${await freePort()}`,
  });
  await eventually(() => finder.state().loaded);

  const silence = proxy.goSilent(1500);
  const sends = ['Gate 12', 'Now gate 30'].map((body) => finder.send({ body }));
  expect(await Promise.all(sends)).toEqual([{ code: 'offline' }, { code: 'offline' }]);
  await silence;
  await act(finder);
  expect((await chat.messages()).map(({ body }) => body)).toEqual([
    'Gate 12',
    'Now gate 30',
    ...more,
  ]);
});

test('a message that the server can never take holds back no other', async () => {
  const { chat } = await openChat(server);
  const finder = join('finder', chat.finderToken, chat.id);
  const sends = ['\u0007', 'Found it'].map((body) => finder.send({ body }));
  expect(await Promise.all(sends)).toMatchObject([{ code: 'bad_input' }, null]);
});

test('the copy on the device shows at once, and gives way to the first read with no gap', async () => {
  const { owner, chat } = await openChat(server);
  await chat.say('Long ago');
  const kept = (await owner.get(`/chats/${chat.id}/messages?before=latest`)).body;
  for (let minute = 0; minute < 6; minute++) {
    await server.advance(MINUTE);
    await inParallel(10, () => chat.say('Hello'));
  }
  const app = join('owner', owner.token, chat.id, { kept });
  expect(app.bodies()).toEqual(['Long ago']);
  await eventually(() => app.state().loaded);
  expect([app.state().messages[0].seq, app.state().hasEarlier]).toEqual([12, true]);
});

test('with sockets blocked the chat goes on over HTTP, and stops saying it is reconnecting', async () => {
  const { owner, chat, setStatus } = await openChat(server);
  const finder = join('finder', chat.finderToken, chat.id, {
    socketUrl: `http://127.0.0.1:${await freePort()}`,
  });
  expect(await finder.send({ body: 'Found it' })).toBeNull();
  await owner.say(chat.id, 'Thank you');
  await setStatus('closed');
  await eventually(() => finder.state().status === 'closed');
  expect(finder.bodies()).toEqual(['Found it', 'Thank you']);
  expect(finder.state().reconnecting).toBe(false);
});

test('offline, a message fails and stays', async () => {
  const finder = join('finder', 'token', 'chat', { url: `http://127.0.0.1:${await freePort()}` });
  expect(await finder.send({ body: 'Found it' })).toEqual({ code: 'offline' });
  expect(finder.state()).toMatchObject({
    reconnecting: true,
    unsent: [{ body: 'Found it', failure: { code: 'offline' } }],
  });
});

test('after a reload, a message that had arrived shows once, and one that had not waits for a retry', async () => {
  const { chat } = await openChat(server);
  const restored = ['Arrived', 'Lost'].map((body) => ({ clientId: randomUUID(), body }));
  await chat.say('Arrived', restored[0].clientId);
  const finder = join('finder', chat.finderToken, chat.id, { restored });
  await eventually(() => finder.state().loaded && finder.connection.state() === 'live');
  expect(finder.state().unsent).toMatchObject([{ body: 'Lost' }]);
  expect(await chat.messages()).toHaveLength(1);
  await finder.retry();
  expect(finder.bodies()).toEqual(['Arrived', 'Lost']);
});

test('a long chat opens at its end, loads earlier pages, and learns that its tag is gone', async () => {
  const { owner, tag, chat } = await openChat(server);
  for (let minute = 0; minute < 6; minute++) {
    await inParallel(10, () => chat.say('Hello'));
    await server.advance(MINUTE);
  }
  const app = join('owner', owner.token, chat.id);
  await eventually(() => app.state().loaded);
  expect([app.bodies().length, app.state().hasEarlier]).toEqual([50, true]);
  await app.loadEarlier();
  expect([app.bodies().length, app.state().hasEarlier]).toEqual([60, false]);
  app.markSeen(57);
  await eventually(() => app.state().seen.owner === 57);
  expect((await owner.get(`/chats/${chat.id}`)).body.unread).toBe(3);
  app.markSeen(60);
  await eventually(() => app.state().seen.owner === 60);
  await owner.delete(`/tags/${tag.id}`);
  await eventually(() => app.state().status === 'gone');
});
