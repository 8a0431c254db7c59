/** A return between two people who share no language and are never online together. */
import type { Page } from '@playwright/test';
import { LANGUAGES } from '@qr-tag/core/languages';
import { SHARED_TEXTS } from '@qr-tag/core/locales/all';
import { WORDS } from '@qr-tag/finder/languages';
import { linksIn } from '../server/test/support/mailbox';
import { bubble, button, inDatabase, LISBON } from './owner/steps';
import { upgradeFirstRelease } from './support/first-release';
import { expect, test } from './support/fixtures';
import { signInPage } from './support/sign-in';

async function newlyLostTag(server) {
  const owner = await server.signIn();
  return { owner, tag: await owner.createTag({ mode: 'lost' }) };
}

async function tagLostBeforeTheUpgrade(server, mailbox) {
  const upgraded = await upgradeFirstRelease(server);
  // This alert was waiting in the old database.
  const hasCity = ({ text }) => text.includes("Your tag 'Blue suitcase' was scanned in Lisbon");
  await expect.poll(() => mailbox.sentTo('owner@example.com').some(hasCity)).toBe(true);
  return upgraded;
}

/** Ends the server's waits early, since their lengths are tested with a clock of the test's own. */
async function mailWithLink(server, mailbox, to: string, path: string, count = 1) {
  const received = () => mailbox.sentTo(to).filter(({ text }) => text.includes(path));
  await expect
    .poll(() => {
      inDatabase(server, (db) =>
        db.exec(`update tags set heldUntil = 1 where heldUntil > 1;
          update outbox set dueAt = 0 where scheduledAt = createdAt`),
      );
      return received();
    })
    .toHaveLength(count);
  return received().at(-1);
}

const leave = (page: Page) => page.goto('about:blank');

// Each story has a server of its own.
test.use({ settings: {} });

for (const [title, language, lostTag, atTheDesk] of [
  ['Japanese', 'ja', newlyLostTag, /引き取りに来ました/],
  ['Arabic, on a database from the first release', 'ar', tagLostBeforeTheUpgrade, /\p{sc=Arabic}/u],
] as const) {
  test(`a suitcase comes back from a finder who reads only ${title}`, async ({
    server,
    mailbox,
    page: app,
    newBrowser,
  }) => {
    const { owner, tag } = await lostTag(server, mailbox);
    const words = WORDS[language];
    const finderEmail = `finder-${language}@example.org`;
    const ownerReceived: string[] = [];
    app.on('response', (response) => {
      const isData = response.headers()['content-type']?.includes('json');
      if (isData)
        void response.text().then(
          (text) => ownerReceived.push(text),
          () => {},
        );
    });
    app.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => ownerReceived.push(String(payload))),
    );

    /** A mail program opens links in a browser that has neither the cookie nor the language. */
    async function followReplyMail(count: number) {
      const mail = await mailWithLink(server, mailbox, finderEmail, '/reply/', count);
      expect(mail.subject).toBe(SHARED_TEXTS[language].notices.reply.subject);
      const page = await newBrowser();
      await page.goto(linksIn(mail)[0]);
      await button(page, words.readReply).click();
      await expect(page.locator('html')).toHaveAttribute('dir', LANGUAGES[language].direction);
      return page;
    }

    await test.step('the finder hands it in, gives an address and leaves', async () => {
      const page = await newBrowser({ locale: language, address: LISBON });
      await page.goto(tag.url);
      await page.locator('#open button').click();
      await page.getByText(words.statements.handedIn).click();
      await page.locator('#place').fill('Terminal 3');
      await page.getByRole('radio', { name: words.placeKinds.airport }).check();
      await page.locator('#reference').fill('H-2291');
      await button(page, words.where.send).click();
      await page.locator('#email').fill(finderEmail);
      await button(page, words.leaving.emailMe).click();
      await expect(page.getByText(words.leaving.emailSet)).toContainText(finderEmail);
      await leave(page);
    });

    const [chat] = (await owner.get('/chats')).body.chats;
    await test.step('the owner follows the alert, sees where it is, answers and leaves', async () => {
      const alert = await mailWithLink(server, mailbox, owner.email, `/chats/${chat.id}`);
      await signInPage(app, server, mailbox, owner.email);
      await app.goto(linksIn(alert)[0]);
      await expect(app.getByRole('group', { name: 'Where it is now' })).toContainText(
        /Airport lost and found.*Terminal 3.*H-2291/,
      );
      await expect(app.getByText('Near Lisbon').last()).toBeVisible();
      await expect(app.getByText(`Reads ${title.split(',')[0]}`)).toBeVisible();
      await button(app, 'Please keep it safe').click();
      await expect(app.getByText(/Sent · the finder gets an email/)).toBeVisible();
      await leave(app);
    });

    await test.step('the finder comes back by the mail, answers and leaves', async () => {
      const page = await followReplyMail(1);
      await expect(page.locator('#log')).toContainText(words.quickReplies.keepItSafe);
      await button(page, words.quickReplies.yes).click();
      await expect
        .poll(async () => (await owner.get(`/chats/${chat.id}/messages`)).body.messages)
        .toHaveLength(3);
      await leave(page);
    });

    await test.step('the owner collects it', async () => {
      await app.goto(`/app/chats/${chat.id}`);
      await expect(bubble(app, 'Finder', 'Yes')).toBeVisible();
      await button(app, 'Show at the desk').click();
      await expect(app.getByRole('dialog').getByRole('heading')).toHaveText(atTheDesk);
      await expect(app.getByRole('dialog')).toContainText('H-2291');
      await app.getByRole('dialog').getByRole('button').first().click();
      await button(app, 'I got it back').click();
      await button(app, 'Yes, I have it').click();
      await expect(app.getByText('Glad you have it back!')).toBeVisible();
      await leave(app);
    });

    await test.step('the finder is thanked', async () => {
      const page = await followReplyMail(2);
      await expect(page.locator('#log')).toContainText(words.quickReplies.gotItBack);
      await expect(page.getByText(words.ended)).toBeVisible();
    });

    expect((await owner.get(`/tags/${tag.id}`)).body.mode).toBe('normal');
    const seen = JSON.stringify([ownerReceived, mailbox.sentTo(owner.email), server.output()]);
    expect(seen).toContain('H-2291');
    expect(seen).not.toContain(finderEmail);
  });
}
