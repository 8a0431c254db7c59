import { expect, test } from '../support/fixtures';
import {
  bubble,
  button,
  chatAbout,
  expectAccessibleInBothSchemes,
  gotoLive,
  messageBox,
  send,
  setVisibility,
  writeAsFinder,
} from './steps';

test('Acceptance 7: the owner sees a message live under an alias, with no contact details', async ({
  owner,
  openApp,
  finderPage,
}) => {
  const contact = { phone: '+351912345678', email: 'home@example.com', address: 'Rua Augusta 1' };
  const tag = await owner.createTag({ contact });
  await owner.patch('/me', { alias: 'Marguerite' });
  const page = await openApp();
  await gotoLive(page, '/app/chats');

  await writeAsFinder(finderPage, tag.url, 'Found it at gate 12');
  await button(page, /^Finder 1, Blue suitcase, 1 unread, Found it at gate 12/).click();
  await expect(page.getByRole('heading', { name: 'Finder 1' })).toBeVisible();
  await expect(bubble(page, 'Finder', 'Found it at gate 12')).toBeVisible();
  await messageBox(page).fill('Coming');
  await messageBox(page).press('Enter');
  await expect(finderPage.getByText('Coming')).toBeVisible();
  await expect(page.getByText(/· Seen$/)).toBeVisible();

  const shown = (await finderPage.content()) + (await page.content());
  for (const detail of [...Object.values(contact), owner.email, 'Marguerite']) {
    expect(shown).not.toContain(detail);
  }
  await expectAccessibleInBothSchemes(page);
});

test('Acceptance 8: a blocked finder is told the conversation has ended, and nothing is stored', async ({
  owner,
  openApp,
  finderPage,
}) => {
  const tag = await owner.createTag();
  // This finder's page misses the news of the block, and so still tries to send.
  let deaf = false;
  await finderPage.routeWebSocket('**/ws', (socket) =>
    socket.connectToServer().onMessage((frame) => deaf || socket.send(frame)),
  );
  await writeAsFinder(finderPage, tag.url, 'Pay me first');
  const page = await openApp();
  await button(page, /^Chats/).click();
  await button(page, /^Finder 1.*Pay me first/).click();
  await expect(finderPage.getByText(/Seen/)).toBeVisible();

  deaf = true;
  await button(page, 'Chat options').click();
  await expectAccessibleInBothSchemes(page);
  await button(page, /^Block finder/).click();
  await expect(page.getByText('You blocked this finder.')).toBeVisible();
  deaf = false;
  await send(finderPage, 'Last chance');
  await expect(finderPage.getByText('This conversation has ended').first()).toBeVisible();

  const [chat] = (await owner.get('/chats')).body.chats;
  const { messages } = (await owner.get(`/chats/${chat.id}/messages`)).body;
  expect(messages.map(({ body }) => body)).toEqual(['Pay me first']);
  await expectAccessibleInBothSchemes(page);
});

test('closing and reopening reach the finder and a second device live', async ({
  owner,
  openApp,
  finderPage,
  newBrowser,
}) => {
  await writeAsFinder(finderPage, (await owner.createTag()).url, 'Hello');
  const [page, second] = [await openApp(), await openApp(await newBrowser())];
  await gotoLive(second, '/app/chats');
  await page.goto('/app/chats');
  await button(page, /^Finder 1.*Hello/).click();
  await expect(button(second, /^Finder 1, Blue suitcase, Hello/)).toBeVisible();

  await button(page, 'Chat options').click();
  await button(page, /^Close chat/).click();
  await expect(finderPage.getByText('This conversation has ended')).toBeVisible();
  await expect(button(second, /^Finder 1, Blue suitcase, Closed/)).toBeVisible();
  await button(page, 'Reopen chat').click();
  await send(finderPage, 'Still here');
  await expect(bubble(page, 'Finder', 'Still here')).toBeVisible();
});

test('a Portuguese finder and an English owner read quick replies in their own language', async ({
  owner,
  openApp,
  newBrowser,
}) => {
  const finderPage = await newBrowser({ locale: 'pt-PT' });
  await finderPage.goto((await owner.createTag()).url);
  await finderPage.getByText('Enviar mensagem ao dono').click();
  await finderPage.locator('#draft').fill('Olá');
  await finderPage.locator('#entry button').click();
  await button(finderPage, 'Posso esperar aqui').click();

  const page = await openApp();
  await button(page, /^Chats/).click();
  await button(page, /^Finder 1.*I can wait here/).click();
  await expect(bubble(page, 'Finder', 'I can wait here')).toBeVisible();
  await button(page, 'Where can I collect it?').dblclick();
  await send(page, 'Thanks');
  await expect(finderPage.getByText('Thanks')).toBeVisible();
  await expect(finderPage.getByText('Onde posso ir buscá-lo?')).toHaveCount(1);
});

test('offline, a message fails in place, survives a reload and goes only by hand', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag(), 'Hello');
  await gotoLive(page, `/app/chats/${finder.id}`);
  await expect(bubble(page, 'Finder', 'Hello')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await send(page, 'Where are you?');
  await expect(page.getByText('Offline, try again')).toBeVisible();
  await messageBox(page).fill('Half a thought');
  await expectAccessibleInBothSchemes(page);
  await finder.say('Sent while you were away');

  await page.context().setOffline(false);
  await expect(bubble(page, 'Finder', 'Sent while you were away')).toBeVisible();
  await gotoLive(page, page.url());
  await expect(messageBox(page)).toHaveValue('Half a thought');
  await expect(bubble(page, 'You', 'Where are you?')).toBeVisible();
  expect(await finder.messages()).toHaveLength(2);

  await button(page, 'Retry').click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(bubble(page, 'You', 'Where are you?')).toHaveCount(1);
  expect((await finder.messages()).at(-1)).toMatchObject({ seq: 3, body: 'Where are you?' });
});

test('the eleventh message in a minute counts the wait down, and signing out wipes it', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  await gotoLive(page, `/app/chats/${finder.id}`);
  await messageBox(page).fill('One too many');
  for (let count = 0; count < 10; count++) await finder.say(`Hello ${count}`);
  await button(page, 'Send').click();
  const wait = page.getByText(/Too many messages at once. Try again in \d+ seconds?/);
  await expect(wait).not.toHaveText(await wait.innerText());
  await messageBox(page).fill('A private draft');

  await page.goto('/app/chats');
  await expect(button(page, /^Finder 1.*A message was not sent/)).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain('A private draft');
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);
  const keys = Object.keys(JSON.parse(await stored()));
  expect(keys.filter((key) => !key.startsWith('preferences'))).toEqual([]);
});

test('with sockets blocked, the chat goes on over HTTP', async ({ server, owner, openApp }) => {
  const finder = await chatAbout(server, await owner.createTag(), 'Hello');
  const page = await openApp();
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.goto(`/app/chats/${finder.id}`);
  await send(page, 'Who is this?');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await finder.say('A stranger');
  await expect(bubble(page, 'Finder', 'A stranger')).toBeVisible();
});

test('markup and links stay text, under a warning against paying early', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const text = '<img src=x onerror=alert(1)> https://pay.example/now %{body} $& {{body}}';
  const finder = await chatAbout(server, await owner.createTag(), text);
  await owner.say(finder.id, text);
  await page.goto('/app/chats');
  await expect(page.getByText(`You: ${text}`, { exact: true })).toBeVisible();
  await button(page, /^Finder 1/).click();
  await expect(bubble(page, 'Finder', text)).toHaveText(text);
  await expect(page.getByRole('log').locator('a, img')).toHaveCount(0);

  await expect(page.getByText(/Pay no reward until/)).toBeVisible();
});

test('a hidden tab marks nothing as seen until the owner is back', async ({
  server,
  owner,
  ownerPage: page,
}) => {
  const finder = await chatAbout(server, await owner.createTag());
  const unread = async () => (await owner.get(`/chats/${finder.id}`)).body.unread;
  await gotoLive(page, `/app/chats/${finder.id}`);
  await setVisibility(page, 'hidden');
  for (const text of ['Anyone there?', 'Hello?']) {
    await finder.say(text);
    await expect(bubble(page, 'Finder', text)).toBeVisible();
  }
  expect(await unread()).toBe(2);

  await setVisibility(page, 'visible');
  await expect.poll(unread).toBe(0);
});
