import { expect, test } from '../support/fixtures';
import { tapsAreTaken } from '../support/taps';
import { screens } from '../tags/screens';

test('a sheet closes by a tap beside it, by a swipe and by Escape', async ({
  owner,
  openApp,
  page,
}) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openDetail();
  async function swipeDown() {
    const { x, y } = await app.dialog.getByRole('heading').first().boundingBox();
    await page.mouse.move(x + 170, y - 20);
    await page.mouse.down();
    await page.mouse.move(x + 170, 835, { steps: 12 });
    await page.mouse.up();
  }
  for (const close of [
    () => page.mouse.click(200, 12),
    swipeDown,
    () => page.keyboard.press('Escape'),
  ]) {
    await app.button(/^Mode/).click();
    await app.button('Close').click({ trial: true });
    await tapsAreTaken(page);
    await close();
    await expect(app.dialog).toBeHidden();
  }
});

test('a slow deletion offers no Cancel, and does not move an owner who has left', async ({
  owner,
  openApp,
  page,
}) => {
  const tag = await owner.createTag();
  const app = screens(await openApp());
  const held = [];
  await page.route(`/tags/${tag.id}`, (route) =>
    route.request().method() === 'DELETE' ? held.push(route) : route.fallback(),
  );
  async function deleteAndClose() {
    await app.button(/Delete tag/).click();
    await app.button('Delete').click();
    await expect(app.button('Cancel')).toBeHidden();
    await app.button('Close').click();
  }
  await app.openEditor();
  await deleteAndClose();
  await held.pop().abort();
  await expect(app.text('Offline, try again')).toBeVisible();

  await deleteAndClose();
  await app.button('Back').click();
  await expect(app.button('Edit')).toBeVisible();
  await app.button('Back').click();
  await app.button('Settings').click();
  await held.pop().continue();
  await expect(app.text(/deleted/i)).toBeVisible();
  await expect(page).toHaveURL('/app/settings');
});
