import { expect, test } from '../support/fixtures';
import { PHONE, screens, storedTag } from './screens';

const contact = { phone: PHONE, email: 'me@example.com', address: 'Rua Augusta 1' };

async function copyToNewTag({ openApp, owner }, visibility) {
  await owner.buy();
  await owner.createTag({ name: 'Red suitcase', contact, visibility });
  await owner.createTag({ name: 'Cabin bag', visibility });
  await owner.createTag({ name: 'Wallet', visibility: { normal: ['email'] } });
  const app = screens(await openApp());
  await app.button('New tag').click();
  await app.radio('Keys').click();
  await expect(app.cell('phone', 'Lost')).not.toBeChecked();
  await app.button('Copy from another tag').click();
  await app.button(/^“Cabin bag” and “Red suitcase”/).click();
  return app;
}

test('a new tag takes the visibility of another in two taps', async ({ openApp, owner }) => {
  const visibility = { normal: [], traveling: ['email'], lost: ['phone', 'email'] };
  const app = await copyToNewTag({ openApp, owner }, visibility);
  await app.save();
  expect(await storedTag(owner)).toMatchObject({ name: 'Keys', visibility });
});

test('a copied address is still confirmed for each mode', async ({ page, openApp, owner }) => {
  const visibility = { normal: ['address'], lost: ['phone', 'address'] };
  const app = await copyToNewTag({ openApp, owner }, visibility);
  await expect(page.getByText(/in Normal mode will see it/)).toBeVisible();
  await app.button('Keep it hidden').click();
  await expect(page.getByText(/in Lost mode will see it/)).toBeVisible();
  await app.button('Show address').click();
  await app.save();
  expect((await storedTag(owner)).visibility).toMatchObject({ ...visibility, normal: [] });
});
