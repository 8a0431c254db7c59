import { finderClient } from '../../server/test/support/clients';
import { createHousehold } from '../../server/test/support/household';
import { button, expectAccessibleInBothSchemes } from '../owner/steps';
import { expect, test } from '../support/fixtures';

const cards = (page) => page.getByTestId('tag-card');
const search = (page) => page.getByLabel('Search by name or code');

test('an owner with one tag sees none of the controls for several', async ({ owner, openApp }) => {
  await owner.createTag({ name: 'Camera', itemType: 'camera' });
  const page = await openApp();
  await expect(cards(page).getByText('Camera')).toHaveCount(1);
  await expect(button(page, /^(Select tags|Options for)/)).toHaveCount(0);
  await expect(page.getByRole('radio')).toHaveCount(0);
});

for (const pointer of ['finger', 'mouse']) {
  test(`a tag with an unread chat comes first, but not while a ${pointer} is down`, async ({
    owner,
    openApp,
    server,
  }) => {
    const tags = await createHousehold(owner, {
      'Blue suitcase': { mode: 'lost' },
      'Cabin bag': { mode: 'lost' },
    });
    const page = await openApp();
    await expect(cards(page).first()).toContainText('Cabin bag');
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    // Hovering waits until the card lies still and takes taps.
    await cards(page).first().hover();
    const { y } = await cards(page).first().boundingBox();
    await (pointer === 'mouse' ? page.mouse.down() : touch('touchStart', [{ x: 150, y: y + 100 }]));

    await (await finderClient(server.url, tags[0].shortCode).startChat()).say('Found it');
    await expect(button(page, 'Chats, 1 unread')).toBeAttached();
    await expect(cards(page).first()).toContainText('Cabin bag');
    await page.mouse.move(2, 300);
    await (pointer === 'mouse' ? page.mouse.up() : touch('touchCancel', []));
    await expect(cards(page).first()).toContainText(/Blue suitcase.*1 unread/);
    await expect(cards(page).nth(1)).toContainText('Cabin bag');
  });
}

test('a banner that appears does not push a card from under the pointer', async ({
  owner,
  openApp,
}) => {
  await owner.createTag();
  const page = await openApp();
  await cards(page).hover();
  await page.mouse.down();
  const top = async () => (await cards(page).boundingBox()).y;
  const before = await top();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline. These are your tags/)).toBeAttached();
  expect(await top()).toBe(before);
  await page.mouse.move(2, 300);
  await page.mouse.up();
  await expect.poll(top).toBeGreaterThan(before);
});

test('chips filter by mode, a tenth tag brings the search, and selecting keeps to what is shown', async ({
  owner,
  openApp,
}) => {
  const traveling = { mode: 'traveling' };
  await createHousehold(owner, { Laptop: traveling, 'Red suitcase': traveling });
  const page = await openApp();
  await expect(page.getByRole('radio')).toHaveText(['All 9', 'Traveling 2', 'Normal 7']);
  await expect(search(page)).toBeHidden();
  await owner.createTag({ name: 'Skis' });
  await search(page).pressSequentially('suit');
  await expect(cards(page)).toHaveText([/Red suitcase/, /Blue suitcase/]);
  await expectAccessibleInBothSchemes(page);
  await search(page).pressSequentially('s of armour');
  await button(page, 'Show all tags').click();
  await page.getByRole('radio', { name: 'Traveling 2' }).click();
  await expect(cards(page)).toHaveText([/Laptop/, /Red suitcase/]);
  await button(page, 'Select tags').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Laptop/, /Red suitcase/]);
});

test("a card's menu sets its mode, prints it and edits it", async ({ owner, openApp }) => {
  const collar = (await createHousehold(owner)).at(-1);
  const page = await openApp();
  async function choose(action) {
    await button(page, 'Options for Dog collar').click();
    await button(page, action).click();
  }
  await choose(/^Mode/);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^Traveling/ })
    .click();
  await button(page, 'Switch to Traveling').click();
  await expect(cards(page).first()).toContainText('Traveling');
  await choose('Print');
  await expect(button(page, /^Download PNG/)).toBeVisible();
  await page.keyboard.press('Escape');
  await choose('Edit');
  await expect(page).toHaveURL(`/app/tags/${collar.id}/edit`);
});
