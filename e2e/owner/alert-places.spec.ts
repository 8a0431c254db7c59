import type { Locator, Page } from '@playwright/test';
import { finderClient } from '../../server/test/support/clients';
import { expect, test } from '../support/fixtures';
import { recordAcknowledgements } from './alert-steps';
import { button, chatAbout, expectAccessibleInBothSchemes, gotoLive, LISBON } from './steps';

test.use({ viewport: { width: 320, height: 568 } });

const scan = (server, { shortCode }) =>
  finderClient(server.url, shortCode, { 'x-forwarded-for': LISBON }).scan();
const alertAbout = (page: Page, name: string) => button(page, new RegExp(`^Your tag '${name}'`));

/** The names of the controls that lie under a notice. */
function coveredBy(notice: Locator) {
  return notice.evaluate((element) => {
    const strip = element.closest('[role=status]');
    const { left, right, top, bottom } = strip.getBoundingClientRect();
    const covered = new Set<string>();
    for (let x = left + 1; x < right; x += 10) {
      for (let y = top + 1; y < bottom; y += 10) {
        for (const under of document.elementsFromPoint(x, y)) {
          if (under.matches('button, a, input, textarea') && !strip.contains(under)) {
            covered.add(under.ariaLabel ?? under.textContent);
          }
        }
      }
    }
    return [...covered];
  });
}

test('an alert is drawn above an open sheet, and leads from there to its tag', async ({
  server,
  owner,
  openApp,
}) => {
  await owner.buy();
  const [suitcase, keys] = [await owner.createTag(), await owner.createTag({ name: 'Spare key' })];
  const page = await openApp();
  await gotoLive(page, `/app/tags/${suitcase.id}`);
  await button(page, /^Print/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await scan(server, keys);
  await expect(alertAbout(page, 'Spare key')).toContainText('can be far off');
  await alertAbout(page, 'Spare key').click();
  await expect(page).toHaveURL(`/app/tags/${keys.id}`);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('alerts that come together take turns, and each is acknowledged only once shown', async ({
  server,
  owner,
  openApp,
}) => {
  await owner.buy();
  const tags = await Promise.all(['One', 'Two', 'Three'].map((name) => owner.createTag({ name })));
  const page = await openApp();
  const acknowledged = recordAcknowledgements(page);
  await gotoLive(page, '/app');
  for (const tag of tags) await scan(server, tag);

  await expect(alertAbout(page, '.*')).toHaveText([/'One'/, /'Two'/]);
  await expect.poll(() => acknowledged).toHaveLength(2);
  await button(page, 'Hide this alert').first().click();
  await expect(alertAbout(page, 'Three')).toBeVisible();
  await expect.poll(() => acknowledged).toHaveLength(3);
  await expectAccessibleInBothSchemes(page);
});

test('neither an alert nor a toast covers a control', async ({ server, owner, openApp }) => {
  await owner.buy();
  const [suitcase, keys] = [await owner.createTag(), await owner.createTag({ name: 'Spare key' })];
  const chat = await chatAbout(server, suitcase, 'Hello');
  const page = await openApp();
  await gotoLive(page, `/app/chats/${chat.id}`);
  await scan(server, keys);
  expect(await coveredBy(alertAbout(page, 'Spare key'))).toEqual([]);

  await alertAbout(page, 'Spare key').click();
  await button(page, /^Copy/).click();
  expect(await coveredBy(page.getByRole('status').getByText(/cop(y|ied)/i))).toEqual([]);
});
