import { expect, test } from '../support/fixtures';
import { screens, storedContact, storedTag } from './screens';

test.use({ locale: 'en-PT' });

test('phone numbers are read as people type them, and shown before saving', async ({
  openApp,
  owner,
}) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openDetail();
  for (const [typed, shown] of [
    ['+351 912 345 678', '+351 912 345 678'],
    ['+1 (415) 555-2671', '+1 415 555 2671'],
    ['00351912345678', '+351 912 345 678'],
    ['+44 (0)20 7946 0958', '+44 20 7946 0958'],
    ['\u202A+351 912\u00A0345\u2011679\u202C\u200E', '+351 912 345 679'],
    ['912 345 670', '+351 912 345 670'],
  ]) {
    await app.button('Edit').click();
    await app.button(/^Phone/).click();
    await app.field('Phone number').fill(typed);
    await expect(app.button(/^Phone/)).toContainText(shown);
    await app.save();
    expect((await storedContact(owner)).phone).toBe(shown.replaceAll(' ', ''));
  }
});

test('a number that looks like a slip is saved only once it is confirmed', async ({
  openApp,
  owner,
}) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await app.button(/^Phone/).click();
  await app.field('Phone number').fill('+44 7911 12345');
  await app.button('Save').click();
  await app.button('Check it').click();
  expect((await storedContact(owner)).phone).toBeNull();
  await app.button('Save').click();
  await app.button('Save it anyway').click();
  await expect(app.button('Edit')).toBeVisible();
  expect((await storedContact(owner)).phone).toBe('+44791112345');
});

test('the preview and the finder’s page group a number alike', async ({
  openApp,
  finderPage,
  owner,
}) => {
  const grouped = '+44 20 7946 0958';
  const tag = await owner.createTag({
    contact: { phone: grouped },
    visibility: { normal: ['phone'] },
  });
  const app = screens(await openApp());
  await app.openDetail();
  await finderPage.goto(tag.url);
  await expect(app.preview).toContainText(grouped);
  await expect(finderPage.getByText(grouped)).toBeVisible();
});

test('a refused value is explained at its field, and everything stays', async ({
  ownerPage,
  owner,
}) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.field('Description').fill('Red strap');
  await app.button(/^Phone/).click();
  await app.field('Phone number').fill('+351 91');
  await app.button(/^Email/).click();
  await app.field('Email address').fill('me@example');
  await app.button('Save').click();

  await expect(app.field('Item name')).toBeFocused();
  await expect(app.field('Item name')).toHaveAccessibleDescription('Give the item a name.');
  await expect(app.field('Phone number')).toHaveAccessibleDescription(/not a full phone number/);
  await expect(app.field('Email address')).toHaveAccessibleDescription(/such as name@example/);
  await expect(app.field('Description')).toHaveValue('Red strap');
  expect(await storedTag(owner)).toBeUndefined();
});

test('a name may have 60 characters of any kind, but not 61', async ({ ownerPage, owner }) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.field('Item name').fill('🧳'.repeat(61));
  await expect(app.text('Use at most 60 characters. This has 61.')).toBeVisible();
  await app.button('Save').click();
  await expect(app.field('Item name')).toHaveValue('🧳'.repeat(61));

  await app.field('Item name').fill(` ${'🧳'.repeat(60)} `);
  await expect(app.text('60/60')).toBeVisible();
  await app.save();
  expect((await storedTag(owner)).name).toBe('🧳'.repeat(60));

  await app.button('Edit').click();
  await app.field('Item name').fill('حقيبة زرقاء');
  await app.save();
  await expect(ownerPage.getByRole('heading', { name: 'حقيبة زرقاء' })).toHaveCSS(
    'direction',
    'rtl',
  );
});

test('markup in every field stays text, for the owner and the finder', async ({
  openApp,
  finderPage,
  owner,
}) => {
  const markup = (word) => `<b>${word}</b><script>throw 1</script> $& %{x} "'`;
  const tag = await owner.createTag({
    mode: 'lost',
    contact: { address: 'Somewhere' },
    visibility: { lost: ['address'] },
  });
  const app = screens(await openApp());
  await app.openEditor();
  await app.button(/^Address/).click();
  const shown = ['Item name', 'Message to the finder', 'Reward', 'Postal address'];
  for (const label of [...shown, 'Description']) await app.field(label).fill(markup(label[0]));
  await app.save();

  await expect(app.text(markup('D'))).toBeVisible();
  await finderPage.goto(tag.url);
  for (const label of shown) {
    await expect(app.preview).toContainText(markup(label[0]));
    await expect(finderPage.locator('body')).toContainText(markup(label[0]));
  }
});

test('fast typing loses no character', async ({ ownerPage, owner }) => {
  const message = 'Please call me. '.repeat(6).trim();
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.radio('Keys').click();
  await ownerPage.getByRole('tab', { name: 'Lost' }).click();
  await app.field('Message to the finder').pressSequentially(message);
  await expect(app.preview).toContainText(message);
  await app.save();
  expect((await storedTag(owner)).lostMessage).toBe(message);
});
