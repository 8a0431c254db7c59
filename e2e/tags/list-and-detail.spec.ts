import { finderClient } from '../../server/test/support/clients';
import { decodeQr, expect, test } from '../support/fixtures';
import { PHONE, PHONE_SHOWN, screens } from './screens';

const showingPhone = { contact: { phone: PHONE }, visibility: { normal: ['phone'] } };

test('a card follows scans and messages as they arrive', async ({ openApp, owner, server }) => {
  const tag = await owner.createTag({ itemType: 'luggage', mode: 'traveling' });
  const app = screens(await openApp());
  const card = app.button(/^Blue suitcase/);
  await expect(card).toHaveText(/Luggage.*Traveling.*Not scanned yet/);
  const finder = finderClient(server.url, tag.shortCode, { 'x-forwarded-for': '193.136.0.1' });
  await finder.scan();
  await expect(card).toContainText('Scanned just now near Lisbon');
  await (await finder.startChat()).say('Found it');
  await expect(card).toContainText('1 unread');
  await card.click();
  await expect(app.button(/^Open chats/)).toContainText('1 unread');
});

test('an edit reaches an open finder page and the other device', async ({
  openApp,
  newBrowser,
  finderPage,
  owner,
}) => {
  const tag = await owner.createTag(showingPhone);
  const app = screens(await openApp());
  const otherDevice = screens(await openApp(await newBrowser()));
  await otherDevice.openEditor();
  await finderPage.goto(tag.url);
  const call = finderPage.locator(`a[href="tel:${PHONE}"]`);
  await expect(call).toBeVisible();

  await app.openEditor();
  await app.cell('phone', 'Normal').click();
  await app.save();
  await expect(call).toBeHidden();
  await expect(otherDevice.cell('phone', 'Normal')).not.toBeChecked();

  await owner.delete(`/tags/${tag.id}`);
  await expect(app.text('This tag no longer exists')).toBeVisible();
});

test('the code can be copied and the finder page opened', async ({
  page,
  context,
  openApp,
  owner,
}) => {
  const tag = await owner.createTag();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const app = screens(await openApp());
  await app.openDetail();
  await app.button(/^Copy the code/).click();
  await expect(app.text('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(tag.shortCode);

  const opened = context.waitForEvent('page');
  await app.button(/^Open the finder page/).click();
  await expect(await opened).toHaveURL(tag.url);
});

test('a tag never opened before still shows its QR offline', async ({ page, openApp, owner }) => {
  const tag = await owner.createTag();
  await page.route(/qr\.png/, (route) => route.abort());
  const app = screens(await openApp());
  await app.openDetail();
  await expect(app.qr.locator('svg')).toBeVisible();
  expect(await decodeQr(await page.screenshot())).toBe(tag.url);
});

test('a list that cannot load shows skeletons, then says why', async ({ page, openApp, owner }) => {
  await owner.createTag();
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route(/\/tags$/, (route) => failing.then(() => route.abort()));
  const app = screens(await openApp());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  fail();
  await expect(app.text('Offline, try again')).toBeVisible();
  await expect(app.text('Create your first tag')).toBeHidden();
  await page.unrouteAll();
  await page.reload();
  await expect(app.text('Blue suitcase')).toBeVisible();
});

test('a long list is read to its end, and only its top is drawn', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.buy();
  const oldest = await owner.createTag({ name: 'The oldest' });
  await Promise.all(Array.from({ length: 60 }, () => owner.createTag()));
  const app = screens(await openApp());
  await expect(app.text('Blue suitcase').first()).toBeVisible();
  expect(await app.text('Blue suitcase').count()).toBeLessThan(30);
  await page.goto(`/app/tags/${oldest.id}`);
  await expect(app.preview).toContainText('The oldest');
});

test('a locked tag can hide its details, and nothing else', async ({ page, openApp, owner }) => {
  await owner.buy('monthly');
  const { id } = await owner.createTag(showingPhone);
  await owner.createTag({ name: 'House keys' });
  await owner.post('/billing/cancel', { immediately: true });
  const app = screens(await openApp());
  await app.openDetail();
  await expect(app.preview).toContainText(PHONE_SHOWN);
  await expect(app.button('Edit')).toBeHidden();
  await expect(app.button('Delete tag')).toBeVisible();

  await app.button('Hide my details').click();
  await expect(app.preview).not.toContainText(PHONE_SHOWN);
  expect((await owner.get(`/tags/${id}`)).body).toMatchObject({
    locked: true,
    visibility: { normal: [] },
  });
  await app.button(/^Mode/).click();
  await expect(page).toHaveURL(/paywall/);
});

test('a list that opened empty scrolls to its end in a browser that is never idle', async ({
  page,
  owner,
  openApp,
}) => {
  await owner.buy();
  await owner.createTag({ name: 'Oldest' });
  for (let count = 0; count < 9; count++) await owner.createTag();
  await page.addInitScript(() => (window.requestIdleCallback = () => 0));
  const app = screens(await openApp());
  await app.text('Blue suitcase').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await app.text('Oldest').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 15_000 });
});
