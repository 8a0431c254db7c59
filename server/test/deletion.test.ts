import { expect, test, onTestFinished } from 'vitest';
import { startTestServer } from './support/test-server';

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
  expect(await holding(tag.id)).toEqual(['alerts', 'chats', 'counters', 'scans', 'tags']);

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
