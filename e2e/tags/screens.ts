import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';

export const PHONE = '+351912345678';
export const PHONE_SHOWN = '+351 912 345 678';

/** The controls of the tag screens. Screens further down the stack stay in the page, hidden. */
export function screens(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  return {
    button,
    field: (name: string) => page.getByRole('textbox', { name, exact: true }),
    radio: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }),
    cell: (channel: string, mode: string) =>
      page.getByRole('switch', { name: `Show ${channel} when ${mode}` }),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    preview: page.getByRole('group', { name: 'Finder page preview' }),
    qr: page.getByRole('img', { name: /^QR code for/ }),
    dialog: page.getByRole('dialog'),
    /** Saves and waits for Tag detail. */
    async save() {
      await button('Save').click();
      await expect(button('Edit')).toBeVisible();
    },
    async openDetail(name = 'Blue suitcase') {
      await page
        .getByRole('button', { name })
        .filter({ hasText: /scanned/i })
        .first()
        .click();
    },
    async openEditor(name?: string) {
      await this.openDetail(name);
      await button('Edit').click();
    },
  };
}

export const storedTags = async (owner) => (await owner.get('/tags')).body.tags;
export const storedTag = async (owner) => (await storedTags(owner))[0];
export const storedContact = async (owner) => (await owner.get('/me/contact')).body;

/** Lets the next such request reach the server, and loses its answer. */
export async function loseNextAnswer(page: Page, method: string) {
  let lost = false;
  await page.route(/\/tags(\/[^/]+)?$/, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** Holds the next PATCH of a tag back. The returned function lets it go on, or drops it. */
export async function stallNextSave(page: Page) {
  let decide;
  const decision = new Promise((resolve) => (decide = resolve));
  let stalled = false;
  await page.route(/\/tags\/[^/]+$/, async (route) => {
    if (stalled || route.request().method() !== 'PATCH') return route.fallback();
    stalled = true;
    await ((await decision) === 'drop' ? route.abort() : route.continue());
  });
  return (fate: 'deliver' | 'drop') => decide(fate);
}

/** The app hears of no change made elsewhere, as on a phone whose socket is dead. */
export async function muteSocket(page: Page) {
  await page.routeWebSocket(/\/ws$/, () => {});
}
