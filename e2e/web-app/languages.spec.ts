import type { Page } from '@playwright/test';
import { LANGUAGES } from '@qr-tag/core/languages';
import { PAGE_WORDS } from '@qr-tag/core/page-words';
import { suggestedMessage, suggestedName } from '@qr-tag/core/suggestions';
import { MESSAGES } from '@qr-tag/core/suggestions/messages';
import { NAMES } from '@qr-tag/core/suggestions/names';
import { randomUUID } from 'node:crypto';
import { linksIn } from '../../server/test/support/mailbox';
import { button, inDatabase, LISBON } from '../owner/steps';
import { decodeQr, expect, expectAccessible, test } from '../support/fixtures';
import { foreignWordFinder, wordsOn } from './foreign-words';
import { tableOf } from './tables';

const [en, ja] = [tableOf('en'), tableOf('ja')];
const row = (page: Page, name: string) => page.getByRole('button', { name });

const latinIn = foreignWordFinder({}, {});

/** Mails about messages wait for up to a minute, so this brings their time forward. */
async function mailedLink(server, mailbox, to: string, path: string): Promise<string> {
  const link = () =>
    mailbox
      .sentTo(to)
      .flatMap(linksIn)
      .find((one) => one.includes(path));
  await expect(() => {
    inDatabase(server, (db) =>
      db.exec(
        `update tags set heldUntil = 1 where heldUntil is not null; update outbox set dueAt = 1 where attempts = 0`,
      ),
    );
    expect(link()).toBeDefined();
  }).toPass();
  return link();
}

const OWNERS = [
  ['vi', 'vi-VN'],
  ['ar', 'ar-EG'],
] as const;

for (const [language, locale] of OWNERS) {
  test(`an owner in ${locale} gets a bag back from a Japanese finder, with no English`, async ({
    newBrowser,
    mailbox,
    server,
  }) => {
    test.slow();
    const words = tableOf(language);
    const month = new Date().toLocaleDateString(language, { dateStyle: 'medium' });
    const foreignIn = foreignWordFinder(
      { ...words, also: [NAMES[language], MESSAGES[language], PAGE_WORDS[language], month] },
      en,
    );
    const page = await newBrowser({ locale, viewport: { width: 320, height: 680 } });
    async function see(text: string) {
      await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
      expect.soft(foreignIn(await wordsOn(page)), `beside "${text}"`).toEqual([]);
      await expect(page.locator('svg > path:not([d])'), 'icons with no outline').toHaveCount(0);
    }

    const email = `${randomUUID()}@example.com`;
    await page.goto('/app');
    await page.getByRole('textbox').fill('12345');
    await button(page, words.auth.send).click();
    await see(words.validation.notAnEmail);
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await page.getByRole('textbox').fill(email);
    await button(page, words.auth.send).click();
    await see(words.auth.sent.smtp);
    await page.goto(await mailbox.signInLink(email));
    await see(words.auth.verify.title);
    await button(page, words.auth.verify.browser).click();
    await see(words.tags.list.emptyTitle);

    const name = suggestedName('luggage', language);
    await button(page, words.tags.list.add).click();
    await page.getByLabel(words.editor.suggestions).getByText(name, { exact: true }).click();
    await see(words.editor.grid.title);
    await button(page, words.common.save).click();
    await see(PAGE_WORDS[language].messageOwner);
    const qr = page.getByRole('img', { name });
    let url = '';
    await expect(async () => void (url = await decodeQr(await qr.screenshot()))).toPass();
    const back = await button(page, words.common.back).boundingBox();
    expect(back.x > 160 ? 'rtl' : 'ltr').toBe(LANGUAGES[language].direction);

    await row(page, words.labels.title).click();
    await see(words.labels.note);
    await button(page, words.common.close).click();
    await row(page, words.tags.mode.normal).click();
    await page.getByRole('dialog').getByRole('radio', { name: words.tags.mode.lost }).click();
    await row(page, words.editor.lost.useOffer).click();
    await see(words.editor.switch.willSee);
    await row(page, words.editor.switch.confirm.split('%')[0]).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.goto('about:blank');

    const finder = await newBrowser({ locale: 'ja-JP', address: LISBON });
    await finder.goto(url);
    await expect(finder.getByText(suggestedMessage('luggage', 'ja'))).toBeVisible();
    await finder.locator('#open button').first().click();
    await finder.getByRole('link', { name: ja.conversation.statements.handedIn }).click();
    await finder.getByRole('radio', { name: ja.conversation.placeKinds.airport }).check();
    await finder.locator('#place').fill('第3ターミナル');
    await finder.locator('#place').press('Enter');

    const finderEmail = `${randomUUID()}@example.jp`;
    await finder.getByPlaceholder('name@example.com').fill(finderEmail);
    await finder.getByPlaceholder('name@example.com').press('Enter');
    await expect(finder.getByText(finderEmail)).toBeVisible();
    await finder.goto('about:blank');

    await page.goto(await mailedLink(server, mailbox, email, '/app/chats/'));
    await see(words.conversation.placeKinds.airport);
    await expectAccessible(page);
    await button(page, words.conversation.quickReplies.onMyWay).click();
    await finder.goto(await mailedLink(server, mailbox, finderEmail, '/t/'));
    await finder.getByRole('main').getByRole('button').click();
    await expect(finder.getByText(ja.conversation.quickReplies.onMyWay)).toBeVisible();
    expect(latinIn(await wordsOn(finder))).toEqual([]);
    await button(page, words.chats.recovered.action).click();
    await see(words.chats.recovered.title);
    await button(page, words.chats.recovered.confirm).click();
    await see(words.chats.ended.closed);

    for (const [screen, text] of [
      ['', name],
      ['/chats', name],
      ['/paywall', words.plan.restore],
      ['/settings', words.settings.devices.current],
    ]) {
      await page.goto(`/app${screen}`);
      await see(text);
    }
    const mailTo = (address: string) =>
      mailbox.mails
        .flatMap(({ to, subject, text }) => (to === address ? [subject, text] : []))
        .join(' ');
    expect(foreignIn(mailTo(email))).toEqual([]);
    expect(latinIn(mailTo(finderEmail))).toEqual([]);
  });
}

test('a chosen language reaches the mails, and outlasts signing out', async ({
  owner,
  ownerPage: page,
}) => {
  const de = tableOf('de');
  await button(page, 'Settings').click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: de.settings.title })).toBeVisible();
  await expect.poll(async () => (await owner.get('/me')).body.language).toBe('de');

  await button(page, de.settings.signOut.label).click();
  await page.getByRole('dialog').getByRole('button', { name: de.settings.signOut.label }).click();
  await expect(button(page, de.auth.send)).toBeVisible();
  await page.reload();
  await expect(button(page, de.auth.send)).toBeVisible();
});

test('a device in another language gets English, unless its link names one', async ({
  newBrowser,
}) => {
  const page = await newBrowser({ locale: 'sv-SE' });
  await page.goto('/app');
  await expect(button(page, en.auth.send)).toBeVisible();
  expect(foreignWordFinder(ja, en)(await wordsOn(page))).toContain('password');
  await page.goto('/app/sign-in?lang=ja');
  await expect(button(page, ja.auth.send)).toBeVisible();
});
