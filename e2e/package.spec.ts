import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { upgradeFirstRelease } from './support/first-release';
import { test as base, decodeQr, expect } from './support/fixtures';
import { installPackage } from './support/install-package';
import { signInPage } from './support/sign-in';
import { startSite } from './support/site';

const test = base.extend<{ installed: string }>({
  installed: [
    async ({}, use) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'qr-tag-package-'));
      await installPackage(folder);
      await use(path.join(folder, 'node_modules'));
      rmSync(folder, { recursive: true });
    },
    { timeout: (process.env.PACKAGE_SOURCE ? 20 : 5) * 60_000 },
  ],
  async server({ installed, mailbox }, use) {
    const command = [path.join(installed, '.bin/qr-luggage-tag')];
    const site = await startSite(mailbox, { command });
    await use(site);
    await site.dispose();
  },
});

test('the installed package upgrades a data folder and runs the main job, without Expo', async ({
  installed,
  server,
  mailbox,
  page,
  newBrowser,
}) => {
  const toolchain = ['expo', 'metro', 'react-native', 'typescript', 'esbuild'];
  expect(toolchain.filter((name) => existsSync(path.join(installed, name)))).toEqual([]);
  const failedFiles: string[] = [];
  page.on('response', (answer) => answer.status() >= 400 && failedFiles.push(answer.url()));

  const { owner, tag: printedBefore } = await upgradeFirstRelease(server);
  await signInPage(page, server, mailbox, owner.email);
  await expect(page.getByText(printedBefore.name, { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'New tag' }).click();
  await page.getByLabel(/Item name/).fill('Red holdall');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('img', { name: 'QR code for Red holdall' })).toBeVisible();
  const [tag] = (await owner.get('/tags')).body.tags;
  expect((await owner.get(`/tags/${tag.id}/qr.pdf`)).text).toMatch(/^%PDF/);

  const finder = await newBrowser({ address: '95.92.143.1' });
  await finder.goto(await decodeQr((await owner.get(`/tags/${tag.id}/qr.png`)).bytes));
  await expect(page.getByText('Near Lisbon', { exact: true })).toBeVisible();
  await finder.getByText('Message the owner').click();
  await finder.getByRole('textbox', { name: 'Message' }).fill('Found it at gate 12');
  await finder.getByRole('button', { name: 'Send', exact: true }).click();

  await page.getByRole('button', { name: /Open chats/ }).click();
  await page.getByRole('button', { name: /Finder 1/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(finder.getByText('On my way')).toBeVisible();
  expect(failedFiles).toEqual([]);

  await finder.goto(printedBefore.url);
  await expect(finder.getByText('Please call 🧳')).toBeVisible();
});
