import { takeCode } from '../../server/test/support/mailed-codes';
import { expect } from '../support/fixtures';
import { button, inDatabase } from './steps';

export const storedToken = (page) => page.evaluate(() => localStorage.getItem('session-token'));
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** What the browser stores, apart from the device's own preferences. */
export const ownersKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('preferences')));

export async function typeMailedCode(page, mailbox, email) {
  await field(page, '8-digit code').fill((await takeCode(mailbox, email)).code);
}

/** From Settings. */
export async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Email me a link')).toBeVisible();
}

/** The built server has a real clock, so its database is told that the sign-ins were long ago. */
export function ageSignIns(server, ownerId) {
  inDatabase(server, (db) =>
    db.prepare('update logins set signedInAt = 0 where userId = ?').run(ownerId),
  );
}

/** The next such request reaches the server, and its answer never comes back. */
export async function loseAnswer(page, method, path) {
  let lost = false;
  await page.route(`**${path}`, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}
