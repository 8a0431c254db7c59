import { expect, test } from '../support/fixtures';
import {
  loseNextAnswer,
  muteSocket,
  PHONE,
  PHONE_SHOWN,
  screens,
  stallNextSave,
  storedContact,
  storedTag,
} from './screens';

const OTHER_PHONE = '+14155552671';

async function saveWithLostAnswer(page) {
  await loseNextAnswer(page, 'PATCH');
  await screens(page).button('Save').click();
  await expect(screens(page).text('Offline, try again')).toBeVisible();
}

test('the form is locked while a save is under way', async ({ page, openApp, owner }) => {
  await owner.createTag({ contact: { phone: PHONE } });
  const app = screens(await openApp());
  await app.openEditor();
  await app.cell('phone', 'Normal').click();
  const settle = await stallNextSave(page);
  await app.button('Save').click();
  await expect(app.cell('phone', 'Normal')).toBeDisabled();
  await expect(app.field('Item name')).not.toBeEditable();
  settle('drop');
  await app.cell('phone', 'Normal').click();
  await app.save();
  expect((await storedTag(owner)).visibility.normal).toEqual([]);
});

test('a retry does not show what was hidden since its first try', async ({
  page,
  openApp,
  owner,
}) => {
  const tag = await owner.createTag({ contact: { phone: PHONE } });
  const app = screens(await openApp());
  await app.openEditor();
  await app.cell('phone', 'Normal').click();
  await saveWithLostAnswer(page);
  await owner.editTag(tag.id, { visibility: { normal: [] } });
  await app.button('Save').click();
  await expect(app.text(/Phone is now hidden when Normal/)).toBeVisible();
  await expect(app.cell('phone', 'Normal')).not.toBeChecked();
  await app.save();
  expect((await storedTag(owner)).visibility.normal).toEqual([]);
});

test('a number changed on two devices is a conflict', async ({ openApp, owner }) => {
  await owner.createTag({ contact: { phone: PHONE } });
  const app = screens(await openApp());
  await app.openEditor();
  await app.button(/^Phone/).click();
  await app.field('Phone number').fill('+351 912 345 670');
  await owner.patch('/me/contact', { phone: OTHER_PHONE });
  await app.button('Save').click();
  await expect(app.text(/changed elsewhere/)).toContainText('+1 415 555 2671');
  expect((await storedContact(owner)).phone).toBe(OTHER_PHONE);
  await app.save();
  expect((await storedContact(owner)).phone).toBe('+351912345670');
});

test('a wrong number whose answer was lost can be typed back', async ({ page, openApp, owner }) => {
  await owner.createTag({ contact: { phone: PHONE } });
  await muteSocket(page);
  const app = screens(await openApp());
  await app.openEditor();
  await app.button(/^Phone/).click();
  await app.field('Phone number').fill(OTHER_PHONE);
  await saveWithLostAnswer(page);
  await app.field('Phone number').fill(PHONE);
  await app.button('Done').click();
  await app.save();
  expect((await storedContact(owner)).phone).toBe(PHONE);
});

test('leaving after a lost answer says that it may have been saved', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.createTag({ contact: { address: 'Rua Augusta 1' } });
  await muteSocket(page);
  const app = screens(await openApp());
  await app.openEditor();
  await app.cell('address', 'Normal').click();
  await app.button('Show address').click();
  await saveWithLostAnswer(page);
  // The form now looks untouched, and the address is public all the same.
  await app.cell('address', 'Normal').click();
  await app.button('Back').click();
  await expect(app.dialog).toContainText('This may have been saved');
  await app.button('Discard').click();
  await expect(app.preview).toContainText('Rua Augusta 1');
});

test('a save that ends after its screen was left stays out of the way', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await app.field('Item name').fill('Red suitcase');
  const settle = await stallNextSave(page);
  await app.button('Save').click();
  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(app.button('Edit')).toBeVisible();
  await app.button('Back').click();
  await app.button('Settings').click();
  settle('deliver');
  await expect(app.text(/^Saved/)).toBeVisible();
  await expect(page).toHaveURL(/settings$/);
});

test('a slow answer does not hide what another device has shown since', async ({
  page,
  openApp,
  owner,
}) => {
  const tag = await owner.createTag({ contact: { phone: PHONE } });
  const app = screens(await openApp());
  await app.openEditor();
  await page.route(`**/tags/${tag.id}`, async (route) => {
    if (route.request().method() !== 'PATCH') return route.fallback();
    const response = await route.fetch();
    await owner.editTag(tag.id, { visibility: { normal: ['phone'] } });
    // Tag detail, hidden under the editor, hears of it before the answer comes.
    await expect(page.getByText('Call', { exact: true })).toBeAttached();
    await route.fulfill({ response });
  });
  await app.field('Item name').fill('Red suitcase');
  await app.save();
  await expect(app.preview).toContainText(PHONE_SHOWN);
});

for (const where of ['here', 'elsewhere']) {
  test(`a tick whose value is cleared ${where} asks for the value`, async ({ openApp, owner }) => {
    await owner.createTag({ contact: { phone: PHONE } });
    const app = screens(await openApp());
    await app.openEditor();
    await app.cell('phone', 'Lost').click();
    if (where === 'here') {
      await app.button(/^Phone/).click();
      await app.field('Phone number').clear();
    } else {
      await owner.patch('/me/contact', { phone: null });
    }
    await app.button('Save').click();
    await expect(app.field('Phone number')).toHaveAccessibleDescription(/^Fill this in/);
    expect((await storedTag(owner)).visibility.lost).toEqual([]);
    await app.field('Phone number').fill(OTHER_PHONE);
    await app.save();
    expect((await storedTag(owner)).visibility.lost).toEqual(['phone']);
  });
}
