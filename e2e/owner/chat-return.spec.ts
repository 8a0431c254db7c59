import { HOUR } from '@qr-tag/core/limits';
import { randomUUID } from 'node:crypto';
import { finderClient } from '../../server/test/support/clients';
import { expect, test } from '../support/fixtures';
import {
  bubble,
  button,
  chatAbout,
  expectAccessibleInBothSchemes,
  gotoLive,
  inDatabase,
  LISBON,
  send,
} from './steps';

const HANDED_IN = {
  state: 'handedIn',
  placeKind: 'airport',
  place: 'Terminal 3',
  reference: 'H-2291',
  keptUntil: '2027-01-15',
};

const post = (chat, content) =>
  chat.post(`/chats/${chat.id}/messages`, { clientId: randomUUID(), ...content });
const pinned = (page) => page.getByRole('group', { name: 'Where it is now' });

async function handIn(server, tag) {
  const finder = finderClient(server.url, tag.shortCode, {
    'x-forwarded-for': LISBON,
    'accept-language': 'ja',
  });
  await finder.scan();
  const chat = await finder.startChat();
  await post(chat, { whereabouts: HANDED_IN });
  return chat;
}

test.use({ timezoneId: 'America/Los_Angeles', permissions: ['clipboard-read', 'clipboard-write'] });

test('the latest whereabouts are pinned and easy to copy, beside the city and language', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  const chat = await handIn(server, tag);
  await gotoLive(page, `/app/chats/${chat.id}`);
  await expect(page.getByText('Near Lisbon', { exact: true })).toBeVisible();
  await expect(page.getByText('Reads Japanese')).toBeVisible();
  await expect(pinned(page)).toContainText(/Handed in · Airport lost and found.*Fri, Jan 15/);
  await button(page, 'Copy H-2291').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('H-2291');
  await expectAccessibleInBothSchemes(page);

  await post(chat, { whereabouts: { state: 'handedIn', placeKind: 'police', place: 'Narita' } });
  await post(chat, { quickReply: 'whenToMeet' });
  await expect(pinned(page)).toContainText('Narita');
  const replies = page.getByRole('group', { name: 'Quick replies' }).getByRole('button');
  await expect(replies.first()).toHaveText('Today');

  await post(await chatAbout(server, tag), { whereabouts: { state: 'withMe', place: 'Shibuya' } });
  await chat.say('A later message, in the chat with the older whereabouts');
  await page.goto(`/app/tags/${tag.id}`);
  await expect(pinned(page)).toContainText('Shibuya');
});

test('with no network, a chat that was never opened shows its messages and the desk card', async ({
  server,
  owner,
  openApp,
}) => {
  const tag = await owner.createTag();
  await (await handIn(server, tag)).say('Ask for Sato');
  const page = await openApp();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('messages:')),
  );
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.goto('/app/chats');
  await button(page, /^Finder 1/).click();
  await expect(bubble(page, 'Finder', 'Ask for Sato')).toBeVisible();
  await button(page, 'Show at the desk').click();
  for (const text of [
    '引き取りに来ました。',
    'I have come to collect this.',
    tag.shortCode.slice(4),
    'Terminal 3',
    'H-2291',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await expectAccessibleInBothSchemes(page);
});

for (const screen of ['chats', 'tags']) {
  test(`"I got it back" takes two taps under /${screen}, and says what the tag will show`, async ({
    server,
    owner,
    ownerPage: page,
  }) => {
    const tag = await owner.createTag({
      mode: 'traveling',
      contact: { email: 'me@example.com' },
      visibility: { traveling: ['email'] },
    });
    await owner.editTag(tag.id, { mode: 'lost' });
    const chat = await chatAbout(server, tag, 'Hello');
    await page.goto(`/app/${screen}/${screen === 'chats' ? chat.id : tag.id}`);
    await button(page, 'I got it back').click();
    await expect(page.getByRole('dialog')).toContainText(/Traveling mode.*Chat and email/);
    await expectAccessibleInBothSchemes(page);
    await button(page, 'Yes, I have it').dblclick();
    await expect(page.getByText('Glad you have it back!')).toBeVisible();
    await expect(button(page, 'I got it back')).toBeHidden();
    expect((await owner.get(`/tags/${tag.id}`)).body.mode).toBe('traveling');
    expect(await chat.messages()).toMatchObject([{ body: 'Hello' }, { quickReply: 'gotItBack' }]);
  });
}

test('a recovery whose answer is lost ends with the tag as it really is', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag({ mode: 'lost' });
  const chat = await handIn(server, tag);
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.route('**/recovered', (route) => route.fetch().then(() => route.abort()));
  await page.goto(`/app/tags/${tag.id}`);
  await button(page, 'I got it back').click();
  await button(page, 'Yes, I have it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'I got it back')).toBeHidden();
  expect(await chat.messages()).toHaveLength(2);
});

test('the owner is told that the finder has left, or will get an email', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const chat = await chatAbout(server, await owner.createTag(), 'Hello');
  await gotoLive(page, `/app/chats/${chat.id}`);
  const hasLeft = page.getByText('The finder seems to have left');
  await expect(bubble(page, 'Finder', 'Hello')).toBeVisible();
  await expect(hasLeft).toBeHidden();

  inDatabase(server, (db) =>
    db.prepare('update messages set sentAt = sentAt - ? where chatId = ?').run(HOUR, chat.id),
  );
  await gotoLive(page, page.url());
  await expect(hasLeft).toBeVisible();
  await chat.call('PUT', `/chats/${chat.id}/reply-email`, { email: 'finder@example.com' });
  await expect(hasLeft).toBeHidden();
  await send(page, 'Thank you');
  await expect(page.getByText('· Sent · the finder gets an email')).toBeVisible();
});
