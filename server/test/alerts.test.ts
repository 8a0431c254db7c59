import { MINUTE, SECOND } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { inParallel } from './support/counting';
import { useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const server = useTestServer();
const alertMails = ({ email }) => server.mailbox.sentTo(email);

test('the cap limits alerts, never events, and what it held goes out at the minute’s end', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const app = await owner.connect();
  await inParallel(5, () => server.finder(tag).scan());
  await server.finder(tag, { 'x-forwarded-for': '193.136.0.1' }).scan();
  await eventually(() => app.ofType('scan:new').length === 6);
  expect(app.ofType('scan:new').flatMap(({ alert }) => alert?.text ?? [])).toEqual([
    "Your tag 'Blue suitcase' was scanned in Unknown city",
  ]);
  await server.advance(MINUTE - 1);
  expect(alertMails(owner)).toHaveLength(1);
  expect(app.ofType('alert:new')).toEqual([]);
  await server.advance(1);
  expect((await app.take('alert:new')).alert).toMatchObject({
    text: "Your tag 'Blue suitcase' was scanned in Lisbon",
    tagId: tag.id,
    sessionId: null,
  });
  await server.advance(5 * MINUTE);
  await server.advance(5 * MINUTE);
  expect(alertMails(owner)).toHaveLength(2);
});

test('a held message outranks a later scan, and no alert quotes it', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const app = await owner.connect();
  const finder = server.finder(tag);
  await finder.scan();
  const chat = await finder.startChat();
  await chat.say('Found it at gate 12');
  await server.finder(tag).scan();
  expect((await app.take('message:new')).alert).toBeNull();
  await server.advance(MINUTE);
  expect((await app.take('alert:new')).alert).toMatchObject({
    text: "New message about 'Blue suitcase'",
    sessionId: chat.id,
  });
  await server.advance(5 * SECOND);
  expect(alertMails(owner).at(-1).text).toContain(`/app/chats/${chat.id}`);
  expect(JSON.stringify(alertMails(owner))).not.toContain('gate 12');
});

test('an alert goes by email after 5 seconds, with the name as plain text', async () => {
  const { owner, tag } = await server.ownerWithTag({
    name: '<b>Mala</b> 🧳\r\nBcc: x@example.com',
  });
  await server.finder(tag).scan();
  await server.advance(5 * SECOND - 1);
  expect(alertMails(owner)).toEqual([]);
  await server.advance(1);
  expect(alertMails(owner)).toMatchObject([
    { subject: "Your tag '<b>Mala</b> 🧳 Bcc: x@example.com' was scanned in Unknown city" },
  ]);
  expect(server.mailbox.mails.filter(({ to }) => to === 'x@example.com')).toEqual([]);
});

test('no email follows an acknowledged alert, or one whose owner turned emails off', async () => {
  const [present, unwilling] = [await server.ownerWithTag(), await server.ownerWithTag()];
  const app = await present.owner.connect();
  await server.finder(present.tag).scan();
  await server.finder(unwilling.tag).scan();
  await unwilling.owner.patch('/me', { emailAlerts: false });
  app.send({ type: 'alert:ack', id: (await app.take('scan:new')).alert.id });
  app.send({ type: 'ping' });
  await app.take('pong');
  await server.advance(MINUTE);
  expect([...alertMails(present.owner), ...alertMails(unwilling.owner)]).toEqual([]);
});

test('a blocked finder’s scan is recorded but raises no alert', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  await owner.patch(`/chats/${(await finder.startChat()).id}`, { status: 'blocked' });
  const app = await owner.connect();
  await finder.scan();
  expect((await app.take('scan:new')).alert).toBeNull();
  await server.advance(2 * MINUTE);
  expect(alertMails(owner)).toEqual([]);
});
