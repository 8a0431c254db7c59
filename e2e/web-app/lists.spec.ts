import type { Route } from '@playwright/test';
import { bubble, button, chatAbout, fillChat, gotoLive, send } from '../owner/steps';
import { expect, test } from '../support/fixtures';
import { tapsAreTaken } from '../support/taps';

test.use({ viewport: { width: 320, height: 640 } });

test('a chat follows its newest message as it outgrows the screen', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag(), 'Found it');
  await gotoLive(page, `/app/chats/${finder.id}`);
  for (const text of ['Yes', 'No', 'I am on my way', 'Thank you so much!']) {
    await button(page, text).click();
    await expect(bubble(page, 'You', text)).toBeInViewport({ ratio: 0.9 });
    const answer = `${text} is what you wrote, and this answer to it takes up several lines`;
    await finder.say(answer);
    await expect(bubble(page, 'Finder', answer)).toBeInViewport({ ratio: 0.9 });
  }
  await expect.poll(async () => (await owner.get(`/chats/${finder.id}`)).body.unread).toBe(0);
});

test('a long chat keeps its place behind another screen, and a reply goes to its end', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  fillChat(server, finder.id, 120);
  await gotoLive(page, `/app/chats/${finder.id}`);
  async function visitTagWhileFinderSays(text: string) {
    await button(page, 'Chat options').click();
    await button(page, /^View tag/).click();
    await expect(button(page, 'Edit')).toBeVisible();
    await finder.say(text);
    await button(page, 'Back').click();
    await tapsAreTaken(page);
  }
  await visitTagWhileFinderSays('Still there?');
  await expect(bubble(page, 'Finder', 'Still there?')).toBeInViewport();

  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -1500);
  await expect(button(page, 'Go to the latest message')).toBeVisible();
  await expect(bubble(page, 'Finder', 'Message 98')).toBeInViewport();
  await visitTagWhileFinderSays('Hello?');
  await expect(bubble(page, 'Finder', 'Message 98')).toBeInViewport();
  await expect(button(page, 'Go to new messages')).toBeVisible();

  await send(page, 'I am');
  await expect(bubble(page, 'You', 'I am')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, /^Go to/)).toBeHidden();
});

test('earlier messages arrive without moving the one being read', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  fillChat(server, finder.id, 150);
  const asked: Route[] = [];
  await page.route('**/messages?before=51', (route) => void asked.push(route));
  await gotoLive(page, `/app/chats/${finder.id}`);
  const read = bubble(page, 'Finder', 'Message 54');
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(bubble(page, 'Finder', 'Message 52')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await page.getByRole('log').evaluate((log) => log.scrollTo(0, 120));
  await expect(read).toBeInViewport();
  const { y } = (await read.boundingBox())!;

  expect(asked).toHaveLength(1);
  await asked[0].continue();
  await expect(bubble(page, 'Finder', 'Message 50')).toBeAttached();
  await expect.poll(async () => Math.abs((await read.boundingBox())!.y - y)).toBeLessThan(2);
});

test('a card takes a tap the moment that the list has moved', async ({ owner, openApp }) => {
  await owner.buy();
  for (let number = 1; number <= 8; number++) await owner.createTag({ name: `Bag ${number}` });
  const page = await openApp();
  const card = page.getByTestId('tag-card').filter({ hasText: 'Bag 7' });
  await card.hover();
  const isUnderFinger = await card.evaluate(async (element) => {
    element.scrollIntoView();
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const { x, y } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + 100, y + 100));
  });
  expect(isUnderFinger).toBe(true);
});

test('the tag list keeps its place behind a tag', async ({ owner, openApp }) => {
  await owner.buy();
  for (let number = 1; number <= 30; number++) await owner.createTag({ name: `Bag ${number}` });
  const page = await openApp();
  const card = page.getByTestId('tag-card').filter({ hasText: 'Bag 12' });
  await page.getByText('Bag 30').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(card).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.click();
  await button(page, 'Back').click();
  await expect(card).toBeInViewport();
});
