import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import {
  beginChat,
  blockSockets,
  bubbles,
  button,
  chatsOf,
  draft,
  openChat,
  privateLink,
  say,
  seenByFinder,
  storedBodies,
  switchLanguage,
  write,
} from './steps';

/** Both taps land on one spot, whatever the first one has put there. */
async function doubleTap(page: Page, control: Locator) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 30 });
}

test('a double tap on a quick reply, Send or Remove is one action', async ({
  page,
  context,
  owner,
}) => {
  const { chatId } = await beginChat(page, owner);
  await doubleTap(page, button(page, 'I can wait here'));
  await draft(page).fill('Desk 4');
  await doubleTap(page, button(page, 'Send'));
  await expect(page.locator('.unsent')).toHaveCount(0);
  await expect.soft(page.getByRole('alert')).toBeEmpty();
  const sent = ['Found it at gate 12', 'I can wait here', 'Desk 4'];
  expect.soft(await storedBodies(owner, chatId)).toEqual(sent);

  await context.setOffline(true);
  for (const text of ['One', 'Two', 'Three', 'Four', 'Five', 'Six']) await write(page, text);
  await expect(button(page, 'Remove')).toHaveCount(6);
  await doubleTap(page, button(page, 'Remove').nth(3));
  await expect(button(page, 'Remove')).toHaveCount(5);
});

test('failed messages outlast their tab, also while another tab is open', async ({
  page,
  context,
  owner,
}) => {
  const { tag, chatId } = await beginChat(page, owner);
  const idle = await context.newPage();
  await openChat(idle, tag);
  await context.setOffline(true);
  await write(page, 'Gate 12');
  await write(page, 'Now gate 30');
  await expect(button(page, 'Remove')).toHaveCount(2);
  await page.close();
  await context.setOffline(false);
  await draft(idle).fill('Typing here saves this tab');

  const again = await context.newPage();
  await again.goto(tag.url);
  await again.getByRole('link', { name: /^2 Not sent/ }).click();
  await expect(again.getByText('Offline')).toHaveCount(0);
  await button(again, 'Retry').click();
  await expect(again.locator('.unsent')).toHaveCount(0);
  expect((await storedBodies(owner, chatId)).slice(1)).toEqual(['Gate 12', 'Now gate 30']);
  expect(await again.evaluate(() => localStorage.length)).toBe(0);
});

test('a reply below the view gets a marker, moves nothing and is not yet seen', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const { chatId } = await beginChat(page, owner);
  await say(page, 'A long story. '.repeat(70));
  const first = page.getByText('Found it at gate 12');
  await first.scrollIntoViewIfNeeded();
  const before = await first.boundingBox();

  await owner.say(chatId, 'Which desk?');
  await expect(button(page, 'The owner replied')).toBeInViewport();
  expect(Math.abs((await first.boundingBox()).y - before.y)).toBeLessThan(1.5);
  expect(await seenByFinder(owner, chatId)).toBe(0);
  await button(page, 'The owner replied').click();
  await expect(page.getByText('Which desk?')).toBeInViewport();
  await expect(button(page, 'The owner replied')).toHaveCount(0);
  await expect.poll(() => seenByFinder(owner, chatId)).toBe(3);
});

test('the marker leads to the first of many replies that came while away', async ({
  page,
  owner,
}) => {
  const { tag, chatId } = await beginChat(page, owner);
  await page.goto('about:blank');
  for (const word of ['First', 'Second', 'Third']) await owner.say(chatId, `${word} `.repeat(140));
  await page.goto(`${tag.url}/chat`);
  await button(page, 'The owner replied').click();
  await expect(page.getByText('First First')).toBeInViewport({ ratio: 0.9 });
});

test('a private link asks before it replaces the chat that a browser has', async ({
  page,
  finderPage: other,
  owner,
}) => {
  const { tag } = await beginChat(page, owner);
  await openChat(other, tag);
  await say(other, 'I am someone else');
  const link = await privateLink(other);

  await page.goto(link);
  await expect(page.getByRole('heading')).toHaveText('Open another chat?');
  await page.reload();
  await page.getByRole('link', { name: 'Stay in my chat' }).click();
  await page.reload();
  await expect(bubbles(page)).toHaveText(['Found it at gate 12']);

  await page.goto(link);
  const ownLink = await privateLink(page);
  await button(page, 'Open the other chat').click();
  await expect(bubbles(page)).toHaveText(['I am someone else']);
  await page.goto(ownLink);
  await button(page, 'Open the other chat').press('Enter');
  await expect(bubbles(page)).toHaveText(['Found it at gate 12']);
});

for (const way of ['socket', 'polling']) {
  test(`a reopened chat takes back its finder from an empty new one, by ${way}`, async ({
    page,
    owner,
  }) => {
    if (way === 'polling') await blockSockets(page);
    const { tag, chatId } = await beginChat(page, owner);
    await owner.patch(`/chats/${chatId}`, { status: 'closed' });
    await button(page, 'Start a new chat').click();
    await expect(bubbles(page)).toHaveCount(0);
    await owner.patch(`/chats/${chatId}`, { status: 'open' });
    await owner.say(chatId, 'One more thing');
    await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'One more thing']);
    await openChat(page, tag);
    await say(page, 'Yes?');
    expect(await storedBodies(owner, chatId)).toHaveLength(3);
  });
}

test('a finder blocked while typing keeps the text, and no dead button', async ({
  page,
  owner,
}) => {
  const { chatId } = await beginChat(page, owner);
  await draft(page).fill('Half a thought');
  await owner.patch(`/chats/${chatId}`, { status: 'blocked' });
  await expect(page.getByText('This conversation has ended')).toBeVisible();
  await expect(button(page, 'Send')).toHaveCount(0);
  await expect(draft(page)).toHaveValue('Half a thought');
  await expect(draft(page)).not.toBeEditable();
});

test('a quick reply keeps the focus, and can be used again', async ({ page, owner }) => {
  await beginChat(page, owner);
  await button(page, 'I can wait here').press('Enter');
  await expect(page.getByText('· Sent')).toHaveCount(2);
  await expect(button(page, 'I can wait here')).toBeFocused();
  await button(page, 'I can wait here').click();
  await expect(page.getByText('· Sent')).toHaveCount(3);
});

test('switching language keeps a typed code', async ({ newBrowser }) => {
  const page = await newBrowser({ javaScriptEnabled: false });
  for (const [path, heading] of [
    ['/', 'Etwas gefunden?'],
    ['/t/00000000', 'Dieser Anhänger ist nicht mehr aktiv.'],
  ]) {
    await page.goto(path);
    await page.getByLabel('Code on the tag').fill('7K2M');
    await switchLanguage(page, 'Deutsch');
    await expect(page.getByLabel('Code auf dem Anhänger')).toHaveValue('7K2M');
    await expect(page.getByRole('heading')).toHaveText(heading);
    await expect(page.getByRole('alert')).toBeEmpty();
  }
});

test('switching language in the chat keeps the draft, and the owner learns it', async ({
  page,
  owner,
}) => {
  await beginChat(page, owner);
  await draft(page).fill('Desk 4');
  await switchLanguage(page, 'Deutsch');
  await expect(button(page, 'Senden')).toBeVisible();
  await expect(draft(page)).toHaveValue('Desk 4');
  expect(await chatsOf(owner)).toMatchObject([{ language: 'de' }]);
});

test('on a stalled network, a chat with messages does not pose as a new one', async ({
  page,
  owner,
}) => {
  const { tag } = await beginChat(page, owner);
  await page.route('**/messages?*', () => {});
  await openChat(page, tag);
  await expect(draft(page)).toBeEditable();
  await expect(page.getByText('Where is it now?')).toHaveCount(0);
});
