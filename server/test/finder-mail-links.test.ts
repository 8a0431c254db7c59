import { randomUUID } from 'node:crypto';
import { MINUTE } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { linksIn } from './support/mailbox';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const PAGE = { accept: 'text/html' };
/** As a browser posts a form over plain HTTP, where it names no site. */
const FORM = { origin: 'null', 'content-type': 'application/x-www-form-urlencoded' };

async function mailedFinder() {
  const { owner, tag } = await server.ownerWithTag();
  const first = server.finder(tag, { 'accept-language': 'de' });
  const chat = await first.startChat();
  const email = `${randomUUID()}@example.org`;
  await chat.say('I have it');
  await chat.call('PUT', `/chats/${chat.id}/reply-email`, { email });
  await owner.say(chat.id, 'On my way');
  await server.advance(MINUTE);
  const [replyLink, stopLink] = linksIn(await server.mailbox.take(email)).map((link) =>
    link.slice(link.indexOf('/t/')),
  );
  const browser = server.finder(tag, PAGE);
  return {
    tag,
    first,
    browser,
    replyLink,
    stopLink,
    press: (link, fields = '') => browser.post(link, Buffer.from(fields), FORM),
    shownBack: async () => (await first.get(`/t/${tag.shortCode}/state`)).body.chat.replyEmail,
  };
}

test('opening either link changes nothing, and shows nothing of the tag or chat', async () => {
  const { browser, replyLink, stopLink } = await mailedFinder();
  const before = await server.dump();
  for (const link of [replyLink, stopLink]) {
    const { status, text } = await browser.get(link);
    expect([status, /<html lang="de".*<form method="post">/.test(text)]).toEqual([200, true]);
    expect(text).not.toMatch(/Blue suitcase|On my way|example\.org|<script/);
  }
  expect(browser.cookies.has('chat')).toBe(false);
  expect(await server.dump()).toEqual(before);
});

test("the reply's button opens the chat in another browser, in the finder's language", async () => {
  const { browser, replyLink, press } = await mailedFinder();
  await browser.get(replyLink);
  const { location } = (await press(replyLink)).headers;
  expect(location).toMatch(/\/chat\?lang=de$/);
  expect((await browser.get(location)).text).toContain('On my way');
  expect((await press(replyLink.replace('?', 'x?'))).text).toContain('funktioniert nicht mehr');
});

test('a browser that refuses cookies gets the chat as its private link', async () => {
  const { replyLink } = await mailedFinder();
  const { headers } = await server.stranger(PAGE).post(replyLink);
  expect(headers.location).toMatch(/\/chat\?lang=de#[\w-]{43}$/);
});

test('only a browser that has another chat is asked first', async () => {
  const { tag, first, browser, replyLink, press } = await mailedFinder();
  expect((await first.post(replyLink)).status).toBe(303);
  await browser.scan();
  await press(`/t/${tag.shortCode}/chat`);
  const ownToken = browser.cookies.get('chat');
  expect((await press(replyLink)).text).toContain('Anderen Chat öffnen?');
  expect(browser.cookies.get('chat')).toBe(ownToken);
  const { location } = (await press(replyLink, 'replace=1')).headers;
  expect((await browser.get(location)).text).toContain('On my way');
});

test('the stop button erases the address, and says so again on a second tap', async () => {
  const { browser, stopLink, press, shownBack } = await mailedFinder();
  await browser.get(stopLink);
  expect(await shownBack()).toMatch(/@example\.org$/);
  for (const { text } of [await press(stopLink), await press(stopLink)]) {
    expect(text).toContain('Ihre Adresse ist gelöscht');
  }
  expect(await shownBack()).toBeUndefined();
});

test("a mail program's own button stops the mails with no cookie", async () => {
  const { stopLink, shownBack } = await mailedFinder();
  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  expect((await fetch(server.url + stopLink, { method: 'POST', body })).status).toBe(200);
  expect(await shownBack()).toBeUndefined();
});
