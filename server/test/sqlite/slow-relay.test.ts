/** These wait in real time, side by side. The engine plays no part, so one is enough. */
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@qr-tag/core/limits';
import { test as base, expect } from 'vitest';
import { hang } from '../support/mailbox';
import { startTestServer } from '../support/test-server';
import { eventually } from '../support/waiting';

const test = base.extend('server', async ({ task: _ }, { onCleanup }) => {
  const server = await startTestServer();
  onCleanup(() => server.stop());
  return server;
});

test.concurrent('a relay that confirms after 16 seconds gets one copy', async ({ server }) => {
  const { owner, tag } = await server.ownerWithTag();
  server.mailbox.faults.confirmation = () => sleep(16 * SECOND);
  await server.finder(tag).scan();
  await server.advance(5 * SECOND);
  server.mailbox.faults.confirmation = null;
  await server.advance(5 * MINUTE);
  expect(server.mailbox.sentTo(owner.email)).toHaveLength(1);
});

test.concurrent('a relay that greets after 6 seconds carries a sign-in', async ({ server }) => {
  server.mailbox.faults.greeting = () => sleep(6 * SECOND);
  expect((await server.signIn('ana@example.com')).user.email).toBe('ana@example.com');
});

test.concurrent('sixteen hanging sign-in mails hold up no other', async ({ server }) => {
  const stall = hang();
  server.mailbox.faults.recipient = (to) => to.startsWith('stuck') && stall.wait();
  let answered = 0;
  const stuck = Array.from({ length: 16 }, async (_, index) => {
    await server.stranger().post('/auth/email-link', { email: `stuck${index}@example.com` });
    answered++;
  });
  await eventually(() => stall.waiting === 16);
  await server.signIn();
  expect(answered).toBe(0);
  stall.end();
  await Promise.all(stuck);
});
