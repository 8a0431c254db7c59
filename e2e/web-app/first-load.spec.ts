import path from 'node:path';
import { FETCHED_LATER, FIRST_LOAD_BUDGET } from '../../scripts/build/app-files';
import { button, chatAbout } from '../owner/steps';
import { expect, test } from '../support/fixtures';
import { tableOf } from './tables';

const ru = tableOf('ru');

test('a splash shows before the script has come, and goes with the first screen', async ({
  page,
}) => {
  const held = new Promise<() => void>(
    (resolve) => void page.route('**/entry-*.js', (route) => resolve(() => route.continue())),
  );
  await page.goto('/app', { waitUntil: 'commit' });
  await expect(page.locator('#splash svg')).toBeVisible();
  (await held)();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await expect(page.locator('#splash')).toBeHidden();
});

test('a chat is usable within the budget, in the heaviest language', async ({
  owner,
  server,
  openApp,
  newBrowser,
}) => {
  const chat = await chatAbout(server, await owner.createTag(), 'Нашёл');
  const storageState = await (await openApp()).context().storageState();
  const page = await newBrowser({ locale: 'ru-RU', storageState });
  await page.route(`**/{${FETCHED_LATER}}-*.js`, (route) => route.abort());
  await page.goto(`/app/chats/${chat.id}`);
  await page.getByRole('textbox', { name: ru.chats.message }).fill('Спасибо');
  await button(page, ru.chats.send).click();
  await expect(
    page.getByRole('log').getByText(ru.chats.sentAt.replace('%{time}', '')),
  ).toBeVisible();

  const fetched = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntries().map((entry) => entry.toJSON());
  });
  const bytes = fetched.reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
  expect(bytes).toBeGreaterThan(FIRST_LOAD_BUDGET / 2);
  expect(bytes).toBeLessThanOrEqual(FIRST_LOAD_BUDGET);
  const languages = fetched.flatMap(
    ({ name }) => /^(\w\w)-.*js$/.exec(path.basename(name))?.[1] ?? [],
  );
  expect(languages).toEqual(['ru']);
});

test('a sheet opens even if its code could not be fetched at first', async ({
  ownerPage: page,
}) => {
  await page.route('**/sheet-library-*.js', (route) => route.abort());
  await page.goto('/app/settings');
  await Promise.all([page.waitForEvent('requestfailed'), button(page, /^Language/).click()]);
  await page.unrouteAll();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeInViewport();
});
