import { chatAbout } from '../owner/steps';
import { expect, test } from '../support/fixtures';
import { doubleTap, tapsAreTaken } from '../support/taps';
import { screens } from '../tags/screens';

const GAPS = [150, 275, 400];

test('a double tap opens a picker and chooses nothing in it', async ({ owner, openApp, page }) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  for (const gap of GAPS) {
    await doubleTap(app.button(/^Mode/), gap);
    await tapsAreTaken(page);
    await expect(app.dialog.getByRole('radio', { name: /^Normal/ })).toBeChecked();
    await app.button('Close').click();
  }
});

test('a double tap on Block finder leaves them blocked', async ({ owner, openApp, server }) => {
  const tag = await owner.createTag();
  const page = await openApp();
  const app = screens(page);
  const changes: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PATCH' && request.url().includes('/chats/')) {
      changes.push(request.postDataJSON().status);
    }
  });
  for (const gap of GAPS) {
    const chat = await chatAbout(server, tag, 'Send money');
    await page.goto(`/app/chats/${chat.id}`);
    await app.button('Chat options').click();
    await doubleTap(app.button(/^Block finder/), gap, { x: 70, y: 40 });
    await expect(app.button(/^Reopen/)).toBeVisible();
    await tapsAreTaken(page);
  }
  expect(changes).toEqual(GAPS.map(() => 'blocked'));
});

test('a double tap moves by one screen, forward and back', async ({ owner, openApp, page }) => {
  const tag = await owner.createTag();
  const app = screens(await openApp());
  const detail = `/app/tags/${tag.id}`;
  await doubleTap(app.button(/Blue suitcase/).first());
  for (const gap of GAPS) {
    await app.button('Edit').click();
    await expect(app.button('Save')).toBeVisible();
    await doubleTap(app.button('Back'), gap);
    await tapsAreTaken(page);
    await expect(page).toHaveURL(detail);
  }
});

test('a dialog is neither answered nor dismissed by a second tap', async ({ owner, openApp }) => {
  await owner.createTag();
  const page = await openApp();
  const app = screens(page);
  await app.openEditor();
  await doubleTap(app.button(/Delete tag/));
  await tapsAreTaken(page);
  await expect(app.dialog).toBeVisible();
});

test('keys are never held back', async ({ ownerPage: page }) => {
  const app = screens(page);
  await app.button('Settings').click();
  await app.button('Back').press('Enter');
  await app.button('Settings').press('Enter');
  await expect(page).toHaveURL('/app/settings');
});
