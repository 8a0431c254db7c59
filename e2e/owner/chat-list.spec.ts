import { DAY } from '@qr-tag/core/limits';
import { expect, test } from '../support/fixtures';
import {
  bubble,
  button,
  chatAbout,
  expectAccessibleInBothSchemes,
  gotoLive,
  inDatabase,
} from './steps';

test('the list filters by tag and keeps archived chats apart', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  await owner.buy();
  const suitcase = await owner.createTag();
  const keys = await owner.createTag({ name: 'House keys', itemType: 'keys' });
  const old = await chatAbout(server, suitcase, 'Long ago');
  await owner.patch(`/chats/${old.id}`, { status: 'closed' });
  inDatabase(server, (db) =>
    db.prepare('update chats set endedAt = ? where id = ?').run(Date.now() - 31 * DAY, old.id),
  );
  await chatAbout(server, suitcase, 'At gate 12', 'By the window');
  await chatAbout(server, keys, 'On the tram');

  await page.goto('/app/chats');
  const rows = button(page, /^Finder \d/);
  await expect(rows).toHaveText([/House keys.*On the tram/, /Finder 2.*By the window2/]);
  await expectAccessibleInBothSchemes(page);

  await button(page, 'All tags').click();
  await page.getByRole('radio', { name: 'Blue suitcase' }).click();
  await expect(rows).toHaveText([/Finder 2/]);
  await expect(page).toHaveURL(new RegExp(`tagId=${suitcase.id}`));
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(rows).toHaveText([/Finder 1Closed/]);
  await rows.click();
  await expect(bubble(page, 'Finder', 'Long ago')).toBeVisible();
});

test('an event re-reads its own tag and never the list of tags', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  await gotoLive(page, '/app');
  // Once this shows, the reads that follow a new connection are behind us.
  await owner.editTag(tag.id, { name: 'Red suitcase' });
  await expect(button(page, /Red suitcase/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  const paths = new Set<string>();
  page.on('request', (request) => paths.add(new URL(request.url()).pathname));

  const finder = await chatAbout(server, tag, 'Hello');
  await expect(button(page, 'Chats, 1 unread')).toBeVisible();
  await owner.post(`/chats/${finder.id}/seen`, { seq: 1 });
  await expect(button(page, 'Chats')).toBeVisible();
  expect([...paths]).toEqual([`/tags/${tag.id}`]);
});

test('a chat of 10,000 messages loads by page and draws only what is in view', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  inDatabase(server, (db) => {
    const insert = db.prepare(
      'insert into messages (chatId, seq, clientId, sender, body, sentAt) values (?, ?, ?, ?, ?, ?)',
    );
    for (let seq = 1; seq <= 10_000; seq++) {
      const sender = seq % 2 ? 'owner' : 'finder';
      insert.run(finder.id, seq, `id-${seq}`, sender, `Message ${seq}`, Date.now() - DAY + seq);
    }
    db.prepare('update chats set lastSeq = 10000 where id = ?').run(finder.id);
  });
  await gotoLive(page, `/app/chats/${finder.id}`);
  await expect(bubble(page, 'Finder', 'Message 10000')).toBeInViewport();

  const drawn = async () =>
    (await page.getByRole('article').allTextContents()).map((text) => Number(text.slice(8)));
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2500);
    expect(Math.min(...(await drawn()))).toBeLessThan(9600);
  }).toPass({ intervals: [100] });
  await expect.poll(async () => (await drawn()).length).toBeLessThan(150);

  await finder.say('The newest');
  await button(page, 'Go to new messages').click();
  await expect(bubble(page, 'Finder', 'The newest')).toBeInViewport();
});
