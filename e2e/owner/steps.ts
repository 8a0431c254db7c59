/** What the tests of the owner's chats, alerts and account have in common. */
import type { Page } from '@playwright/test';
import { DAY } from '@qr-tag/core/limits';
import Database from 'better-sqlite3';
import path from 'node:path';
import { finderClient } from '../../server/test/support/clients';
import { expect, expectAccessible } from '../support/fixtures';

export const LISBON = '193.136.0.1';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const messageBox = (page: Page) => page.getByRole('textbox', { name: 'Message' });

/** A message in the owner's chat. */
export const bubble = (page: Page, from: 'You' | 'Finder', body: string) =>
  page.getByRole('article', { name: `${from}: ${body}`, exact: true });

/** Works on both sides. */
export async function send(page: Page, text: string) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}

export async function writeAsFinder(finderPage: Page, url: string, text: string) {
  await finderPage.goto(url);
  await finderPage.getByText('Message the owner').click();
  await send(finderPage, text);
}

/** A finder without a browser, who has said these things. */
export async function chatAbout(server, tag, ...texts: string[]) {
  const chat = await finderClient(server.url, tag.shortCode).startChat();
  for (const text of texts) expect((await chat.say(text)).status).toBe(201);
  return chat;
}

/** Resolves once the page's next socket is live. Call it before the page loads. */
function nextLiveSocket(page: Page) {
  return new Promise<void>((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).includes('"ready"') && resolve()),
    ),
  );
}

export async function gotoLive(page: Page, url: string) {
  // Or a socket of the page before could be taken for this one's.
  await page.goto('about:blank');
  await Promise.all([nextLiveSocket(page), page.goto(url)]);
}

/** A headless browser shows every page, so the page is told what a real one would tell it. */
export function setVisibility(page: Page, value: 'hidden' | 'visible') {
  return page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

export async function expectAccessibleInBothSchemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const ink = colorScheme === 'dark' ? 'rgb(255, 255, 255)' : 'rgb(77, 66, 57)';
    await expect(page.getByRole('heading').last()).toHaveCSS('color', ink);
    await expectAccessible(page);
  }
}

/** For states that would take weeks or hours to reach within the limits. */
export function inDatabase(server, change: (db: Database.Database) => void) {
  const db = new Database(path.join(server.env.DATA_DIR, 'qr-luggage-tag.sqlite'), {
    fileMustExist: true,
  });
  db.transaction(change).immediate(db);
  db.close();
}

/** Adds "Message N" for each N up to `last`, the even ones from the finder. */
export function fillChat(server, chatId: string, last: number, first = 1) {
  inDatabase(server, (db) => {
    const insert = db.prepare(
      'insert into messages (chatId, seq, clientId, sender, body, sentAt) values (?, ?, ?, ?, ?, ?)',
    );
    for (let seq = first; seq <= last; seq++) {
      const sender = seq % 2 ? 'owner' : 'finder';
      insert.run(chatId, seq, `id-${seq}`, sender, `Message ${seq}`, Date.now() - DAY + seq);
    }
    db.prepare('update chats set lastSeq = ? where id = ?').run(last, chatId);
  });
}
