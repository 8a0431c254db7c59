import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, decodeQr, expect } from './support/fixtures';
import { installPackage } from './support/install-package';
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

test('the installed package runs the main job outside the checkout, without Expo', async ({
  installed,
  owner,
  page,
  openApp,
  newBrowser,
}) => {
  const toolchain = ['expo', 'metro', 'react-native', 'typescript', 'esbuild'];
  expect(toolchain.filter((name) => existsSync(path.join(installed, name)))).toEqual([]);
  const failedFiles: string[] = [];
  page.on('response', (answer) => answer.status() >= 400 && failedFiles.push(answer.url()));

  await openApp();
  await page.getByRole('button', { name: 'New tag' }).click();
  await page.getByLabel(/Item name/).fill('Blue suitcase');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('img', { name: 'QR code for Blue suitcase' })).toBeVisible();
  const [tag] = (await owner.get('/tags')).body.tags;
  expect((await owner.get(`/tags/${tag.id}/qr.pdf`)).text).toMatch(/^%PDF/);

  const finder = await newBrowser({ address: '95.92.143.1' });
  await finder.goto(await decodeQr((await owner.get(`/tags/${tag.id}/qr.png`)).bytes));
  await expect(page.getByText('Lisbon', { exact: true })).toBeVisible();
  await finder.getByText('Message the owner').click();
  await finder.getByRole('textbox', { name: 'Message' }).fill('Found it at gate 12');
  await finder.getByRole('button', { name: 'Send', exact: true }).click();

  await page.getByRole('button', { name: /Open chats/ }).click();
  await page.getByRole('button', { name: /Finder 1/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(finder.getByText('On my way')).toBeVisible();
  expect(failedFiles).toEqual([]);
});
