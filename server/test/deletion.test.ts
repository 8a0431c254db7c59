import { expect, test, onTestFinished } from 'vitest';
import { inParallel, tally } from './support/counting';
import { scratchFolder } from './support/running';
import { engineSettings, startTestServer } from './support/test-server';

/** A server of its own, with a row in every table that a tag or an account can reach. */
async function usedTag() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { owner, tag } = await server.ownerWithTag({ contact: { phone: '+351912345678' } });
  await server.stranger().post('/auth/email-link', { email: owner.email });
  const finder = server.finder(tag, { 'x-forwarded-for': '193.136.0.1' });
  await finder.scan();
  const chat = await finder.startChat();
  await chat.say('Found it at gate 12');
  const filled = async () =>
    Object.entries(await server.dump()).filter(
      ([name, rows]) => rows.length > 0 && !name.startsWith('kysely'),
    );
  return { server, owner, tag, finder, chat, filled };
}

test('a deleted tag leaves only its retired code, ends its chats and frees the slot', async () => {
  const { owner, tag, finder, chat, filled } = await usedTag();
  const socket = await chat.connect();
  const holding = async (text) =>
    (await filled())
      .filter(([, rows]) => JSON.stringify(rows).includes(text))
      .map(([name]) => name)
      .sort();
  expect(await holding(tag.id)).toEqual(['chats', 'counters', 'outbox', 'scans', 'tags']);

  expect((await owner.delete(`/tags/${tag.id}`)).status).toBe(204);
  for (const trace of [tag.id, tag.name, chat.id, 'gate 12', 'Lisbon'])
    expect(await holding(trace)).toEqual([]);
  expect(await holding(tag.shortCode)).toEqual(['issuedCodes']);
  expect((await finder.scan()).body.error.message).toBe('This tag is no longer active.');
  expect(await socket.closed).toBe(4401);
  expect((await chat.say('Hello?')).status).toBe(401);
  expect((await owner.post('/tags', { name: 'Keys' })).status).toBe(201);
});

test('a deleted account leaves only its retired codes', async () => {
  const { server, owner, tag, finder, filled } = await usedTag();
  const socket = await owner.connect();
  expect((await owner.delete('/me')).status).toBe(204);
  // What stays names no account: the server's own address, and two callers' hashed networks.
  const networkLimit = expect.objectContaining({ scope: 'sign-in', count: 1 });
  expect(Object.fromEntries(await filled())).toEqual({
    issuedCodes: [{ shortCode: tag.shortCode }],
    tagOrigins: [{ url: server.services.settings.publicUrl }],
    counters: [networkLimit, networkLimit],
  });
  expect(await socket.closed).toBe(4401);
  expect((await owner.get('/me')).status).toBe(401);
  expect((await finder.scan()).status).toBe(404);
});

test.each([
  ['tag', (tag) => `/tags/${tag.id}`],
  ['account', () => '/me'],
])(
  'a %s with a long history is inactive at once, and another server removes the rest',
  async (_, pathOf) => {
    const env = { ...(await engineSettings()), DATA_DIR: scratchFolder() };
    const first = await startTestServer(env);
    const { owner, tag } = await first.ownerWithTag();
    const chat = await first.finder(tag).startChat();
    await chat.say('Found it at gate 12');
    for (const [table, rowAt] of [
      ['scans', (seq) => ({ tagId: tag.id, seq, at: seq })],
      [
        'messages',
        (seq) => ({
          chatId: chat.id,
          seq,
          clientId: `${seq}`,
          sender: 'owner',
          body: 'Hi',
          sentAt: 0,
        }),
      ],
    ]) {
      const rows = Array.from({ length: 2200 }, (_, index) => rowAt(index + 2));
      await first.services.db.insertInto(table).values(rows).execute();
    }

    expect((await owner.delete(pathOf(tag))).status).toBe(204);
    const answers = [await first.finder(tag).scan(), await chat.say('Hello?')];
    const seenByOwner = [
      await owner.get('/tags'),
      await owner.get('/chats'),
      await owner.get(`/chats/${chat.id}`),
    ];
    const left = await first.dump();
    await first.stop();
    expect(answers.map(({ status }) => status)).toEqual([404, 401]);
    expect(seenByOwner.map(({ text }) => text).join()).not.toContain(tag.id);
    expect(left.chats).toHaveLength(1);

    const second = await startTestServer(env);
    onTestFinished(second.stop);
    await second.advance(0);
    const tables = await second.dump();
    expect(JSON.stringify(tables)).not.toMatch(new RegExp(`${tag.id}|${chat.id}|deleted:`));
  },
);

test('an account with many tags is removed whole', async () => {
  const { server, owner } = await usedTag();
  await owner.buy();
  const tags = await inParallel(60, () => owner.createTag());
  await owner.delete('/me');
  expect(tally(await Promise.all(tags.map((tag) => server.finder(tag).scan())))).toEqual({
    404: 60,
  });
  await server.advance(0);
  expect(await server.dump()).toMatchObject({ users: [], tags: [], messages: [] });
});
