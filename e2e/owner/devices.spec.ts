import { ownerClient } from '../../server/test/support/clients';
import { expect, test } from '../support/fixtures';
import { signInPage } from '../support/sign-in';
import { signOut, storedToken } from './account-steps';
import { button, expectAccessibleInBothSchemes } from './steps';

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1';

const statusWith = (server, token) => async () =>
  (await ownerClient(server.url, token).get('/me')).status;

test('a lost phone is signed out from another device, and then all the others', async ({
  owner,
  openApp,
  newBrowser,
}) => {
  const phone = await openApp(await newBrowser({ userAgent: IPHONE }));
  const page = await openApp();
  const confirm = () => button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Settings').click();
  await button(page, /Safari on iOS.*Last used/).click();
  await expectAccessibleInBothSchemes(page);
  await confirm();
  await expect(phone).toHaveURL(/sign-in/);
  await expect(button(page, /Safari on iOS/)).toBeHidden();
  expect((await owner.get('/me')).status).toBe(200);

  await button(page, 'Sign out all other devices').click();
  await confirm();
  await expect(page.getByText('Other devices signed out')).toBeVisible();
  expect((await owner.get('/me')).status).toBe(401);
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
});

test('a token given up offline leaves the device at once, and is revoked when the network returns', async ({
  ownerPage: page,
  context,
  server,
}) => {
  const token = await storedToken(page);
  await button(page, 'Settings').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await context.setOffline(true);
  await signOut(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);
  expect(await statusWith(server, token)()).toBe(200);

  await context.setOffline(false);
  await expect.poll(statusWith(server, token)).toBe(401);
});

test('a new link revokes the token that it replaces, and the first tab stays signed in', async ({
  ownerPage: page,
  context,
  openApp,
  owner,
  server,
}) => {
  const token = await storedToken(page);
  await openApp(await context.newPage());
  await expect.poll(statusWith(server, token)).toBe(401);
  await owner.createTag();
  await expect(button(page, /Blue suitcase/).first()).toBeVisible();
});

test('the next account on a device starts at its own list, in every tab', async ({
  context,
  openApp,
  owner,
  server,
  mailbox,
}) => {
  const tag = await owner.createTag();
  const tabs = [await openApp(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto(`/app/tags/${tag.id}`);
    await expect(tab.getByRole('img', { name: /^QR code/ })).toBeVisible();
  }
  await ownerClient(server.url, await storedToken(tabs[0])).post('/auth/sign-out');
  for (const tab of tabs) await expect(button(tab, 'Email me a link')).toBeVisible();

  await signInPage(tabs[0], server, mailbox, (await server.signIn()).email);
  for (const tab of tabs) {
    await expect(tab.getByText('Create your first tag')).toBeVisible();
    await tab.waitForLoadState('networkidle');
    await expect(tab).toHaveURL(/\/app\/?$/);
  }
});
