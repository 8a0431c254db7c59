import { expect, onTestFinished, test } from 'vitest';
import { signIn } from './support/clients';
import { inParallel, tally } from './support/counting';
import { startMailbox } from './support/mailbox';
import { takeCode } from './support/mailed-codes';
import { startTestServer } from './support/test-server';

async function serverWithRelay(behaviour, settings = {}, atEnd = onTestFinished) {
  const relay = await startMailbox(behaviour);
  const server = await startTestServer({ SMTP_URL: relay.url, ...settings });
  atEnd(() => server.stop().then(relay.stop));
  const ask = (email = 'ana@example.com', fields = {}) =>
    server.stranger().post('/auth/email-link', { email, ...fields });
  const verify = (body) => server.stranger().post('/auth/verify', body);
  return { server, relay, ask, verify };
}

test('the mail, its page and the new account are in the language asked for', async () => {
  const { relay, ask, verify } = await serverWithRelay({});
  await ask('linh@example.com', { language: 'vi' });
  const { subject, text } = await relay.take('linh@example.com');
  expect(subject).toContain('Đăng nhập');
  const [, token] = /\/app\/verify\?lang=vi#token=(\S+)/.exec(text);
  expect((await verify({ token, language: 'vi' })).body.user.language).toBe('vi');
});

test('an address that the mail server refuses is called a slip, not an outage', async () => {
  const { ask } = await serverWithRelay({
    onRcptTo: (_to, _session, done) =>
      done(Object.assign(new Error('No such user'), { responseCode: 550 })),
  });
  const { status, body } = await ask();
  expect(status).toBe(400);
  expect(body.error.fields.email).toMatch(/Check the address/);
});

test('signing in by mail shows that mail arrives again', async () => {
  const { server, relay } = await serverWithRelay({});
  const owner = await signIn(server.url, relay);
  await server.services.db.write((tx) => tx.updateTable('users').set({ mailFailing: 1 }).execute());
  expect((await signIn(server.url, relay, owner.email)).user.mailFailing).toBe(false);
});

test('an outage uses up no requests, and looks the same to an address that is not allowed', async () => {
  const { relay, ask } = await serverWithRelay({}, { ALLOWED_EMAILS: 'ana@example.com' });
  await relay.stop();
  expect(tally(await inParallel(5, () => ask()))).toEqual({ 503: 5 });
  expect((await ask('eve@example.com')).text).toBe((await ask()).text);
  await relay.start();
  expect((await ask()).status).toBe(202);
  expect((await ask('eve@example.com')).status).toBe(202);
});

test.concurrent('a mail server that greets after 6 seconds still signs in', async (context) => {
  const { relay, ask, verify } = await serverWithRelay(
    { onConnect: (_session, done) => setTimeout(done, 6000) },
    {},
    context.onTestFinished,
  );
  const { body } = await ask();
  expect(body).toEqual({ requestId: expect.any(String) });
  const { code } = await takeCode(relay, 'ana@example.com');
  expect((await verify({ ...body, code })).status).toBe(200);
});

test.concurrent(
  'a mail server that hangs is called slow, and its late mail works',
  async (context) => {
    let resume;
    const { relay, ask, verify } = await serverWithRelay(
      { onRcptTo: (_to, _session, done) => (resume = done) },
      {},
      context.onTestFinished,
    );
    const { status, body } = await ask();
    expect([status, body.delayed]).toEqual([202, true]);
    resume();
    const { code } = await takeCode(relay, 'ana@example.com');
    expect((await verify({ requestId: body.requestId, code })).status).toBe(200);
  },
);
