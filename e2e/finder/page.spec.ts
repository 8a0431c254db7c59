import { expect, expectAccessible, test } from '../support/fixtures';
import {
  beginChat,
  blockSockets,
  bubbles,
  button,
  draft,
  LOST_TAG,
  openChat,
  privateLink,
  say,
  switchLanguage,
  write,
} from './steps';

const MARKUP = `"'></textarea></script><img src=x onerror=alert(1)>&amp;`;

for (const way of ['socket', 'polling']) {
  test(`an open page follows edits by ${way}, to the inactive page`, async ({ page, owner }) => {
    if (way === 'polling') await blockSockets(page);
    const tag = await owner.createTag(LOST_TAG);
    await page.goto(tag.url);
    const link = (name: string) => page.getByRole('link', { name });
    await expect(link('Call +351 912 345 678')).toHaveAttribute('href', 'tel:+351912345678');
    await expect(page.getByText('Reward: €50')).toBeVisible();

    await owner.editTag(tag.id, {
      name: 'Red suitcase',
      mode: 'traveling',
      visibility: { traveling: ['email'] },
    });
    await expect(page.getByRole('heading')).toHaveText(['Red suitcase']);
    await expect(page.getByRole('main').getByRole('listitem')).toHaveText(['Email me@example.com']);
    expect(await page.content()).not.toMatch(/912 ?345|Augusta|€50/);
    expect(await owner.scans(tag.id)).toHaveLength(1);

    await openChat(page, tag);
    await owner.editTag(tag.id, { name: 'Green suitcase' });
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Green suitcase');
    await owner.delete(`/tags/${tag.id}`);
    await expect(page.getByLabel('Code on the tag')).toBeVisible();
    await expect(page.getByRole('heading')).toHaveText('This tag is no longer active.');
  });
}

test('markup stays text in every field, drawn by the server or by the script', async ({
  page,
  newBrowser,
  owner,
}) => {
  const texts = { name: MARKUP, lostMessage: MARKUP, reward: MARKUP, contact: { address: MARKUP } };
  const tag = await owner.createTag({ ...LOST_TAG, ...texts, visibility: { lost: ['address'] } });
  const body = `${MARKUP} https://example.com`;
  for (const each of [page, await newBrowser({ javaScriptEnabled: false })]) {
    await openChat(each, tag);
    await say(each, body);
    await each.reload();
    await expect(bubbles(each)).toHaveText([body]);
    await expect(each.locator('img, #log a')).toHaveCount(0);
    await write(each, MARKUP.repeat(20));
    await expect(each.getByRole('alert')).toContainText('at most 1000');
    await expect(draft(each)).toHaveValue(MARKUP.repeat(20));
    await each.getByRole('link', { name: 'Back' }).click();
    await expect(each.getByText(MARKUP, { exact: true })).toHaveCount(4);
    await expect(each.locator('img')).toHaveCount(0);
  }
});

test('a code can be typed from a damaged label', async ({ page, owner }) => {
  const tag = await owner.createTag();
  const field = page.getByLabel('Code on the tag');
  const enter = async (typed: string) => {
    await field.fill(typed);
    await field.press('Enter');
  };
  await page.goto('/');
  await enter('7K2M');
  await expect(page.getByRole('alert')).toContainText('A code has 8 letters and digits.');
  await enter('0000 0000');
  await expect(page.getByRole('alert')).toContainText('This tag is no longer active.');
  await expect(field).toHaveValue('0000 0000');
  await enter(
    ` ${tag.shortCode
      .toLowerCase()
      .replace(/(....)/, '$1-')
      .replaceAll('0', 'o')} `,
  );
  await expect(page).toHaveURL(tag.url);
  await expect(page.getByRole('heading')).toHaveText('Blue suitcase');
});

test('the language comes from the browser, and a switch is remembered', async ({
  newBrowser,
  owner,
}) => {
  const page = await newBrowser({ locale: 'ar-EG' });
  const tag = await owner.createTag();
  await page.goto(tag.url);
  await expect(button(page, 'راسل المالك')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await switchLanguage(page, '日本語');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await owner.editTag(tag.id, { name: 'Pet collar' });
  await expect(page.getByRole('heading')).toHaveText('ペットの首輪');
  await openChat(page, tag);
  await expect(button(page, '送信')).toBeVisible();
});

test('the longest texts fit 320 px, with the button on screen', async ({ newBrowser, owner }) => {
  const page = await newBrowser({ locale: 'de-DE', viewport: { width: 320, height: 568 } });
  const word = (length: number) => 'W'.repeat(length);
  const contact = { ...LOST_TAG.contact, address: word(200), email: `${word(242)}@example.com` };
  const texts = { name: word(60), lostMessage: word(280), reward: word(60), contact };
  const tag = await owner.createTag({ ...LOST_TAG, ...texts });
  const pageWidth = () => page.evaluate(() => document.documentElement.scrollWidth);
  await page.goto(tag.url);
  await expect(button(page, 'Dem Besitzer schreiben')).toBeInViewport({ ratio: 1 });
  expect(await pageWidth()).toBe(320);
  await openChat(page, tag);
  await say(page, word(1000));
  await expect(button(page, 'Senden')).toBeInViewport({ ratio: 1 });
  expect(await pageWidth()).toBe(320);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe and the content policy find nothing in ${colorScheme}`, async ({
    page,
    context,
    owner,
  }) => {
    const violations = [];
    page.on(
      'console',
      (line) => line.text().includes('Content Security') && violations.push(line.text()),
    );
    await page.emulateMedia({ colorScheme });
    const { tag, chatId } = await beginChat(page, owner, LOST_TAG);
    await page.goto(tag.url);
    expect(violations).toEqual([]);
    await owner.say(chatId, 'Thank you');
    await page.locator('footer summary').click();
    await expect(page.getByText('Read the reply')).toBeVisible();
    await expectAccessible(page);

    await page.getByText('Read the reply').click();
    await privateLink(page);
    await context.setOffline(true);
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await write(page, 'Desk 4');
    await expect(button(page, 'Retry')).toBeVisible();
    await expectAccessible(page);
    await context.setOffline(false);
    await owner.patch(`/chats/${chatId}`, { status: 'closed' });
    await expect(button(page, 'Start a new chat')).toBeVisible();
    await expectAccessible(page);

    for (const path of ['/?code=7K2M', '/t/00000000']) {
      await page.goto(path);
      await expectAccessible(page);
    }
  });
}
