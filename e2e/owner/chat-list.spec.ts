import { DAY } from '@qr-tag/core/limits';
import { expect, test } from '../support/fixtures';
import {
  bubble,
  button,
  chatAbout,
  expectAccessibleInBothSchemes,
  fillChat,
  gotoLive,
  inDatabase,
  messageBox,
  send,
} from './steps';

test('the list filters by tag and keeps archived chats apart', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  await owner.buy();
  const suitcase = await owner.createTag();
  const keys = await owner.createTag({ name: 'House keys', itemType: 'keys' });
  const old = await chatAbout(server, suitcase, 'Long ago');
  await owner.patch(`/chats/${old.id}`, { status: 'closed' });
  inDatabase(server, (db) =>
    db.prepare('update chats set endedAt = ? where id = ?').run(Date.now() - 31 * DAY, old.id),
  );
  await chatAbout(server, suitcase, 'At gate 12', 'By the window');
  await chatAbout(server, keys, 'On the tram');

  await page.goto('/app/chats');
  const rows = button(page, /^Finder \d/);
  await expect(rows).toHaveText([/House keys.*On the tram/, /Finder 2.*By the window2/]);
  await expectAccessibleInBothSchemes(page);

  await button(page, 'All tags').click();
  await page.getByRole('radio', { name: 'Blue suitcase' }).click();
  await expect(rows).toHaveText([/Finder 2/]);
  await expect(page).toHaveURL(new RegExp(`tagId=${suitcase.id}`));
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(rows).toHaveText([/Finder 1Closed/]);
  await rows.click();
  await expect(bubble(page, 'Finder', 'Long ago')).toBeVisible();
});

test('an event re-reads its own tag and never the list of tags', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  await page.goto('about:blank');
  const paths: string[] = [];
  page.on('response', (response) => paths.push(new URL(response.url()).pathname));
  const listReads = () => paths.filter((path) => path === '/tags').length;
  await page.goto('/app');
  // One at launch, and one for what may have happened before the socket was live.
  await expect.poll(listReads).toBe(2);

  await owner.editTag(tag.id, { name: 'Red suitcase' });
  await expect(button(page, /Red suitcase/)).toBeVisible();
  const finder = await chatAbout(server, tag, 'Hello');
  await expect(button(page, 'Chats, 1 unread')).toBeVisible();
  await owner.post(`/chats/${finder.id}/seen`, { seq: 1 });
  await expect(button(page, 'Chats')).toBeVisible();
  expect(listReads()).toBe(2);
});

test('a chat of 10,000 messages loads by page and draws only what is in view', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  fillChat(server, finder.id, 10_000);
  await gotoLive(page, `/app/chats/${finder.id}`);
  await expect(bubble(page, 'Finder', 'Message 10000')).toBeInViewport();

  const drawn = async () =>
    (await page.getByRole('article').allTextContents()).map((text) => Number(text.slice(8)));
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2500);
    expect(Math.min(...(await drawn()))).toBeLessThan(9600);
  }).toPass({ intervals: [100] });
  await expect.poll(async () => (await drawn()).length).toBeLessThan(150);

  await finder.say('The newest');
  await button(page, 'Go to new messages').click();
  await expect(bubble(page, 'Finder', 'The newest')).toBeInViewport();
});

test('an old message that is retried is not stored twice and leaves no gap', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  // The server stores the message, but its answer never comes.
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
  await page.goto(`/app/chats/${finder.id}`);
  await expect(messageBox(page)).toBeVisible();
  await page.route('**/messages?*', (route) => route.abort());
  await send(page, 'Unanswered');
  await expect(page.getByText('Offline, try again')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  fillChat(server, finder.id, 500, 2);

  await page.goto(`/app/chats/${finder.id}`);
  await button(page, 'Retry').click();
  await expect(page.getByText(/Sending…|Offline, try again/)).toBeHidden();
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    expect(await bubble(page, 'Finder', 'Message 400').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });
  expect((await owner.get(`/chats/${finder.id}/messages?after=500`)).body.messages).toEqual([]);
});
