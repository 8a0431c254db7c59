import type { Page } from '@playwright/test';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT } from '../../scripts/run';
import { button, chatAbout, messageBox, setVisibility } from '../owner/steps';
import { decodeQr, expect, test } from '../support/fixtures';
import { startSite } from '../support/site';
import { tableOf } from './tables';

const vi = tableOf('vi');

test.use({ serviceWorkers: 'allow' });

const storedForOffline = (page: Page, language = 'en') =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.scriptURL ?? ''))
    .toContain(`language=${language}`);

const storedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** A server that runs from a copy of the build, so that a test can stop it or upgrade it. */
const withOwnCopy = test.extend<{ copy: string }>({
  async copy({}, use) {
    const copy = mkdtempSync(path.join(tmpdir(), 'qr-tag-release-'));
    cpSync(path.join(ROOT, 'dist'), path.join(copy, 'dist'), { recursive: true });
    for (const name of ['node_modules', 'package.json']) {
      symlinkSync(path.join(ROOT, name), path.join(copy, name));
    }
    await use(copy);
    rmSync(copy, { recursive: true });
  },
  async server({ copy, mailbox }, use) {
    const command = [process.execPath, path.join(copy, 'dist/server/main.js')];
    const site = await startSite(mailbox, { command });
    await use(site);
    await site.dispose();
  },
});

/** Does what a build of changed code does, and returns the name of the script that it replaced. */
function releaseAgain(copy: string): string {
  const app = path.join(copy, 'dist/app');
  const [script] = globSync('**/entry-*.js', { cwd: app, absolute: true });
  const [before, after] = [path.basename(script), `entry-${'0'.repeat(32)}.js`];
  writeFileSync(script.replace(before, after), `window.release = 2;${readFileSync(script)}`);
  for (const file of [script, ...globSync('**/*.{br,gz}', { cwd: app, absolute: true })])
    rmSync(file);
  for (const file of ['index.html', 'service-worker.js'].map((name) => path.join(app, name))) {
    const text = readFileSync(file, 'utf8');
    writeFileSync(file, text.replace(before, after).replace('revision:"', 'revision:"2'));
  }
  return before;
}

withOwnCopy(
  'the app starts with no network, in its language',
  async ({ owner, openApp, server }) => {
    const tag = await owner.createTag({ name: 'Va li xanh' });
    const page = await openApp();
    await expect(page.getByText(tag.name)).toBeVisible();
    await page.goto('/app/settings');
    await button(page, /^Language/).click();
    await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
    await expect(page.getByRole('heading', { name: vi.settings.title })).toBeVisible();
    await storedForOffline(page, 'vi');

    await server.stop();
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.goto('/app');
    await expect(page.getByRole('heading', { name: vi.tags.list.title })).toBeVisible();
    await page.getByText(tag.name).click();
    await page.waitForURL(`**/tags/${tag.id}`);
    await page.reload();
    const qr = page.getByRole('img', { name: tag.name });
    await expect(async () => expect(await decodeQr(await qr.screenshot())).toBe(tag.url)).toPass();

    await page.goto('/app/settings');
    await page.getByRole('button', { name: vi.common.language.title }).click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(page.getByText(vi.common.language.notLoaded)).toBeVisible();
  },
);

withOwnCopy(
  'a new release is picked up, and loses no draft',
  async ({ owner, openApp, server, copy }) => {
    const chat = await chatAbout(server, await owner.createTag(), 'Found it');
    const page = await openApp();
    await page.goto(`/app/chats/${chat.id}`);
    await storedForOffline(page);
    await messageBox(page).fill('Half a thought');
    const release = () => page.evaluate(() => window['release'] ?? 1).catch(() => null);

    const oldScript = releaseAgain(copy);
    await setVisibility(page, 'visible');
    await expect.poll(async () => String(await storedPaths(page))).not.toContain(oldScript);
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'My tags' })).toBeVisible();
    expect(await release(), 'no reload while something was being typed').toBe(1);

    await setVisibility(page, 'hidden');
    await expect.poll(release).toBe(2);
    await page.goto(`/app/chats/${chat.id}`);
    await expect(messageBox(page)).toHaveValue('Half a thought');
  },
);

test("it can be installed, and keeps no API answer and no finder's page", async ({
  owner,
  openApp,
}) => {
  const tag = await owner.createTag();
  const page = await openApp();
  await storedForOffline(page);
  const answered: string[] = [];
  page.on('response', (answer) => {
    if (answer.fromServiceWorker()) answered.push(new URL(answer.url()).pathname);
  });
  await Promise.all([page.waitForResponse('**/me'), page.goto(`/app/tags/${tag.id}`)]);

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.goto(tag.url);
  expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();
  expect(answered).toContain(`/app/tags/${tag.id}`);
  const paths = [...answered, ...(await storedPaths(page))];
  expect(paths.filter((one) => !one.startsWith('/app/'))).toEqual([]);
  expect(
    paths.filter((one) => /\/[a-z]{2}-\w{32}\.js$/.test(one)),
    'other languages',
  ).toEqual([]);
});
