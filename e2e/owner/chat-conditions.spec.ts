import { expect, test } from '../support/fixtures';
import { finderClient } from '../../server/test/support/clients';
import { tapsAreTaken } from '../support/taps';
import { bubble, button, chatAbout, fillChat, gotoLive, send } from './steps';

test('a message sent just before going Back is delivered, and the list shows the next reply', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag(), 'Hello');
  let delay = 0;
  await page.routeWebSocket('**/ws', (socket) =>
    socket.connectToServer().onMessage((frame) => setTimeout(() => socket.send(frame), delay)),
  );
  await page.goto('/app/chats');
  await button(page, /^Finder 1/).click();
  await expect(bubble(page, 'Finder', 'Hello')).toBeVisible();
  delay = 1500;
  await send(page, 'Coming');
  await button(page, 'Back').click();
  await expect(button(page, /^Finder 1.*You: Coming/)).toBeVisible();
  await finder.say('Gate 30');
  await expect(button(page, /^Finder 1.*Gate 30/)).toBeVisible();
  await expect(page.getByText('A message was not sent')).toBeHidden();
});

test('a message that arrives below the view is not seen', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  fillChat(server, finder.id, 40);
  const seen = async () => (await owner.get(`/chats/${finder.id}/messages`)).body.seen.owner;
  await gotoLive(page, `/app/chats/${finder.id}`);
  await expect.poll(seen).toBe(40);
  await tapsAreTaken(page);
  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -110);
  await expect(button(page, 'Go to the latest message')).toBeVisible();
  await finder.say('Below');
  await expect(button(page, 'Go to new messages')).toBeVisible();
  expect(await seen()).toBe(40);
  await button(page, 'Go to new messages').click();
  await expect.poll(seen).toBe(41);
});

test('with sockets blocked, the list says so and is only seconds behind', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag(), 'Hello');
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.goto('/app/chats');
  await expect(button(page, /^Finder 1.*Hello/)).toBeVisible();
  await finder.say('Gate 30');
  await expect(button(page, /^Finder 1.*Gate 30/)).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Reconnecting…' })).toBeVisible();
});

test('reopening an old chat leads to the one that its finder has moved to', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const browser = finderClient(server.url, (await owner.createTag()).shortCode);
  const first = await browser.startChat();
  await owner.patch(`/chats/${first.id}`, { status: 'closed' });
  await (await browser.startChat()).say('Me again');
  await page.goto(`/app/chats/${first.id}`);
  await button(page, 'Reopen chat').click();
  await expect(bubble(page, 'Finder', 'Me again')).toBeVisible();
  await expect(page.getByText('This finder has a newer chat.')).toBeVisible();
});

test('a full tag says so in the list of chats and on its own screen', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const tag = await owner.createTag();
  for (let count = 0; count < 20; count++) await chatAbout(server, tag);
  for (const path of ['/app/chats', `/app/tags/${tag.id}`]) {
    await page.goto(path);
    await expect(page.getByText(/“Blue suitcase” is full.*until \d/)).toBeVisible();
  }
});
