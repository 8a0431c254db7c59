import { chatsOf, LOST_TAG, storedBodies } from '../finder/steps';
import { fillChat } from '../owner/steps';
import { expect } from '../support/fixtures';
import { test } from './fixtures';
import type { WebKit } from './webdriver';

const BUBBLES = '#log > :not(.unsent) p';

async function say(browser: WebKit, text: string) {
  await browser.type('#draft', text);
  await browser.click('#entry button');
  await browser.expectTexts(BUBBLES).toContain(text);
}

async function beginChat(browser: WebKit, owner) {
  const tag = await owner.createTag(LOST_TAG);
  await browser.goto(tag.url);
  await browser.expectTexts('main').toEqual([expect.stringContaining(LOST_TAG.lostMessage)]);
  await browser.click('#open button');
  await say(browser, 'Found it at gate 12');
  const [chat] = await chatsOf(owner);
  return { tag, chatId: chat.id };
}

test('in WebKit a finder scans, writes, reads a live reply, reloads and uses the private link', async ({
  owner,
  openWebKit,
}) => {
  const phone = await openWebKit();
  const { tag, chatId } = await beginChat(phone, owner);
  const conversation = ['Found it at gate 12', 'On my way'];
  await owner.say(chatId, 'On my way');
  await phone.expectTexts(BUBBLES).toEqual(conversation);

  await phone.reload();
  await phone.expectTexts(BUBBLES).toEqual(conversation);
  expect(await owner.scans(tag.id)).toHaveLength(1);

  await phone.click('#private summary');
  const link = await phone.evaluate(() => document.querySelector('#link').value);
  const laptop = await openWebKit();
  await laptop.goto(link);
  await laptop.expectTexts(BUBBLES).toEqual(conversation);
  await say(laptop, 'I will wait');
  await phone.expectTexts(BUBBLES).toEqual([...conversation, 'I will wait']);
  expect(await storedBodies(owner, chatId)).toEqual([...conversation, 'I will wait']);
});

test('in WebKit a reply does not move a chat that the finder has scrolled up', async ({
  owner,
  server,
  openWebKit,
}) => {
  const phone = await openWebKit();
  const { chatId } = await beginChat(phone, owner);
  fillChat(server, chatId, 30, 2);
  await owner.say(chatId, 'Still there?');
  await phone.expectTexts(BUBBLES).toHaveLength(31);

  const topOfFirst = () =>
    phone.evaluate(async () => {
      await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
      return document.querySelector('#log p').getBoundingClientRect().top;
    });
  const atEnd = await topOfFirst();
  await phone.evaluate(() => document.querySelector('#scroller').scrollBy(0, -400));
  const reading = await topOfFirst();
  expect(reading - atEnd).toBeGreaterThan(390);

  await owner.say(chatId, 'I am at the desk now.\nRed coat.\nTake your time.');
  await phone.expectTexts(BUBBLES).toHaveLength(32);
  expect(Math.abs((await topOfFirst()) - reading)).toBeLessThan(2);
});
