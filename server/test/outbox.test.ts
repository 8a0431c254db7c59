import { DAY, MINUTE, SECOND } from '@qr-tag/core/limits';
import { afterEach, expect, test } from 'vitest';
import { inParallel } from './support/counting';
import { hang, smtpError } from './support/mailbox';
import { useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const server = useTestServer();
afterEach(() => void Object.assign(server.mailbox.faults, { recipient: null, confirmation: null }));

async function ownerWithScannedTags(count: number) {
  const owner = await server.signIn();
  await owner.buy();
  await inParallel(count, async () => server.finder(await owner.createTag()).scan());
  return owner;
}
const isFailing = async (owner) => (await owner.get('/me')).body.mailFailing;

test('a recipient who hangs takes one connection, and holds up nobody else', async () => {
  const stuck = await ownerWithScannedTags(20);
  await server.advance(SECOND);
  const other = await ownerWithScannedTags(1);
  const stall = hang();
  server.mailbox.faults.recipient = (to) => to === stuck.email && stall.wait();
  const mailing = server.advance(5 * SECOND);
  await server.mailbox.take(other.email, /scanned/);
  expect(await eventually(() => stall.waiting)).toBe(1);
  stall.end();
  await mailing;
  expect(server.mailbox.sentTo(stuck.email)).toHaveLength(20);
});

test('owners take turns, so that long backlogs do not go first', async () => {
  await inParallel(10, () => ownerWithScannedTags(5));
  await server.advance(SECOND);
  const other = await ownerWithScannedTags(1);
  const before = server.mailbox.mails.length;
  await server.advance(5 * SECOND);
  const recipients = server.mailbox.mails.slice(before).map(({ to }) => to);
  expect(recipients).toHaveLength(51);
  expect(recipients.indexOf(other.email)).toBeLessThan(20);
});

test('a mail that awaits its confirmation is not sent again, however long that takes', async () => {
  const owner = await ownerWithScannedTags(1);
  const stall = hang();
  server.mailbox.faults.confirmation = stall.wait;
  const rounds = [server.advance(5 * SECOND)];
  await server.mailbox.take(owner.email, /scanned/);
  for (let step = 0; step < 6; step++) {
    rounds.push(server.advance(40 * SECOND));
    // Another server would take the mail over if its claim ran out.
    await eventually(
      async () => (await server.dump()).outbox[0].dueAt > server.services.now() + 40 * SECOND,
    );
  }
  stall.end();
  await Promise.all(rounds);
  await server.advance(DAY);
  expect(server.mailbox.sentTo(owner.email)).toHaveLength(1);
});

test('a retry has the Message-ID of its first try', async () => {
  const owner = await ownerWithScannedTags(1);
  server.mailbox.faults.confirmation = () => Promise.reject(smtpError(451));
  await server.advance(5 * SECOND);
  server.mailbox.faults.confirmation = null;
  await server.advance(MINUTE);
  const ids = server.mailbox.sentTo(owner.email).map(({ headers }) => headers['message-id']);
  expect(ids).toEqual([ids[0], ids[0]]);
  expect(await isFailing(owner)).toBe(false);
});

test('a 550 is tried once, and the owner’s app is told until a mail gets through', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const app = await owner.connect();
  let tries = 0;
  server.mailbox.faults.recipient = () => {
    tries++;
    throw smtpError(550);
  };
  await server.finder(tag).scan();
  for (let step = 0; step < 5; step++) await server.advance(10 * MINUTE);
  expect(tries).toBe(1);
  await app.take('account:changed');
  expect(await isFailing(owner)).toBe(true);

  server.mailbox.faults.recipient = null;
  await server.finder(tag).scan();
  await server.advance(5 * SECOND);
  expect(await isFailing(owner)).toBe(false);
});

test('a mail that is put off for three days is given up, and the owner’s app is told', async () => {
  const owner = await ownerWithScannedTags(1);
  server.mailbox.faults.recipient = () => Promise.reject(smtpError(452));
  await server.advance(2 * DAY);
  expect(await isFailing(owner)).toBe(false);
  await server.advance(DAY);
  expect(await isFailing(owner)).toBe(true);
  expect((await server.dump()).outbox).toEqual([]);
});

test('an alert that was waiting when the clock was stepped back still leaves', async () => {
  const owner = await ownerWithScannedTags(1);
  await server.advance(-DAY);
  expect(server.mailbox.sentTo(owner.email)).toHaveLength(1);
});
