import { randomUUID } from 'node:crypto';
import { MINUTE } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { ownerClient } from './support/clients';
import { inParallel, tally } from './support/counting';
import { otherThan, takeCode } from './support/mailed-codes';
import { useProvider } from './support/provider';
import { useTestServer } from './support/test-server';

const provider = await useProvider();
const server = useTestServer(provider.settings);

const someEmail = () => `${randomUUID()}@example.com`;

async function ask(owner, email = someEmail()) {
  const { requestId } = (await owner.post('/me/email', { email })).body;
  return { email, typed: { requestId, code: (await takeCode(server.mailbox, email)).code } };
}
const confirm = (owner, typed) => owner.post('/me/email/verify', typed);
const emailOf = async (owner) => (await owner.get('/me')).body.email;

test('the new address confirms, the old one is told, and only the new one opens the account', async () => {
  const owner = await server.signIn();
  const { email, typed } = await ask(owner);
  expect(await emailOf(owner)).toBe(owner.email);
  expect((await confirm(owner, typed)).body).toMatchObject({ id: owner.user.id, email });

  await server.advance(0);
  expect((await server.mailbox.take(owner.email, /changed/)).text).toContain(email);
  await expect.poll(async () => JSON.stringify(await server.dump())).not.toContain(owner.email);
  expect((await server.signIn(email)).user.id).toBe(owner.user.id);
  expect((await server.signIn(owner.email)).user.id).not.toBe(owner.user.id);
});

test('both steps need a sign-in within 10 minutes, and the code outlasts a new one', async () => {
  const owner = await server.signIn();
  await server.advance(9 * MINUTE);
  const { email, typed } = await ask(owner);
  await server.advance(MINUTE);
  for (const { body } of [await confirm(owner, typed), await owner.post('/me/email', { email })]) {
    expect(body.error.code).toBe('sign_in_again');
  }
  expect((await confirm(await server.signIn(owner.email), typed)).body.email).toBe(email);
});

test('the code has five tries', async () => {
  const owner = await server.signIn();
  const { typed } = await ask(owner);
  await inParallel(5, () => confirm(owner, { ...typed, code: otherThan(typed.code) }));
  expect((await confirm(owner, typed)).body.error.code).toBe('link_expired');
  expect(await emailOf(owner)).toBe(owner.email);
});

test('a code does only what it was mailed for, for the account that asked', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const { email, typed } = await ask(owner);
  expect((await server.stranger().post('/auth/verify', typed)).status).toBe(400);
  expect((await confirm(other, typed)).status).toBe(400);

  const { requestId } = (await owner.post('/auth/email-link', { email })).body;
  const { code } = await takeCode(server.mailbox, email);
  expect((await confirm(owner, { requestId, code })).status).toBe(400);
  expect((await confirm(owner, typed)).status).toBe(200);
});

test('only someone who reads an address’s mail learns that it has an account', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const { typed } = await ask(owner, other.email);
  expect((await confirm(owner, typed)).status).toBe(409);
  expect([await emailOf(owner), await emailOf(other)]).toEqual([owner.email, other.email]);
});

test('of two accounts that confirm one address at once, one gets it', async () => {
  const owners = [await server.signIn(), await server.signIn()];
  const email = someEmail();
  const asked = [await ask(owners[0], email), await ask(owners[1], email)];
  const answers = await inParallel(2, (n) => confirm(owners[n], asked[n].typed));
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(tally(answers)[200]).toBe(1);
});

test('the present address is refused, and one account cannot mail many others', async () => {
  const owner = await server.signIn();
  const same = await owner.post('/me/email', { email: ` ${owner.email.toUpperCase()}` });
  expect(same.body.error.fields).toHaveProperty('email');
  const answers = await inParallel(62, () => owner.post('/me/email', { email: someEmail() }));
  expect(tally(answers)).toEqual({ 202: 60, 429: 2 });
});

test('an owner whose provider verifies no email adds one, and then has both ways in', async () => {
  const signIn = async () => {
    const claims = await provider.claimsFor(server, { sub: 'no-email', email: someEmail() });
    const idToken = await provider.sign(claims);
    return (await server.stranger().post('/auth/social', { idToken })).body;
  };
  const { token, user } = await signIn();
  const owner = ownerClient(server.url, token);
  const { email, typed } = await ask(owner);
  await confirm(owner, typed);
  expect((await signIn()).user).toMatchObject({ id: user.id, email });
  expect((await server.signIn(email)).user.id).toBe(user.id);
});
