import { expect, test } from '../support/fixtures';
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
