import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';

export const LOST_TAG = {
  mode: 'lost',
  lostMessage: 'Please call, reward offered',
  reward: '€50',
  contact: {
    phone: '+351912345678',
    email: 'me@example.com',
    whatsapp: '+14155552671',
    address: 'Rua Augusta 1',
  },
  visibility: { lost: ['phone', 'email', 'whatsapp', 'address'] },
};

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const draft = (page: Page) => page.locator('textarea');
export const bubbles = (page: Page) => page.getByRole('log').locator('p');

export async function openChat(page: Page, tag) {
  await page.goto(tag.url);
  await page.locator('#open button').click();
  await expect(page.locator('#chat')).toBeVisible();
}

export async function write(page: Page, text: string) {
  await draft(page).fill(text);
  await page.locator('#entry button').click();
}

/** Writes, and waits until the message is stored. */
export async function say(page: Page, text: string) {
  await write(page, text);
  await expect(page.locator('#log > :not(.unsent)', { hasText: text })).toBeVisible();
}

export const chatsOf = async (owner) => (await owner.get('/chats')).body.chats;

export async function storedBodies(owner, chatId: string) {
  const { messages } = (await owner.get(`/chats/${chatId}/messages`)).body;
  return messages.map(({ body }) => body);
}

/** A new tag whose finder, on `page`, has sent one message. */
export async function beginChat(page: Page, owner, fields = {}) {
  const tag = await owner.createTag(fields);
  await openChat(page, tag);
  await say(page, 'Found it at gate 12');
  const [chat] = await chatsOf(owner);
  return { tag, chatId: chat.id };
}

export async function privateLink(page: Page) {
  await page.getByText('Copy a private link to this chat').click();
  return page.locator('#link').inputValue();
}

/** As a proxy does that drops every upgrade. */
export const blockSockets = (page: Page) =>
  page.routeWebSocket(/\/ws$/, (socket) => socket.close());

/** A headless browser counts every page as visible. */
export function setHidden(page: Page, hidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

export async function switchLanguage(page: Page, name: string) {
  await page.locator('footer summary').click();
  await page.locator('nav').getByText(name).click();
}

export const seenByFinder = async (owner, chatId: string) =>
  (await owner.get(`/chats/${chatId}/messages`)).body.seen.finder;
