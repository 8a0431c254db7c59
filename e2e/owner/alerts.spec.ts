import type { Page } from '@playwright/test';
import { MINUTE } from '@qr-tag/core/limits';
import { finderClient } from '../../server/test/support/clients';
import { linksIn, smtpError } from '../../server/test/support/mailbox';
import { expect, test } from '../support/fixtures';
import { recordAcknowledgements } from './alert-steps';
import {
  button,
  chatAbout,
  expectAccessibleInBothSchemes,
  gotoLive,
  inDatabase,
  LISBON,
  send,
  setVisibility,
} from './steps';

const scannedIn = (city: string) => `Your tag 'Blue suitcase' was scanned in ${city}`;

/** Keeps the browser's own notifications within reach, since no test can see the desktop. */
async function allowNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.raised.push(this);
      }
    };
  });
  return () => page.evaluate(() => window.raised.map(({ title }) => title));
}

test('Acceptance 6: with the app hidden, a notification names the tag and the city', async ({
  owner,
  ownerPage: page,
  newBrowser,
}) => {
  const tag = await owner.createTag();
  const raised = await allowNotifications(page);
  const acknowledged = recordAcknowledgements(page);
  await gotoLive(page, '/app');
  await setVisibility(page, 'hidden');

  await (await newBrowser({ address: LISBON })).goto(tag.url);
  await expect.poll(raised, { timeout: 10_000 }).toEqual([scannedIn('Lisbon')]);
  expect(acknowledged).toEqual([]);

  await page.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`/app/tags/${tag.id}`);
  await expect.poll(() => acknowledged).toHaveLength(1);
  await button(page, 'Scan history').click();
  await expect(page.getByRole('group', { name: 'Scan history' })).toContainText('Lisbon');
});

test('Acceptance 6: with no app connected, an email comes within 10 seconds', async ({
  owner,
  mailbox,
  finderPage,
  openApp,
}) => {
  const tag = await owner.createTag();
  await finderPage.goto(tag.url);
  const alerts = () => mailbox.sentTo(owner.email);
  await expect
    .poll(alerts, { timeout: 10_000, intervals: [100] })
    .toMatchObject([{ subject: scannedIn('Unknown city') }]);

  const page = await openApp();
  await page.goto(linksIn(alerts()[0])[0]);
  await button(page, 'Scan history').click();
  await expect(page.getByRole('group', { name: 'Scan history' })).toContainText('Unknown city');
});

test('an app in use takes the alert, and a tab left alone lets the email go', async ({
  server,
  owner,
  ownerPage: page,
  mailbox,
}) => {
  await owner.buy();
  const suitcase = await owner.createTag();
  const keys = await owner.createTag({ name: 'House keys' });
  await gotoLive(page, '/app');

  const finder = await chatAbout(server, suitcase, 'Hello');
  await button(page, "New message about 'Blue suitcase'").click();
  await expect(page).toHaveURL(`/app/chats/${finder.id}`);

  await page.clock.setFixedTime(Date.now() + 5 * MINUTE);
  await finderClient(server.url, keys.shortCode).scan();
  await mailbox.take(owner.email, /House keys/);
  // The first alert fell due before the second, so its email would be here by now.
  const mine = mailbox.mails.filter(({ to }) => to === owner.email);
  expect(mine.filter(({ subject }) => subject.includes('Blue suitcase'))).toEqual([]);
});

test('with notifications denied, a banner leads to Settings and scans still fill the history', async ({
  owner,
  ownerPage: page,
  newBrowser,
  finderPage,
}) => {
  const tag = await owner.createTag();
  // Granting an empty list denies the rest.
  await page.context().grantPermissions([]);
  await gotoLive(page, '/app');
  await button(page, 'Open settings').click();
  await expect(page.getByText(/Allow them in your browser/)).toBeVisible();

  await gotoLive(page, `/app/tags/${tag.id}/scans`);
  const history = page.getByRole('group', { name: 'Scan history' });
  await expect(history).toContainText('No scans yet');
  await finderPage.goto(tag.url);
  const inLisbon = await newBrowser({ address: LISBON });
  await inLisbon.goto(tag.url);
  await expect(history).toContainText(/Today.*LisbonNo chat.*Unknown cityNo chat/);
  await inLisbon.getByText('Message the owner').click();
  await send(inLisbon, 'I have it');
  await expect(history).toContainText(/LisbonChat started.*Unknown cityNo chat/);
  await expect(history.getByRole('link', { name: /DB-IP/ })).toHaveAttribute(
    'href',
    'https://db-ip.com',
  );
  await expectAccessibleInBothSchemes(page);

  await button(page, /Lisbon/).click();
  await expect(page.getByRole('heading', { name: 'Finder 1' })).toBeVisible();
});

test('a long scan history reads on as it is scrolled', async ({ server, owner, openApp }) => {
  const tag = await owner.createTag();
  inDatabase(server, (db) => {
    const insert = db.prepare('insert into scans (tagId, at, seq, city) values (?, ?, ?, ?)');
    for (let seq = 1; seq <= 120; seq++) insert.run(tag.id, seq * MINUTE, seq, `City ${seq}`);
  });
  const page = await openApp();
  await page.goto(`/app/tags/${tag.id}/scans`);
  await page.getByText('City 120').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Near City 1', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('an email’s link in a signed-out browser offers the same chat in the app', async ({
  server,
  owner,
  mailbox,
  page,
}) => {
  const chat = await chatAbout(server, await owner.createTag(), 'Hello');
  await page.goto(linksIn(await mailbox.take(owner.email, /New message/))[0]);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const opened: string[] = [];
  browser.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
  await button(page, 'Open in the app').click();
  await expect.poll(() => opened).toEqual([`qrluggagetag://chats/${chat.id}`]);
});

test('the app says that mail is failing, and what turning email alerts off leaves', async ({
  server,
  owner,
  mailbox,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  mailbox.faults.recipient = (to) => to === owner.email && Promise.reject(smtpError(550));
  await page.goto('about:blank');
  await finderClient(server.url, tag.shortCode).scan();
  await gotoLive(page, '/app');
  await expect(page.getByText(`Mail to ${owner.email} is failing`)).toBeVisible({
    timeout: 20_000,
  });
  mailbox.faults.recipient = null;

  await button(page, 'Open settings').first().click();
  const toggle = page.getByRole('switch', { name: 'Email alerts' });
  await expect(page.getByText(/are emailed/)).toBeVisible();
  await toggle.click();
  await expect(page.getByRole('dialog')).toContainText('nothing tells you of them');
  await button(page, 'Turn off').click();
  await expect(toggle).not.toBeChecked();
  await expect(page.getByText(/are emailed/)).toBeHidden();
  await expect(page.getByText(/alerted only while the app is running/)).toBeVisible();
});
