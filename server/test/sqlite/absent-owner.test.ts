import { MINUTE, SECOND } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { useTestServer } from '../support/test-server';

const server = useTestServer();

test('a day of one finder writing every minute sends 28 emails, the first after 5 seconds', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const chat = await server.finder(tag).startChat();
  await chat.say('Hello?');
  await server.advance(5 * SECOND);
  expect(server.mailbox.sentTo(owner.email)).toHaveLength(1);
  await server.advance(55 * SECOND);
  for (let minute = 1; minute < 24 * 60; minute++) {
    expect((await chat.say('Hello?')).status).toBe(201);
    await server.advance(MINUTE);
  }
  expect(server.mailbox.sentTo(owner.email)).toHaveLength(28);
}, 240_000);
