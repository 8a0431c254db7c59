import type { Page } from '@playwright/test';
import { httpClient } from '../../server/test/support/clients';
import type { Mailbox } from '../../server/test/support/mailbox';
import type { Site } from './site';

/** Opens a mailed link, chooses the browser over the phone app, and ends on the tag list. */
export async function openSignInLink(page: Page, link: string): Promise<void> {
  await page.goto(link);
  await page.getByRole('button', { name: /browser/i }).click();
  await page.waitForURL(/\/app\/?$/);
}

export async function signInPage(page: Page, site: Site, mailbox: Mailbox, email: string) {
  const { status, text } = await httpClient(site.url).post('/auth/email-link', { email });
  if (status !== 202) throw new Error(`No sign-in link was sent: ${text}`);
  await openSignInLink(page, await mailbox.signInLink(email));
}
