import { expect, test } from '../support/fixtures';
import { doubleTap } from '../support/taps';
import {
  loseNextAnswer,
  muteSocket,
  PHONE,
  PHONE_SHOWN,
  screens,
  stallNextSave,
  storedTag,
} from './screens';

const ADDRESS = 'Rua Augusta 1';
const revealingWhenLost = {
  contact: { phone: PHONE, address: ADDRESS },
  visibility: { lost: ['phone', 'address'] },
};

async function chooseLost(page) {
  const app = screens(page);
  await app.openDetail();
  await app.button(/^Mode/).click();
  await app.radio(/^Lost/).click();
  return app;
}

test('nothing is published until the button that names the mode is pressed', async ({
  openApp,
  owner,
}) => {
  await owner.createTag(revealingWhenLost);
  const app = screens(await openApp());
  await app.openDetail();
  await doubleTap(app.button(/^Mode/), 300);
  await expect(app.radio(/^Normal · now/)).toBeChecked();
  await expect(app.field('Reward')).toBeHidden();
  await app.radio(/^Lost/).click();
  await expect(app.dialog).toContainText(PHONE_SHOWN);
  await app.cell('address', 'Lost').click();
  await app.cell('email', 'Lost').click();
  await app.field('Email address').fill('me@example.com');
  await app.field('Reward').fill('€50');
  await expect(app.radio(/^Lost/)).toContainText('Chat, reward, phone and email');
  expect((await storedTag(owner)).version).toBe(1);

  await doubleTap(app.button('Switch to Lost'));
  await expect(app.preview).toContainText('me@example.com');
  expect(await storedTag(owner)).toMatchObject({
    version: 2,
    mode: 'lost',
    reward: '€50',
    visibility: { lost: ['phone', 'email'] },
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the button and its error stay in view', async ({ page, openApp, owner }) => {
    await owner.createTag(revealingWhenLost);
    const app = await chooseLost(await openApp());
    (await stallNextSave(page))('drop');
    await expect(app.button('Switch to Lost')).toBeInViewport({ ratio: 1 });
    await app.button('Switch to Lost').click();
    await expect(app.text('Offline, try again')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Switch to Lost')).toBeInViewport({ ratio: 1 });

    await app.cell('WhatsApp', 'Lost').click();
    await app.radio(/^Lost/).click();
    await app.button('Switch to Lost').click();
    await expect(app.field('WhatsApp number')).toBeInViewport();
    await expect(app.text(/^Fill this in/).last()).toBeInViewport({ ratio: 1 });
  });
});

test('a failure is reported after the sheet was closed', async ({ page, openApp, owner }) => {
  await owner.createTag();
  const app = await chooseLost(await openApp());
  const settle = await stallNextSave(page);
  await app.button('Switch to Lost').click();
  await app.button('Close').click();
  await expect(app.dialog).toBeHidden();
  settle('drop');
  await expect(app.text(/“Blue suitcase” may not have been saved. Offline/)).toBeVisible();
});

test('a stale sheet does not reveal what it did not show', async ({ page, openApp, owner }) => {
  const tag = await owner.createTag({ contact: { address: ADDRESS } });
  await muteSocket(page);
  const app = await chooseLost(await openApp());
  await owner.editTag(tag.id, { visibility: { lost: ['address'] } });
  await app.button('Switch to Lost').click();
  await expect(app.text(/Address is now shown when Lost/)).toBeVisible();
  await expect(app.cell('address', 'Lost')).toBeChecked();
  expect((await storedTag(owner)).mode).toBe('normal');
});

test('a retry does not go back to Lost after another device left it', async ({
  page,
  openApp,
  owner,
}) => {
  const tag = await owner.createTag(revealingWhenLost);
  const app = await chooseLost(await openApp());
  await loseNextAnswer(page, 'PATCH');
  await app.button('Switch to Lost').click();
  await expect(app.text('Offline, try again')).toBeVisible();
  await owner.editTag(tag.id, { mode: 'normal' });
  await app.button('Switch to Lost').click();
  await expect(app.text(/Mode is now “Normal”/)).toBeVisible();
  await expect(app.radio(/^Normal/)).toBeChecked();
  expect((await storedTag(owner)).mode).toBe('normal');
});

test('closing asks about typed text, which is kept in any mode', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.createTag({ mode: 'lost', lostMessage: 'Please call', reward: '€50' });
  const app = await chooseLost(await openApp());
  await app.field('Reward').fill('€60');
  await page.keyboard.press('Escape');
  await app.button('Keep editing').click();
  await page.goBack();
  await app.button('Keep editing').click();
  await app.radio(/^Normal/).click();
  await app.button('Switch to Normal').click();
  await expect(app.dialog).toBeHidden();
  await expect(app.preview).not.toContainText('Please call');
  expect(await storedTag(owner)).toMatchObject({
    mode: 'normal',
    lostMessage: 'Please call',
    reward: '€60',
  });
});
