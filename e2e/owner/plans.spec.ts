import { expect, test } from '../support/fixtures';
import { button, expectAccessibleInBothSchemes, LISBON } from './steps';

const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test('Acceptance 2: a free owner with one tag taps New tag and gets the Paywall', async ({
  owner,
  openApp,
}) => {
  await owner.createTag();
  const page = await openApp();
  await expect(button(page, /Blue suitcase/)).toBeVisible();
  await button(page, 'New tag').click();
  await expect(page.getByRole('radio')).toHaveText([
    /^Monthly7-day free trial/,
    /^Yearly7-day free trial/,
    /^LifetimeOne purchase/,
  ]);
  await expect(page.getByText('Nothing is charged.')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('There is no purchase to restore.')).toBeVisible();

  await page.getByRole('radio', { name: /Lifetime/ }).click();
  await button(page, 'Get Premium').click();
  await expect(page).toHaveURL(/\/app\/?$/);
  await button(page, 'New tag').click();
  await expect(page).toHaveURL('/app/tags/new');
});

test('Acceptance 9: Private Mode shows only the name and the chat button, and records no city', async ({
  owner,
  openApp,
  newBrowser,
}) => {
  await owner.buy();
  const tag = await owner.createTag({
    mode: 'lost',
    lostMessage: 'Please call',
    reward: '€50',
    contact: { phone: '+351912345678' },
    visibility: { lost: ['phone'] },
  });
  const page = await openApp();
  await page.goto(`/app/tags/${tag.id}/edit`);
  await page.getByRole('switch', { name: 'Private Mode' }).click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(`/app/tags/${tag.id}`);

  const finderPage = await newBrowser({ address: LISBON });
  await finderPage.goto(tag.url);
  await expect(finderPage.getByRole('heading', { name: 'Blue suitcase' })).toBeVisible();
  await expect(finderPage.getByText('Message the owner')).toBeVisible();
  await expect(finderPage.locator('body')).not.toContainText(/Please call|€50|912|lost/i);
  await expect(page.getByText('Unknown city', { exact: true })).toBeVisible();
  expect(await owner.scans(tag.id)).toMatchObject([{ city: null, country: null }]);
});

test('cancelling keeps Premium to its end; the lapse is announced and gives no second trial', async ({
  owner,
  openApp,
}) => {
  await owner.buy('monthly');
  await owner.createTag({ privateMode: true });
  const page = await openApp();
  await button(page, 'Settings').click();
  await expect(page.getByText(/^Free trial until/)).toBeVisible();
  await button(page, 'Cancel subscription').click();
  await confirm(page, 'Cancel subscription');
  await expect(page.getByText(/^Cancelled. Premium lasts until/)).toBeVisible();
  await button(page, 'End Premium now').click();
  await confirm(page, 'End Premium now');
  await expect(page.getByText('One tag, with all three modes')).toBeVisible();

  await button(page, 'Back').click();
  const notice = page.getByText(/When Premium ended, any tag in Private Mode left it/);
  await expect(notice).toBeVisible();
  await button(page, 'See Premium').click();
  await expect(button(page, 'Get Premium')).toBeVisible();
  await expect(page.getByText('free trial')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await expect(notice).toBeHidden();
  expect((await owner.get('/me')).body.lapseNotice).toBe(false);
});

test('a plan that cannot be read stays as it was', async ({ owner, openApp }) => {
  await owner.buy();
  const page = await openApp();
  await page.route(/\/(billing\/\w+|me)$/, (route) => route.abort());
  await page.goto('/app/paywall');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Offline, try again')).toBeVisible();
  await page.goto('/app/settings');
  await expect(page.getByText('Premium · Lifetime')).toBeVisible();
});

test.describe('with purchases off', () => {
  test.use({ settings: { SIMULATED_PURCHASES: 'off' } });

  test('the Paywall says so', async ({ ownerPage: page }) => {
    await page.goto('/app/paywall');
    await expect(page.getByText('Purchases are unavailable on this server.')).toBeVisible();
    await expect(button(page, 'Start free trial')).toBeDisabled();
  });
});
