import { readFile } from 'node:fs/promises';
import { printedPages } from '../../server/test/support/printing';
import { decodeQr, expect, LAN_HOST, test } from '../support/fixtures';
import { button, expectAccessibleInBothSchemes } from './steps';

async function openLabelSheet(page, tag) {
  await page.goto(`/app/tags/${tag.id}`);
  await button(page, 'Print or share QR').click();
  await expect(button(page, /^Download PDF/)).toBeVisible();
}

async function download(page, format: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, new RegExp(`^Download ${format}`)).click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('the label downloads as PDF and PNG, under a warning about localhost', async ({
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  await openLabelSheet(page, tag);
  await expect(page.getByText(/works only on the computer that runs the server/)).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  const pdf = await download(page, 'PDF');
  expect(pdf.name).toBe(`tag-Blue-suitcase-${tag.shortCode}.pdf`);
  expect(pdf.bytes.toString('latin1')).toMatch(/^%PDF[^]*%%EOF\s*$/);
  expect(await decodeQr((await download(page, 'PNG')).bytes)).toBe(tag.url);

  await page.context().setOffline(true);
  await button(page, /^Download PDF/).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Offline, try again');
});

for (const [hostName, warnings] of [
  [LAN_HOST, [/works only on your local network/]],
  ['tags.example', []],
] as const) {
  test.describe(`on ${hostName}`, () => {
    test.use({ hostName });

    test('the sheet warns only if a stranger cannot reach the server', async ({
      owner,
      ownerPage: page,
    }) => {
      await openLabelSheet(page, await owner.createTag());
      await expect(page.getByText(/A finder cannot open this tag/)).toHaveText([...warnings]);
    });
  });
}

test("the label's second language is the owner's choice, and is remembered", async ({
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  await openLabelSheet(page, tag);
  await button(page, /^Languages on the label/).click();
  await page.getByRole('radio', { name: 'English + Tiếng Việt' }).click();
  await openLabelSheet(page, tag);
  const [{ text }] = await printedPages((await download(page, 'PDF')).bytes);
  expect(text).toMatch(/Scan to message the owner\s+Bạn nhặt được\?/);
});
