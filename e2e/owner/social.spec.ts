import { ownerClient } from '../../server/test/support/clients';
import { CLIENT_SECRET, loginProvider } from '../../server/test/support/login-provider';
import { test as base, expect } from '../support/fixtures';
import { startSite } from '../support/site';
import { ageSignIns, field, storedToken, typeMailedCode } from './account-steps';
import { button } from './steps';

const test = base.extend({
  client: [{}, { option: true }],
  provider: async ({ client }, use) => use(await loginProvider(client)),
  async server({ mailbox, provider }, use) {
    const site = await startSite(mailbox, { settings: provider.settings });
    await provider.start(site.publicUrl);
    await use(site);
    provider.stop();
    await site.dispose();
  },
});

async function openProvider(page) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue with Example ID').click(),
  ]);
  return popup;
}

async function signInAs(page, email) {
  const popup = await openProvider(page);
  await popup.locator('[name=login]').fill(email);
  await popup.locator('[name=password]').fill('anything');
  await button(popup, 'Sign-in').click();
  await button(popup, 'Continue').click({ noWaitAfter: true });
}

test('a social sign-in can be cancelled, and then joins the account of its verified email', async ({
  page,
  owner,
}) => {
  await owner.createTag();
  await page.goto('/app');
  const cancelled = await openProvider(page);
  await Promise.all([
    cancelled.waitForEvent('close'),
    cancelled.getByRole('link', { name: /Cancel/ }).click({ noWaitAfter: true }),
  ]);
  await expect(button(page, 'Continue with Example ID')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('alert')).toBeHidden();

  await signInAs(page, owner.email);
  await expect(page.getByText('Blue suitcase')).toBeVisible();
});

test('a provider that hangs ends in an error', async ({ page, provider }) => {
  provider.hanging.add('/.well-known/openid-configuration');
  await page.goto('/app');
  await button(page, 'Continue with Example ID').click();
  await expect(page.getByRole('alert')).toContainText('Could not sign in', { timeout: 20_000 });
});

test.describe('with a client secret and no verified email', () => {
  test.use({ client: { secret: CLIENT_SECRET, verifiesEmail: false } });

  test('the owner signs in, and is asked for an address until they add one', async ({
    page,
    mailbox,
    server,
  }) => {
    await page.goto('/app');
    await signInAs(page, 'ana@example.com');
    await expect(field(page, 'New email')).toBeVisible();
    await button(page, 'Back').click();
    await ownerClient(server.url, await storedToken(page)).createTag();
    await button(page, 'Add email').click();
    await field(page, 'New email').fill('ana@example.com');
    await button(page, 'Send a code to this address').click();
    await typeMailedCode(page, mailbox, 'ana@example.com');
    await button(page, 'Done').click();
    await expect(page.getByText('Blue suitcase')).toBeVisible();
    await expect(button(page, 'Add email')).toBeHidden();
  });
});

test('the fresh sign-in before a deletion takes only the same account', async ({
  ownerPage: page,
  context,
  owner,
  server,
}) => {
  ageSignIns(server, owner.user.id);
  await page.goto('/app/delete-account');
  await signInAs(page, 'someone-else@example.com');
  await expect(page.getByRole('alert')).toContainText('another account');
  await expect(button(page, 'Delete account')).toBeHidden();

  await context.clearCookies();
  await signInAs(page, owner.email);
  await expect(button(page, 'Delete account')).toBeVisible();
  await expect(page.getByText(owner.email)).toBeVisible();
});

base('with no provider set there is no button', async ({ page }) => {
  await Promise.all([page.waitForResponse('**/info'), page.goto('/app')]);
  await expect(button(page, 'Email me a link')).toBeVisible();
  await expect(button(page, /^Continue with/)).toBeHidden();
});
