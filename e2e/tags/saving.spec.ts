import { expect, test } from '../support/fixtures';
import { loseNextAnswer, muteSocket, PHONE, screens, storedTag, storedTags } from './screens';

test('leaving with changes asks first, by either Back button', async ({ page, openApp, owner }) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await app.button('Back').click();
  await app.button('Edit').click();
  await app.field('Item name').fill('Red suitcase');

  for (const leave of [() => app.button('Back').click(), () => page.goBack()]) {
    await leave();
    await app.button('Keep editing').click();
    await expect(app.field('Item name')).toHaveValue('Red suitcase');
  }
  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(app.preview).toContainText('Blue suitcase');
  await expect(page).toHaveURL(/tags\/[^/]+$/);
  await page.goBack();
  await expect(app.text('My tags')).toBeVisible();
});

test('a double tap makes one tag', async ({ ownerPage, owner }) => {
  await owner.buy();
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.radio('Keys').click();
  await app.button('Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(app.button('Edit')).toBeVisible();
  expect(await storedTags(owner)).toHaveLength(1);
});

test('a new tag whose answer was lost is made once, with what was typed since', async ({
  ownerPage,
  owner,
}) => {
  const app = screens(ownerPage);
  await loseNextAnswer(ownerPage, 'POST');
  await app.button('New tag').click();
  await app.radio('Keys').click();
  await app.button('Save').click();
  await expect(app.text('Offline, try again')).toBeVisible();
  await app.field('Item name').fill('House keys');
  await app.save();
  expect(await storedTags(owner)).toMatchObject([{ name: 'House keys' }]);
});

test('an edit whose answer was lost can be repeated, or taken back', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.createTag({ contact: { phone: PHONE } });
  const app = screens(await openApp());
  await app.openDetail();
  for (const takeBack of [true, false]) {
    await loseNextAnswer(page, 'PATCH');
    await app.button('Edit').click();
    await app.cell('phone', 'Normal').click();
    await app.button('Save').click();
    await expect(app.text('Offline, try again')).toBeVisible();
    if (takeBack) await app.cell('phone', 'Normal').click();
    await app.save();
    expect((await storedTag(owner)).visibility.normal).toEqual(takeBack ? [] : ['phone']);
  }
});

test('a stale edit says what changed, keeps the input, and shows no channel again', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.buy();
  const tag = await owner.createTag({
    contact: { phone: PHONE, email: 'me@example.com' },
    visibility: { lost: ['phone'] },
  });
  await muteSocket(page);
  const app = screens(await openApp());
  await app.openEditor();
  await app.field('Item name').fill('Mine');
  await app.cell('email', 'Lost').click();
  await owner.editTag(tag.id, { name: 'Theirs', privateMode: true, visibility: { lost: [] } });

  await app.button('Save').click();
  const notice = app.text(/changed elsewhere/);
  await expect(notice).toContainText('Item name is now “Theirs”');
  await expect(notice).toContainText('Phone is now hidden when Lost');
  await expect(notice).toContainText('Private Mode is now on');
  await expect(app.field('Item name')).toHaveValue('Mine');
  expect((await storedTag(owner)).name).toBe('Theirs');

  await app.save();
  expect(await storedTag(owner)).toMatchObject({
    name: 'Mine',
    privateMode: true,
    visibility: { lost: ['email'] },
  });
});

test('a refusal for the plan opens the Paywall and keeps the form', async ({
  ownerPage,
  owner,
}) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.field('Item name').fill('Second');
  await owner.createTag();
  await app.button('Save').click();
  await expect(ownerPage).toHaveURL(/paywall/);
  await owner.buy();
  await app.button('Back').click();
  await expect(app.field('Item name')).toHaveValue('Second');
  await expect(app.text(/The free plan has one tag/)).toBeHidden();
  await app.save();
  expect(await storedTags(owner)).toHaveLength(2);
});
