import { randomUUID } from 'node:crypto';
import { bubble, button, send, writeAsFinder } from './owner/steps';
import { decodeQr, expect, LAN_HOST, test } from './support/fixtures';
import { openSignInLink } from './support/sign-in';

for (const hostName of ['localhost', LAN_HOST]) {
  test.describe(`on ${hostName}`, () => {
    test.use({ hostName });

    test('an owner makes a tag, a finder scans it, and their chat outlives a restart', async ({
      page,
      finderPage,
      server,
      mailbox,
    }) => {
      const email = `${randomUUID()}@example.com`;
      await page.goto('/app');
      expect(await page.evaluate(() => isSecureContext)).toBe(hostName === 'localhost');
      await page.getByRole('textbox', { name: 'Email' }).fill(email);
      await button(page, 'Email me a link').click();
      await openSignInLink(page, await mailbox.signInLink(email));

      await expect(page.getByText('Create your first tag')).toBeVisible();
      await button(page, 'New tag').click();
      await page.getByRole('textbox', { name: 'Item name' }).fill('Blue suitcase');
      await button(page, 'Save').click();

      const qr = page.getByRole('img', { name: 'QR code for Blue suitcase' });
      let url = '';
      await expect(async () => void (url = await decodeQr(await qr.screenshot()))).toPass();
      expect(url).toMatch(new RegExp(`^${server.publicUrl}/t/[0-9A-Z]{8}$`));

      await button(page, /^Open chats/).click();
      await expect(page.getByText('No chats yet')).toBeVisible();
      await writeAsFinder(finderPage, url, 'Found it at gate 12');
      await button(page, /^Finder 1, Blue suitcase, 1 unread, Found it at gate 12/).click();
      await expect(bubble(page, 'Finder', 'Found it at gate 12')).toBeVisible();
      await send(page, 'Thank you, I am coming');
      await expect(finderPage.getByText('Thank you, I am coming')).toBeVisible();

      await server.stop();
      await expect(page.getByText('Reconnecting…', { exact: true })).toBeVisible();
      await server.start();
      await send(finderPage, 'I am at desk 4');
      await expect(bubble(page, 'Finder', 'I am at desk 4')).toBeVisible({ timeout: 30_000 });
      await expect(page.getByText('Reconnecting…', { exact: true })).toBeHidden();

      await Promise.all([page.reload(), finderPage.reload()]);
      for (const text of ['Found it at gate 12', 'Thank you, I am coming', 'I am at desk 4']) {
        await expect(page.getByRole('log').getByText(text)).toHaveCount(1);
        await expect(finderPage.getByText(text)).toHaveCount(1);
      }
      await page.goto('/app');
      await expect(button(page, /Blue suitcase/)).toBeVisible();
    });
  });
}
