import { expect, test } from 'vitest';
import { useTestServer } from './support/test-server';

const server = useTestServer();

test('an owner makes a tag, a finder scans it, and they chat live', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const app = await owner.connect();
  const finder = server.finder(tag, { 'x-forwarded-for': '193.136.0.1' });

  expect((await finder.scan()).body).toEqual({ name: 'Blue suitcase', lost: null, contact: {} });
  expect((await app.take('scan:new')).alert.text).toBe(
    "Your tag 'Blue suitcase' was scanned in Lisbon",
  );

  const chat = await finder.startChat();
  const page = await chat.connect();
  page.send({
    type: 'message:send',
    sessionId: chat.id,
    clientId: crypto.randomUUID(),
    body: 'Found it at gate 12',
  });
  expect((await app.take('message:new')).message).toMatchObject({ seq: 1, sender: 'finder' });
  expect((await owner.get('/chats')).body.chats).toMatchObject([
    {
      alias: 'Finder 1',
      tagName: 'Blue suitcase',
      unread: 1,
      lastMessage: { body: 'Found it at gate 12' },
    },
  ]);

  await owner.say(chat.id, 'Thank you');
  expect((await page.take('message:new', ({ message }) => message.seq === 2)).message.body).toBe(
    'Thank you',
  );
  expect(await owner.scans(tag.id)).toMatchObject([
    { city: 'Lisbon', country: 'PT', sessionId: chat.id },
  ]);
  await server.advance(6000);
  expect((await server.mailbox.take(owner.email, /scanned/)).text).toContain(`/app/tags/${tag.id}`);
  expect(server.printed).toEqual([]);
});
