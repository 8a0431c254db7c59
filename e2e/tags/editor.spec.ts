import { expect, test } from '../support/fixtures';
import { PHONE, PHONE_SHOWN, screens, storedContact, storedTag, storedTags } from './screens';

test('a first tag takes three taps and shows no contact detail', async ({ ownerPage, owner }) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.radio('Pet collar').click();
  await app.save();
  expect(await storedTag(owner)).toMatchObject({
    name: 'Pet collar',
    itemType: 'pet',
    lostMessage: '',
    visibility: { normal: [], traveling: [], lost: [] },
  });
  expect(await storedContact(owner)).toMatchObject({ email: null });
  await app.button('Back').click();
  await expect(app.text('Not scanned yet')).toBeVisible();
});

test('the whole grid is on the first screen when editing', async ({ openApp, owner }) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await expect(app.cell('address', 'Lost')).toBeInViewport({ ratio: 1 });
});

test('a suggestion fills only an untouched name, and offers a message', async ({ ownerPage }) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await expect(ownerPage.getByRole('radio')).toHaveCount(8);
  await app.radio('Keys').click();
  await app.radio("Child's backpack").click();
  await expect(app.field('Item name')).toHaveValue("Child's backpack");
  await expect(app.button(/^Item type/)).toContainText('Backpack');
  await expect(app.text(/Leave out your child's name and school/)).toBeVisible();

  await app.field('Item name').fill('Rex');
  await app.radio('Pet collar').click();
  await expect(app.field('Item name')).toHaveValue('Rex');
  await app.button(/Use this message/).click();
  await expect(app.field('Message to the finder')).toHaveValue(/^My pet is lost/);
});

test('the type and the mode are picked from sheets, also by keyboard', async ({ ownerPage }) => {
  const app = screens(ownerPage);
  await app.button('New tag').click();
  await app.button(/^Item type/).click();
  await app.dialog.getByRole('radio', { name: 'Other' }).click();
  await expect(app.button(/^Item type/)).toContainText('Other');

  await app.button(/^Mode/).click();
  await expect(app.radio(/^Traveling/)).toContainText('Phone and address stay hidden');
  await ownerPage.keyboard.press('Escape');
  await expect(app.dialog).toBeHidden();
  await expect(app.button(/^Mode/)).toBeFocused();

  await app.button(/^Mode/).click();
  await app.radio(/^Normal/).hover();
  await ownerPage.mouse.click(100, 20);
  await expect(app.dialog).toBeHidden();

  await app.button(/^Mode/).press('Enter');
  await app.radio(/^Lost/).press('Space');
  await expect(app.button(/^Mode/)).toContainText('Lost');
  await expect(app.preview).toContainText('Reported lost');
});

test('the preview follows each key and switch in every mode, and records no scan', async ({
  page,
  openApp,
  owner,
}) => {
  const tag = await owner.createTag({ description: 'Red strap', contact: { phone: PHONE } });
  const app = screens(await openApp());
  const look = (mode) => page.getByRole('tab', { name: mode }).click();
  await app.openEditor();
  await app.field('Item name').fill('Green bag');
  await app.field('Reward').fill('€5');
  await expect(app.preview).toContainText('Green bag');
  await expect(app.preview).not.toContainText(/€5|Red strap|912/);
  await app.cell('phone', 'Normal').press('Space');
  await expect(app.preview).toContainText(PHONE_SHOWN);

  await look('Traveling');
  await expect(app.preview).not.toContainText('912');
  await app.cell('email', 'Traveling').click();
  await page.keyboard.type('me@example.com');
  await expect(app.preview).toContainText('me@example.com');
  await look('Lost');
  await expect(app.preview).toContainText('Reward: €5');
  await expect(app.preview).not.toContainText(/912|me@/);

  await app.save();
  await expect(app.text(/no need to reprint/)).toBeVisible();
  await expect(app.preview).toContainText(PHONE_SHOWN);
  expect(await storedTag(owner)).toMatchObject({ mode: 'normal', shortCode: tag.shortCode });
  expect(await owner.scans(tag.id)).toEqual([]);
});

test('ticking an empty channel asks for its value', async ({ openApp, owner }) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await app.cell('WhatsApp', 'Lost').click();
  await expect(app.field('WhatsApp number')).toBeFocused();
  await app.button('Save').click();
  await expect(app.text('Fill this in, or switch it off for Lost.')).toBeVisible();
  await expect(app.field('WhatsApp number')).toBeFocused();
  await app.cell('WhatsApp', 'Lost').click();
  await app.button('Done').click();
  await expect(app.field('WhatsApp number')).toBeHidden();
});

test('showing the address is confirmed for each mode', async ({ page, openApp, owner }) => {
  await owner.createTag();
  const app = screens(await openApp());
  await app.openEditor();
  await app.cell('address', 'Lost').click();
  await app.button('Keep it hidden').click();
  await expect(app.cell('address', 'Lost')).not.toBeChecked();

  await app.cell('address', 'Lost').click();
  await app.button('Show address').click();
  await expect(app.field('Postal address')).toBeFocused();
  await page.keyboard.type('Rua Augusta 1');
  await app.cell('address', 'Normal').click();
  await app.button('Show address').click();
  await app.save();
  expect((await storedTag(owner)).visibility).toMatchObject({
    normal: ['address'],
    lost: ['address'],
  });
});

test('a WhatsApp number that gives a hidden phone away is pointed out', async ({
  openApp,
  owner,
}) => {
  await owner.createTag({ contact: { phone: PHONE, whatsapp: PHONE } });
  const app = screens(await openApp());
  const warning = app.text(/also your hidden phone number/);
  await app.openEditor();
  await app.cell('WhatsApp', 'Lost').click();
  await expect(warning).toBeVisible();
  await app.cell('phone', 'Lost').click();
  await expect(warning).toBeHidden();
});

test('a contact change names the other tags, and only it is sent', async ({
  page,
  openApp,
  owner,
}) => {
  const shown = { visibility: { lost: ['phone'] } };
  await owner.buy();
  await owner.createTag({
    name: 'House keys',
    ...shown,
    contact: { phone: PHONE, email: 'a@b.pt' },
  });
  await owner.createTag(shown);
  const app = screens(await openApp());
  await app.openEditor();
  await app.button(/^Email/).click();
  await app.button(/^Phone/).click();
  await expect(app.text('A change here also applies to “House keys”.')).toBeVisible();
  await app.field('Phone number').clear();
  await expect(app.text(/hides it on every tag/)).toBeVisible();

  const sent = page.waitForRequest(
    (request) => request.method() === 'PATCH' && request.url().includes('/tags/'),
  );
  await app.save();
  expect((await sent).postDataJSON().contact).toEqual({ phone: null });
  expect((await storedTags(owner)).map((tag) => tag.visibility.lost)).toEqual([[], []]);
});

test('Private Mode is offered with Premium only, and empties the preview', async ({
  page,
  openApp,
  owner,
}) => {
  await owner.createTag({
    mode: 'lost',
    reward: '€50',
    contact: { phone: PHONE },
    visibility: { lost: ['phone'] },
  });
  const app = screens(await openApp());
  const privateMode = page.getByRole('switch', { name: 'Private Mode' });
  await app.openEditor();
  await expect(app.preview).toContainText('€50');
  await expect(privateMode).toBeHidden();
  await owner.buy();
  await privateMode.click();
  await expect(app.preview).not.toContainText(/€50|912|lost/);
  await app.save();
  expect((await storedTag(owner)).privateMode).toBe(true);
});
