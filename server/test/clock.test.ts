import { once } from 'node:events';
import { HOUR, MINUTE, SECOND } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { openSocket } from './support/clients';
import { inParallel, tally } from './support/counting';
import { openChat } from './support/open-chat';
import { useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const server = useTestServer();

async function stepBackAndWait(window: number) {
  await server.advance(-2 * HOUR);
  await server.advance(window);
}

test('after the clock steps back, a full chat takes messages within its minute', async () => {
  const { chat } = await openChat(server);
  expect(tally(await inParallel(11, () => chat.say('Hello')))).toEqual({ 201: 10, 429: 1 });
  await stepBackAndWait(MINUTE);
  expect((await chat.say('Again')).status).toBe(201);
});

test('after the clock steps back, a held alert and a waiting email leave in time', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const app = await owner.connect();
  await inParallel(2, () => server.finder(tag).scan());
  await stepBackAndWait(5 * SECOND);
  await eventually(() =>
    server.mailbox.mails.some(({ to, subject }) => to === owner.email && /scanned/.test(subject)),
  );
  await server.advance(MINUTE);
  expect((await app.take('alert:new')).alert.tagId).toBe(tag.id);
});

test('after the clock steps back, a browser counts a scan and raises an alert in time', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  await finder.scan();
  await stepBackAndWait(10 * MINUTE);
  const app = await owner.connect();
  await finder.scan();
  expect((await app.take('scan:new')).alert.tagId).toBe(tag.id);
});

test('after the clock steps back, a network that guessed codes is let in again in time', async () => {
  const { tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  await inParallel(60, () => finder.get('/t/00000000'));
  expect((await finder.scan()).status).toBe(429);
  await stepBackAndWait(10 * MINUTE);
  expect((await finder.scan()).status).toBe(200);
});

test('after the clock steps back, sockets are still pinged and silent ones dropped', async () => {
  const { chat } = await openChat(server);
  const [live, silent] = [await chat.connect(), await openSocket(server.url)];
  await Promise.all([once(live.socket, 'ping'), stepBackAndWait(30 * SECOND)]);
  expect(await silent.closed).toBe(1008);
});
