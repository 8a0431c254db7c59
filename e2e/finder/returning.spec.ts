import { expect, test } from '../support/fixtures';
import { beginChat, bubbles, button, chatsOf, draft, openChat, privateLink, say } from './steps';

test('scanning again resumes the chat, and so does going back and forth', async ({
  page,
  owner,
}) => {
  const { tag } = await beginChat(page, owner);
  await page.reload();
  await page.goBack();
  await expect(button(page, 'Message the owner')).toBeVisible();
  await page.goForward();
  await expect(bubbles(page)).toHaveText(['Found it at gate 12']);
  await openChat(page, tag);
  await expect(bubbles(page)).toHaveText(['Found it at gate 12']);
  expect(await chatsOf(owner)).toHaveLength(1);
  expect(await owner.scans(tag.id)).toHaveLength(1);
});

test('the private link resumes the chat in another browser', async ({
  page,
  finderPage: other,
  owner,
}) => {
  const { tag } = await beginChat(page, owner);
  const link = await privateLink(page);
  await expect(page.getByText('Link copied.')).toBeVisible();
  await draft(page).press('ControlOrMeta+V');
  await expect(draft(page)).toHaveValue(link);

  const requested = [];
  other.on('request', (request) => requested.push(request.url()));
  await other.goto(link.slice(0, -3));
  await expect(other.getByRole('alert')).toContainText('Check that it is complete');
  await other.goto(link);
  await say(other, 'Now on my laptop');
  await expect(other).toHaveURL(`${tag.url}/chat`);
  await other.reload();
  for (const each of [page, other]) {
    await expect(bubbles(each)).toHaveText(['Found it at gate 12', 'Now on my laptop']);
  }
  expect(requested.join()).not.toContain(link.split('#')[1]);
  expect(await owner.scans(tag.id)).toHaveLength(1);
});

test('two tabs share one chat and show each message once', async ({ page, context, owner }) => {
  const tag = await owner.createTag();
  const second = await context.newPage();
  await second.goto(tag.url);
  await openChat(page, tag);
  await say(page, 'From the first tab');
  await button(second, 'Message the owner').click();
  await say(second, 'From the second tab');
  for (const tab of [page, second]) {
    await expect(bubbles(tab)).toHaveText(['From the first tab', 'From the second tab']);
  }
  expect(await chatsOf(owner)).toHaveLength(1);
});

test('a draft survives a reload, and is forgotten once sent', async ({ page, owner }) => {
  await beginChat(page, owner);
  await draft(page).fill('I am at desk\n4');
  await page.reload();
  await expect(draft(page)).toHaveValue('I am at desk\n4');
  await button(page, 'Send').click();
  await expect(page.getByText('· Sent')).toHaveCount(2);
  expect(await page.evaluate(() => sessionStorage.length + localStorage.length)).toBe(0);
});

test('what release 0.1.0 left unsent in a tab is still there', async ({ page, owner }) => {
  const { chatId } = await beginChat(page, owner);
  const unsent = [{ clientId: crypto.randomUUID(), body: 'Desk 4', failure: { code: 'offline' } }];
  const saved = JSON.stringify({ text: 'Half a thought', unsent });
  await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [chatId, saved]);
  await page.reload();
  await expect(draft(page)).toHaveValue('Half a thought');
  await button(page, 'Retry').click();
  await expect(page.getByText('· Sent')).toHaveCount(2);
});

test('nothing that a browser sends for one tag comes from another', async ({ page, owner }) => {
  await owner.buy();
  const { tag } = await beginChat(page, owner);
  await page.goto(`${tag.url}?lang=de`);
  const response = await page.goto((await owner.createTag({ name: 'Keys' })).url);
  const headers = await response.request().allHeaders();
  expect([headers.cookie, headers.referer]).toEqual([undefined, undefined]);
  await expect(button(page, 'Message the owner')).toBeVisible();
});
