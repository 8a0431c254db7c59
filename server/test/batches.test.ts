import { expect, test } from 'vitest';
import { sendMessage } from '../src/chats/sending';
import { recordScan } from '../src/scans/recording';
import { findTagByCode } from '../src/tags/lookup';
import { inParallel } from './support/counting';
import { onPostgres, useTestServer } from './support/test-server';

// These call the features directly: only calls made in one turn are sure to be run together.
const server = useTestServer();

const AWKWARD = ['"quoted"', "it's", 'back\\slash', '$1 {a,b}', 'null', '123', '🧳 حقيبة', '["x"]'];

test('pages, scans and messages that are handled together each keep their own values', async () => {
  const { services } = server;
  const cases = await inParallel(AWKWARD.length, async (index) => {
    const text = AWKWARD[index];
    const { owner, tag } = await server.ownerWithTag({ name: text });
    const chat = await server.finder(tag).startChat();
    // Every other address has no city, so one column holds both text and null.
    const [address, city] = index % 2 ? ['193.136.0.1', 'Lisbon'] : ['10.0.0.1', null];
    return { text, owner, tag, chat, address, city, app: await owner.connect() };
  });

  const [unknown, ...found] = await Promise.all(
    ['00000000', ...cases.map(({ tag }) => tag.shortCode)].map((code) =>
      findTagByCode(services, code, null).catch(() => null),
    ),
  );
  expect(unknown).toBeNull();
  expect(found.map(({ page }) => page.name)).toEqual(AWKWARD);

  await Promise.all(
    cases.flatMap(({ text, tag, chat, address }, index) => [
      recordScan(services, found[index], { caller: { address, network: address }, browser: '' }),
      sendMessage(services, { side: 'finder', firstChatId: chat.id, tagId: tag.id }, chat.id, {
        clientId: 'same-in-every-chat',
        body: text,
      }),
    ]),
  );

  for (const { text, owner, tag, chat, city, app } of cases) {
    expect(await owner.scans(tag.id)).toMatchObject([{ city }]);
    expect(await chat.messages()).toMatchObject([{ seq: 1, body: text }]);
    const frames = [await app.take('scan:new'), await app.take('message:new')];
    expect(frames).toMatchObject([{ scan: { tagId: tag.id } }, { message: { body: text } }]);
    expect(frames.flatMap(({ alert }) => alert?.text ?? [])).toEqual([
      expect.stringContaining(`'${text}'`),
    ]);
  }
});

test('a value that the database refuses fails its own read, and no other', async () => {
  const { tag } = await server.ownerWithTag();
  const outcomes = await Promise.allSettled(
    [onPostgres ? '\0' : true, tag.shortCode].map((code) =>
      findTagByCode(server.services, code, null),
    ),
  );
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: { id: tag.id } }]);
});

test('messages of one chat in one batch are numbered, limited and recognised as repeats', async () => {
  const { tag } = await server.ownerWithTag();
  const chat = await server.finder(tag).startChat();
  await inParallel(4, () => chat.say('Earlier'));
  const from = { side: 'finder', firstChatId: chat.id, tagId: tag.id };
  const outcomes = await Promise.all(
    [...'aabcdefga'].map((clientId) =>
      sendMessage(server.services, from, chat.id, { clientId, body: clientId }).then(
        ({ frame }) => frame.message.seq,
        ({ problem }) => problem.code,
      ),
    ),
  );
  expect(outcomes).toEqual([5, 5, 6, 7, 8, 9, 10, 'rate_limited', 5]);
});
