import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { MAX_WAITING } from '../src/db/database';
import { openSocket, someAddress } from './support/clients';
import { inParallel, tally } from './support/counting';
import { openChat } from './support/open-chat';
import { bodiesOf } from './support/running';
import { useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const CUT_OFF = 1006;

describe('past a limit', () => {
  const server = useTestServer();

  test('a client that stops reading is cut off, delays no one, and can catch up', async () => {
    const { owner, chat } = await openChat(server);
    const [stalled, reading] = [await chat.connect(), await chat.connect()];
    stalled.socket.pause();
    await owner.say(chat.id, '🧳'.repeat(1000));

    // The real frame, repeated until it is far past what the system buffers.
    const frame = await reading.take('message:new');
    const FRAMES = 6000;
    for (let sent = 1; sent < FRAMES; sent++) {
      server.services.hub.deliver({ to: `chat:${chat.id}`, frame });
      while (sent % 20 === 0 && reading.frames.length <= sent)
        await once(reading.socket, 'message');
    }
    await owner.say(chat.id, 'The last word');
    await reading.take('message:new', ({ message }) => message.seq === 2);

    stalled.socket.resume();
    await eventually(() => stalled.socket.readyState > 1 || stalled.frames.length > FRAMES);
    expect(stalled.frames.length).toBeLessThan(FRAMES);
    expect(await stalled.closed).toBe(CUT_OFF);
    expect(bodiesOf(await chat.messages()).at(-1)).toBe('The last word');
  });

  test('an address gets no more sockets, while others do', async () => {
    const address = { 'x-forwarded-for': someAddress() };
    const open = (headers = address) => openSocket(server.url, null, headers);
    const sockets = [];
    while (sockets.length < 1000) sockets.push(...(await inParallel(100, () => open())));

    await expect(open()).rejects.toThrow('503');
    sockets.push(await open({ 'x-forwarded-for': someAddress() }));
    for (const { socket } of sockets) socket.terminate();
    await eventually(() => open().catch(() => null));
  });

  test('a chat’s oldest socket makes room for the newest', async () => {
    const { chat } = await openChat(server);
    const oldest = await chat.connect();
    const others = await inParallel(20, () => chat.connect());
    await chat.say('Hello');
    await Promise.all(others.map(({ take }) => take('message:new')));
    await eventually(() => oldest.socket.readyState > 1, 'the oldest to be closed');
  });

  test('5,000 open pages displace no chat, all follow an edit, and keep no finder out', async () => {
    const fields = { visibility: { normal: ['email'] }, contact: { email: 'old@example.com' } };
    const { owner, tag } = await server.ownerWithTag(fields, { premium: true });
    const chat = await (await server.finder(tag).startChat()).connect();
    const pages = [chat];
    for (const watched of [tag, ...(await inParallel(9, () => owner.createTag(fields)))]) {
      for (let round = 0; round < 2; round++) {
        pages.push(...(await inParallel(250, () => server.finder(watched).watch())));
      }
    }
    const other = await server.ownerWithTag();

    const [, scans] = await Promise.all([
      owner.patch('/me/contact', { email: 'new@example.com' }),
      inParallel(50, () => server.finder(other.tag).scan()),
    ]);
    expect(tally(scans)).toEqual({ 200: 50 });
    await chat.take('page:changed');
    await eventually(() => pages.filter(({ ofType }) => ofType('page:changed')[0]).length === 5000);
    for (const { socket } of pages) socket.terminate();
  });

  test('writes are refused rather than queued', async () => {
    let resume;
    const stall = new Promise((resolve) => (resume = resolve));
    const refusals = [];
    const write = () =>
      server.services.db.write(() => stall).catch(({ problem }) => refusals.push(problem));
    const writes = inParallel(MAX_WAITING + 500, write);
    await new Promise(setImmediate);
    const refusedAtOnce = [...refusals];
    resume();
    await writes;

    expect(refusedAtOnce.length).toBeGreaterThan(400);
    expect(refusedAtOnce[0]).toMatchObject({
      code: 'unavailable',
      message: expect.stringMatching(/busy/),
    });
    expect((await server.stranger().get('/health')).status).toBe(200);
  });
});
