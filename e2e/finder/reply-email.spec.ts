import { expect, expectAccessible, test } from '../support/fixtures';
import { beginChat, button } from './steps';

for (const javaScriptEnabled of [true, false]) {
  test(`an address is shown back, corrected and removed, with scripts ${javaScriptEnabled ? 'on' : 'off'}`, async ({
    newBrowser,
    owner,
  }) => {
    const page = await newBrowser({ javaScriptEnabled });
    await beginChat(page, owner);
    const field = page.getByRole('textbox', { name: 'Email' });
    const shownBack = page.getByText('If you miss a reply, an email goes to:');
    async function give(address: string) {
      await field.fill(address);
      await button(page, 'Email me the reply').click();
    }

    await give('yuki@example');
    await expect(field).toHaveAccessibleDescription('Enter an address such as name@example.com.');
    await expect(field).toHaveValue('yuki@example');
    await give('ｙｕｋｉ＠example.con');
    await expect(shownBack).toContainText('yuki@example.con');
    await page.getByText('Change the address').click();
    await expect(field).toHaveValue('yuki@example.con');
    await give('yuki@example.com');
    await expect(shownBack).toContainText('yuki@example.com');

    await page.reload();
    await page.getByText('Change the address').click();
    await button(page, 'Stop the emails').click();
    await expect(shownBack).toHaveCount(0);
    await expect(field).toHaveValue('');
  });
}

test('an address whose answer was lost is shown as stored, with no error', async ({
  page,
  owner,
}) => {
  await beginChat(page, owner);
  await page.route('**/reply-email', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('textbox', { name: 'Email' }).fill('yuki@example.com');
  await button(page, 'Email me the reply').click();
  await expect(page.getByText('an email goes to: yuki@example.com')).toBeVisible();
  await expect(page.getByText('Offline')).toHaveCount(0);
  await expectAccessible(page);
});
