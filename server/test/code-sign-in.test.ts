import { randomUUID } from 'node:crypto';
import { MINUTE } from '@qr-tag/core/limits';
import { describe, expect, test } from 'vitest';
import { inParallel, tally } from './support/counting';
import { otherThan, takeCode } from './support/mailed-codes';
import { useProvider } from './support/provider';
import { useTestServer } from './support/test-server';

const provider = await useProvider();
const server = useTestServer();

async function ask(fields = {}, email = `${randomUUID()}@example.com`) {
  const { body } = await server.stranger().post('/auth/email-link', { email, ...fields });
  return { email, requestId: body.requestId, ...(await takeCode(server.mailbox, email)) };
}
const verify = (body, on = server) => on.stranger().post('/auth/verify', body);
const type = ({ requestId, code }, on = server) => verify({ requestId, code }, on);

test('the code signs in the device that asked, once, and nothing stored gives it away', async () => {
  const asked = await ask();
  const stored = JSON.stringify(await server.dump());
  expect(stored).not.toContain(asked.requestId);
  expect(stored).not.toContain(`"${asked.code}"`);

  const elsewhere = await ask({}, asked.email);
  expect((await type({ ...asked, requestId: elsewhere.requestId })).status).toBe(400);
  expect((await verify({ code: asked.code })).body.error.fields).toHaveProperty('requestId');
  expect((await verify({ token: asked.requestId })).status).toBe(400);

  const answers = await inParallel(4, () => type(asked));
  expect(tally(answers)).toEqual({ 200: 1, 400: 3 });
  expect(answers.find(({ status }) => status === 200).body.user.email).toBe(asked.email);
});

const inDigitsFrom = (zero) => (code) =>
  code.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));

test.each([
  ['in two groups', (code) => ` ${code.slice(0, 4)} ${code.slice(4)}\n`],
  ['with a hyphen and direction marks', (code) => `\u200E${code.slice(0, 4)}-${code.slice(4)}`],
  ['in Arabic digits', inDigitsFrom(0x660)],
  ['in full-width digits', inDigitsFrom(0xff10)],
])('a code typed %s works', async (_, asTyped) => {
  const asked = await ask();
  expect((await type({ ...asked, code: asTyped(asked.code) })).status).toBe(200);
});

test('the fifth try may be right, and a code of the wrong length is no try', async () => {
  const asked = await ask();
  for (const code of ['1234', ...Array(4).fill(otherThan(asked.code))]) {
    expect((await type({ ...asked, code })).body.error.fields).toHaveProperty('code');
  }
  expect((await type(asked)).status).toBe(200);
});

test('five wrong tries end the code, even in parallel, and leave the link', async () => {
  const asked = await ask();
  const answers = await inParallel(12, () => type({ ...asked, code: otherThan(asked.code) }));
  expect(answers.filter(({ body }) => body.error.code === 'bad_input')).toHaveLength(4);
  expect((await type(asked)).body.error.code).toBe('link_expired');
  expect((await verify({ token: asked.token })).status).toBe(200);
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [await ask(), await ask()];
  await server.advance(10 * MINUTE - 1);
  expect((await type(early)).status).toBe(200);
  await server.advance(1);
  expect((await type(late)).body.error.code).toBe('link_expired');
});

test('a device that asks again under its own request id can type the first mail’s code', async () => {
  const requestId = randomUUID();
  const first = await ask({ requestId });
  await ask({ requestId }, first.email);
  expect(first.requestId).toBe(requestId);
  expect((await type(first)).status).toBe(200);
});

test('signing in spends that email’s other links and codes, and no other email’s', async () => {
  const [first, unrelated] = [await ask(), await ask()];
  await verify({ token: (await ask({}, first.email)).token });
  expect(tally([await type(first), await verify({ token: first.token })])).toEqual({ 400: 2 });
  expect((await type(unrelated)).status).toBe(200);
});

test('plus-addresses share their mailbox’s limit', async () => {
  const answers = await inParallel(8, (n) =>
    server.stranger().post('/auth/email-link', { email: `shared${n ? `+${n}` : ''}@example.com` }),
  );
  expect(tally(answers)).toEqual({ 202: 5, 429: 3 });
});

describe('with ALLOWED_EMAILS', () => {
  const home = useTestServer({
    ...provider.settings,
    ALLOWED_EMAILS: 'Ana@example.com, @family.example',
  });
  const askFor = (email) => home.stranger().post('/auth/email-link', { email });

  test('listed addresses and domains get accounts, which outlast their place on the list', async () => {
    await home.signIn('ana@example.com');
    const { user } = await home.signIn('rui@family.example');
    const { settings } = home.services;
    const list = settings.allowedEmails;
    settings.allowedEmails = ['ana@example.com'];
    expect((await home.signIn('rui@family.example')).user.id).toBe(user.id);
    settings.allowedEmails = list;
  });

  test.each(['eve@example.com', 'eve@notfamily.example', 'eve@a.family.example'])(
    '%s gets the same answers as a listed address, and no mail',
    async (email) => {
      const answersTo = async (address) => {
        const { status, body } = await askFor(address);
        const guess = await type({ ...body, code: '00000000' }, home);
        return [status, Object.keys(body), guess.status, guess.text];
      };
      expect(await answersTo(email)).toEqual(await answersTo('new@family.example'));
      expect(home.mailbox.mails.map(({ to }) => to)).not.toContain(email);
    },
  );

  test('a social sign-in makes an account only for a listed, verified email', async () => {
    const signIn = async (email, email_verified) => {
      const idToken = await provider.sign(
        await provider.claimsFor(home, { email, email_verified }),
      );
      return (await home.stranger().post('/auth/social', { idToken })).status;
    };
    expect(await signIn('eve@example.com', true)).toBe(403);
    expect(await signIn('eve@family.example', false)).toBe(403);
    expect(await signIn('ines@family.example', true)).toBe(200);
  });

  test('an account cannot be handed to an unlisted address', async () => {
    const owner = await home.signIn('leo@family.example');
    const { body } = await owner.post('/me/email', { email: 'eve@example.com' });
    expect(body.error.fields).toHaveProperty('email');
  });
});
