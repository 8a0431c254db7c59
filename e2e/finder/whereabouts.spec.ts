import { expect, expectAccessible, test } from '../support/fixtures';
import {
  beginChat,
  blockSockets,
  bubbles,
  button,
  chatsOf,
  openChat,
  switchLanguage,
} from './steps';

const link = (page, name: string) => page.getByRole('link', { name, exact: true });
const place = (page) => page.locator('#place');

async function storedWhereabouts(owner) {
  const [{ id }] = await chatsOf(owner);
  const { messages } = (await owner.get(`/chats/${id}/messages`)).body;
  return messages.map(({ whereabouts }) => whereabouts);
}

for (const way of ['the script', 'sockets blocked', 'scripts off']) {
  test(`with ${way}, a finder says where it is, and later that it has moved`, async ({
    newBrowser,
    owner,
  }) => {
    const javaScriptEnabled = way !== 'scripts off';
    const page = await newBrowser({ javaScriptEnabled, timezoneId: 'America/Los_Angeles' });
    if (way === 'sockets blocked') await blockSockets(page);
    await openChat(page, await owner.createTag());
    await link(page, 'I handed it in').click();
    await page.getByLabel('Reference').fill(' H-2291 ');
    await page.getByLabel('Kept until').fill('2027-01-15');
    await button(page, 'Send to the owner').press('Enter');
    const airport = page.getByRole('radio', { name: 'Airport lost and found' });
    await expect(airport).toHaveAccessibleDescription('Choose one of these.');
    await expect(airport).toBeFocused();
    await expect(place(page)).toHaveAccessibleDescription(/^Name the place/);

    await airport.check();
    await place(page).fill('Terminal 3, <arrivals>');
    await button(page, 'Send to the owner').click();
    await expect(bubbles(page)).toHaveText([
      'Handed in · Airport lost and found Terminal 3, <arrivals> Reference H-2291 Kept until Fri, Jan 15',
    ]);
    await link(page, 'It has moved').click();
    await link(page, 'I have it with me').click();
    await button(page, 'Send to the owner').click();
    await expect(page.getByText('· Sent')).toHaveCount(2);
    expect(await storedWhereabouts(owner)).toEqual([
      {
        state: 'handedIn',
        placeKind: 'airport',
        place: 'Terminal 3, <arrivals>',
        reference: 'H-2291',
        keptUntil: '2027-01-15',
      },
      { state: 'withMe' },
    ]);
  });
}

test('the form survives Back, a language switch and a lost network', async ({
  page,
  context,
  owner,
}) => {
  await openChat(page, await owner.createTag());
  await link(page, 'I handed it in').click();
  await page.getByRole('radio', { name: 'Station' }).check();
  await place(page).fill('Oriente');
  await page.getByLabel('Reference').fill('Not part of the other form');
  await page.getByLabel('Kept until').pressSequentially('01');
  await button(page, 'Send to the owner').click();
  await expect(page.getByLabel('Kept until')).toHaveAccessibleDescription(/^Enter a whole date/);
  await page.goBack();
  await link(page, 'I left it where it was').click();
  await switchLanguage(page, 'Deutsch');
  await expect(page.getByLabel('Name oder Adresse des Ortes')).toHaveValue('Oriente');

  await context.setOffline(true);
  await button(page, 'An den Besitzer senden').click();
  await expect(button(page, 'Erneut versuchen')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await button(page, 'Erneut versuchen').click();
  await expect(page.getByText('· Gesendet')).toBeVisible();
  expect(await storedWhereabouts(owner)).toEqual([
    { state: 'leftThere', placeKind: 'station', place: 'Oriente' },
  ]);
});

test("a question's answers come first, and in view", async ({ page, owner }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { chatId } = await beginChat(page, owner);
  for (const [quickReply, answer] of [
    ['whenToMeet', 'Today'],
    ['canYouSendIt', 'Yes'],
    ['whereToCollect', 'Say where it is'],
  ]) {
    await page.locator('.shortcuts .chip').last().scrollIntoViewIfNeeded();
    await owner.post(`/chats/${chatId}/messages`, { clientId: crypto.randomUUID(), quickReply });
    await expect(page.locator('.shortcuts .chip').first()).toHaveText(answer);
    await expect(page.locator('.shortcuts .chip').first()).toBeInViewport({ ratio: 1 });
  }
});

test('in Arabic at 320 px, every step fits and axe finds nothing', async ({
  newBrowser,
  owner,
}) => {
  const page = await newBrowser({ locale: 'ar', viewport: { width: 320, height: 568 } });
  async function expectSound() {
    await expectAccessible(page);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }
  await openChat(page, await owner.createTag());
  await expectSound();
  await page.locator('#question a').nth(1).click();
  await place(page).press('Enter');
  await expectSound();
  await page.getByRole('radio').first().check();
  await place(page).fill('W'.repeat(200));
  await place(page).press('Enter');
  await expect(page.locator('#email')).toBeVisible();
  await expectSound();
});
