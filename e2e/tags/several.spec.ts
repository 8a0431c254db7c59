import { readFile } from 'node:fs/promises';
import { createHousehold, storedModes } from '../../server/test/support/household';
import { button, expectAccessibleInBothSchemes } from '../owner/steps';
import { expect, test } from '../support/fixtures';
import { labelsOn, printedPages } from '../../server/test/support/printing';

const sheet = (page) => page.getByRole('dialog');
const modeRow = (page, mode) => sheet(page).getByRole('radio', { name: mode });
const row = (page, name) => page.getByRole('checkbox', { name });
const showingEmail = { contact: { email: 'me@example.com' }, visibility: { traveling: ['email'] } };

/** Answers a function that tells how many taps the page has had since. */
async function countTaps(page) {
  const taps = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('click', () => seen.count++, true);
    return seen;
  });
  return () => taps.evaluate(({ count }) => count);
}

async function selectAll(page) {
  await button(page, 'Select tags').click();
  await button(page, 'Select all').click();
}

async function chooseMode(page, mode) {
  await button(page, 'Set mode').click();
  await modeRow(page, mode).click();
}

test('nine tags go to Traveling in five taps, after naming the one that will show more', async ({
  owner,
  openApp,
  finderPage,
}) => {
  const tags = await createHousehold(owner, { 'Cabin bag': showingEmail });
  await finderPage.goto(tags[2].url);
  const page = await openApp();
  const taps = await countTaps(page);
  await selectAll(page);
  await chooseMode(page, 'Traveling');
  await expect(sheet(page).getByText('Finders will also see')).toHaveText(
    'Finders will also see email on “Cabin bag”.',
  );
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Switch 9 tags to Traveling').click();
  await expect(page.getByRole('radio', { name: 'Traveling 9' })).toBeVisible();
  expect(await taps()).toBe(5);
  expect(await storedModes(owner)).toEqual(Array(9).fill('traveling'));
  await expect(finderPage.getByText('me@example.com')).toBeVisible();
});

test('nine tags print in five taps on two pages, each QR under its own name', async ({
  owner,
  openApp,
}) => {
  const tags = await createHousehold(owner, { 'Blue suitcase': { mode: 'lost' } });
  const page = await openApp();
  const taps = await countTaps(page);
  await selectAll(page);
  await button(page, 'Print').click();
  await button(page, 'Print Lost tags too').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Download PDF/).click(),
  ]);
  expect(await taps()).toBe(5);

  const pages = await printedPages(await readFile(await file.path()));
  expect(pages).toHaveLength(2);
  const widths = [54, 54, 54, 38, 38, 38, 22, 22, 22];
  const wanted = tags.map(({ name, url, itemType }, index) => ({
    name,
    url,
    width: widths[index],
    back: itemType === 'luggage' ? url : undefined,
  }));
  expect(new Set(await labelsOn(pages))).toEqual(new Set(wanted));
});

test('Select all leaves out Lost tags, also one reported lost meanwhile, unless picked by hand', async ({
  owner,
  openApp,
}) => {
  const tags = await createHousehold(owner, {
    'Blue suitcase': { mode: 'lost' },
    'Red suitcase': { mode: 'lost' },
  });
  const page = await openApp();
  await selectAll(page);
  await expect(row(page, 'Blue suitcase')).toContainText('Lost · keeps its mode');
  await expect(row(page, 'Blue suitcase')).not.toBeChecked();
  await expectAccessibleInBothSchemes(page);
  await row(page, 'Red suitcase').click();
  await chooseMode(page, 'Traveling');
  await expect(sheet(page)).toContainText('No longer marked Lost: “Red suitcase”.');

  await owner.editTag(tags[2].id, { mode: 'lost' });
  await owner.editTag(tags[5].id, showingEmail);
  await button(page, 'Switch 8 tags to Traveling').click();
  await expect(sheet(page).getByRole('alert')).toContainText('changed elsewhere');
  await expect(sheet(page)).toContainText('email on “Laptop”');
  expect(await storedModes(owner)).not.toContain('traveling');
  await button(page, 'Switch 7 tags to Traveling').click();
  await expect(sheet(page)).toBeHidden();
  expect(await storedModes(owner)).toEqual([
    'lost',
    'traveling',
    'lost',
    ...Array(6).fill('traveling'),
  ]);
});

test('a switch whose answer is lost says so, and trying again changes nothing twice', async ({
  owner,
  openApp,
}) => {
  await createHousehold(owner);
  const page = await openApp();
  await page.route('**/tags/mode', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await selectAll(page);
  await chooseMode(page, 'Lost');
  await button(page, 'Switch 9 tags to Lost').click();
  await expect(sheet(page).getByRole('alert')).toContainText('the mode may have changed');
  await button(page, 'Switch 9 tags to Lost').click();
  await expect(page.getByText('9 tags are now in Lost mode.')).toBeVisible();
  expect((await owner.get('/tags')).body.tags.map(({ version }) => version)).toEqual(
    Array(9).fill(2),
  );
});

test('locked tags say why they are out of a switch', async ({ owner, openApp }) => {
  await createHousehold(owner);
  await owner.post('/billing/cancel', { immediately: true });
  const page = await openApp();
  await selectAll(page);
  await expect(row(page, 'Camera')).toContainText('locked on the free plan');
  await chooseMode(page, 'Traveling');
  await expect(sheet(page)).toContainText('Left out, since the free plan edits one tag');
  await button(page, 'Switch 1 tag to Traveling').click();
  await expect(sheet(page)).toBeHidden();
  expect(await storedModes(owner)).toEqual([...Array(8).fill('normal'), 'traveling']);
});

test('a switch that fails after its sheet was closed is still reported', async ({
  owner,
  openApp,
}) => {
  await createHousehold(owner);
  const page = await openApp();
  const stalled = new Promise((resolve) => page.route('**/tags/mode', resolve));
  await selectAll(page);
  await chooseMode(page, 'Traveling');
  await button(page, 'Switch 9 tags to Traveling').click();
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toBeHidden();
  await (await stalled).abort();
  await expect(page.getByText(/^Offline, try again/)).toBeVisible();
  await expect(page.getByText('9 selected')).toBeVisible();
});
