import type { Page } from '@playwright/test';
import { HOUR } from '@qr-tag/core/limits';
import { randomUUID } from 'node:crypto';
import { finderClient } from '../../server/test/support/clients';
import { chatAbout, LISBON, messageBox, setVisibility } from '../owner/steps';
import { expect, test } from '../support/fixtures';
import { screens } from '../tags/screens';

const storage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const expectStored = (page: Page) => expect.poll(() => storage(page));

/** The app's own files still load, as they do on a phone. */
async function cutOffServer(page: Page) {
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
}

test('the scans of a tag that was never opened read offline', async ({
  owner,
  openApp,
  server,
}) => {
  const tag = await owner.createTag();
  const page = await openApp();
  const app = screens(page);
  await finderClient(server.url, tag.shortCode, { 'x-forwarded-for': LISBON }).scan();
  await expect.poll(() => owner.scans(tag.id)).toHaveLength(1);
  await expectStored(page).toContain((await owner.scans(tag.id))[0].id);

  await cutOffServer(page);
  await page.goto(`/app/tags/${tag.id}`);
  await app.button('Scan history').click();
  await expect(page).toHaveURL(/scans$/);
  await expect(app.text('Lisbon')).toBeVisible();
});

test("a deleted tag's messages and scans leave the device", async ({ owner, openApp, server }) => {
  const tag = await owner.createTag();
  await chatAbout(server, tag, 'I live at Rua Augusta 1', 'Come by');
  const page = await openApp();
  await expectStored(page).toContain('Rua Augusta');
  await expectStored(page).toContain(`scans:${tag.id}`);
  await owner.delete(`/tags/${tag.id}`);
  await expectStored(page).not.toMatch(/Rua Augusta|Come by|scans:/);
});

test('what was typed in release 0.1.0 opens, and its server data is dropped', async ({
  owner,
  openApp,
  server,
}) => {
  const chat = await chatAbout(server, await owner.createTag(), 'Found it');
  const page = await openApp();
  const unsent = [{ clientId: randomUUID(), body: 'Gate 12?', failure: { code: 'offline' } }];
  await page.evaluate((stored) => void Object.assign(localStorage, stored), {
    [`cache\\draft:${chat.id}`]: '"I am near the"',
    [`cache\\unsent:${chat.id}`]: JSON.stringify(unsent),
    'cache\\tags': '{"byId":{"old":{"name":"Stale suitcase"}},"complete":true}',
  });

  await page.goto(`/app/chats/${chat.id}`);
  await expect(messageBox(page)).toHaveValue('I am near the');
  await screens(page).button('Retry').click();
  await expect.poll(async () => (await chat.messages()).at(-1).body).toBe('Gate 12?');
  expect(await storage(page)).not.toContain('Stale suitcase');
});

test.describe('with a time zone that can change', () => {
  test.use({ timezoneId: [async ({}, use) => use(undefined), { scope: 'test' }], locale: 'en-GB' });

  test('times follow a flight, and Today ends at midnight', async ({
    owner,
    openApp,
    page,
    server,
  }) => {
    const chat = await chatAbout(server, await owner.createTag(), 'Found it');
    const [{ sentAt }] = await chat.messages();
    const browser = await page.context().newCDPSession(page);
    await page.clock.setFixedTime(sentAt);
    const app = screens(await openApp());
    await page.goto(`/app/chats/${chat.id}`);
    await expect(page.getByRole('log').getByText('Today')).toBeVisible();

    for (const timeZone of ['Europe/Lisbon', 'Asia/Tokyo']) {
      await setVisibility(page, 'hidden');
      await browser.send('Emulation.setTimezoneOverride', { timezoneId: timeZone });
      await setVisibility(page, 'visible');
      const time = new Date(sentAt).toLocaleString('en-GB', {
        timeZone,
        hour: 'numeric',
        minute: '2-digit',
      });
      await expect(app.text(time)).toBeVisible();
    }

    await setVisibility(page, 'hidden');
    await page.clock.setFixedTime(Date.parse(sentAt) + 24 * HOUR);
    await setVisibility(page, 'visible');
    await expect(app.text('Yesterday')).toBeVisible();
  });
});
