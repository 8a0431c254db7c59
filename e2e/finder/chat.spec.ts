import Database from 'better-sqlite3';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '../support/fixtures';
import {
  beginChat,
  bubbles,
  button,
  chatsOf,
  draft,
  openChat,
  say,
  setHidden,
  seenByFinder,
  storedBodies,
  write,
} from './steps';

test('a message goes from sent to seen, and the reply arrives live', async ({ page, owner }) => {
  const app = await owner.connect();
  const { chatId } = await beginChat(page, owner);
  expect((await app.take('message:new')).message.body).toBe('Found it at gate 12');
  await expect(page.getByText('· Sent')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('has been told');
  await expect(draft(page)).toBeFocused();

  await draft(page).fill('Desk 4');
  await owner.post(`/chats/${chatId}/seen`, { seq: 1 });
  await owner.say(chatId, 'Thank you');
  await expect(page.getByText('· Seen')).toBeVisible();
  await expect(page.getByText(/^Owner ·/)).toBeVisible();
  await app.take('message:seen', ({ by, seq }) => by === 'finder' && seq === 2);

  await page.keyboard.press('Enter');
  await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Thank you', 'Desk 4']);
});

test('a waiting reply shows on the tag page and in the title', async ({ page, owner }) => {
  const { tag, chatId } = await beginChat(page, owner);
  await page.getByRole('link', { name: 'Back' }).click();
  await owner.say(chatId, 'Where are you?');
  await expect(page).toHaveTitle('(1) The owner replied');
  await page.goto(tag.url);
  await expect(page).toHaveTitle('(1) The owner replied');
  await page.getByRole('link', { name: /The owner replied/ }).click();
  await expect(bubbles(page).last()).toHaveText('Where are you?');
  await expect(page).toHaveTitle('Found something?');

  await setHidden(page, true);
  await owner.say(chatId, 'Hello?');
  await expect(page).toHaveTitle('(1) The owner replied');
  await expect.poll(() => seenByFinder(owner, chatId)).toBe(2);
  await setHidden(page, false);
  await expect(page).toHaveTitle('Found something?');
  await expect.poll(() => seenByFinder(owner, chatId)).toBe(3);
});

test('each side reads quick replies in its own language', async ({ newBrowser, owner }) => {
  const page = await newBrowser({ locale: 'pt-PT' });
  const { chatId } = await beginChat(page, owner);
  await button(page, 'Posso esperar aqui').click();
  await expect.poll(() => storedBodies(owner, chatId)).toContain('I can wait here');
  const reply = { clientId: crypto.randomUUID(), quickReply: 'onMyWay' };
  await owner.post(`/chats/${chatId}/messages`, reply);
  await expect(bubbles(page)).toContainText(['Posso esperar aqui', 'Estou a caminho']);
});

test('closing, reopening and blocking take effect live', async ({ page, owner }) => {
  const { tag, chatId } = await beginChat(page, owner);
  const ended = page.locator('#ending').getByText('This conversation has ended');
  await owner.patch(`/chats/${chatId}`, { status: 'closed' });
  await expect(ended).toBeVisible();
  await expect(draft(page)).toHaveCount(0);
  await owner.patch(`/chats/${chatId}`, { status: 'open' });
  await say(page, 'Still here');

  await owner.patch(`/chats/${chatId}`, { status: 'closed' });
  await button(page, 'Start a new chat').click();
  await say(page, 'One more thing');
  await expect(bubbles(page)).toHaveCount(1);
  const [second] = await chatsOf(owner);
  expect(second.alias).toBe('Finder 2');

  await owner.patch(`/chats/${second.id}`, { status: 'blocked' });
  await expect(ended).toBeVisible();
  await expect(bubbles(page)).toHaveText(['One more thing']);
  expect(await storedBodies(owner, second.id)).toEqual(['One more thing']);

  await openChat(page, tag);
  await expect(ended).toBeVisible();
  await expect(button(page, 'Start a new chat')).toHaveCount(0);
});

test('a refused text stays in the field, with the cause', async ({ page, owner }) => {
  const { chatId } = await beginChat(page, owner);
  await write(page, '  ');
  await expect(page.getByRole('alert')).toHaveText('Write a message first.');
  await write(page, '😀'.repeat(1001));
  await expect(page.getByRole('alert')).toHaveText('Use at most 1000 characters.');
  await expect(draft(page)).toHaveValue('😀'.repeat(1001));

  await Promise.all(Array.from({ length: 9 }, (_, index) => owner.say(chatId, `Reply ${index}`)));
  await write(page, 'The eleventh');
  await expect(page.getByRole('alert')).toHaveText(/^Too many messages\. Try again in \d+ s\.$/);
  const wait = async () => Number(/\d+/.exec(await page.getByRole('alert').textContent()));
  await expect.poll(wait).toBeLessThan(await wait());
  await expect(draft(page)).toHaveValue('The eleventh');
  await expect(bubbles(page)).toHaveCount(10);
  await expect(bubbles(page).last()).toBeInViewport();
});

test('at the limit of new chats the page says when to try again', async ({ page, owner }) => {
  const tag = await owner.createTag();
  for (let chat = 0; chat < 5; chat++) {
    await openChat(page, tag);
    await page.goto('about:blank');
    await page.context().clearCookies();
  }
  await page.goto(tag.url);
  await button(page, 'Message the owner').click();
  await expect(page.getByRole('alert')).toHaveText(
    'This tag cannot take new chats right now. Try again in 10 min.',
  );
});

test('a long chat opens at its end and loads earlier messages in place', async ({
  page,
  server,
  owner,
}) => {
  const { chatId } = await beginChat(page, owner);
  // At ten a minute, writing these through the server would take six minutes.
  const file = readdirSync(server.env.DATA_DIR).find((name) => /\.(sqlite|db)$/.test(name));
  const db = new Database(join(server.env.DATA_DIR, file));
  const insert = db.prepare(
    "insert into messages (chatId, seq, clientId, sender, body, sentAt) values (?, ?, ?, 'owner', ?, 0)",
  );
  db.transaction(() => {
    for (let seq = 2; seq <= 60; seq++) insert.run(chatId, seq, crypto.randomUUID(), `No. ${seq}`);
    db.prepare('update chats set lastSeq = 60 where id = ?').run(chatId);
  }).immediate();
  db.close();

  await Promise.all([page.waitForResponse(/before=latest/), page.reload()]);
  await expect(bubbles(page)).toHaveCount(50);
  await expect(page.getByText('No. 60')).toBeInViewport();
  await page.getByRole('link', { name: 'Earlier messages' }).click();
  await expect(bubbles(page)).toHaveCount(60);
  await expect(page.getByText('No. 11')).toBeInViewport();
  await say(page, 'Still here');
  await expect(page.getByText('Still here')).toBeInViewport();
});
