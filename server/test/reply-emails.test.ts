import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@qr-tag/core/limits';
import { expect, onTestFinished, test } from 'vitest';
import { finderChatClient, finderClient } from './support/clients';
import { inParallel } from './support/counting';
import { linksIn, smtpError } from './support/mailbox';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const AS_PAGE = { accept: 'text/html' };
const someEmail = () => `${randomUUID()}@example.org`;
const give = (chat, email) => chat.call('PUT', `/chats/${chat.id}/reply-email`, { email });
const isStored = async (text: string) => JSON.stringify(await server.dump()).includes(text);

/** A finder who wrote, gave an address and left. */
async function absentFinder(email = someEmail(), headers = {}) {
  const { owner, tag } = await server.ownerWithTag();
  const chat = await server.finder(tag, headers).startChat();
  await chat.say('I have it');
  expect((await give(chat, email)).status).toBe(204);
  const mails = () => server.mailbox.sentTo(email);
  return {
    owner,
    tag,
    chat,
    email,
    mails,
    links: () => linksIn(mails().at(-1)).map((link) => new URL(link).pathname),
    isPromised: async () => (await owner.get(`/chats/${chat.id}`)).body.replyEmail,
    async reply(thenWait = 30 * SECOND) {
      const { body } = await owner.say(chat.id, 'Call me on 555');
      await server.advance(thenWait);
      return body;
    },
  };
}

/** Presses the button on a link's page, in a browser that has never been here. */
async function follow({ shortCode }, path: string) {
  const browser = finderClient(server.url, shortCode, AS_PAGE);
  await browser.get(path);
  await browser.post(path);
  return browser.cookies.get('chat');
}

test('a reply unseen for 30 seconds sends one mail, in the finder’s language and with nothing of the owner’s', async () => {
  const { owner, mails, reply } = await absentFinder(someEmail(), { 'accept-language': 'ja' });
  await reply(30 * SECOND - 1);
  expect(mails()).toEqual([]);
  await server.advance(1);
  expect(mails()).toHaveLength(1);
  expect(mails()[0].text.replace(/http\S+/g, '')).not.toMatch(/[a-z]/i);
  for (const secret of ['Blue suitcase', 'Call me', owner.email, owner.user.id]) {
    expect(JSON.stringify(mails())).not.toContain(secret);
  }
});

test('no other mail follows until the finder has read the chat or a day has passed', async () => {
  const { chat, mails, reply } = await absentFinder();
  const read = ({ seq }) => chat.post(`/chats/${chat.id}/seen`, { seq });
  await read(await reply(0));
  await server.advance(MINUTE);
  expect(mails()).toHaveLength(0);
  await reply();
  await read(await reply(HOUR));
  expect(mails()).toHaveLength(1);
  await reply();
  await reply(DAY - 1);
  expect(mails()).toHaveLength(2);
  await server.advance(1);
  expect(mails()).toHaveLength(3);
  await server.advance(2 * DAY);
  expect(mails()).toHaveLength(3);
});

test('a mailbox gets 10 mails a day from all chats together, whatever its plus-addresses', async () => {
  const name = randomUUID();
  const finders = await inParallel(12, (index) => absentFinder(`${name}+${index}@example.org`));
  await Promise.all(finders.map(({ owner, chat }) => owner.say(chat.id, 'Thank you')));
  await server.advance(HOUR);
  expect(finders.flatMap(({ mails }) => mails())).toHaveLength(10);
  await server.advance(DAY);
  expect(finders.flatMap(({ mails }) => mails())).toHaveLength(12);
});

test('tries during an outage do not use up the mailbox’s day', async () => {
  const { mails, reply } = await absentFinder();
  await server.mailbox.stop();
  for (let tries = 0; tries < 11; tries++) await reply(5 * MINUTE);
  await server.mailbox.start();
  await server.advance(5 * MINUTE);
  expect(mails()).toHaveLength(1);
});

test('opening either link changes nothing, and their buttons resume the chat and stop the mails', async () => {
  const { tag, chat, email, links, reply, isPromised } = await absentFinder();
  await reply();
  const before = await server.dump();
  for (const link of links()) expect((await server.stranger(AS_PAGE).get(link)).status).toBe(200);
  expect(await server.dump()).toEqual(before);

  const [resume, stop] = links();
  expect(await follow(tag, stop.replace('/stop/', '/reply/'))).toBeUndefined();
  await follow(tag, stop);
  expect([await isStored(email), await isPromised()]).toEqual([false, false]);
  const finderToken = await follow(tag, resume);
  expect(await finderChatClient(server.url, { id: chat.id, finderToken }).messages()).toHaveLength(
    2,
  );
  expect(await chat.messages()).toHaveLength(2);
  expect(await isStored(finderToken)).toBe(false);
});

test('correcting the address shuts out whoever got the first mail', async () => {
  const { tag, chat, links, reply } = await absentFinder();
  await reply();
  const stranger = finderChatClient(server.url, {
    id: chat.id,
    finderToken: await follow(tag, links()[0]),
  });
  expect(await stranger.messages()).toHaveLength(2);
  await give(chat, ' Right@Example.ORG ');
  expect((await stranger.say('Hello')).status).toBe(401);
  expect(await follow(tag, links()[0])).toBeUndefined();
  await reply();
  expect(server.mailbox.sentTo('right@example.org')).toHaveLength(1);
});

test.each([
  ['its removal', ({ chat }) => chat.delete(`/chats/${chat.id}/reply-email`)],
  ['a block', ({ owner, chat }) => owner.patch(`/chats/${chat.id}`, { status: 'blocked' })],
  ['the tag’s deletion', ({ owner, tag }) => owner.delete(`/tags/${tag.id}`)],
  ['the account’s deletion', ({ owner }) => owner.delete('/me')],
])('the address is erased at once on %s, and the waiting mail stays unsent', async (_, end) => {
  const finder = await absentFinder();
  await finder.reply(0);
  await end(finder);
  expect(await isStored(finder.email)).toBe(false);
  await server.advance(MINUTE);
  expect(finder.mails()).toEqual([]);
});

test('a closed chat’s address is erased after its last mail, whose link still works', async () => {
  const { owner, tag, chat, email, links, reply } = await absentFinder();
  await reply(0);
  await owner.patch(`/chats/${chat.id}`, { status: 'closed' });
  await server.advance(SECOND);
  await server.advance(MINUTE);
  expect(await isStored(email)).toBe(false);
  expect(await follow(tag, links()[0])).toBeDefined();
});

test('the address is erased 30 days after the last message', async () => {
  const { email } = await absentFinder();
  await server.advance(30 * DAY - 1);
  expect(await isStored(email)).toBe(true);
  await server.advance(1);
  expect(await isStored(email)).toBe(false);
});

test('the owner learns only whether there is an address, and hears when it is refused', async () => {
  const { owner, chat, email, reply, isPromised } = await absentFinder();
  const app = await owner.connect();
  expect(await isPromised()).toBe(true);
  const paths = ['/chats', `/chats/${chat.id}`, `/chats/${chat.id}/messages`];
  const answers = await Promise.all(paths.map(async (path) => (await owner.get(path)).text));

  server.mailbox.faults.recipient = (to) => to === email && Promise.reject(smtpError(550));
  onTestFinished(() => void (server.mailbox.faults.recipient = null));
  await reply();
  expect(await app.take('session:changed')).toMatchObject({ sessionId: chat.id });
  expect(await isPromised()).toBe(false);
  expect(JSON.stringify([answers, app.frames, server.printed])).not.toContain(email);
});

test('an address is refused when malformed, too early, too late, or the sixth in a day', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const chat = await server.finder(tag).startChat();
  const answer = async (email = someEmail()) => (await give(chat, email)).body?.error;
  expect(await answer()).toMatchObject({ code: 'conflict' });
  await chat.say('I have it');
  expect((await answer('name@example')).fields).toHaveProperty('email');
  for (const name of 'aabbccddee') expect(await answer(`${name}@example.org`)).toBeUndefined();
  expect(await answer()).toMatchObject({ code: 'rate_limited' });
  await owner.patch(`/chats/${chat.id}`, { status: 'closed' });
  expect(await answer()).toMatchObject({ code: 'chat_ended' });
});
