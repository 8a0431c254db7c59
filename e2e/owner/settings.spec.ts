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
  await expect(page.getByRole('alert')).toBeHidden();
  await page.route('**/me', (route) => route.abort());
  await alias.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Offline, try again');
  await page.unroute('**/me');
  await button(page, 'Save alias').click();
  await expect(alias).toHaveValue('Zoë 🧳');

  const emailAlerts = page.getByRole('switch', { name: 'Email alerts' });
  await emailAlerts.click();
  await button(page, 'Turn off').click();
  await expect(emailAlerts).not.toBeChecked();
  expect((await owner.get('/me')).body).toMatchObject({ alias: 'Zoë 🧳', emailAlerts: false });
});

test('Back asks before it drops an unsaved alias', async ({ ownerPage: page }) => {
  await button(page, 'Settings').click();
  const alias = page.getByRole('textbox', { name: 'Alias' });
  await alias.fill('Ana');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(alias).toHaveValue('Ana');
  await button(page, 'Save alias').click();
  await expect(button(page, 'Save alias')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Settings')).toBeVisible();
});
