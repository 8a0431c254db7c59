import { randomUUID } from 'node:crypto';
import { httpClient } from '../../server/test/support/clients';
import { startMailbox } from '../../server/test/support/mailbox';
import { otherThan, takeCode } from '../../server/test/support/mailed-codes';
import { expect, test } from '../support/fixtures';
import { startSite } from '../support/site';
import { field, loseAnswer } from './account-steps';
import { button, expectAccessibleInBothSchemes } from './steps';

async function askForMail(page, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a link').click();
}

test('the first mail’s code signs in, after a lost answer, a reload and a slip', async ({
  page,
  mailbox,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/app');
  await loseAnswer(page, 'POST', '/auth/email-link');
  await askForMail(page, email);
  await expect(page.getByRole('alert')).toHaveText('Offline, try again');
  const { code } = await takeCode(mailbox, email);
  await field(page, 'Email').press('Enter');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.reload();

  const typed = field(page, '8-digit code');
  await typed.fill(otherThan(code));
  await expect(typed).toHaveAccessibleDescription(/not the code/);
  await expectAccessibleInBothSchemes(page);
  await typed.fill(code.slice(0, 4));
  await expect(page.getByRole('alert')).toBeHidden();
  await typed.pressSequentially(` ${code.slice(4)}`);
  await expect(page.getByText('Create your first tag')).toBeVisible();
});

test('“too many requests” goes when the address changes, and when the wait is over', async ({
  page,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  for (let n = 0; n < 5; n++) await httpClient(server.url).post('/auth/email-link', { email });
  await page.clock.install();
  await page.goto('/app');
  const refusal = page.getByText(/Too many sign-in requests/);

  await askForMail(page, email);
  await expect(refusal).toBeVisible();
  await field(page, 'Email').fill('other@example.com');
  await expect(refusal).toBeHidden();

  await field(page, 'Email').fill(email);
  await field(page, 'Email').press('Enter');
  await expect(refusal).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(refusal).toBeHidden();
});

test('a mail server that hangs is not called being offline', async ({ page }) => {
  const relay = await startMailbox({ onRcptTo: () => {} });
  const site = await startSite(relay);
  try {
    await page.goto(`${site.publicUrl}/app`);
    await askForMail(page, 'ana@example.com');
    await expect(page.getByText(/mail server is slow/)).toBeVisible({ timeout: 30_000 });
    await expect(field(page, '8-digit code')).toBeVisible();
  } finally {
    await relay.stop();
    await site.dispose();
  }
});
