import { expect, test } from '../support/fixtures';
import { button, expectAccessibleInBothSchemes } from './steps';

test('the alias and email alerts are saved, and a refused alias stays in its field', async ({
  owner,
  ownerPage: page,
}) => {
  await button(page, 'Settings').click();
  const alias = page.getByRole('textbox', { name: 'Alias' });
  await alias.fill('x'.repeat(31));
  await button(page, 'Save alias').click();
  await expect(page.getByRole('alert')).toContainText('30');
  await expectAccessibleInBothSchemes(page);

  await alias.fill('  Zoë 🧳 ');
  await page.route('**/me', (route) => route.abort());
  await alias.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Offline, try again');
  await page.unroute('**/me');
  await button(page, 'Save alias').click();
  await expect(alias).toHaveValue('Zoë 🧳');

  const emailAlerts = page.getByRole('switch', { name: 'Email alerts' });
  await emailAlerts.click();
  await expect(emailAlerts).not.toBeChecked();
  expect((await owner.get('/me')).body).toMatchObject({ alias: 'Zoë 🧳', emailAlerts: false });
});

test('deleting the account ends its tags and signs out every device', async ({
  owner,
  openApp,
  newBrowser,
  finderPage,
}) => {
  const tag = await owner.createTag();
  const [page, second] = [await openApp(), await openApp(await newBrowser())];
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  for (const device of [page, second]) {
    await expect(device).toHaveURL(/sign-in/);
    expect(await device.evaluate(() => localStorage.length)).toBe(0);
  }
  await finderPage.goto(tag.url);
  await expect(finderPage.getByText('This tag is no longer active.')).toBeVisible();
});
