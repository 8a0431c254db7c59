import { decodeQr, expect, test } from '../support/fixtures';
import { PHONE, PHONE_SHOWN, screens, storedTag } from './screens';

const phoneWhenLost = { contact: { phone: PHONE }, visibility: { lost: ['phone'] } };

test('Acceptance 1: a new account shows "Create your first tag" and a button', async ({
  ownerPage,
}) => {
  const app = screens(ownerPage);
  await expect(app.text('Create your first tag')).toBeVisible();
  await expect(app.button('New tag')).toHaveCount(1);
  await app.button('New tag').click();
  await expect(app.field('Item name')).toBeVisible();
});

test('Acceptance 3: a phone ticked for Lost only is not shown in Normal', async ({
  ownerPage,
  finderPage,
  owner,
}) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.field('Item name').fill('Blue suitcase');
  await app.cell('phone', 'Lost').click();
  await app.field('Phone number').fill(PHONE_SHOWN);
  await app.save();
  expect((await storedTag(owner)).visibility).toEqual({
    normal: [],
    traveling: [],
    lost: ['phone'],
  });

  await expect(app.qr).toBeVisible();
  await finderPage.goto(await decodeQr(await app.qr.screenshot()));
  await expect(finderPage.getByText('Message the owner')).toBeVisible();
  expect(await finderPage.content()).not.toMatch(/912.?345.?678/);
});

test('Acceptance 4: Lost shows the message, reward and phone, and the QR is unchanged', async ({
  page,
  openApp,
  finderPage,
  owner,
}) => {
  const tag = await owner.createTag(phoneWhenLost);
  const printed = (await owner.get(`/tags/${tag.id}/qr.png`)).bytes;
  await finderPage.goto(tag.url);
  const app = screens(await openApp());
  await app.openDetail();

  await app.button(/^Mode/).click();
  await expect(app.radio(/^Lost/)).toContainText('Chat and phone');
  await expect(app.radio(/^Normal/)).toContainText('Chat only');
  await app.radio(/^Lost/).click();
  await app.field('Message to the finder').fill('Please call, reward offered');
  await app.field('Reward').fill('€50');
  await app.button('Switch to Lost').click();
  await expect(page.getByText('Now in Lost mode. No need to reprint.')).toBeVisible();
  await expect(app.preview).toContainText(PHONE_SHOWN);

  await finderPage.reload();
  await expect(finderPage.getByText('Please call, reward offered')).toBeVisible();
  await expect(finderPage.getByText('€50')).toBeVisible();
  await expect(finderPage.locator(`a[href="tel:${PHONE}"]`)).toBeVisible();
  expect((await owner.get(`/tags/${tag.id}/qr.png`)).bytes.equals(printed)).toBe(true);
});

test('Acceptance 5: the address cannot be switched on for Traveling', async ({
  openApp,
  finderPage,
  owner,
}) => {
  const tag = await owner.createTag({
    mode: 'traveling',
    contact: { address: 'Rua Augusta 1' },
    visibility: { normal: ['address'], lost: ['address'] },
  });
  const app = screens(await openApp());
  await app.openEditor();
  for (const channel of ['address', 'phone']) {
    const cell = app.cell(channel, 'Traveling');
    await expect(cell).toBeDisabled();
    await cell.click({ force: true });
    await expect(cell).not.toBeChecked();
  }
  await expect(app.text(/always hidden while Traveling/)).toBeVisible();
  await app.save();

  await finderPage.goto(tag.url);
  await expect(finderPage.getByText('Message the owner')).toBeVisible();
  expect(await finderPage.content()).not.toContain('Augusta');
});

test('Acceptance 10: a deleted tag is no longer active', async ({ openApp, finderPage, owner }) => {
  const tag = await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await app.field('Item name').fill('An edit that deleting need not ask about');
  await app.button('Delete tag').click();
  await expect(app.dialog).toContainText('printed labels will stop working');
  await app.button('Cancel').click();
  expect(await storedTag(owner)).toBeDefined();

  await app.button('Delete tag').click();
  await app.button('Delete').click();
  await expect(app.text('Create your first tag')).toBeVisible();
  await finderPage.goto(tag.url);
  await expect(finderPage.getByText('This tag is no longer active.')).toBeVisible();
});

test('Acceptance 11: offline, the list comes from the cache and saving says so', async ({
  page,
  openApp,
  owner,
}) => {
  const tag = await owner.createTag(phoneWhenLost);
  const app = screens(await openApp());
  await app.openDetail();
  await expect(app.qr).toBeVisible();

  // A cold start. The app's own files stand for the installed app; nothing else gets through.
  const beyondTheApp = (url) => !url.pathname.startsWith('/app');
  await page.route(beyondTheApp, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.goto('/app');
  await expect(app.text(/^Offline\. These are your tags/)).toBeVisible();
  await app.openDetail();
  await expect(app.qr).toHaveAttribute('src', /^data:image\/png/);
  expect(await decodeQr(await app.qr.screenshot())).toBe(tag.url);

  await app.button('Edit').click();
  await app.field('Item name').fill('Red suitcase');
  await app.button('Save').click();
  await expect(app.text('Offline, try again')).toBeVisible();
  await expect(app.field('Item name')).toHaveValue('Red suitcase');

  await page.unroute(beyondTheApp);
  expect((await storedTag(owner)).name).toBe('Blue suitcase');
  await app.save();
  expect((await storedTag(owner)).name).toBe('Red suitcase');
});
