import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, LAN_HOST, test } from '../support/fixtures';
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

test.describe('over plain HTTP, where a page is no secure context', () => {
  test.use({ hostName: LAN_HOST });

  test('with scripts off, a finder writes and reads replies', async ({ newBrowser, owner }) => {
    const page = await newBrowser({ javaScriptEnabled: false });
    const { tag, chatId } = await beginChat(page, owner);
    await expect(page.getByText('No need to keep this page open.')).toBeVisible();
    await owner.say(chatId, 'Can you wait?');
    await draft(page).fill('Desk 4');
    await button(page, 'Check for replies').click();
    await expect(bubbles(page).last()).toHaveText('Can you wait?');
    await expect.poll(() => seenByFinder(owner, chatId)).toBe(2);
    await button(page, 'I can wait here').click();
    await expect(bubbles(page).last()).toHaveText('I can wait here');
    await page.reload();
    await expect(draft(page)).toHaveValue('Desk 4');
    await button(page, 'Send').click();
    await expect(draft(page)).toHaveValue('');

    const whole = ['Found it at gate 12', 'Can you wait?', 'I can wait here', 'Desk 4'];
    await openChat(page, tag);
    await expect(bubbles(page)).toHaveText(whole);
    expect(await storedBodies(owner, chatId)).toEqual(whole);
  });

  test('with cookies and storage refused, the chat goes on', async ({
    playwright,
    launchOptions,
    watchForErrors,
    owner,
  }, testInfo) => {
    const profile = testInfo.outputPath('profile');
    const preferences = { profile: { default_content_setting_values: { cookies: 2 } } };
    mkdirSync(`${profile}/Default`, { recursive: true });
    writeFileSync(`${profile}/Default/Preferences`, JSON.stringify(preferences));
    // The headless shell, which Playwright would pick on its own, reads no preferences.
    const options = { channel: 'chromium', ...launchOptions };
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    watchForErrors(context);
    const page = await context.newPage();

    const { chatId } = await beginChat(page, owner);
    expect(await context.cookies()).toEqual([]);
    await expect(page).toHaveURL(await privateLink(page));
    await page.getByRole('link', { name: 'Back' }).click();
    await owner.say(chatId, 'Thank you');
    await page.getByRole('link', { name: /The owner replied/ }).click();
    await page.reload();
    await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Thank you']);
    await page.getByRole('link', { name: 'Back' }).click();
    await switchLanguage(page, 'Deutsch');
    await expect(page.getByText(/^Besitzer ·/)).toBeVisible();
    expect(await chatsOf(owner)).toHaveLength(1);
    await context.close();
  });

  test('the chat carries on across a crash of the server', async ({ page, server, owner }) => {
    const { chatId } = await beginChat(page, owner);
    await privateLink(page);
    await expect(page.getByText('Link copied.')).toBeVisible();
    await server.stop('SIGKILL');
    await expect(page.getByRole('status')).toHaveText('Reconnecting…');
    await server.start();
    await owner.say(chatId, 'Are you there?');
    await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Are you there?']);
    await expect(page.getByText('Reconnecting…')).toBeHidden();
    await say(page, 'Yes');
  });
});

test('with sockets blocked, the chat goes on over HTTP', async ({ page, owner }) => {
  await blockSockets(page);
  const { chatId } = await beginChat(page, owner);
  await owner.say(chatId, 'Thank you');
  await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Thank you']);
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await owner.patch(`/chats/${chatId}`, { status: 'blocked' });
  await expect(page.getByText('This conversation has ended')).toBeVisible();
});

test('a message written offline waits for a retry by hand, also after a reload', async ({
  page,
  context,
  owner,
}) => {
  const { chatId } = await beginChat(page, owner);
  await context.setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await write(page, 'Desk 4');
  await write(page, 'Never mind');
  await expect(page.getByText('Offline, try again')).toHaveCount(2);
  await button(page, 'Remove').last().click();
  await owner.say(chatId, 'Hello?');

  await context.setOffline(false);
  await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Hello?', 'Desk 4']);
  await page.reload();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await storedBodies(owner, chatId)).toHaveLength(2);
  await button(page, 'Retry').click();
  await expect(page.getByText('· Sent')).toHaveCount(2);
  expect(await storedBodies(owner, chatId)).toEqual(['Found it at gate 12', 'Hello?', 'Desk 4']);
});

test('a message whose answer was lost is stored and shown once', async ({ page, owner }) => {
  await blockSockets(page);
  const { chatId } = await beginChat(page, owner);
  await page.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const failed = page.waitForEvent('requestfailed');
  await write(page, 'Desk 4');
  await failed;
  await expect(page.getByText('· Sent')).toHaveCount(2);
  await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Desk 4']);
  expect(await storedBodies(owner, chatId)).toHaveLength(2);
});

test('offline, the button says so and works on the next tap', async ({ page, context, owner }) => {
  await page.goto((await owner.createTag()).url);
  await context.setOffline(true);
  await button(page, 'Message the owner').click();
  await expect(page.getByRole('alert')).toHaveText('Offline, try again');
  await context.setOffline(false);
  await button(page, 'Message the owner').click();
  await say(page, 'Found it');
});

test('the chat runs without the newer built-ins that old phones lack', async ({ page, owner }) => {
  await page.addInitScript(`
    window.EventTarget = function () { throw new TypeError('Illegal constructor'); };
    delete Array.prototype.at;
    delete String.prototype.replaceAll;
    delete Object.hasOwn;
    delete Object.fromEntries;
    delete Intl.RelativeTimeFormat;
    delete Element.prototype.replaceChildren;
    delete window.AbortController;
    delete window.visualViewport;
    delete window.globalThis;
  `);
  const { chatId } = await beginChat(page, owner);
  await owner.say(chatId, 'Thank you');
  await expect(bubbles(page)).toHaveText(['Found it at gate 12', 'Thank you']);
});
