import { once } from 'node:events';
import { DAY, SECOND } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { openSocket } from './support/clients';
import { openChat } from './support/open-chat';
import { useTestServer } from './support/test-server';

const server = useTestServer();

test.each([
  ['not JSON', '{"type":', 1008],
  ['not an object', 'null', 1008],
  ['binary', Buffer.from('{"type":"ping"}'), 1008],
  ['oversized', JSON.stringify({ type: 'ping', padding: 'x'.repeat(20_000) }), 1009],
])('a frame that is %s ends its socket and no other', async (_, data, code) => {
  const { owner, chat } = await openChat(server);
  const [faulty, app] = [await chat.connect(), await owner.connect()];
  faulty.socket.send(data);
  expect(await faulty.closed).toBe(code);
  await chat.say('Still here');
  expect((await app.take('message:new')).message.body).toBe('Still here');
});

test('a socket that never says hello is dropped after 10 seconds', async () => {
  const silent = await openSocket(server.url);
  await server.advance(10 * SECOND);
  expect(await silent.closed).toBe(1008);
});

test('the heartbeat drops a socket that has stopped answering, and keeps a live one', async () => {
  const { chat } = await openChat(server);
  const live = await chat.connect();
  const dead = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, { autoPong: false });
  await once(dead, 'open');
  dead.send(JSON.stringify({ type: 'auth', finderToken: chat.finderToken }));
  await once(dead, 'message');
  const deadClosed = once(dead, 'close');
  for (let beat = 0; beat < 2; beat++) {
    await Promise.all([once(live.socket, 'ping'), server.advance(30 * SECOND)]);
    live.send({ type: 'ping' });
    await live.take('pong');
  }
  expect((await deadClosed)[0]).toBe(1006);
});

test('an owner’s socket ends when its token expires', async () => {
  const app = await (await server.signIn()).connect();
  await server.advance(30 * DAY);
  expect(await app.closed).toBe(1008);
});
