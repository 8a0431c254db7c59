import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { ageSignIns, field, loseAnswer, ownersKeys, typeMailedCode } from './account-steps';
import { button, expectAccessibleInBothSchemes } from './steps';

const heading = (page, name) => page.getByRole('heading', { name });

async function openFromSettings(page, row) {
  await button(page, 'Settings').click();
  await button(page, row).click();
  await expect(heading(page, row)).toBeVisible();
}

async function confirmDeletion(page) {
  await button(page, 'Delete account').click();
  await button(page.getByRole('dialog'), 'Delete account').click();
}

test('changing the email asks for a sign-in in place, and survives a lost answer', async ({
  owner,
  ownerPage: page,
  server,
  mailbox,
}) => {
  const email = `${randomUUID()}@example.com`;
  ageSignIns(server, owner.user.id);
  await openFromSettings(page, 'Change email');
  await button(page, 'Email me a code').click();
  await typeMailedCode(page, mailbox, owner.email);

  await field(page, 'New email').fill(email);
  await button(page, 'Send a code to this address').click();
  await expectAccessibleInBothSchemes(page);
  await loseAnswer(page, 'POST', '/me/email/verify');
  await typeMailedCode(page, mailbox, email);
  await expect(heading(page, 'Email confirmed')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  expect((await mailbox.take(owner.email, /changed/)).text).toContain(email);
});

test('deleting the account asks for a sign-in in place, ends its tags and signs out every device', async ({
  owner,
  openApp,
  newBrowser,
  finderPage,
  server,
  mailbox,
}) => {
  const tag = await owner.createTag();
  const [page, second] = [await openApp(), await openApp(await newBrowser())];
  await openFromSettings(page, 'Delete account');
  await expect(button(page, 'Delete account')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  ageSignIns(server, owner.user.id);
  await confirmDeletion(page);
  await expect(heading(page, 'Your account was not deleted')).toBeVisible();

  await button(page, 'Confirm that it is you').click();
  await button(page, 'Email me a code').click();
  await typeMailedCode(page, mailbox, owner.email);
  await confirmDeletion(page);
  await expect(heading(page, 'Your account was deleted')).toBeVisible();
  await button(page, 'Done').click();

  for (const device of [page, second]) {
    await expect(device).toHaveURL(/sign-in/);
    expect(await ownersKeys(device)).toEqual([]);
  }
  await finderPage.goto(tag.url);
  await expect(finderPage.getByText('This tag is no longer active.')).toBeVisible();
});

test('a slow deletion offers no way out that would not stop it', async ({ ownerPage: page }) => {
  await openFromSettings(page, 'Delete account');
  const held = [];
  await page.route('**/me', (route) =>
    route.request().method() === 'DELETE' ? held.push(route) : route.fallback(),
  );
  await confirmDeletion(page);
  await expect(heading(page, 'Deleting your account…')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  await page.evaluate(() => history.back());

  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(heading(page, 'Your account was deleted')).toBeVisible();
});

test('a deletion whose answer is lost says so, and then finds out', async ({ ownerPage: page }) => {
  await openFromSettings(page, 'Delete account');
  await loseAnswer(page, 'DELETE', '/me');
  await confirmDeletion(page);
  await expect(heading(page, 'The deletion is not confirmed')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(heading(page, 'Your account was deleted')).toBeVisible();
});
