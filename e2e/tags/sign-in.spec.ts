import { randomUUID } from 'node:crypto';
import { ownerClient } from '../../server/test/support/clients';
import { ownersKeys, storedToken } from '../owner/account-steps';
import { bubble, chatAbout } from '../owner/steps';
import { expect, test } from '../support/fixtures';
import { openSignInLink } from '../support/sign-in';
import { screens } from './screens';

test('a link is spent only by a tap, and signs in the tab that asked for it too', async ({
  page,
  context,
  mailbox,
  newBrowser,
}) => {
  const email = `${randomUUID()}@example.com`;
  const app = screens(page);
  await page.goto('/app');
  await app.field('Email').fill('not an address');
  await app.button('Email me a link').click();
  await expect(app.field('Email')).toHaveAccessibleDescription(/such as name@example.com/);
  await app.field('Email').fill(` ${email.toUpperCase()} `);
  await app.field('Email').press('Enter');
  await expect(app.text('Check your email')).toBeVisible();

  const link = await mailbox.signInLink(email);
  const scannerPage = await newBrowser();
  const scanner = screens(scannerPage);
  await scannerPage.goto(link);
  await expect(scanner.button('Open in the app')).toBeVisible();

  await openSignInLink(await context.newPage(), link);
  await expect(app.text('Create your first tag')).toBeVisible();

  await scanner.button('Continue in this browser').click();
  await scanner.button('Get a new link').click();
  await expect(scanner.field('Email')).toBeVisible();
});

for (const screen of ['chat', 'tag']) {
  test(`an alert's link to a ${screen} leads there after signing in from a new tab`, async ({
    page,
    context,
    owner,
    server,
    mailbox,
  }) => {
    const tag = await owner.createTag();
    const chat = await chatAbout(server, tag, 'Found it');
    await page.goto(screen === 'chat' ? `/app/chats/${chat.id}` : `/app/tags/${tag.id}`);
    await screens(page).field('Email').fill(owner.email);
    await screens(page).button('Email me a link').click();

    const tab = await context.newPage();
    const app = screens(tab);
    await tab.goto(await mailbox.signInLink(owner.email));
    await app.button('Continue in this browser').click();
    await expect(screen === 'chat' ? bubble(tab, 'Finder', 'Found it') : app.qr).toBeVisible();
    expect(await tab.evaluate(() => Object.keys(localStorage).join())).not.toContain('destination');
    await app.button('Back').click();
    await expect(app.button('Settings')).toBeVisible();
  });
}

test.describe('with no mail server', () => {
  test.use({ settings: { SMTP_URL: '' } });

  test('the screen says that the link is in the terminal', async ({ page, server }) => {
    const app = screens(page);
    await page.goto('/app');
    await expect(app.text(/prints each one in its terminal/)).toBeVisible();
    await app.field('Email').fill('me@example.com');
    await app.button('Email me a link').click();
    await expect(app.text('Check the terminal')).toBeVisible();
    await expect.poll(server.output).toContain('/app/verify#token=');
  });
});

test('a revoked token leads to Sign in and wipes the device', async ({
  page,
  openApp,
  owner,
  server,
}) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openDetail();
  await expect(app.qr).toBeVisible();
  const token = await storedToken(page);
  await page.goto('about:blank');
  await ownerClient(server.url, token).post('/auth/sign-out');
  await page.goto('/app');
  await expect(app.button('Email me a link')).toBeVisible();
  expect(await ownersKeys(page)).toEqual([]);
});

test("another account's link replaces the signed-in owner and their tags", async ({
  page,
  openApp,
  owner,
  server,
  mailbox,
}) => {
  await owner.createTag();
  const app = screens(await openApp());
  await expect(app.text('Blue suitcase')).toBeVisible();
  const other = await server.signIn();
  await other.post('/auth/email-link', { email: other.email });
  await openSignInLink(page, await mailbox.signInLink(other.email));
  await expect(app.text('Create your first tag')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Blue suitcase');
});

test('a token is renewed well before it expires', async ({ page, ownerPage }) => {
  await page.clock.setFixedTime(Date.now() + 10 * 24 * 3600_000);
  const renewal = page.waitForResponse(/auth\/refresh/);
  await ownerPage.reload();
  const { token } = await (await renewal).json();
  await expect.poll(() => storedToken(page)).toBe(token);
});
