import { expect, test } from '../support/fixtures';
import { button } from './steps';

const LOST = { mode: 'lost', lostMessage: 'Call +351 912 345 678', reward: '€50' };
const dialog = (page) => page.getByRole('dialog');

test('the cancel dialog names the tags that will lock and leave Private Mode', async ({
  owner,
  openApp,
  finderPage,
}) => {
  await owner.buy('monthly');
  const tag = await owner.createTag({ ...LOST, privateMode: true });
  await owner.createTag({ name: 'Keys' });
  await owner.post('/billing/cancel');
  const page = await openApp();
  await button(page, 'Settings').click();
  await button(page, 'End Premium now').click();
  await expect(dialog(page)).toContainText(
    /Only “Keys” stays editable.*This locks “Blue suitcase”/,
  );
  await expect(dialog(page)).toContainText('Private Mode turns off for “Blue suitcase”');
  await button(dialog(page), 'End Premium now').click();
  await expect(dialog(page)).toBeHidden();
  await finderPage.goto(tag.url);
  await expect(finderPage.getByRole('heading', { name: 'Blue suitcase' })).toBeVisible();
  await expect(finderPage.locator('body')).not.toContainText(/912|€50/);
});

test('a locked Lost tag with no contact details can take its message down', async ({
  owner,
  openApp,
  finderPage,
}) => {
  await owner.buy('monthly');
  const tag = await owner.createTag(LOST);
  await owner.createTag({ name: 'Keys' });
  await owner.post('/billing/cancel', { immediately: true });
  await finderPage.goto(tag.url);
  await expect(finderPage.getByText(LOST.lostMessage)).toBeVisible();
  const page = await openApp();
  await button(page, /^Blue suitcase/).click();
  await button(page, 'Hide my details').click();
  await expect(finderPage.getByText(LOST.lostMessage)).toBeHidden();
  await expect(button(page, 'Hide my details')).toBeHidden();
});

test('Change plan starts from the present plan, and its button names the change', async ({
  owner,
  openApp,
}) => {
  await owner.buy('monthly');
  const page = await openApp();
  await button(page, 'Settings').click();
  await button(page, 'Change plan').click();
  await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
  await expect(button(page, 'You have Premium')).toBeDisabled();
  await owner.post('/billing/cancel');
  await expect(button(page, 'Resume subscription')).toBeEnabled();
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await expect(page.getByText(/You keep the time that you already have/)).toBeVisible();
  await button(page, 'Change to Yearly').click();
  await expect(page.getByText('Premium · Yearly')).toBeVisible();
});

test('buying from a refused Save takes the refusal away and keeps the form', async ({
  owner,
  ownerPage: page,
}) => {
  await button(page, 'New tag').click();
  await page.getByLabel('Item name').fill('Skis');
  await owner.createTag();
  await button(page, 'Save').click();
  await button(page, 'Start free trial').click();
  await expect(page).toHaveURL('/app/tags/new');
  await expect(page.getByLabel('Item name')).toBeVisible();
  await expect(page.getByText(/^The free plan has one tag/)).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Skis', level: 1 })).toBeVisible();
});

test('Back during a slow purchase goes back once', async ({ ownerPage: page }) => {
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/billing/purchase', (route) => held.then(() => route.continue()));
  await button(page, 'Settings').click();
  await button(page, 'See Premium').click();
  await button(page, 'Start free trial').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/settings');
  answer();
  await expect(page.getByText('Premium is active')).toBeVisible();
  await button(page, 'Change plan').click({ trial: true });
  await expect(page).toHaveURL('/app/settings');
});
