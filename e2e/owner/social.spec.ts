import { once } from 'node:events';
import Provider from 'oidc-provider';
import { freePort } from '../../server/test/support/ports';
import { test as base, expect } from '../support/fixtures';
import { startSite } from '../support/site';
import { button } from './steps';

const test = base.extend({
  /** A server whose provider is a real one that insists on PKCE. Any login name is an email. */
  async server({ mailbox }, use) {
    const port = await freePort();
    const issuer = `http://localhost:${port}`;
    const site = await startSite(mailbox, {
      settings: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: 'tags', OIDC_LABEL: 'Example ID' },
    });
    const provider = new Provider(issuer, {
      clients: [
        {
          client_id: 'tags',
          token_endpoint_auth_method: 'none',
          redirect_uris: [`${site.publicUrl}/app/sign-in`],
        },
      ],
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'] },
      conformIdTokenClaims: false,
      clientBasedCORS: (_context, origin) => origin === site.publicUrl,
      findAccount: (_context, email) => ({
        accountId: email,
        claims: () => ({ sub: email, email, email_verified: true }),
      }),
    });
    const listener = provider.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    await use(site);
    listener.close();
    listener.closeAllConnections();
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

  const popup = await openProvider(page);
  await popup.locator('[name=login]').fill(owner.email);
  await popup.locator('[name=password]').fill('anything');
  await button(popup, 'Sign-in').click();
  await button(popup, 'Continue').click({ noWaitAfter: true });
  await expect(button(page, /Blue suitcase/)).toBeVisible();
});

base('with no provider set there is no button', async ({ page }) => {
  await Promise.all([page.waitForResponse('**/info'), page.goto('/app')]);
  await expect(button(page, 'Email me a link')).toBeVisible();
  await expect(button(page, /^Continue with/)).toBeHidden();
});
