import { HOUR, MINUTE } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { linksIn } from './support/mailbox';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const mailsOf = ({ email }) => server.mailbox.sentTo(email);
const IN_LISBON = { 'x-forwarded-for': '193.136.0.1' };

/** Does this at the start of each minute, and lets its alert fall due. */
async function everyMinute(minutes: number, act: () => Promise<unknown>) {
  for (let minute = 0; minute < minutes; minute++) {
    await act();
    await server.advance(MINUTE);
  }
}

async function duringOutage(act: () => Promise<unknown>) {
  await server.mailbox.stop();
  await act();
  await server.mailbox.start();
  await server.advance(HOUR);
}

test('after five emails the rest merge into one an hour, and the fifth says so', async () => {
  const { owner, tag } = await server.ownerWithTag();
  await everyMinute(8, () => server.finder(tag).scan());
  await server.advance(57 * MINUTE - 1);
  expect(mailsOf(owner).findIndex(({ text }) => text.includes('one email an hour'))).toBe(4);
  expect(mailsOf(owner)).toHaveLength(5);
  await server.advance(1);
  expect(mailsOf(owner)).toHaveLength(6);
});

test('a new chat’s first message is never held, even behind a later one of an old chat', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const old = await server.finder(tag).startChat();
  await everyMinute(7, () => old.say('Hello?'));
  const fresh = await server.finder(tag).startChat();
  for (const chat of [old, fresh, old]) await chat.say('I have it');
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  expect(mailsOf(owner)).toHaveLength(6);
  expect(linksIn(mailsOf(owner)[5])[0]).toContain(`/app/chats/${fresh.id}`);
  await everyMinute(2, () => fresh.say('Are you there?'));
  expect(mailsOf(owner)).toHaveLength(6);
});

test.each([
  ['reads the chat', ({ owner, chat }) => owner.post(`/chats/${chat.id}/seen`, { seq: 7 })],
  ['opens the tag', ({ owner, tag }) => owner.post(`/tags/${tag.id}/seen`)],
  [
    'is shown an alert',
    async ({ owner, chat }) => {
      const app = await owner.connect();
      await chat.say('Hello?');
      app.send({ type: 'alert:ack', id: (await app.take('message:new')).alert.id });
      app.send({ type: 'ping' });
      await app.take('pong');
    },
  ],
])('emails come at once again after the owner %s', async (_, look) => {
  const { owner, tag } = await server.ownerWithTag();
  const chat = await server.finder(tag).startChat();
  await everyMinute(7, () => chat.say('Hello?'));
  await look({ owner, tag, chat });
  await server.advance(MINUTE);
  expect(mailsOf(owner)).toHaveLength(5);
  await everyMinute(7, () => chat.say('Hello?'));
  expect(mailsOf(owner)).toHaveLength(10);
});

test('alerts that waited out an outage arrive as one email', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag, IN_LISBON);
  await duringOutage(async () => {
    await everyMinute(1, () => finder.scan());
    const chat = await finder.startChat();
    await everyMinute(10, () => chat.say('Hello?'));
  });
  expect(mailsOf(owner)).toMatchObject([{ subject: "New message about 'Blue suitcase'" }]);
  expect(mailsOf(owner)[0].text).toContain('was scanned in Lisbon');
});

test.each([
  ['read', (owner, { id }) => owner.post(`/chats/${id}/seen`, { seq: 3 }), [/was scanned/]],
  ['blocked', (owner, { id }) => owner.patch(`/chats/${id}`, { status: 'blocked' }), []],
])('no email tells of a chat since %s', async (_, handle, subjects) => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  await duringOutage(async () => {
    await everyMinute(1, () => finder.scan());
    const chat = await finder.startChat();
    await everyMinute(3, () => chat.say('Hello?'));
    await handle(owner, chat);
  });
  expect(mailsOf(owner).map(({ subject }) => subject)).toEqual(
    subjects.map((subject) => expect.stringMatching(subject)),
  );
});

test('a scan’s email calls the city a guess, and marks a scan from the same browser', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag, IN_LISBON);
  for (const scanner of [finder, finder, server.finder(tag)]) {
    await scanner.scan();
    await server.advance(11 * MINUTE);
  }
  const says = (words: string) => mailsOf(owner).map(({ text }) => text.includes(words));
  expect(says('can be far off')).toEqual([true, true, false]);
  expect(says('scanned the tag before')).toEqual([false, true, false]);
});

test('the HTML part has one button, loads nothing, and keeps a name as text', async () => {
  const { owner, tag } = await server.ownerWithTag({ name: '<img src=x> $& %{city} {city}' });
  await everyMinute(1, () => server.finder(tag).scan());
  const [{ html, subject }] = mailsOf(owner);
  expect(subject).toContain(tag.name);
  expect(html.match(/<a href="[^"]+"/g)).toEqual([expect.stringContaining(`/app/tags/${tag.id}`)]);
  expect(html).not.toMatch(/<(img|link|script|style)|url\(/);
});

test('the email is in the owner’s language', async () => {
  const { owner, tag } = await server.ownerWithTag();
  await owner.patch('/me', { language: 'ar' });
  await everyMinute(1, () => server.finder(tag).scan());
  const [{ html, text }] = mailsOf(owner);
  expect(html).toContain('lang="ar" dir="rtl"');
  expect(text.replace(/Blue suitcase|http\S+/g, '')).not.toMatch(/[a-z]/i);
});

test('one click on List-Unsubscribe turns the emails off, and opening its address does not', async () => {
  const { owner, tag } = await server.ownerWithTag();
  await everyMinute(1, () => server.finder(tag).scan());
  const [{ headers }] = mailsOf(owner);
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  const url = server.url + new URL(headers['list-unsubscribe'].slice(1, -1)).pathname;
  const areOn = async () => (await owner.get('/me')).body.emailAlerts;

  const opened = await fetch(url, { redirect: 'manual' });
  expect(opened.headers.get('location')).toBe('/app/settings');
  expect((await fetch(`${url}x`, { method: 'POST' })).status).toBe(404);
  expect(await areOn()).toBe(true);

  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const body of [multipart, new URLSearchParams(multipart)]) {
    await owner.patch('/me', { emailAlerts: true });
    expect((await fetch(url, { method: 'POST', body })).status).toBe(204);
    expect(await areOn()).toBe(false);
  }
});

test('a scan that a message outranked is still emailed when the message has been read', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const chat = await server.finder(tag).startChat();
  await chat.say('Hello?');
  await server.finder(tag, IN_LISBON).scan();
  await chat.say('Hello?');
  await owner.post(`/chats/${chat.id}/seen`, { seq: 2 });
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  expect(mailsOf(owner)).toMatchObject([{ subject: expect.stringContaining('scanned in Lisbon') }]);
});
